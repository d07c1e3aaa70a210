import { COLLECTIONS, getMemberPath, getUserPath, type CallableRequest } from '@core';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import { findGroup, requireMember, type StoredGroup } from './groupAccess';
import type { ServerContext } from '../platform/context';
import { commitOptimistically, deleteQueryResults } from '../platform/firestore';
import { readActiveUser } from '../profile/activeUser';

export async function deleteGroupHistory(
  { firestore }: ServerContext,
  groupId: string,
): Promise<void> {
  await Promise.all(
    [COLLECTIONS.groupDaily, COLLECTIONS.cheers, COLLECTIONS.nudges].map((collection) =>
      deleteQueryResults(firestore.collection(collection).where('groupId', '==', groupId)),
    ),
  );
}

/**
 * Adds the removal of `removedIds` to `batch`. The longest-standing member replaces a removed
 * admin, and a group without members is deleted. Returns whether the group is deleted; the caller
 * then runs `deleteGroupHistory` after the commit, for documents that a concurrent sync wrote.
 */
export async function removeMembers(
  context: ServerContext,
  batch: WriteBatch,
  group: StoredGroup,
  removedIds: string[],
): Promise<boolean> {
  for (const memberId of removedIds) {
    batch.delete(context.firestore.doc(getMemberPath(group.id, memberId)));
    batch.update(context.firestore.doc(getUserPath(memberId)), {
      groupIds: FieldValue.arrayRemove(group.id),
    });
  }
  const memberIds = group.memberIds.filter((memberId) => !removedIds.includes(memberId));
  if (memberIds.length === 0) {
    // History goes first: if this step fails, the group still exists and the request can be retried.
    await deleteGroupHistory(context, group.id);
    batch.delete(group.reference, group.precondition);
    return true;
  }
  const adminId = memberIds.includes(group.adminId) ? group.adminId : memberIds[0];
  batch.update(group.reference, { memberIds, adminId }, group.precondition);
  return false;
}

/** Removes `userId` from the group. Does nothing if the user is not a member. */
export async function endMembership(
  context: ServerContext,
  userId: string,
  groupId: string,
): Promise<void> {
  const isGroupDeleted = await commitOptimistically(context, async (batch) => {
    const group = await findGroup(context, groupId);
    if (!group?.memberIds.includes(userId)) {
      return false;
    }
    return removeMembers(context, batch, group, [userId]);
  });
  if (isGroupDeleted) {
    await deleteGroupHistory(context, groupId);
  }
}

export async function leaveGroup(
  context: ServerContext,
  userId: string,
  { groupId }: CallableRequest<'leaveGroup'>,
): Promise<void> {
  const user = await readActiveUser(context, userId);
  requireMember(user, userId, groupId);
  await endMembership(context, userId, groupId);
}
