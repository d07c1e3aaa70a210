import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/App';
import { PlatformTimePicker } from '@/components/reminders/PlatformTimePicker';
import { initializeFirebase } from '@/firebase/initializeFirebase';
import { readReleaseSettings } from '@/firebase/releaseSettings';
import type { AppServices } from '@/services/appServices';
import { createFirebaseBackend } from '@/services/backend/backend';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const { firebaseOptions, linkBaseUrl } = readReleaseSettings();
const firebase = initializeFirebase(firebaseOptions, getReactNativePersistence(AsyncStorage));

const services: AppServices = {
  ...createDeviceServices(),
  backend: createFirebaseBackend(firebase),
  linkBaseUrl,
  TimePicker: PlatformTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
