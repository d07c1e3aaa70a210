import { COLLECTIONS, type DateRange, type LocalDate, type TallyDocument } from '@core';
import {
  collection,
  getAggregateFromServer,
  query,
  sum,
  Timestamp,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import { readDocuments, type UserConnection } from './requests';

function createTallyQuery(
  { firestore, userId }: UserConnection,
  ...constraints: QueryConstraint[]
): Query {
  const tallies = collection(firestore, COLLECTIONS.dailyTallies);
  return query(tallies, where('userId', '==', userId), ...constraints);
}

function createRangeQuery(connection: UserConnection, { start, end }: DateRange): Query {
  return createTallyQuery(connection, where('date', '>=', start), where('date', '<=', end));
}

export function readTalliesFrom(
  connection: UserConnection,
  startDate: LocalDate,
): Promise<TallyDocument[]> {
  return readDocuments(createTallyQuery(connection, where('date', '>=', startDate)));
}

export function readTalliesUpdatedAfter(
  connection: UserConnection,
  { seconds, nanoseconds }: { seconds: number; nanoseconds: number },
): Promise<TallyDocument[]> {
  const constraint = where('updatedAt', '>', new Timestamp(seconds, nanoseconds));
  return readDocuments(createTallyQuery(connection, constraint));
}

export function readTalliesInRange(
  connection: UserConnection,
  range: DateRange,
): Promise<TallyDocument[]> {
  return readDocuments(createRangeQuery(connection, range));
}

export async function sumTalliesInRange(
  connection: UserConnection,
  range: DateRange,
): Promise<number> {
  const result = await getAggregateFromServer(createRangeQuery(connection, range), {
    count: sum('count'),
  });
  return result.data().count;
}
