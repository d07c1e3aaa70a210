import { FUNCTIONS_REGION } from '@core';

import firebaseConfig from '../firebase.dev.json';

export const PROJECT_ID = 'demo-sumiran';
export const LOOPBACK_HOST = '127.0.0.1';
/** The host that the app connects to. `npm run dev:phone` sets it to the LAN address. */
export const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  smtp: 1025,
  inbox: 1080,
  preview: 8081,
};

export const FUNCTIONS_URL = `http://${DEV_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
export const LINK_BASE_URL = `${FUNCTIONS_URL}/serveLinks`;
export const INBOX_URL = `http://${DEV_HOST}:${PORTS.inbox}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
