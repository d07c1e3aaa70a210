import { DAY_MS, getDayEnd, getLocalDate, MINUTE_MS, type LocalDate } from '@core';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceServices } from '@/services/appServices';

interface LocalDay {
  timezone: string;
  today: LocalDate;
  dayStartsAt: number;
  dayEndsAt: number;
}

export interface EnvironmentState extends LocalDay {
  isOnline: boolean;
  isForeground: boolean;
  /** Epoch milliseconds, updated once a minute. */
  now: number;
}

export interface EnvironmentStore extends StoreApi<EnvironmentState> {
  /** Updates `today` if the day has changed. Cheap enough for every tap. */
  refreshDate(): void;
  /** Rereads the time zone and the time from the device. */
  refreshClock(): void;
  stopWatching(): void;
}

function getLocalDay(now: number, timezone: string): LocalDay {
  const dayEndsAt = getDayEnd(now, timezone);
  const yesterdayNoon = dayEndsAt - 1.5 * DAY_MS;
  const dayStartsAt = getDayEnd(yesterdayNoon, timezone);
  return { timezone, today: getLocalDate(now, timezone), dayStartsAt, dayEndsAt };
}

/** Tracks the local date, the network and whether the app is in the foreground. */
export function createEnvironmentStore({ clock, system }: DeviceServices): EnvironmentStore {
  const store = createStore<EnvironmentState>(() => ({
    ...getLocalDay(clock.getNow(), clock.getTimezone()),
    isOnline: true,
    isForeground: true,
    now: clock.getNow(),
  }));
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  function updateDay(timezone: string): void {
    const now = clock.getNow();
    const day = store.getState();
    if (timezone !== day.timezone || now < day.dayStartsAt || now >= day.dayEndsAt) {
      store.setState(getLocalDay(now, timezone));
    }
  }

  function refreshClock(): void {
    updateDay(clock.getTimezone());
    const now = clock.getNow();
    store.setState({ now });
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(refreshClock, MINUTE_MS - (now % MINUTE_MS));
  }

  refreshClock();
  const unsubscribeFromNetwork = system.subscribeToNetwork((isOnline) =>
    store.setState({ isOnline }),
  );
  const unsubscribeFromForeground = system.subscribeToForeground((isForeground) => {
    refreshClock();
    store.setState({ isForeground });
  });

  return {
    ...store,
    refreshDate: () => updateDay(store.getState().timezone),
    refreshClock,
    stopWatching() {
      clearTimeout(minuteTimer);
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
    },
  };
}
