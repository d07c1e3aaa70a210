import {
  COLLECTIONS,
  getGoalPath,
  getLeaderboardEntryPath,
  getUserPath,
  type UserDocument,
} from '@core';
import { Timestamp } from 'firebase-admin/firestore';

import { endMembership } from '../groups/leaving';
import { findAuthUser } from '../platform/authUsers';
import type { ServerContext } from '../platform/context';
import { deleteQueryResults } from '../platform/firestore';
import { getRateLimitPath } from '../platform/rateLimits';

/** Each collection with many documents per user, and the field that holds the uid. */
const USER_ID_FIELDS = [
  [COLLECTIONS.sessions, 'userId'],
  [COLLECTIONS.dailyTallies, 'userId'],
  [COLLECTIONS.cheers, 'userId'],
  [COLLECTIONS.deities, 'ownerId'],
  [COLLECTIONS.sankalps, 'ownerId'],
  [COLLECTIONS.nudges, 'fromId'],
  [COLLECTIONS.nudges, 'toId'],
] as const;

/** Blocks further writes by `userId`, removes the public entry and returns the user's group ids. */
function markDeletionStarted(
  { firestore, clock }: ServerContext,
  userId: string,
): Promise<string[]> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(getUserPath(userId)));
    const user = snapshot.data() as UserDocument | undefined;
    if (!user) {
      return [];
    }
    transaction.update(snapshot.ref, { deletionStartedAt: Timestamp.fromMillis(clock.getNow()) });
    transaction.delete(firestore.doc(getLeaderboardEntryPath(userId)));
    return user.groupIds;
  });
}

/** Every step is idempotent, and the Auth user goes last, so a failed run can be repeated. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { auth, firestore } = context;
  for (const groupId of await markDeletionStarted(context, userId)) {
    await endMembership(context, userId, groupId);
  }
  await Promise.all([
    ...USER_ID_FIELDS.map(([collection, field]) =>
      deleteQueryResults(firestore.collection(collection).where(field, '==', userId)),
    ),
    firestore.doc(getGoalPath(userId)).delete(),
    firestore.doc(getRateLimitPath('failedInviteLookups', userId)).delete(),
  ]);
  await firestore.doc(getUserPath(userId)).delete();

  const authUser = await findAuthUser(context, { uid: userId });
  if (authUser?.email) {
    const linkTokens = firestore.collection(COLLECTIONS.linkTokens);
    await firestore.doc(getRateLimitPath('mailsPerAddress', authUser.email)).delete();
    await deleteQueryResults(linkTokens.where('email', '==', authUser.email));
  }
  if (authUser) {
    await auth.deleteUser(userId);
  }
}
