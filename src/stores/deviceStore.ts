import { languageSchema } from '@core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceServices } from '@/services/appServices';
import { createStorageWriter } from '@/services/storage/storageWriter';
import { readStoredValue } from '@/services/storage/storedValue';

const DEVICE_STATE_KEY = 'deviceState';

const deviceStateSchema = z.object({
  schemaVersion: z.literal(1),
  language: languageSchema,
  isLanguageConfirmed: z.boolean(),
  userId: z.string().nullable(),
  pendingEmail: z.string().nullable(),
  pendingInviteCode: z.string().nullable(),
  counterMode: z.enum(['free', 'goal']),
  isTapHapticEnabled: z.boolean(),
  isTapSoundEnabled: z.boolean(),
  isMalaBellEnabled: z.boolean(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

/** Settings that belong to the phone and not to an account. Every change is persisted. */
export type DeviceStore = StoreApi<DeviceState>;

export async function loadDeviceStore({ storage, system }: DeviceServices): Promise<DeviceStore> {
  const state = (await readStoredValue(storage, DEVICE_STATE_KEY, deviceStateSchema)) ?? {
    schemaVersion: 1,
    language: languageSchema.catch('en').parse(system.getLocale().languageCode),
    isLanguageConfirmed: false,
    userId: null,
    pendingEmail: null,
    pendingInviteCode: null,
    counterMode: 'goal',
    isTapHapticEnabled: true,
    isTapSoundEnabled: false,
    isMalaBellEnabled: false,
  };
  const store = createStore<DeviceState>(() => state);
  const writer = createStorageWriter({ storage, keys: [DEVICE_STATE_KEY] });
  store.subscribe((nextState) => writer.queueWrite(DEVICE_STATE_KEY, nextState));
  return store;
}
