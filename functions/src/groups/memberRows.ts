import { getDayEnd, getMemberPath, type MemberDocument } from '@core';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import type { ActiveUser } from '../profile/activeUser';

/** Returns everything that a group learns about `user`, apart from the time of joining. */
export function createMemberRow(
  user: ActiveUser,
  todayCount: number,
): Omit<MemberDocument, 'joinedAt'> {
  return {
    displayName: user.displayName,
    count: todayCount,
    dayEndsAt: Timestamp.fromMillis(getDayEnd(user.readAt, user.timezone)),
  };
}

export function writeMemberRows(
  { firestore }: ServerContext,
  transaction: Transaction,
  user: ActiveUser,
  todayCount: number,
): void {
  const row = createMemberRow(user, todayCount);
  for (const groupId of user.groupIds) {
    transaction.update(firestore.doc(getMemberPath(groupId, user.id)), row);
  }
}
