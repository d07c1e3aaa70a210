import type { Reminder } from '@core';

import { removeById, upsertById } from '@/services/account/collections';

import type { Account } from './openAccount';

export function saveReminder({ store }: Account, reminder: Reminder): void {
  store.updateState((state) => ({
    ...state,
    reminders: upsertById(state.reminders, reminder).sort((a, b) => a.time.localeCompare(b.time)),
    isReminderOfferDismissed: true,
  }));
}

export function deleteReminder({ store }: Account, reminderId: string): void {
  store.updateState((state) => ({ ...state, reminders: removeById(state.reminders, reminderId) }));
}

export function setSkipAfterGoal({ store }: Account, shouldSkipRemindersAfterGoal: boolean): void {
  store.updateState((state) => ({ ...state, shouldSkipRemindersAfterGoal }));
}
