import { z } from 'zod';

import { localDateSchema, type LocalDate } from './dates';
import { isGoalMet, type DatedGoal, type Goal } from './goal';
import type { Session } from './session';
import { addChantDate, dateRangeSchema, removeChantDate } from './streak';

export const tallySchema = z.object({
  date: localDateSchema,
  count: z.int(),
  seconds: z.int(),
  minutes: z.int(),
  goalMet: z.boolean(),
});
export type Tally = z.infer<typeof tallySchema>;

export const totalsSchema = z.object({
  tally: tallySchema,
  lifetimeTotal: z.int(),
  chantDateRanges: z.array(dateRangeSchema),
});
/** Every figure that a change to one date affects. The phone and the server update it alike. */
export type Totals = z.infer<typeof totalsSchema>;

export function createEmptyTally(date: LocalDate): Tally {
  return { date, count: 0, seconds: 0, minutes: 0, goalMet: false };
}

/** Returns the current goal if it applies to `date`, or null if `date` precedes it. */
function findStoredGoal(goalHistory: DatedGoal[], date: LocalDate): Goal | null {
  const current = goalHistory.at(-1);
  return current && current.date <= date ? current.goal : null;
}

/**
 * Adds `session` to the `totals` of its date. The stored goal judges dates from its own date on.
 * `session.goal` judges earlier dates, and never revokes a goal that was already met.
 */
export function addSessionToTotals(
  { tally, lifetimeTotal, chantDateRanges }: Totals,
  session: Pick<Session, 'count' | 'minutes' | 'goal'>,
  goalHistory: DatedGoal[],
): Totals {
  const count = tally.count + session.count;
  const seconds = tally.seconds + Math.round(session.minutes * 60);
  const minutes = Math.floor(seconds / 60);
  const storedGoal = findStoredGoal(goalHistory, tally.date);
  const goalMet = storedGoal
    ? isGoalMet(storedGoal, { count, minutes })
    : tally.goalMet || isGoalMet(session.goal, { count, minutes });
  return {
    tally: { date: tally.date, count, seconds, minutes, goalMet },
    lifetimeTotal: lifetimeTotal + session.count,
    chantDateRanges: count > 0 ? addChantDate(chantDateRanges, tally.date) : chantDateRanges,
  };
}

/** Reverses `addSessionToTotals` for a manual `entry`, which has no minutes. */
export function removeManualEntryFromTotals(
  { tally, lifetimeTotal, chantDateRanges }: Totals,
  entry: Pick<Session, 'count' | 'goal'>,
  goalHistory: DatedGoal[],
): Totals {
  const count = tally.count - entry.count;
  const goal = findStoredGoal(goalHistory, tally.date) ?? entry.goal;
  return {
    tally: evaluateGoal({ ...tally, count }, goal),
    lifetimeTotal: lifetimeTotal - entry.count,
    chantDateRanges: count > 0 ? chantDateRanges : removeChantDate(chantDateRanges, tally.date),
  };
}

/** Returns `tally` with `goalMet` judged by `goal`. */
export function evaluateGoal({ date, count, seconds, minutes }: Tally, goal: Goal): Tally {
  return { date, count, seconds, minutes, goalMet: isGoalMet(goal, { count, minutes }) };
}

export type DayStatus = 'goalMet' | 'chanted' | 'empty';

export function getDayStatus({ count, goalMet }: Tally): DayStatus {
  if (goalMet) {
    return 'goalMet';
  }
  return count > 0 ? 'chanted' : 'empty';
}
