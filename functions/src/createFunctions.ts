import { FUNCTIONS_REGION, type CallableName } from '@core';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import { deleteAccount } from './deletion/deleteAccount';
import {
  deleteGroup,
  regenerateInviteCode,
  removeMember,
  renameGroup,
} from './groups/administration';
import { previewInvite } from './groups/invites';
import { createGroup, joinGroup } from './groups/joining';
import { leaveGroup } from './groups/leaving';
import { sendCheer } from './groups/sendCheer';
import { sendNudge } from './groups/sendNudge';
import { createLinkApp } from './pages/createLinkApp';
import { createCallableFactory } from './platform/callables';
import type { ServerContext, ServerDependencies } from './platform/context';
import { removeManualSession } from './practice/removeManualSession';
import { saveGoal } from './practice/saveGoal';
import { syncSession } from './practice/syncSession';
import { createProfile } from './profile/createProfile';
import { setLeaderboardOptIn } from './profile/leaderboard';
import { updateProfile } from './profile/updateProfile';
import { redeemSignInLink, sendSignInLink } from './signIn/signInLinks';

const MAX_INSTANCES = 20;
const DELETION_OPTIONS = { timeoutSeconds: 540 };

/** `mailOptions` applies to the functions that use `dependencies.mailSender`. */
export function createFunctions(
  dependencies: ServerDependencies,
  mailOptions: Pick<HttpsOptions, 'secrets'> = {},
): Record<CallableName | 'serveLinks', HttpsFunction> {
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES });
  const app = initializeApp();
  const context: ServerContext = {
    ...dependencies,
    auth: getAuth(app),
    firestore: getFirestore(app),
  };
  const { createPublicCallable, createUserCallable } = createCallableFactory(context);

  return {
    sendSignInLink: createPublicCallable('sendSignInLink', sendSignInLink, mailOptions),
    redeemSignInLink: createPublicCallable('redeemSignInLink', redeemSignInLink),
    createProfile: createUserCallable('createProfile', createProfile),
    updateProfile: createUserCallable('updateProfile', updateProfile),
    saveGoal: createUserCallable('saveGoal', saveGoal),
    syncSession: createUserCallable('syncSession', syncSession),
    removeManualSession: createUserCallable('removeManualSession', removeManualSession),
    createGroup: createUserCallable('createGroup', createGroup),
    previewInvite: createUserCallable('previewInvite', previewInvite),
    joinGroup: createUserCallable('joinGroup', joinGroup),
    renameGroup: createUserCallable('renameGroup', renameGroup),
    removeMember: createUserCallable('removeMember', removeMember),
    regenerateInviteCode: createUserCallable('regenerateInviteCode', regenerateInviteCode),
    deleteGroup: createUserCallable('deleteGroup', deleteGroup),
    leaveGroup: createUserCallable('leaveGroup', leaveGroup),
    sendCheer: createUserCallable('sendCheer', sendCheer),
    sendNudge: createUserCallable('sendNudge', sendNudge),
    setLeaderboardOptIn: createUserCallable('setLeaderboardOptIn', setLeaderboardOptIn),
    deleteAccount: createUserCallable('deleteAccount', deleteAccount, DELETION_OPTIONS),
    serveLinks: onRequest({ ...mailOptions, ...DELETION_OPTIONS }, (request, response) => {
      createLinkApp(context)(request, response);
    }),
  };
}
