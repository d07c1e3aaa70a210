import { getCurrentGoal, isGoalMet, type Reminder } from '@core';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getTally } from '@/services/account/snapshot';
import type { DeviceServices } from '@/services/appServices';
import type { PermissionStatus } from '@/services/device/notifications';
import { planTriggers } from '@/services/reminders/planTriggers';
import { reconcileTriggers } from '@/services/reminders/reconcileTriggers';

import type { AuthStore } from './authStore';
import type { EnvironmentStore } from './environmentStore';

export interface ReminderState {
  /** Null until the operating system has been asked. */
  permission: PermissionStatus | null;
  hasScheduleFailure: boolean;
}

export interface ReminderStore extends StoreApi<ReminderState> {
  requestPermission(): Promise<void>;
  reconcileSchedule(): void;
}

const NO_REMINDERS: Reminder[] = [];

/** Keeps the operating system's schedule equal to the signed-in user's reminders. */
export function createReminderStore(
  { clock, notifications }: DeviceServices,
  environment: EnvironmentStore,
  auth: AuthStore,
  i18n: I18n,
): ReminderStore {
  const store = createStore<ReminderState>(() => ({ permission: null, hasScheduleFailure: false }));
  let pendingRuns = Promise.resolve();
  let previousInputs: unknown[] = [];
  let unsubscribeFromAccount: (() => void) | undefined;

  function getReminderSettings(): { reminders: Reminder[]; shouldSkipToday: boolean } {
    const data = auth.getState().account?.store.getState();
    if (!data) {
      return { reminders: NO_REMINDERS, shouldSkipToday: false };
    }
    const { state, view } = data;
    const tally = getTally(view, environment.getState().today);
    return {
      reminders: state.reminders,
      shouldSkipToday:
        state.shouldSkipRemindersAfterGoal && isGoalMet(getCurrentGoal(view.goalHistory), tally),
    };
  }

  async function applySchedule(): Promise<void> {
    const permission = await notifications.getPermission();
    store.setState({ permission });
    const { timezone } = environment.getState();
    const triggers =
      permission === 'granted'
        ? planTriggers({ ...getReminderSettings(), now: clock.getNow(), timezone })
        : [];
    if (triggers.length > 0) {
      await notifications.saveChannel(i18n.t('reminders.title'));
    }
    // The text names no deity or mantra, because it can appear on a lock screen.
    await reconcileTriggers(notifications, triggers, {
      title: i18n.t('reminders.notificationTitle'),
      body: i18n.t('reminders.notificationBody'),
    });
  }

  /** Runs are chained, so that an earlier plan cannot overwrite a later one. */
  function reconcileSchedule(): void {
    pendingRuns = pendingRuns.then(applySchedule).then(
      () => store.setState({ hasScheduleFailure: false }),
      () => store.setState({ hasScheduleFailure: true }),
    );
  }

  function reconcileChangedSchedule(): void {
    const { reminders, shouldSkipToday } = getReminderSettings();
    const { today, timezone } = environment.getState();
    const inputs = [reminders, shouldSkipToday, today, timezone, i18n.language];
    if (!shallow(inputs, previousInputs)) {
      previousInputs = inputs;
      reconcileSchedule();
    }
  }

  function followAccount(): void {
    unsubscribeFromAccount?.();
    unsubscribeFromAccount = auth.getState().account?.store.subscribe((current, previous) => {
      if (current.state !== previous.state) {
        reconcileChangedSchedule();
      }
    });
    reconcileChangedSchedule();
  }

  followAccount();
  auth.subscribe(followAccount);
  i18n.on('languageChanged', reconcileChangedSchedule);
  environment.subscribe((current, previous) => {
    if (current.isForeground && !previous.isForeground) {
      reconcileSchedule();
    } else {
      reconcileChangedSchedule();
    }
  });

  return {
    ...store,
    async requestPermission() {
      await notifications.saveChannel(i18n.t('reminders.title'));
      store.setState({ permission: await notifications.requestPermission() });
      reconcileSchedule();
    },
    reconcileSchedule,
  };
}
