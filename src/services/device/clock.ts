import { getCalendars } from 'expo-localization';

export interface Clock {
  /** Returns epoch milliseconds. The user can move this clock. */
  getNow(): number;
  /** Returns milliseconds from an arbitrary origin, for durations. */
  getMonotonicTime(): number;
  getTimezone(): string;
}

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  // Hermes keeps the zone that it started with, so the operating system is asked instead.
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};
