import { randomInt } from 'node:crypto';

import {
  COLLECTIONS,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type CallableRequest,
  type CallableResponse,
} from '@core';

import { parseGroupSnapshot, type StoredGroup } from './groupAccess';
import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';
import { checkRateLimit, consumeRateLimit } from '../platform/rateLimits';
import { readActiveUser } from '../profile/activeUser';

async function findGroupByCode(
  { firestore }: ServerContext,
  inviteCode: string,
): Promise<StoredGroup | null> {
  const groups = firestore.collection(COLLECTIONS.groups);
  const { docs } = await groups.where('inviteCode', '==', inviteCode).limit(1).get();
  return docs[0] ? parseGroupSnapshot(docs[0]) : null;
}

/** Returns a random code that no group uses. */
export async function generateInviteCode(context: ServerContext): Promise<string> {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  return (await findGroupByCode(context, inviteCode)) ? generateInviteCode(context) : inviteCode;
}

/** Returns the group of `inviteCode`. Failed look-ups count toward a limit that stops guessing. */
export async function resolveInvite(
  context: ServerContext,
  userId: string,
  inviteCode: string,
): Promise<StoredGroup> {
  const group = await findGroupByCode(context, inviteCode);
  if (!group) {
    await consumeRateLimit(context, 'failedInviteLookups', userId);
    throw new ReasonError('invite-not-found', `no group has inviteCode ${inviteCode}`);
  }
  await checkRateLimit(context, 'failedInviteLookups', userId);
  return group;
}

export async function previewInvite(
  context: ServerContext,
  userId: string,
  { inviteCode }: CallableRequest<'previewInvite'>,
): Promise<CallableResponse<'previewInvite'>> {
  await readActiveUser(context, userId);
  const group = await resolveInvite(context, userId, inviteCode);
  return { groupName: group.name };
}
