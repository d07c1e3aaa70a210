import {
  getGroupPath,
  getSessionPath,
  removeManualEntryFromTotals,
  type CallableRequest,
  type Totals,
} from '@core';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { readPracticeDay, writeUserTotals } from './practiceDay';
import { writeTally } from './tallies';
import { creditGroups } from '../groups/groupCredits';
import type { ServerContext } from '../platform/context';
import type { ActiveUser } from '../profile/activeUser';

/** A group that `user` still belongs to exists, so only departed groups are read. */
async function filterExistingGroupIds(
  { firestore }: ServerContext,
  transaction: Transaction,
  user: ActiveUser,
  groupIds: string[],
): Promise<string[]> {
  const existingGroupIds: string[] = [];
  for (const groupId of groupIds) {
    if (
      user.groupIds.includes(groupId) ||
      (await transaction.get(firestore.doc(getGroupPath(groupId)))).exists
    ) {
      existingGroupIds.push(groupId);
    }
  }
  return existingGroupIds;
}

/** Reverses a manual session once. Any other `sessionId` returns the current totals. */
export function removeManualSession(
  context: ServerContext,
  userId: string,
  { sessionId, date, goal }: CallableRequest<'removeManualSession'>,
): Promise<Totals> {
  return context.firestore.runTransaction(async (transaction) => {
    const day = await readPracticeDay(context, transaction, userId, date);
    const { user, storedTally } = day;
    const entry = storedTally.manualEntries.find((candidate) => candidate.sessionId === sessionId);
    if (!entry) {
      return day.totals;
    }
    const { count, creditedGroupIds } = entry;
    const groupIds = await filterExistingGroupIds(context, transaction, user, creditedGroupIds);
    const totals = removeManualEntryFromTotals(day.totals, { count, goal }, day.goal.history);

    const manualEntries = storedTally.manualEntries.filter((candidate) => candidate !== entry);
    const tally = { ...storedTally, ...totals.tally, manualEntries };
    writeTally(context, transaction, creditGroups(context, transaction, tally, groupIds, -count));
    writeUserTotals(context, transaction, user, totals);
    transaction.update(context.firestore.doc(getSessionPath(userId, sessionId)), {
      removedAt: Timestamp.fromMillis(user.readAt),
    });
    return totals;
  });
}
