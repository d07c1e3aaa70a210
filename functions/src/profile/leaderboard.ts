import {
  getLeaderboardEntryPath,
  type CallableRequest,
  type LeaderboardEntryDocument,
} from '@core';
import type { Transaction } from 'firebase-admin/firestore';

import { readActiveUser, type ActiveUser } from './activeUser';
import type { ServerContext } from '../platform/context';

/** `transaction` must have read `user`, so that a concurrent opt-out cannot be overwritten. */
export function writeLeaderboardEntry(
  { firestore }: ServerContext,
  transaction: Transaction,
  { id, displayName, lifetimeTotal, leaderboardOptIn }: ActiveUser,
): void {
  if (leaderboardOptIn) {
    const entry: LeaderboardEntryDocument = { userId: id, displayName, lifetimeTotal };
    transaction.set(firestore.doc(getLeaderboardEntryPath(id)), entry);
  }
}

export function setLeaderboardOptIn(
  context: ServerContext,
  userId: string,
  { leaderboardOptIn }: CallableRequest<'setLeaderboardOptIn'>,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, userId, transaction);
    transaction.update(user.reference, { leaderboardOptIn });
    if (leaderboardOptIn) {
      writeLeaderboardEntry(context, transaction, { ...user, leaderboardOptIn });
    } else {
      transaction.delete(context.firestore.doc(getLeaderboardEntryPath(userId)));
    }
  });
}
