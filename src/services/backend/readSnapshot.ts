import {
  addDays,
  COLLECTIONS,
  customDeitySchema,
  getGoalPath,
  getLatestSankalp,
  getLocalDate,
  getUserPath,
  manualEntrySchema,
  profileSchema,
  sankalpSchema,
  tallySchema,
  type GoalDocument,
  type LocalDate,
  type Sankalp,
  type TallyDocument,
  type UserDocument,
} from '@core';
import { collection, doc, query, where } from 'firebase/firestore';

import { BackendError } from './backendError';
import { readDocument, readDocuments, type UserConnection } from './requests';
import { readTalliesFrom, readTalliesUpdatedAfter, sumTalliesInRange } from './tallyQueries';
import { indexTalliesByDate, LOCAL_TALLY_DAYS, type Snapshot } from '../account/snapshot';

type TallyWindow = Pick<Snapshot, 'tallies' | 'manualEntries' | 'talliesStartDate' | 'tallyCursor'>;

function readOwnedDocuments(
  { firestore, userId }: UserConnection,
  collectionName: string,
): Promise<unknown[]> {
  return readDocuments(
    query(collection(firestore, collectionName), where('ownerId', '==', userId)),
  );
}

function readChangedTallies(
  connection: UserConnection,
  previous: Snapshot | null,
  startDate: LocalDate,
): Promise<TallyDocument[]> {
  return previous?.tallyCursor && previous.talliesStartDate <= startDate
    ? readTalliesUpdatedAfter(connection, previous.tallyCursor)
    : readTalliesFrom(connection, startDate);
}

function findLatestUpdate(tallies: TallyDocument[]): Snapshot['tallyCursor'] | undefined {
  return tallies
    .map(({ updatedAt: { seconds, nanoseconds } }) => ({ seconds, nanoseconds }))
    .sort((a, b) => a.seconds - b.seconds || a.nanoseconds - b.nanoseconds)
    .at(-1);
}

function mergeTallies(
  previous: Snapshot | null,
  changedTallies: TallyDocument[],
  startDate: LocalDate,
): TallyWindow {
  const changedDates = new Set(changedTallies.map(({ date }) => date));
  const tallies = [
    ...Object.values(previous?.tallies ?? {}),
    ...tallySchema.array().parse(changedTallies),
  ];
  const manualEntries = [
    ...(previous?.manualEntries ?? []).filter(({ date }) => !changedDates.has(date)),
    ...manualEntrySchema.array().parse(changedTallies.flatMap((tally) => tally.manualEntries)),
  ];
  return {
    tallies: indexTalliesByDate(tallies.filter(({ date }) => date >= startDate)),
    manualEntries: manualEntries.filter(({ date }) => date >= startDate),
    talliesStartDate: startDate,
    tallyCursor: findLatestUpdate(changedTallies) ?? previous?.tallyCursor ?? null,
  };
}

/** One aggregation replaces reading the vow's older tallies. `cachedSum` saves even that. */
async function readArchivedSankalpSum(
  connection: UserConnection,
  sankalp: Sankalp | undefined,
  talliesStartDate: LocalDate,
  cachedSum: Snapshot['archivedSankalpSum'] | undefined,
): Promise<Snapshot['archivedSankalpSum']> {
  if (!sankalp || sankalp.startDate >= talliesStartDate) {
    return null;
  }
  const { startDate: start, endDate } = sankalp;
  const end = endDate && endDate < talliesStartDate ? endDate : addDays(talliesStartDate, -1);
  if (cachedSum?.start === start && cachedSum.end === end) {
    return cachedSum;
  }
  return { start, end, count: await sumTalliesInRange(connection, { start, end }) };
}

/** Returns null for a user without a profile. Reads only the tallies changed since `previous`. */
export async function readSnapshot(
  connection: UserConnection,
  today: LocalDate,
  previous: Snapshot | null,
): Promise<Snapshot | null> {
  const { firestore, userId } = connection;
  const startDate = addDays(today, 1 - LOCAL_TALLY_DAYS);
  const [user, goal, deityDocuments, sankalpDocuments, changedTallies] = await Promise.all([
    readDocument<UserDocument>(doc(firestore, getUserPath(userId))),
    readDocument<GoalDocument>(doc(firestore, getGoalPath(userId))),
    readOwnedDocuments(connection, COLLECTIONS.deities),
    readOwnedDocuments(connection, COLLECTIONS.sankalps),
    readChangedTallies(connection, previous, startDate),
  ]);
  if (!user) {
    return null;
  }
  if (user.deletionStartedAt) {
    throw new BackendError('account-deleted', `deletion of user ${userId} has started`);
  }
  const sankalps = sankalpSchema.array().parse(sankalpDocuments);
  const hasArchiveChanged = changedTallies.some(({ date }) => date < startDate);
  return {
    profile: profileSchema.parse(user),
    createdDate: getLocalDate(user.createdAt.toMillis(), user.timezone),
    lifetimeTotal: user.lifetimeTotal,
    chantDateRanges: user.chantDateRanges,
    goalHistory: goal?.history ?? [],
    deities: customDeitySchema.array().parse(deityDocuments),
    sankalps,
    ...mergeTallies(previous, changedTallies, startDate),
    archivedSankalpSum: await readArchivedSankalpSum(
      connection,
      getLatestSankalp(sankalps),
      startDate,
      hasArchiveChanged ? null : previous?.archivedSankalpSum,
    ),
  };
}
