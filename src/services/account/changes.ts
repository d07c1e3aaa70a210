import {
  addGoalToHistory,
  addSessionToTotals,
  customDeitySchema,
  datedGoalSchema,
  evaluateGoal,
  languageSchema,
  manualRemovalSchema,
  removeManualEntryFromTotals,
  sankalpSchema,
  sessionSchema,
  type DatedGoal,
  type ManualRemoval,
  type Session,
} from '@core';
import { z } from 'zod';

import { removeById, upsertById } from './collections';
import { getTotals, replaceTotals, type Snapshot } from './snapshot';

export const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('session'), session: sessionSchema }),
  z.object({ kind: z.literal('manualRemoval'), removal: manualRemovalSchema }),
  z.object({ kind: z.literal('goal'), requestId: z.string(), datedGoal: datedGoalSchema }),
  z.object({ kind: z.literal(['displayName', 'timezone', 'deityId']), value: z.string() }),
  z.object({ kind: z.literal('language'), value: languageSchema }),
  z.object({ kind: z.literal('deity'), deity: customDeitySchema }),
  z.object({ kind: z.literal('deityRemoval'), deityId: z.string() }),
  z.object({ kind: z.literal('sankalp'), sankalp: sankalpSchema }),
  z.object({ kind: z.literal('sankalpRemoval'), sankalpId: z.string() }),
]);
/** An outbox entry. Sending one twice has the same effect as sending it once. */
export type Change = z.infer<typeof changeSchema>;

/** Returns a key that is equal for two changes if the later one supersedes the earlier. */
export function getChangeKey(change: Change): string {
  switch (change.kind) {
    case 'session':
      return change.session.sessionId;
    case 'manualRemoval':
      return change.removal.sessionId;
    case 'deity':
      return change.deity.id;
    case 'deityRemoval':
      return change.deityId;
    case 'sankalp':
      return change.sankalp.id;
    case 'sankalpRemoval':
      return change.sankalpId;
    default:
      return change.kind;
  }
}

function applySession(snapshot: Snapshot, session: Session): Snapshot {
  const { sessionId, date, count, mode } = session;
  const totals = addSessionToTotals(getTotals(snapshot, date), session, snapshot.goalHistory);
  const manualEntries =
    mode === 'manual'
      ? [...snapshot.manualEntries, { sessionId, date, count }]
      : snapshot.manualEntries;
  return replaceTotals({ ...snapshot, manualEntries }, totals);
}

function applyManualRemoval(
  snapshot: Snapshot,
  { sessionId, date, goal }: ManualRemoval,
): Snapshot {
  const entry = snapshot.manualEntries.find((candidate) => candidate.sessionId === sessionId);
  if (!entry) {
    return snapshot;
  }
  const totals = removeManualEntryFromTotals(
    getTotals(snapshot, date),
    { count: entry.count, goal },
    snapshot.goalHistory,
  );
  const manualEntries = snapshot.manualEntries.filter((candidate) => candidate !== entry);
  return replaceTotals({ ...snapshot, manualEntries }, totals);
}

function applyGoal(snapshot: Snapshot, datedGoal: DatedGoal): Snapshot {
  const totals = getTotals(snapshot, datedGoal.date);
  const goalHistory = addGoalToHistory(snapshot.goalHistory, datedGoal);
  const tally = evaluateGoal(totals.tally, datedGoal.goal);
  return replaceTotals({ ...snapshot, goalHistory }, { ...totals, tally });
}

/** Returns `snapshot` as it will be once the server has applied `change`. */
export function applyChange(snapshot: Snapshot, change: Change): Snapshot {
  switch (change.kind) {
    case 'session':
      return applySession(snapshot, change.session);
    case 'manualRemoval':
      return applyManualRemoval(snapshot, change.removal);
    case 'goal':
      return applyGoal(snapshot, change.datedGoal);
    case 'displayName':
    case 'timezone':
    case 'deityId':
    case 'language':
      return { ...snapshot, profile: { ...snapshot.profile, [change.kind]: change.value } };
    case 'deity':
      return { ...snapshot, deities: upsertById(snapshot.deities, change.deity) };
    case 'deityRemoval':
      return { ...snapshot, deities: removeById(snapshot.deities, change.deityId) };
    case 'sankalp':
      return { ...snapshot, sankalps: upsertById(snapshot.sankalps, change.sankalp) };
    case 'sankalpRemoval':
      return { ...snapshot, sankalps: removeById(snapshot.sankalps, change.sankalpId) };
  }
}
