import type { i18n as I18n } from 'i18next';

import { createI18n, getLocaleTag } from '@/i18n/createI18n';
import type { AppServices } from '@/services/appServices';

import { loadAuthStore, type AuthStore } from './authStore';
import { loadDeviceStore, type DeviceStore } from './deviceStore';
import { createEnvironmentStore, type EnvironmentStore } from './environmentStore';
import { createReminderStore, type ReminderStore } from './reminderStore';

export interface AppStores {
  services: AppServices;
  i18n: I18n;
  environment: EnvironmentStore;
  device: DeviceStore;
  auth: AuthStore;
  reminders: ReminderStore;
}

async function createAppStores(services: AppServices): Promise<AppStores> {
  const device = await loadDeviceStore(services);
  const environment = createEnvironmentStore(services);
  const auth = await loadAuthStore(services, environment, device).catch((error: unknown) => {
    environment.stopWatching();
    throw error;
  });
  const { regionCode } = services.system.getLocale();
  const i18n = await createI18n(getLocaleTag(device.getState().language, regionCode));
  const reminders = createReminderStore(services, environment, auth, i18n);

  device.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      void i18n.changeLanguage(getLocaleTag(language, regionCode));
      auth.getState().account?.submitChange({ kind: 'language', value: language });
    }
  });

  return { services, i18n, environment, device, auth, reminders };
}

const storesByServices = new WeakMap<AppServices, Promise<AppStores>>();

/**
 * Returns the one set of stores for `services`. Android can remount the app within a running
 * process, and a second set would write to the same storage keys.
 */
export function loadAppStores(services: AppServices): Promise<AppStores> {
  const stores = storesByServices.get(services) ?? createAppStores(services);
  storesByServices.set(services, stores);
  stores.catch(() => storesByServices.delete(services));
  return stores;
}
