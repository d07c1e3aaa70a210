import type { LocalDate } from '@core';

import { removeById, upsertById } from '@/services/account/collections';
import { getFailureReason } from '@/services/backend/backendError';
import type { Observer } from '@/services/backend/groupListeners';
import type { GroupDetail, GroupSummary } from '@/services/groups/groupModels';

import type { GroupCache } from './accountStorage';
import type { Account } from './openAccount';
import { callServer, requireConnection } from './serverActions';

function updateGroupCache(
  { store }: Account,
  update: (cache: GroupCache) => Partial<GroupCache>,
): void {
  store.setState(({ groupCache }) => ({ groupCache: { ...groupCache, ...update(groupCache) } }));
}

function evictGroup(account: Account, groupId: string): void {
  updateGroupCache(account, ({ summaries, details }) => ({
    summaries: summaries && removeById(summaries, groupId),
    details: removeById(details, groupId),
  }));
  account.store.persistValue('groupCache');
}

export async function refreshGroups(account: Account): Promise<GroupSummary[]> {
  requireConnection(account);
  const { today } = account.environment.getState();
  const summaries = await account.gateway.fetchGroups(today, account.services.clock.getNow());
  updateGroupCache(account, ({ details }) => ({
    summaries,
    details: details.filter((detail) => summaries.some(({ id }) => id === detail.id)),
  }));
  account.store.persistValue('groupCache');
  return summaries;
}

/** Keeps the cached detail of `groupId` live until the returned function is called. */
export function watchGroup(
  account: Account,
  groupId: string,
  today: LocalDate,
  { onValue, onError }: Observer<GroupDetail>,
): () => void {
  const unsubscribe = account.gateway.listenToGroup(groupId, today, {
    onValue(detail) {
      updateGroupCache(account, ({ details }) => ({ details: upsertById(details, detail) }));
      onValue(detail);
    },
    onError(error) {
      if (getFailureReason(error) === 'refused') {
        evictGroup(account, groupId);
      }
      onError(error);
    },
  });
  return () => {
    unsubscribe();
    account.store.persistValue('groupCache');
  };
}

// A group is credited with the sessions that arrive during membership, so each change of
// membership first sends the outbox.

export async function createGroup(account: Account, groupId: string, name: string): Promise<void> {
  await account.worker.syncOutbox();
  await callServer(account, 'createGroup', { groupId, name });
}

/** Returns the group id. */
export async function joinGroup(account: Account, inviteCode: string): Promise<string> {
  await account.worker.syncOutbox();
  return (await callServer(account, 'joinGroup', { inviteCode })).groupId;
}

export async function leaveGroup(account: Account, groupId: string): Promise<void> {
  await account.worker.syncOutbox();
  await callServer(account, 'leaveGroup', { groupId });
  evictGroup(account, groupId);
}

export async function deleteGroup(account: Account, groupId: string): Promise<void> {
  await callServer(account, 'deleteGroup', { groupId });
  evictGroup(account, groupId);
}

export interface InvitePreview {
  inviteCode: string;
  groupName: string;
  /** Set if the user is already a member. */
  joinedGroupId: string | undefined;
}

export async function previewInvite(account: Account, inviteCode: string): Promise<InvitePreview> {
  const [{ groupName }, groups] = await Promise.all([
    callServer(account, 'previewInvite', { inviteCode }),
    refreshGroups(account),
  ]);
  const joinedGroupId = groups.find((group) => group.inviteCode === inviteCode)?.id;
  return { inviteCode, groupName, joinedGroupId };
}
