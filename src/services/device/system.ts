import { addEventListener as addNetworkListener, configure } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

export type Unsubscribe = () => void;

export interface System {
  createId(): string;
  getAppVersion(): string;
  getLocale(): { languageCode: string | null; regionCode: string | null };
  openUrl(url: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Also reports the link that launched the app. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
}

const KEEP_AWAKE_TAG = 'chanting';

export const deviceSystem: System = {
  createId: () => randomUUID(),
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  getLocale: () => getLocales()[0],
  async openUrl(url) {
    await Linking.openURL(url);
  },
  setKeepAwake(isEnabled) {
    const change = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects the call once its activity is gone, and the lock has gone with it.
    change(KEEP_AWAKE_TAG).catch(console.warn);
  },
  subscribeToForeground(listener) {
    // iOS reports `inactive` under Control Centre or a prompt, while the screen is still visible.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
  subscribeToNetwork(listener) {
    // By default the library polls a third-party address to test reachability.
    configure({ reachabilityShouldRun: () => false });
    return addNetworkListener(({ isConnected }) => listener(isConnected !== false));
  },
  subscribeToLinks(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
