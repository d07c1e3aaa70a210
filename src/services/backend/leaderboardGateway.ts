import {
  COLLECTIONS,
  getLeaderboardEntryPath,
  LEADERBOARD_SIZE,
  rankEntries,
  type LeaderboardEntryDocument,
  type RankedEntry,
} from '@core';
import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { readDocument, readDocuments, requestAsUser, type UserConnection } from './requests';

export interface Leaderboard {
  topEntries: RankedEntry[];
  ownEntry: RankedEntry | null;
}

export interface LeaderboardGateway {
  fetchLeaderboard(): Promise<Leaderboard>;
}

async function readOwnEntry({ firestore, userId }: UserConnection): Promise<RankedEntry | null> {
  const entry = await readDocument<LeaderboardEntryDocument>(
    doc(firestore, getLeaderboardEntryPath(userId)),
  );
  if (!entry) {
    return null;
  }
  const higherEntries = query(
    collection(firestore, COLLECTIONS.leaderboard),
    where('lifetimeTotal', '>', entry.lifetimeTotal),
  );
  return { ...entry, rank: (await getCountFromServer(higherEntries)).data().count + 1 };
}

async function readLeaderboard(connection: UserConnection): Promise<Leaderboard> {
  const topQuery = query(
    collection(connection.firestore, COLLECTIONS.leaderboard),
    orderBy('lifetimeTotal', 'desc'),
    limit(LEADERBOARD_SIZE),
  );
  const [entries, ownEntry] = await Promise.all([
    readDocuments<LeaderboardEntryDocument>(topQuery),
    readOwnEntry(connection),
  ]);
  return { topEntries: rankEntries(entries), ownEntry };
}

export function createLeaderboardGateway(connection: UserConnection): LeaderboardGateway {
  return { fetchLeaderboard: () => requestAsUser(connection, () => readLeaderboard(connection)) };
}
