import { addDays, parseTime, splitIntoMalas, type Goal, type LocalDate } from '@core';
import type { TFunction } from 'i18next';

const DATE_STYLES = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

/** Stands in for a number in text that is translated once and filled in on every tap. */
export const COUNT_PLACEHOLDER = '#';

const REFERENCE_SUNDAY = '2023-12-31';

export interface Formatters {
  formatNumber(value: number): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatWeekday(isoWeekday: number, style: DateStyle): string;
}

function createFormatters(localeTag: string): Formatters {
  const numberFormat = new Intl.NumberFormat(localeTag);
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: LocalDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(localeTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(Date.parse(date));
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatDate,
    formatWeekday: (isoWeekday, style) => formatDate(addDays(REFERENCE_SUNDAY, isoWeekday), style),
  };
}

const formattersByLocale: Record<string, Formatters> = {};

/** Creating an Intl format is slow on Hermes, so each locale's formats are shared. */
export function getFormatters(localeTag: string): Formatters {
  formattersByLocale[localeTag] ??= createFormatters(localeTag);
  return formattersByLocale[localeTag];
}

/** Returns, for example, "7 malas + 47". */
export function formatMalas(count: number, t: TFunction): string {
  const { malaCount, remainder } = splitIntoMalas(count);
  const malas = t('amounts.malas', { count: malaCount });
  return remainder === 0 ? malas : `${malas} + ${remainder}`;
}

export function formatGoal({ type, target }: Goal, t: TFunction): string {
  return type === 'none' ? t('goal.none') : t(`amounts.${type}`, { count: target });
}

/** Returns `m:ss`. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function getDayPeriod(
  hour: number,
): 'earlyNight' | 'morning' | 'afternoon' | 'evening' | 'lateNight' {
  if (hour < 3) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'earlyNight';
}

/** Splits an `HH:mm` time into 12-hour digits and the word for its part of the day. */
export function formatTime(time: string, t: TFunction): { digits: string; period: string } {
  const { hour } = parseTime(time);
  return {
    digits: `${hour % 12 || 12}${time.slice(2)}`,
    period: t(`dayPeriods.${getDayPeriod(hour)}`),
  };
}
