import { z } from 'zod';

import { countDaysBetween, localDateSchema, type LocalDate } from './dates';
import { goalSchema } from './goal';
import { idSchema } from './ids';
import {
  MAX_MANUAL_COUNT_PER_DAY,
  MAX_MANUAL_ENTRY_AGE_DAYS,
  MAX_SESSION_COUNT,
  MAX_SESSION_MINUTES,
} from './limits';

/** 9999-12-31T23:59:59.999Z, the latest instant that a Firestore timestamp holds. */
const MAX_EPOCH_MS = 253_402_300_799_999;
const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);

export const sessionSchema = z.object({
  sessionId: idSchema,
  date: localDateSchema,
  count: z.int().min(0).max(MAX_SESSION_COUNT),
  /** May be fractional. */
  minutes: z.number().min(0).max(MAX_SESSION_MINUTES),
  mode: z.enum(['counter', 'altar', 'manual']),
  startedAt: epochMsSchema,
  endedAt: epochMsSchema,
  /** The goal that the phone knew for `date`. */
  goal: goalSchema,
});
/** A closed, immutable session. */
export type Session = z.infer<typeof sessionSchema>;

export const manualEntrySchema = sessionSchema.pick({ sessionId: true, date: true, count: true });
/** A session with mode `manual` that has not been removed. */
export type ManualEntry = z.infer<typeof manualEntrySchema>;

export const manualRemovalSchema = sessionSchema.pick({ sessionId: true, date: true, goal: true });
export type ManualRemoval = z.infer<typeof manualRemovalSchema>;

export function sumCounts(items: { count: number }[]): number {
  return items.reduce((total, { count }) => total + count, 0);
}

/** Returns how many more names may be added by hand to the date that has `manualEntries`. */
export function getRemainingManualCount(manualEntries: ManualEntry[]): number {
  return Math.max(0, MAX_MANUAL_COUNT_PER_DAY - sumCounts(manualEntries));
}

/** Returns whether manual entries can be added to and removed from `date`. */
export function isManualEntryDate(date: LocalDate, today: LocalDate): boolean {
  return date <= today && countDaysBetween(date, today) <= MAX_MANUAL_ENTRY_AGE_DAYS;
}
