import { z } from 'zod';

/** A calendar date in the user's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every current UTC offset is a multiple of 15 minutes, so every local midnight is one too. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

const dateFormatsByTimezone = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError for an unknown `timezone`. Construction is slow, so formats are cached. */
function getDateFormat(timezone: string): Intl.DateTimeFormat {
  const dateFormat =
    dateFormatsByTimezone.get(timezone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatsByTimezone.set(timezone, dateFormat);
  return dateFormat;
}

function isKnownTimezone(timezone: string): boolean {
  try {
    getDateFormat(timezone);
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = z
  .string()
  .max(64)
  .refine(isKnownTimezone, 'timezone must be an IANA time zone name');

export function getLocalDate(epochMs: number, timezone: string): LocalDate {
  const [month, day, year] = getDateFormat(timezone).format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}

/**
 * Returns the first instant after `epochMs` that has a later date in `timezone`. A binary search
 * over `getLocalDate` handles 23- and 25-hour days and needs no offset API, which Hermes lacks.
 */
export function getDayEnd(epochMs: number, timezone: string): number {
  const date = getLocalDate(epochMs, timezone);
  let lowStep = Math.floor(epochMs / OFFSET_STEP_MS);
  let highStep = lowStep + (2 * DAY_MS) / OFFSET_STEP_MS;
  while (highStep - lowStep > 1) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (getLocalDate(middleStep * OFFSET_STEP_MS, timezone) > date) {
      highStep = middleStep;
    } else {
      lowStep = middleStep;
    }
  }
  return highStep * OFFSET_STEP_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in days: 0 for equal dates, negative for an earlier end. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns `dayCount` consecutive dates in ascending order, the last of which is `endDate`. */
export function listDatesEndingOn(endDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index + 1 - dayCount));
}

/** Returns the ISO weekday of `date`: 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** `monthStart` is the first date of a month, and so is the result. */
export function addMonths(monthStart: LocalDate, monthCount: number): LocalDate {
  const date = new Date(monthStart);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 10);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}
