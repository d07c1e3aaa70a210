import {
  getNudgePath,
  getUserPath,
  type CallableRequest,
  type CallableResponse,
  type Language,
  type NudgeDocument,
  type UserDocument,
} from '@core';
import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';

import { SERVER_TEXT } from '../i18n';
import { requireMember } from './groupAccess';
import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';
import { readActiveUser } from '../profile/activeUser';

function storeNudge(
  context: ServerContext,
  fromId: string,
  { groupId, toId }: CallableRequest<'sendNudge'>,
): Promise<{ fromName: string; recipientLanguage: Language }> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const sender = await readActiveUser(context, fromId, transaction);
    requireMember(sender, fromId, groupId);
    const recipientSnapshot = await transaction.get(firestore.doc(getUserPath(toId)));
    const recipientDocument = recipientSnapshot.data() as UserDocument | undefined;
    const recipient = requireMember(recipientDocument, toId, groupId);
    // The path has no group id, so the daily limit holds across all groups.
    const reference = firestore.doc(getNudgePath(fromId, toId, sender.today));
    if ((await transaction.get(reference)).exists) {
      throw new ReasonError('already-nudged', `toId ${toId} was already nudged on ${sender.today}`);
    }
    const nudge: NudgeDocument = {
      groupId,
      fromId,
      fromName: sender.displayName,
      toId,
      date: sender.today,
      sentAt: Timestamp.fromMillis(sender.readAt),
    };
    transaction.create(reference, nudge);
    return { fromName: nudge.fromName, recipientLanguage: recipient.language };
  });
}

/** Stores the nudge before the push, so that it shows in the app whatever the push result is. */
export async function sendNudge(
  context: ServerContext,
  userId: string,
  request: CallableRequest<'sendNudge'>,
): Promise<CallableResponse<'sendNudge'>> {
  if (request.toId === userId) {
    throw new HttpsError('invalid-argument', 'toId must not be the caller');
  }
  const { fromName, recipientLanguage } = await storeNudge(context, userId, request);
  const { formatTitle, body } = SERVER_TEXT[recipientLanguage].nudge;
  try {
    return { pushResult: await context.pushSender.send(request.toId, formatTitle(fromName), body) };
  } catch (error) {
    warn('PushSender.send rejected', error);
    return { pushResult: 'failed' };
  }
}
