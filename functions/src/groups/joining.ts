import {
  getGroupPath,
  getMemberPath,
  getTallyPath,
  MAX_GROUP_MEMBERS,
  MAX_GROUPS_PER_USER,
  type CallableRequest,
  type CallableResponse,
  type GroupDocument,
  type MemberDocument,
} from '@core';
import { FieldValue, Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import { findGroup, requireAdmin } from './groupAccess';
import { creditGroups } from './groupCredits';
import { generateInviteCode, resolveInvite } from './invites';
import { createMemberRow } from './memberRows';
import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';
import { commitOptimistically } from '../platform/firestore';
import { readTally, type StoredTally } from '../practice/tallies';
import { readActiveUser, type ActiveUser } from '../profile/activeUser';

/** Credits the group with the part of today's `tally` that it has not received yet. */
function creditUncreditedCount(
  context: ServerContext,
  batch: WriteBatch,
  tally: StoredTally,
  groupId: string,
): void {
  const count = tally.count - (tally.creditedCountByGroupId[groupId] ?? 0);
  if (count <= 0) {
    return;
  }
  const { creditedCountByGroupId } = creditGroups(context, batch, tally, [groupId], count);
  batch.update(context.firestore.doc(getTallyPath(tally.userId, tally.date)), {
    creditedCountByGroupId,
    manualEntries: tally.manualEntries.map((entry) => ({
      ...entry,
      creditedGroupIds: [...new Set([...entry.creditedGroupIds, groupId])],
    })),
  });
}

async function addMembership(
  context: ServerContext,
  batch: WriteBatch,
  user: ActiveUser,
  groupId: string,
): Promise<void> {
  if (user.groupIds.length >= MAX_GROUPS_PER_USER) {
    throw new ReasonError(
      'group-limit-reached',
      `user ${user.id} already belongs to ${MAX_GROUPS_PER_USER} groups`,
    );
  }
  const tally = await readTally(context, user.id, user.today);
  const member: MemberDocument = {
    ...createMemberRow(user, tally.count),
    joinedAt: Timestamp.fromMillis(user.readAt),
  };
  // Every change to a tally's count also changes the user document, so this guards `tally` too.
  batch.update(user.reference, { groupIds: FieldValue.arrayUnion(groupId) }, user.precondition);
  batch.set(context.firestore.doc(getMemberPath(groupId, user.id)), member);
  creditUncreditedCount(context, batch, tally, groupId);
}

/** A retry with the same `groupId` returns the existing code, to the group's admin only. */
export function createGroup(
  context: ServerContext,
  userId: string,
  { groupId, name }: CallableRequest<'createGroup'>,
): Promise<CallableResponse<'createGroup'>> {
  return commitOptimistically(context, async (batch) => {
    const user = await readActiveUser(context, userId);
    const existingGroup = await findGroup(context, groupId);
    if (existingGroup) {
      return { inviteCode: requireAdmin(existingGroup, userId).inviteCode };
    }
    const group: GroupDocument = {
      name,
      adminId: userId,
      inviteCode: await generateInviteCode(context),
      memberIds: [userId],
      totalAllTime: 0,
      createdAt: Timestamp.fromMillis(user.readAt),
    };
    batch.create(context.firestore.doc(getGroupPath(groupId)), group);
    await addMembership(context, batch, user, groupId);
    return { inviteCode: group.inviteCode };
  });
}

/** Succeeds without a change for a user who is already a member. */
export function joinGroup(
  context: ServerContext,
  userId: string,
  { inviteCode }: CallableRequest<'joinGroup'>,
): Promise<CallableResponse<'joinGroup'>> {
  return commitOptimistically(context, async (batch) => {
    const user = await readActiveUser(context, userId);
    const group = await resolveInvite(context, userId, inviteCode);
    if (group.memberIds.includes(userId)) {
      return { groupId: group.id };
    }
    if (group.memberIds.length >= MAX_GROUP_MEMBERS) {
      throw new ReasonError('group-full', `the group already has ${MAX_GROUP_MEMBERS} members`);
    }
    batch.update(group.reference, { memberIds: [...group.memberIds, userId] }, group.precondition);
    await addMembership(context, batch, user, group.id);
    return { groupId: group.id };
  });
}
