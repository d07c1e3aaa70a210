import {
  getDeityPath,
  getUserPath,
  type CallableRequest,
  type DeityDocument,
  type UserDocument,
} from '@core';
import { Timestamp } from 'firebase-admin/firestore';

import { findAuthUser } from '../platform/authUsers';
import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';

/** Leaves an existing profile unchanged, so that a retry or a second phone erases nothing. */
export function createProfile(
  context: ServerContext,
  userId: string,
  { customDeity, ...profile }: CallableRequest<'createProfile'>,
): Promise<void> {
  const { firestore, clock } = context;
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(getUserPath(userId)));
    if (snapshot.get('deletionStartedAt') || !(await findAuthUser(context, { uid: userId }))) {
      throw new ReasonError('account-deleted', `user ${userId} is deleted`);
    }
    if (snapshot.exists) {
      return;
    }
    const user: UserDocument = {
      ...profile,
      leaderboardOptIn: false,
      lifetimeTotal: 0,
      currentStreak: 0,
      longestStreak: 0,
      lastChantDate: null,
      chantDateRanges: [],
      groupIds: [],
      pushToken: null,
      createdAt: Timestamp.fromMillis(clock.getNow()),
    };
    transaction.create(snapshot.ref, user);
    if (customDeity) {
      const deity: DeityDocument = { ...customDeity, ownerId: userId };
      transaction.create(firestore.doc(getDeityPath(deity.id)), deity);
    }
  });
}
