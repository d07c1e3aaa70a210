import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../../functions/src/platform/context';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { devServerDependencies } from '../serverDependencies';

/** Returns a context that runs the server's handlers directly against the emulators. */
export function createEmulatorContext(projectId = PROJECT_ID): ServerContext {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  const app = initializeApp({ projectId }, projectId);
  return { ...devServerDependencies, auth: getAuth(app), firestore: getFirestore(app) };
}
