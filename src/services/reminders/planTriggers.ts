import {
  DAY_MS,
  getDayEnd,
  getIsoWeekday,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  parseTime,
  type Reminder,
} from '@core';

export type ReminderTrigger =
  | { kind: 'weekly'; id: string; isoWeekday: number; hour: number; minute: number }
  | { kind: 'once'; id: string; firesAt: number };

interface TriggerPlanInput {
  reminders: Reminder[];
  shouldSkipToday: boolean;
  now: number;
  timezone: string;
}

/** With 5 reminders this gives at most 5 × (6 + 4) = 50 triggers; iOS keeps 64. */
const REPLACEMENT_DAY_OFFSETS = [7, 14, 21, 28];
/** Daylight saving moves the clock before this hour. */
const CLOCK_CHANGE_HOUR = 3;

/** Returns the instant of `time` on the day that is `dayOffset` days after the day of `now`. */
function getInstantOfTime(time: string, dayOffset: number, now: number, timezone: string): number {
  const { hour, minute } = parseTime(time);
  const timeMs = hour * HOUR_MS + minute * MINUTE_MS;
  const noon = getDayEnd(now, timezone) + (dayOffset - 0.5) * DAY_MS;
  return hour < CLOCK_CHANGE_HOUR
    ? getDayEnd(noon - DAY_MS, timezone) + timeMs
    : getDayEnd(noon, timezone) - (DAY_MS - timeMs);
}

/**
 * Returns the triggers that the operating system should hold. A weekly trigger has no start date,
 * so one that must not fire today is replaced with one-off triggers for the next four weeks.
 */
export function planTriggers({
  reminders,
  shouldSkipToday,
  now,
  timezone,
}: TriggerPlanInput): ReminderTrigger[] {
  const todayWeekday = getIsoWeekday(getLocalDate(now, timezone));

  function planWeekday(time: string, isoWeekday: number): ReminderTrigger[] {
    const isSkipped =
      shouldSkipToday &&
      isoWeekday === todayWeekday &&
      getInstantOfTime(time, 0, now, timezone) > now;
    if (!isSkipped) {
      return [
        { kind: 'weekly', id: `weekly-${isoWeekday}-${time}`, isoWeekday, ...parseTime(time) },
      ];
    }
    return REPLACEMENT_DAY_OFFSETS.map((dayOffset) => {
      const firesAt = getInstantOfTime(time, dayOffset, now, timezone);
      return { kind: 'once', id: `once-${firesAt}`, firesAt };
    });
  }

  const triggers = reminders
    .filter(({ enabled }) => enabled)
    .flatMap(({ time, weekdays }) => weekdays.flatMap((weekday) => planWeekday(time, weekday)));
  // Two reminders at the same time share an id and notify once.
  return [...new Map(triggers.map((trigger) => [trigger.id, trigger])).values()];
}
