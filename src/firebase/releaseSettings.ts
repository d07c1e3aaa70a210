import { requireHttpsOrigin, requireSetting } from '@core';
import type { FirebaseOptions } from 'firebase/app';

interface ReleaseSettings {
  firebaseOptions: FirebaseOptions;
  linkBaseUrl: string;
}

/** Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so each name appears twice. */
export function readReleaseSettings(): ReleaseSettings {
  return {
    firebaseOptions: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    linkBaseUrl: requireHttpsOrigin(
      'EXPO_PUBLIC_LINK_BASE_URL',
      process.env.EXPO_PUBLIC_LINK_BASE_URL,
    ),
  };
}
