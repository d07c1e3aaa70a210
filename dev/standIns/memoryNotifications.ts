import type {
  Notifications,
  NotificationText,
  PermissionStatus,
} from '@/services/device/notifications';
import type { ReminderTrigger } from '@/services/reminders/planTriggers';

/** What the operating system would hold. */
export interface NotificationCenter {
  permission: PermissionStatus;
  /** The user's answer to the permission prompt. */
  promptAnswer: PermissionStatus;
  scheduled: Map<string, ReminderTrigger & NotificationText>;
  hasLaunchResponse: boolean;
  openListener: (() => void) | null;
}

export function createNotificationCenter(): NotificationCenter {
  return {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: new Map(),
    hasLaunchResponse: false,
    openListener: null,
  };
}

export function createMemoryNotifications(center: NotificationCenter): Notifications {
  return {
    saveChannel: async () => {},
    getPermission: async () => center.permission,
    async requestPermission() {
      center.permission = center.promptAnswer;
      return center.permission;
    },
    listTriggerIds: async () => [...center.scheduled.keys()],
    async scheduleTrigger(trigger, text) {
      center.scheduled.set(trigger.id, { ...trigger, ...text });
    },
    async cancelTrigger(triggerId) {
      center.scheduled.delete(triggerId);
    },
    subscribeToOpen(listener) {
      center.openListener = listener;
      if (center.hasLaunchResponse) {
        center.hasLaunchResponse = false;
        listener();
      }
      return () => {
        center.openListener = null;
      };
    },
    async openSettings() {
      center.permission = 'granted';
    },
    openExactAlarmSettings: null,
  };
}
