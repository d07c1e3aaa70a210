import type { CallableName, CallableRequest, CallableResponse } from '@core';
import {
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import type { FirebaseHandles } from '@/firebase/initializeFirebase';

import { BackendError } from './backendError';

/** The SDK's own timeout is 70 s and does not cover a hanging token refresh. */
const REQUEST_TIMEOUT_MS = 20_000;
const DELETION_TIMEOUT_MS = 180_000;

/** A connection that acts for one user only. */
export interface UserConnection extends FirebaseHandles {
  userId: string;
}

export function limitDuration<Result>(
  request: Promise<Result>,
  milliseconds = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return pTimeout(request, { milliseconds });
}

export async function callFunction<Name extends CallableName>(
  { functions }: FirebaseHandles,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const { data } = await httpsCallable(functions, name, { timeout: DELETION_TIMEOUT_MS })(request);
  return data as CallableResponse<Name>;
}

/** Runs `sendRequest` only while Auth holds `userId`, so that nothing is sent as another user. */
export async function requestAsUser<Result>(
  { auth, userId }: UserConnection,
  sendRequest: () => Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  await limitDuration(auth.authStateReady());
  if (auth.currentUser?.uid !== userId) {
    throw new BackendError('signed-out', `user ${userId} is not signed in`);
  }
  return limitDuration(sendRequest(), timeoutMs);
}

export function callAsUser<Name extends CallableName>(
  connection: UserConnection,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const timeoutMs = name === 'deleteAccount' ? DELETION_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  return requestAsUser(connection, () => callFunction(connection, name, request), timeoutMs);
}

// Offline, the SDK's cache reports documents as absent, so reads go to the server or fail.

export async function readDocument<Data>(reference: DocumentReference): Promise<Data | undefined> {
  return (await getDocFromServer(reference)).data() as Data | undefined;
}

export async function readDocuments<Data>(query: Query): Promise<Data[]> {
  return (await getDocsFromServer(query)).docs.map((snapshot) => snapshot.data() as Data);
}
