import type { DeviceServices } from '@/services/appServices';
import { deviceClock } from '@/services/device/clock';
import type { Sharing } from '@/services/device/sharing';
import { deviceSystem, type System } from '@/services/device/system';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryNotifications, createNotificationCenter } from './memoryNotifications';
import { createOutputRecord, createRecordedOutput } from './recordedOutput';

const output = createOutputRecord();
const notificationCenter = createNotificationCenter();
// For the browser's console and for end-to-end tests.
Object.assign(globalThis, { standIns: { output, notificationCenter } });

/** A desktop browser has no share sheet, so text is copied and a file is downloaded. */
const sharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareHistoryCsv(csv) {
    const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: 'sumiran-history.csv' }).click();
  },
  deleteHistoryCsv() {},
  copyText: (text) => navigator.clipboard.writeText(text),
  readClipboard: () => navigator.clipboard.readText(),
};

const system: System = {
  ...deviceSystem,
  setKeepAwake() {},
  subscribeToNetwork(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
  subscribeToLinks(listener) {
    listener(location.href);
    // A reload must not open the same link again.
    history.replaceState(null, '', '/');
    return () => {};
  },
};

export const browserServices: DeviceServices = {
  ...createRecordedOutput(output),
  clock: deviceClock,
  notifications: createMemoryNotifications(notificationCenter),
  sharing,
  storage: AsyncStorage,
  system,
};
