import {
  getCurrentGoal,
  localDateSchema,
  MAX_SESSION_MINUTES,
  SECOND_MS,
  type DatedGoal,
  type Session,
} from '@core';
import { z } from 'zod';

import { enqueueChange, type AccountState } from './accountState';

export const activeSessionSchema = z.object({
  schemaVersion: z.literal(1),
  sessionId: z.string(),
  sequenceNumber: z.int(),
  date: localDateSchema,
  mode: z.enum(['counter', 'altar']),
  count: z.int().min(0),
  seconds: z.int().min(0),
  startedAt: z.int(),
});
/** The open session. It is written on every tap, so it stays under 256 bytes. */
export type ActiveSession = z.infer<typeof activeSessionSchema>;

/** Moves `activeSession` into the outbox, or drops it if it is empty or was closed before. */
export function closeActiveSession(
  state: AccountState,
  activeSession: ActiveSession,
  goalHistory: DatedGoal[],
): AccountState {
  const { sessionId, sequenceNumber, date, mode, count, seconds, startedAt } = activeSession;
  if (sequenceNumber <= state.lastClosedSequenceNumber) {
    return state;
  }
  const closedState = { ...state, lastClosedSequenceNumber: sequenceNumber };
  if (count === 0 && seconds === 0) {
    return closedState;
  }
  const session: Session = {
    sessionId,
    date,
    mode,
    count,
    // A day with a daylight saving change can last 25 hours.
    minutes: Math.min(seconds / 60, MAX_SESSION_MINUTES),
    startedAt,
    endedAt: startedAt + seconds * SECOND_MS,
    goal: getCurrentGoal(goalHistory),
  };
  return enqueueChange(closedState, { kind: 'session', session });
}
