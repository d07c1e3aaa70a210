import { initializeFirebase, type FirebaseHandles } from '@/firebase/initializeFirebase';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_HOST, PORTS, PROJECT_ID } from './addresses';

export function connectToEmulators(persistence: Persistence): FirebaseHandles {
  const firebase = initializeFirebase({ apiKey: 'demo', projectId: PROJECT_ID }, persistence);
  connectAuthEmulator(firebase.auth, `http://${DEV_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, DEV_HOST, PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, DEV_HOST, PORTS.functions);
  return firebase;
}
