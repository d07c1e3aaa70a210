// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { APP_ID, APP_LINK_PATHS, APP_SCHEME } from './core';
import { readReleaseSettings } from './src/firebase/releaseSettings';

/** Adds the identifiers and the link domain to app.json. A missing setting fails the build here. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { host } = new URL(readReleaseSettings().linkBaseUrl);
  return {
    ...config,
    scheme: APP_SCHEME,
    ios: { ...config.ios, bundleIdentifier: APP_ID, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      package: APP_ID,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_LINK_PATHS.map((path) => ({ scheme: 'https', host, pathPrefix: `/${path}/` })),
        },
      ],
    },
  };
}
