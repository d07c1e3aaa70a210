import { App } from '@/App';
import { PlatformTimePicker } from '@/components/reminders/PlatformTimePicker';
import type { FirebaseHandles } from '@/firebase/initializeFirebase';
import type { AppServices, DeviceServices } from '@/services/appServices';
import { createFirebaseBackend } from '@/services/backend/backend';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { LINK_BASE_URL } from './addresses';
import { BareCounter } from './benchmark/BareCounter';
import { connectToEmulators } from './connectToEmulators';
import { browserServices } from './standIns/browserServices';
import { BrowserTimePicker } from './standIns/BrowserTimePicker';
import { applyTestLogin } from './testLogin';

function registerApp(
  firebase: FirebaseHandles,
  deviceServices: DeviceServices,
  TimePicker: AppServices['TimePicker'],
): void {
  const backend = createFirebaseBackend(firebase);
  const services = { ...deviceServices, backend, linkBaseUrl: LINK_BASE_URL, TimePicker };
  registerRootComponent(() => createElement(App, { services }));
}

function startOnPhone(): void {
  const firebase = connectToEmulators(getReactNativePersistence(AsyncStorage));
  registerApp(firebase, createDeviceServices(), PlatformTimePicker);
}

async function startInBrowser(): Promise<void> {
  const firebase = connectToEmulators(browserLocalPersistence);
  await applyTestLogin(firebase.auth, browserServices);
  registerApp(firebase, browserServices, BrowserTimePicker);
}

if (Platform.OS !== 'web') {
  startOnPhone();
} else if (location.pathname === '/bare-counter') {
  registerRootComponent(BareCounter);
} else {
  void startInBrowser();
}
