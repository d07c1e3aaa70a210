import { z } from 'zod';

import { localDateSchema, type LocalDate } from './dates';
import { MAX_GOAL_TARGETS, MAX_MANUAL_ENTRY_AGE_DAYS } from './limits';
import { MALA_SIZE } from './mala';

export const goalSchema = z
  .object({ type: z.enum(['none', 'names', 'malas', 'minutes']), target: z.int() })
  .refine(
    ({ type, target }) =>
      type === 'none' ? target === 0 : target >= 1 && target <= MAX_GOAL_TARGETS[type],
    { path: ['target'], message: 'target is outside the range of its goal type' },
  );
export type Goal = z.infer<typeof goalSchema>;

export const NO_GOAL: Goal = { type: 'none', target: 0 };

export const datedGoalSchema = z.object({ goal: goalSchema, date: localDateSchema });
/** A goal and the first date that it applies to. */
export type DatedGoal = z.infer<typeof datedGoalSchema>;

interface GoalProgress {
  count: number;
  minutes: number;
}

/** One goal per date is kept, so this many goals cover every date open to a manual entry. */
const GOAL_HISTORY_LENGTH = MAX_MANUAL_ENTRY_AGE_DAYS + 1;

/** Returns the amount that meets `goal`: minutes for a minutes goal, otherwise names. */
export function getRequiredAmount(goal: Goal): number {
  return goal.type === 'malas' ? goal.target * MALA_SIZE : goal.target;
}

/** Returns the amount of `tally` in the unit of `getRequiredAmount(goal)`. */
export function getAchievedAmount(goal: Goal, tally: GoalProgress): number {
  return goal.type === 'minutes' ? tally.minutes : tally.count;
}

export function isGoalMet(goal: Goal, tally: GoalProgress): boolean {
  return goal.type !== 'none' && getAchievedAmount(goal, tally) >= getRequiredAmount(goal);
}

/** Returns the progress toward `goal` from 0 to 1, or 0 without a goal. */
export function getGoalFraction(goal: Goal, tally: GoalProgress): number {
  if (goal.type === 'none') {
    return 0;
  }
  return Math.min(1, getAchievedAmount(goal, tally) / getRequiredAmount(goal));
}

/** Makes `datedGoal` the current goal. It replaces goals of the same or a later date. */
export function addGoalToHistory(goalHistory: DatedGoal[], datedGoal: DatedGoal): DatedGoal[] {
  const earlierGoals = goalHistory.filter(({ date }) => date < datedGoal.date);
  return [...earlierGoals, datedGoal].slice(-GOAL_HISTORY_LENGTH);
}

export function getCurrentGoal(goalHistory: DatedGoal[]): Goal {
  return goalHistory.at(-1)?.goal ?? NO_GOAL;
}

/** Returns the goal that applied on `date`. */
export function getGoalOnDate(goalHistory: DatedGoal[], date: LocalDate): Goal {
  return getCurrentGoal(goalHistory.filter((datedGoal) => datedGoal.date <= date));
}
