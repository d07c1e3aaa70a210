import { getLocalDate, getUserPath, type LocalDate, type UserDocument } from '@core';
import type { DocumentReference, Precondition, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';

export interface ActiveUser extends UserDocument {
  id: string;
  reference: DocumentReference;
  /** Holds while the user document is as it was read. */
  precondition: Precondition;
  /** The server time of the read, in epoch milliseconds. */
  readAt: number;
  /** The date of `readAt` in the user's time zone. */
  today: LocalDate;
}

/** An ID token outlives its account by up to an hour, so every callable starts with this read. */
export async function readActiveUser(
  { firestore, clock }: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<ActiveUser> {
  const reference = firestore.doc(getUserPath(userId));
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const user = snapshot.data() as UserDocument | undefined;
  if (!user || user.deletionStartedAt) {
    throw new ReasonError('account-deleted', `user ${userId} is deleted or has no profile`);
  }
  const readAt = clock.getNow();
  return {
    ...user,
    id: userId,
    reference,
    precondition: { lastUpdateTime: snapshot.updateTime },
    readAt,
    today: getLocalDate(readAt, user.timezone),
  };
}
