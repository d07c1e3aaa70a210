import type { LeaderboardEntryDocument } from './firestoreDocuments';

export interface RankedEntry extends LeaderboardEntryDocument {
  rank: number;
}

/** Ranks `entries`, which are in descending order. Equal totals share a rank: 1, 2, 2, 4. */
export function rankEntries(entries: LeaderboardEntryDocument[]): RankedEntry[] {
  return entries.map((entry) => ({
    ...entry,
    rank: entries.findIndex(({ lifetimeTotal }) => lifetimeTotal === entry.lifetimeTotal) + 1,
  }));
}
