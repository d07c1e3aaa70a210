import type { CallableRequest } from '@core';
import { signInWithCustomToken, signOut } from 'firebase/auth';

import type { FirebaseHandles } from '@/firebase/initializeFirebase';

import { callFunction, limitDuration } from './requests';

export interface AuthGateway {
  sendSignInLink(request: CallableRequest<'sendSignInLink'>): Promise<void>;
  /** Returns the uid. */
  signInWithLink(request: CallableRequest<'redeemSignInLink'>): Promise<string>;
  signOut(): Promise<void>;
}

export function createAuthGateway(firebase: FirebaseHandles): AuthGateway {
  return {
    sendSignInLink: (request) => limitDuration(callFunction(firebase, 'sendSignInLink', request)),
    async signInWithLink(request) {
      const { customToken } = await limitDuration(
        callFunction(firebase, 'redeemSignInLink', request),
      );
      const { user } = await limitDuration(signInWithCustomToken(firebase.auth, customToken));
      return user.uid;
    },
    signOut: () => signOut(firebase.auth),
  };
}
