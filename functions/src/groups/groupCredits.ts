import { getGroupDailyPath, getGroupPath, type LocalDate } from '@core';
import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import type { DocumentWriter } from '../platform/firestore';
import type { StoredTally } from '../practice/tallies';

interface GroupDailyIncrement {
  groupId: string;
  date: LocalDate;
  total?: number;
  cheers?: number;
}

export function incrementGroupDaily(
  { firestore }: ServerContext,
  writer: DocumentWriter,
  { groupId, date, total = 0, cheers = 0 }: GroupDailyIncrement,
): void {
  writer.set(
    firestore.doc(getGroupDailyPath(groupId, date)),
    { groupId, date, total: FieldValue.increment(total), cheers: FieldValue.increment(cheers) },
    { merge: true },
  );
}

/**
 * Adds `count`, which may be negative, to the totals of each of `groupIds`, and returns `tally` with
 * those credits recorded. It reads no group document: a read lock would abort the transactions of
 * members who sync at the same time.
 */
export function creditGroups(
  context: ServerContext,
  writer: DocumentWriter,
  tally: StoredTally,
  groupIds: string[],
  count: number,
): StoredTally {
  if (count === 0) {
    return tally;
  }
  const creditedCountByGroupId = { ...tally.creditedCountByGroupId };
  for (const groupId of groupIds) {
    writer.update(context.firestore.doc(getGroupPath(groupId)), {
      totalAllTime: FieldValue.increment(count),
    });
    incrementGroupDaily(context, writer, { groupId, date: tally.date, total: count });
    creditedCountByGroupId[groupId] = (creditedCountByGroupId[groupId] ?? 0) + count;
  }
  return { ...tally, creditedCountByGroupId };
}
