import { FUNCTIONS_REGION } from '@core';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseHandles {
  const app = initializeApp(options);
  // The LRU cache keeps resume tokens, so a listener that restarts receives only what changed.
  const localCache = memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
