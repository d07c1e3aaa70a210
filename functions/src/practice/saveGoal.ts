import {
  addGoalToHistory,
  evaluateGoal,
  getGoalPath,
  type CallableRequest,
  type GoalDocument,
  type Totals,
} from '@core';
import { Timestamp } from 'firebase-admin/firestore';

import { readPracticeDay } from './practiceDay';
import { writeTally } from './tallies';
import type { ServerContext } from '../platform/context';

const MAX_APPLIED_REQUEST_IDS = 100;

/** Stores `goal` from `date` on and re-evaluates that date only. Each `requestId` applies once. */
export function saveGoal(
  context: ServerContext,
  userId: string,
  { requestId, goal, date }: CallableRequest<'saveGoal'>,
): Promise<Totals> {
  return context.firestore.runTransaction(async (transaction) => {
    const day = await readPracticeDay(context, transaction, userId, date);
    if (day.goal.appliedRequestIds.includes(requestId)) {
      return day.totals;
    }
    const document: GoalDocument = {
      ...goal,
      userId,
      history: addGoalToHistory(day.goal.history, { goal, date }),
      appliedRequestIds: [...day.goal.appliedRequestIds, requestId].slice(-MAX_APPLIED_REQUEST_IDS),
      updatedAt: Timestamp.fromMillis(day.user.readAt),
    };
    transaction.set(context.firestore.doc(getGoalPath(userId)), document);

    const tally = evaluateGoal(day.totals.tally, goal);
    if (tally.goalMet !== day.storedTally.goalMet) {
      writeTally(context, transaction, { ...day.storedTally, ...tally });
    }
    return { ...day.totals, tally };
  });
}
