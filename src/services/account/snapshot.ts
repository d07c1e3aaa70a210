import {
  createEmptyTally,
  customDeitySchema,
  datedGoalSchema,
  dateRangeSchema,
  localDateSchema,
  manualEntrySchema,
  profileSchema,
  sankalpSchema,
  tallySchema,
  type LocalDate,
  type Tally,
  type Totals,
} from '@core';
import { z } from 'zod';

/** The phone keeps this many days of tallies. Older ones are archived: read only on demand. */
export const LOCAL_TALLY_DAYS = 90;

export const snapshotSchema = z.object({
  profile: profileSchema,
  createdDate: localDateSchema,
  lifetimeTotal: z.int(),
  chantDateRanges: z.array(dateRangeSchema),
  goalHistory: z.array(datedGoalSchema),
  deities: z.array(customDeitySchema),
  sankalps: z.array(sankalpSchema),
  manualEntries: z.array(manualEntrySchema),
  /** Keyed by date. Complete from `talliesStartDate` on. */
  tallies: z.record(z.string(), tallySchema),
  talliesStartDate: localDateSchema,
  /** The latest `updatedAt` among the tallies read so far. */
  tallyCursor: z.object({ seconds: z.int(), nanoseconds: z.int() }).nullable(),
  /** The sum of the archived tallies that fall within the latest vow. */
  archivedSankalpSum: z
    .object({ start: localDateSchema, end: localDateSchema, count: z.int() })
    .nullable(),
});
/** A user's own data, as the server last reported it or with unsynced changes applied. */
export type Snapshot = z.infer<typeof snapshotSchema>;

export function getTally(snapshot: Snapshot, date: LocalDate): Tally {
  return snapshot.tallies[date] ?? createEmptyTally(date);
}

export function getTotals(snapshot: Snapshot, date: LocalDate): Totals {
  const { lifetimeTotal, chantDateRanges } = snapshot;
  return { tally: getTally(snapshot, date), lifetimeTotal, chantDateRanges };
}

export function replaceTotals(snapshot: Snapshot, totals: Totals): Snapshot {
  const { tally, lifetimeTotal, chantDateRanges } = totals;
  const tallies = { ...snapshot.tallies, [tally.date]: tally };
  return { ...snapshot, lifetimeTotal, chantDateRanges, tallies };
}

export function indexTalliesByDate(tallies: Tally[]): Snapshot['tallies'] {
  return Object.fromEntries(tallies.map((tally) => [tally.date, tally]));
}

/** Returns the earliest date that can have a tally. */
export function getFirstDate({ createdDate, chantDateRanges }: Snapshot): LocalDate {
  const firstChantDate = chantDateRanges[0]?.start ?? createdDate;
  return firstChantDate < createdDate ? firstChantDate : createdDate;
}
