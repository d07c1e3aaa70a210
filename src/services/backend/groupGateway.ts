import {
  COLLECTIONS,
  getMemberPath,
  getMembersPath,
  type GroupDocument,
  type LocalDate,
  type MemberDocument,
} from '@core';
import {
  collection,
  doc,
  getAggregateFromServer,
  getDocsFromServer,
  query,
  sum,
  Timestamp,
  where,
  type Unsubscribe,
} from 'firebase/firestore';

import { listenToGroup, listenToReceivedNudges, type Observer } from './groupListeners';
import { readDocument, requestAsUser, type UserConnection } from './requests';
import type { GroupDetail, GroupSummary, ReceivedNudge } from '../groups/groupModels';

export interface GroupGateway {
  fetchGroups(today: LocalDate, now: number): Promise<GroupSummary[]>;
  /** Reports a `refused` error once the user is no longer a member. */
  listenToGroup(groupId: string, today: LocalDate, observer: Observer<GroupDetail>): Unsubscribe;
  listenToReceivedNudges(sinceEpochMs: number, observer: Observer<ReceivedNudge[]>): Unsubscribe;
}

async function sumCurrentRows(
  { firestore }: UserConnection,
  groupId: string,
  now: number,
): Promise<number> {
  const currentRows = query(
    collection(firestore, getMembersPath(groupId)),
    where('dayEndsAt', '>', Timestamp.fromMillis(now)),
  );
  return (await getAggregateFromServer(currentRows, { count: sum('count') })).data().count;
}

async function readOwnRowCount(
  { firestore, userId }: UserConnection,
  groupId: string,
  now: number,
): Promise<number> {
  const row = await readDocument<MemberDocument>(doc(firestore, getMemberPath(groupId, userId)));
  return row && row.dayEndsAt.toMillis() > now ? row.count : 0;
}

async function readGroups(
  connection: UserConnection,
  today: LocalDate,
  now: number,
): Promise<GroupSummary[]> {
  const { firestore, userId } = connection;
  const { docs } = await getDocsFromServer(
    query(collection(firestore, COLLECTIONS.groups), where('memberIds', 'array-contains', userId)),
  );
  const groups = docs
    .map((snapshot) => ({ ...(snapshot.data() as GroupDocument), id: snapshot.id }))
    .sort((a, b) => a.createdAt.toMillis() - b.createdAt.toMillis());
  if (!groups[0]) {
    return [];
  }
  // The user's row is the same in every group, so one copy is read.
  const [ownCount, totals] = await Promise.all([
    readOwnRowCount(connection, groups[0].id, now),
    Promise.all(groups.map(({ id }) => sumCurrentRows(connection, id, now))),
  ]);
  return groups.map(({ id, name, inviteCode, memberIds }, index) => ({
    id,
    name,
    inviteCode,
    memberCount: memberIds.length,
    date: today,
    othersCount: Math.max(0, (totals[index] ?? 0) - ownCount),
  }));
}

export function createGroupGateway(connection: UserConnection): GroupGateway {
  return {
    fetchGroups: (today, now) =>
      requestAsUser(connection, () => readGroups(connection, today, now)),
    listenToGroup: (groupId, today, observer) =>
      listenToGroup(connection, groupId, today, observer),
    listenToReceivedNudges: (sinceEpochMs, observer) =>
      listenToReceivedNudges(connection, sinceEpochMs, observer),
  };
}
