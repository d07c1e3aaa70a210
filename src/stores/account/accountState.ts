import { reminderSchema, sumCounts, type Totals } from '@core';
import { z } from 'zod';

import { applyChange, changeSchema, getChangeKey, type Change } from '@/services/account/changes';
import { replaceTotals, snapshotSchema, type Snapshot } from '@/services/account/snapshot';

export const accountStateSchema = z.object({
  schemaVersion: z.literal(1),
  snapshot: snapshotSchema,
  /** Sent in order. Only the first change can have reached the server without an answer. */
  outbox: z.array(changeSchema),
  /** Changes that the server refused. They are sent again at the next launch. */
  refusedChanges: z.array(changeSchema),
  lastClosedSequenceNumber: z.int(),
  reminders: z.array(reminderSchema),
  shouldSkipRemindersAfterGoal: z.boolean(),
  isReminderOfferDismissed: z.boolean(),
  /** When this phone last recorded a chant. Earlier nudges are not shown. */
  lastChantedAt: z.number().nullable(),
  lastDismissedNudgeAt: z.number().nullable(),
});
/** One stored value, so that a response's totals and the removal of its change are one write. */
export type AccountState = z.infer<typeof accountStateSchema>;

export function createAccountState(snapshot: Snapshot): AccountState {
  return {
    schemaVersion: 1,
    snapshot,
    outbox: [],
    refusedChanges: [],
    lastClosedSequenceNumber: 0,
    reminders: [],
    shouldSkipRemindersAfterGoal: false,
    isReminderOfferDismissed: false,
    lastChantedAt: null,
    lastDismissedNudgeAt: null,
  };
}

export function listUnsyncedChanges({ refusedChanges, outbox }: AccountState): Change[] {
  return [...refusedChanges, ...outbox];
}

export function countUnsyncedNames(state: AccountState): number {
  const changes = listUnsyncedChanges(state).filter((change) => change.kind === 'session');
  return sumCounts(changes.map(({ session }) => session));
}

/** Returns what the user sees: the server's snapshot with every unsynced change applied. */
export function projectView(state: AccountState): Snapshot {
  return listUnsyncedChanges(state).reduce(applyChange, state.snapshot);
}

export function enqueueChange(state: AccountState, change: Change): AccountState {
  const key = getChangeKey(change);
  const hasChanted = change.kind === 'session' && change.session.count > 0;
  return {
    ...state,
    outbox: [...state.outbox, change],
    refusedChanges: state.refusedChanges.filter((refused) => getChangeKey(refused) !== key),
    lastChantedAt: hasChanted ? change.session.endedAt : state.lastChantedAt,
  };
}

/** Moves `change` from the outbox into the snapshot. The server's `totals` replace the phone's. */
export function acknowledgeChange(
  state: AccountState,
  change: Change,
  totals: Totals | null,
): AccountState {
  const snapshot = applyChange(state.snapshot, change);
  return {
    ...state,
    snapshot: totals ? replaceTotals(snapshot, totals) : snapshot,
    outbox: state.outbox.filter((queued) => queued !== change),
  };
}

/** Sets `change` aside so that it blocks nothing, or drops it if a queued change supersedes it. */
export function refuseChange(state: AccountState, change: Change): AccountState {
  const outbox = state.outbox.filter((queued) => queued !== change);
  const isSuperseded = outbox.some((queued) => getChangeKey(queued) === getChangeKey(change));
  const refusedChanges = isSuperseded ? state.refusedChanges : [...state.refusedChanges, change];
  return { ...state, outbox, refusedChanges };
}

/** They go last: totals returned for them could otherwise include the unanswered first change. */
export function requeueRefusedChanges(state: AccountState): AccountState {
  if (state.refusedChanges.length === 0) {
    return state;
  }
  return { ...state, outbox: [...state.outbox, ...state.refusedChanges], refusedChanges: [] };
}
