import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { loadAppStores } from '@/stores/appStores';

import { createMemoryServer } from './memoryServer';
import { createMemoryStorage } from './memoryStorage';
import {
  createMemoryNotifications,
  createNotificationCenter,
} from '../../dev/standIns/memoryNotifications';
import { createOutputRecord, createRecordedOutput } from '../../dev/standIns/recordedOutput';

/** Runs every pending promise callback without advancing the fake clock. */
export function flushPromises() {
  return setImmediate();
}

/** Returns a copy of `service` whose methods never settle once the process is killed. */
function bindToProcess(service, appProcess) {
  const methods = Object.keys(service).filter((name) => typeof service[name] === 'function');
  return Object.fromEntries(
    methods.map((name) => [
      name,
      (...parameters) =>
        appProcess.isKilled ? new Promise(() => {}) : service[name](...parameters),
    ]),
  );
}

/** A phone whose storage, network, time zone and process a test controls. */
export function createFakePhone(server = createMemoryServer()) {
  const events = new EventEmitter();
  let appProcess = { isKilled: false };

  function subscribeTo(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  const phone = {
    server,
    storage: createMemoryStorage(),
    output: createOutputRecord(),
    notificationCenter: createNotificationCenter(),
    timezone: 'Asia/Kolkata',
    isOnline: true,
    isKeptAwake: false,
    stores: null,
    get account() {
      return phone.stores.auth.getState().account;
    },
    get data() {
      return phone.account.store.getState();
    },

    /** Kills the previous process and starts a new one on the same storage. */
    async launchApp(serviceOverrides) {
      appProcess.isKilled = true;
      appProcess = { isKilled: false };
      const currentProcess = appProcess;
      phone.stores?.environment.stopWatching();
      phone.storage.discardHeldWrites();
      events.removeAllListeners();
      phone.stores = await loadAppStores({
        ...createRecordedOutput(phone.output),
        linkBaseUrl: 'https://links.example.com',
        storage: bindToProcess(phone.storage, currentProcess),
        notifications: createMemoryNotifications(phone.notificationCenter),
        clock: {
          getNow: () => Date.now(),
          getMonotonicTime: () => performance.now(),
          getTimezone: () => phone.timezone,
        },
        backend: {
          sendSignInLink: async () => {},
          signInWithLink: async ({ email }) => email.split('@')[0],
          signOut: async () => {},
          createUserGateway: (userId) =>
            bindToProcess(server.createUserGateway(userId), currentProcess),
        },
        system: {
          createId: randomUUID,
          getAppVersion: () => '1.0.0',
          getLocale: () => ({ languageCode: 'en', regionCode: 'IN' }),
          setKeepAwake: (isEnabled) => Object.assign(phone, { isKeptAwake: isEnabled }),
          subscribeToForeground: (listener) => subscribeTo('foreground', listener),
          subscribeToLinks: (listener) => subscribeTo('link', listener),
          subscribeToNetwork(listener) {
            listener(phone.isOnline);
            return subscribeTo('network', listener);
          },
        },
        ...serviceOverrides,
      });
      await flushPromises();
    },
    async signIn(userId = 'meera') {
      phone.stores.device.setState({ userId, isLanguageConfirmed: true });
      await phone.stores.auth.loadAccount(userId);
      await flushPromises();
    },
    emitEvent(eventName, value) {
      events.emit(eventName, value);
      return flushPromises();
    },
    setForeground: (isForeground) => phone.emitEvent('foreground', isForeground),
    setOnline(isOnline) {
      phone.isOnline = isOnline;
      return phone.emitEvent('network', isOnline);
    },

    addTaps(tapCount) {
      for (let index = 0; index < tapCount; index += 1) {
        phone.account.recorder.addTap();
      }
      return flushPromises();
    },
    async chantSession(tapCount) {
      const stopRecording = phone.account.recorder.startRecording('counter');
      await phone.addTaps(tapCount);
      stopRecording();
      await flushPromises();
    },
  };
  return phone;
}

export async function createSignedInPhone(server) {
  const phone = createFakePhone(server);
  await phone.launchApp();
  await phone.signIn();
  return phone;
}
