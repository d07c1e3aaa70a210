import type { CallableRequest } from '@core';
import { HttpsError } from 'firebase-functions/https';

import { readGroupAsAdmin } from './groupAccess';
import { generateInviteCode } from './invites';
import { deleteGroupHistory, removeMembers } from './leaving';
import type { ServerContext } from '../platform/context';
import { commitOptimistically } from '../platform/firestore';

export function renameGroup(
  context: ServerContext,
  userId: string,
  { groupId, name }: CallableRequest<'renameGroup'>,
): Promise<void> {
  return commitOptimistically(context, async (batch) => {
    const group = await readGroupAsAdmin(context, userId, groupId);
    batch.update(group.reference, { name }, group.precondition);
  });
}

export function regenerateInviteCode(
  context: ServerContext,
  userId: string,
  { groupId }: CallableRequest<'regenerateInviteCode'>,
): Promise<void> {
  return commitOptimistically(context, async (batch) => {
    const group = await readGroupAsAdmin(context, userId, groupId);
    const inviteCode = await generateInviteCode(context);
    batch.update(group.reference, { inviteCode }, group.precondition);
  });
}

/** Also replaces the invite code, which the removed member knows. A retry changes nothing. */
export function removeMember(
  context: ServerContext,
  userId: string,
  { groupId, memberId }: CallableRequest<'removeMember'>,
): Promise<void> {
  return commitOptimistically(context, async (batch) => {
    const group = await readGroupAsAdmin(context, userId, groupId);
    if (memberId === userId) {
      throw new HttpsError('invalid-argument', 'memberId is the caller; use leaveGroup instead');
    }
    if (group.memberIds.includes(memberId)) {
      await removeMembers(context, batch, group, [memberId]);
      batch.update(group.reference, { inviteCode: await generateInviteCode(context) });
    }
  });
}

export async function deleteGroup(
  context: ServerContext,
  userId: string,
  { groupId }: CallableRequest<'deleteGroup'>,
): Promise<void> {
  await commitOptimistically(context, async (batch) => {
    const group = await readGroupAsAdmin(context, userId, groupId);
    await removeMembers(context, batch, group, group.memberIds);
  });
  await deleteGroupHistory(context, groupId);
}
