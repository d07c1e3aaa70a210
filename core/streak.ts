import { z } from 'zod';

import { addDays, countDaysBetween, localDateSchema, type LocalDate } from './dates';

export const dateRangeSchema = z.object({ start: localDateSchema, end: localDateSchema });

/** A run of consecutive chant dates, both ends included. */
export type DateRange = z.infer<typeof dateRangeSchema>;

export interface Streaks {
  currentStreak: number;
  longestStreak: number;
}

function containsDate(range: DateRange, date: LocalDate): boolean {
  return range.start <= date && date <= range.end;
}

function countDates({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

/** Returns sorted, merged `ranges` that include `date`, whatever order the dates arrive in. */
export function addChantDate(ranges: DateRange[], date: LocalDate): DateRange[] {
  if (ranges.some((range) => containsDate(range, date))) {
    return ranges;
  }
  const previousRange = ranges.find((range) => countDaysBetween(range.end, date) === 1);
  const nextRange = ranges.find((range) => countDaysBetween(date, range.start) === 1);
  const mergedRange = { start: previousRange?.start ?? date, end: nextRange?.end ?? date };
  return [
    ...ranges.filter((range) => range.end < mergedRange.start),
    mergedRange,
    ...ranges.filter((range) => range.start > mergedRange.end),
  ];
}

/** Returns `ranges` without `date`, splitting the range that contains it. */
export function removeChantDate(ranges: DateRange[], date: LocalDate): DateRange[] {
  return ranges.flatMap((range) => {
    if (!containsDate(range, date)) {
      return [range];
    }
    return [
      ...(range.start < date ? [{ start: range.start, end: addDays(date, -1) }] : []),
      ...(range.end > date ? [{ start: addDays(date, 1), end: range.end }] : []),
    ];
  });
}

/** The current streak is the range that contains `today` or the day before it. */
export function calculateStreaks(ranges: DateRange[], today: LocalDate): Streaks {
  const yesterday = addDays(today, -1);
  const currentRange = ranges.find(
    (range) => containsDate(range, today) || containsDate(range, yesterday),
  );
  return {
    currentStreak: currentRange ? countDates(currentRange) : 0,
    longestStreak: Math.max(0, ...ranges.map(countDates)),
  };
}
