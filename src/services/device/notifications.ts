import { APP_ID } from '@core';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from './system';
import type { ReminderTrigger } from '../reminders/planTriggers';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifications {
  /** Creates or renames the Android channel. Android 13 prompts only after a channel exists. */
  saveChannel(name: string): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listTriggerIds(): Promise<string[]>;
  /** Replaces a scheduled trigger with the same id. */
  scheduleTrigger(trigger: ReminderTrigger, text: NotificationText): Promise<void>;
  cancelTrigger(triggerId: string): Promise<void>;
  /** Also reports the notification that launched the app, once. */
  subscribeToOpen(listener: () => void): Unsubscribe;
  openSettings(): Promise<void>;
  /** Null where the operating system has no such setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

function createExpoTrigger(trigger: ReminderTrigger): ExpoNotifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (trigger.kind === 'once') {
    return { type: DATE, channelId: CHANNEL_ID, date: trigger.firesAt };
  }
  // Expo numbers weekdays from 1 for Sunday.
  const weekday = (trigger.isoWeekday % 7) + 1;
  return {
    type: WEEKLY,
    channelId: CHANNEL_ID,
    weekday,
    hour: trigger.hour,
    minute: trigger.minute,
  };
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${APP_ID}`,
  });
}

export function createDeviceNotifications(): Notifications {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    async saveChannel(name) {
      if (Platform.OS === 'android') {
        const importance = ExpoNotifications.AndroidImportance.HIGH;
        await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
      }
    },
    // On Android `granted` can be true while notifications are switched off; `status` is not.
    getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
    requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).status,
    async listTriggerIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleTrigger(trigger, text) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: trigger.id,
        content: { ...text, sound: true },
        trigger: createExpoTrigger(trigger),
      });
    },
    cancelTrigger: (triggerId) => ExpoNotifications.cancelScheduledNotificationAsync(triggerId),
    subscribeToOpen(listener) {
      function handleResponse(): void {
        ExpoNotifications.clearLastNotificationResponse();
        listener();
      }
      if (ExpoNotifications.getLastNotificationResponse()) {
        handleResponse();
      }
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    openSettings: () => openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}
