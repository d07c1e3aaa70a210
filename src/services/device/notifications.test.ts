import { startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './notifications';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';

async function captureRequest(trigger) {
  await createDeviceNotifications().scheduleTrigger(
    { id: 'trigger', ...trigger },
    { title: 'Title', body: 'Body' },
  );
  return ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0];
}

it.each([
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
  ['Sunday', 7, 1],
])('schedules %s, ISO weekday %i, as Expo weekday %i', async (_name, isoWeekday, weekday) => {
  expect(await captureRequest({ kind: 'weekly', isoWeekday, hour: 5, minute: 30 })).toEqual({
    identifier: 'trigger',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'weekly', channelId: 'reminders', weekday, hour: 5, minute: 30 },
  });
});

it('schedules a one-off trigger by its instant', async () => {
  const { trigger } = await captureRequest({ kind: 'once', firesAt: 1_800_000_000_000 });
  expect(trigger).toEqual({ type: 'date', channelId: 'reminders', date: 1_800_000_000_000 });
});

it('creates a channel on Android only', async () => {
  await createDeviceNotifications().saveChannel('Reminders');
  const expectedCall = [
    'reminders',
    { name: 'Reminders', importance: ExpoNotifications.AndroidImportance.HIGH },
  ];
  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    IS_ANDROID ? [expectedCall] : [],
  );
});

it('reads the permission from status and not from granted', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });
  expect(await createDeviceNotifications().getPermission()).toBe('denied');
});

it('reports and clears the response that launched the app', () => {
  const listener = jest.fn();
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: 'default',
  });
  createDeviceNotifications().subscribeToOpen(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it.each([
  [30, false],
  [31, true],
])(
  'opens the exact alarm setting at API level %i on Android: %s',
  async (apiLevel, isAvailable) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    await createDeviceNotifications().openExactAlarmSettings?.();
    const expectedCall = [
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.sumiran.counter' },
    ];
    expect(startActivityAsync.mock.calls).toEqual(IS_ANDROID && isAvailable ? [expectedCall] : []);
  },
);
