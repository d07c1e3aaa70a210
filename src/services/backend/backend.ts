import type { CallableName, CallableRequest, CallableResponse } from '@core';

import type { FirebaseHandles } from '@/firebase/initializeFirebase';

import { createAccountGateway, type AccountGateway } from './accountGateway';
import { createAuthGateway, type AuthGateway } from './authGateway';
import { createGroupGateway, type GroupGateway } from './groupGateway';
import { createLeaderboardGateway, type LeaderboardGateway } from './leaderboardGateway';
import { callAsUser } from './requests';

/** The server as one user sees it. */
export interface UserGateway extends AccountGateway, GroupGateway, LeaderboardGateway {
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}

export interface Backend extends AuthGateway {
  createUserGateway(userId: string): UserGateway;
}

export function createFirebaseBackend(firebase: FirebaseHandles): Backend {
  return {
    ...createAuthGateway(firebase),
    createUserGateway(userId) {
      const connection = { ...firebase, userId };
      return {
        ...createAccountGateway(connection),
        ...createGroupGateway(connection),
        ...createLeaderboardGateway(connection),
        callFunction: (name, request) => callAsUser(connection, name, request),
      };
    },
  };
}
