import {
  addDays,
  COLLECTIONS,
  getGroupPath,
  getMembersPath,
  type GroupDailyDocument,
  type GroupDocument,
  type LocalDate,
  type MemberDocument,
  type NudgeDocument,
} from '@core';
import {
  collection,
  doc,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';

import { BackendError } from './backendError';
import type { UserConnection } from './requests';
import {
  GROUP_HISTORY_DAYS,
  groupDetailSchema,
  type GroupDetail,
  type ReceivedNudge,
} from '../groups/groupModels';

export interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: (error: unknown) => void;
}

/** Without metadata changes, a cached result that the server confirms would not be reported. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Ignores cached results, which are empty while offline. */
function listenToQuery<Data>(
  source: Query,
  onValue: (documents: (Data & { id: string })[]) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  return onSnapshot(
    source,
    LISTEN_OPTIONS,
    ({ docs, metadata }) => {
      if (!metadata.fromCache) {
        onValue(docs.map((snapshot) => ({ ...(snapshot.data() as Data), id: snapshot.id })));
      }
    },
    onError,
  );
}

export function listenToGroup(
  { firestore, userId }: UserConnection,
  groupId: string,
  today: LocalDate,
  { onValue, onError }: Observer<GroupDetail>,
): Unsubscribe {
  let detail: Partial<GroupDetail> = { id: groupId, date: today };

  /** Reports the detail once every listener has supplied its part. */
  function mergePart(part: Partial<GroupDetail>): void {
    detail = { ...detail, ...part };
    const completeDetail = groupDetailSchema.safeParse(detail).data;
    if (completeDetail) {
      onValue(completeDetail);
    }
  }

  const groupFilter = where('groupId', '==', groupId);
  const todayFilter = where('date', '==', today);
  const historyFilter = where('date', '>', addDays(today, -GROUP_HISTORY_DAYS));
  const subscriptions = [
    onSnapshot(
      doc(firestore, getGroupPath(groupId)),
      LISTEN_OPTIONS,
      (snapshot) => {
        if (snapshot.metadata.fromCache) {
          return;
        }
        if (snapshot.exists()) {
          mergePart(snapshot.data() as GroupDocument);
        } else {
          onError(new BackendError('refused', `group ${groupId} does not exist`));
        }
      },
      onError,
    ),
    listenToQuery<MemberDocument>(
      query(collection(firestore, getMembersPath(groupId)), orderBy('joinedAt')),
      (members) =>
        mergePart({
          members: members.map((member) => ({ ...member, dayEndsAt: member.dayEndsAt.toMillis() })),
        }),
      onError,
    ),
    listenToQuery<GroupDailyDocument>(
      query(collection(firestore, COLLECTIONS.groupDaily), groupFilter, historyFilter),
      (days) => mergePart({ days }),
      onError,
    ),
    listenToQuery(
      query(
        collection(firestore, COLLECTIONS.cheers),
        where('userId', '==', userId),
        groupFilter,
        todayFilter,
      ),
      (cheers) => mergePart({ hasCheered: cheers.length > 0 }),
      onError,
    ),
    listenToQuery<NudgeDocument>(
      query(collection(firestore, COLLECTIONS.nudges), where('fromId', '==', userId), todayFilter),
      (nudges) => mergePart({ nudgedIds: nudges.map(({ toId }) => toId) }),
      onError,
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function listenToReceivedNudges(
  { firestore, userId }: UserConnection,
  sinceEpochMs: number,
  { onValue, onError }: Observer<ReceivedNudge[]>,
): Unsubscribe {
  return listenToQuery<NudgeDocument>(
    query(
      collection(firestore, COLLECTIONS.nudges),
      where('toId', '==', userId),
      where('sentAt', '>=', Timestamp.fromMillis(sinceEpochMs)),
    ),
    (nudges) =>
      onValue(
        nudges.map(({ fromId, fromName, sentAt }) => ({
          fromId,
          fromName,
          sentAt: sentAt.toMillis(),
        })),
      ),
    onError,
  );
}
