import type { CallableRequest, CallableResponse } from '@core';

import { getLinkTokenPath, requireTokenEmail } from '../mail/linkTokens';
import { sendLinkMail } from '../mail/sendLinkMail';
import { findAuthUser } from '../platform/authUsers';
import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';

export function sendSignInLink(
  context: ServerContext,
  { email, language }: CallableRequest<'sendSignInLink'>,
  ipAddress: string,
): Promise<void> {
  return sendLinkMail(context, { purpose: 'signIn', email, language, ipAddress });
}

/** `email` must match the token, so a stranger's link cannot sign a user into the stranger's account. */
export async function redeemSignInLink(
  context: ServerContext,
  { email, token }: CallableRequest<'redeemSignInLink'>,
): Promise<CallableResponse<'redeemSignInLink'>> {
  const { auth, firestore, clock } = context;
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(getLinkTokenPath(token)));
    if (requireTokenEmail(snapshot, 'signIn', clock.getNow()) !== email) {
      throw new ReasonError('link-expired', 'token was not issued for email');
    }
    transaction.delete(snapshot.ref);
  });
  const authUser =
    (await findAuthUser(context, { email })) ??
    (await auth.createUser({ email, emailVerified: true }));
  return { customToken: await auth.createCustomToken(authUser.uid) };
}
