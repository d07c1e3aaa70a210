import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/appServices';
import type { AppStores } from '@/stores/appStores';
import type { DeviceState } from '@/stores/deviceStore';
import type { EnvironmentState } from '@/stores/environmentStore';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores requires an AppStoresContext provider');
  }
  return stores;
}

export function useServices(): AppServices {
  return useAppStores().services;
}

export function useEnvironment<Key extends keyof EnvironmentState>(
  key: Key,
): EnvironmentState[Key] {
  return useStore(useAppStores().environment, (state) => state[key]);
}

export function useDeviceSetting<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  return useStore(useAppStores().device, (state) => state[key]);
}
