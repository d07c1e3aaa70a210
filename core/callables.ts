import { z } from 'zod';

import { localDateSchema, timezoneSchema } from './dates';
import { customDeityInputSchema, isPresetDeityId } from './deity';
import { goalSchema } from './goal';
import { idSchema } from './ids';
import { parseInviteCode } from './inviteCode';
import { MAX_GROUP_NAME_LENGTH } from './limits';
import { LINK_TOKEN_PATTERN } from './links';
import { displayNameSchema, emailSchema, languageSchema } from './profile';
import type { PushResult } from './push';
import { manualRemovalSchema, sessionSchema } from './session';
import type { Totals } from './tally';
import { createTextSchema } from './text';

const MAX_INVITE_TEXT_LENGTH = 2_000;

export const groupNameSchema = createTextSchema(MAX_GROUP_NAME_LENGTH);

const groupRequestSchema = z.object({ groupId: z.guid() });
const inviteRequestSchema = z.object({
  inviteCode: z
    .string()
    .max(MAX_INVITE_TEXT_LENGTH)
    .transform(parseInviteCode)
    .pipe(z.string('inviteCode must have 8 letters or digits')),
});

export const CALLABLE_REQUEST_SCHEMAS = {
  sendSignInLink: z.object({ email: emailSchema, language: languageSchema }),
  redeemSignInLink: z.object({ email: emailSchema, token: z.string().regex(LINK_TOKEN_PATTERN) }),
  createProfile: z
    .object({
      displayName: displayNameSchema,
      language: languageSchema,
      deityId: idSchema,
      timezone: timezoneSchema,
      customDeity: customDeityInputSchema.nullish(),
    })
    .refine(({ deityId, customDeity }) => isPresetDeityId(deityId) || deityId === customDeity?.id, {
      path: ['deityId'],
      message: 'deityId must be a preset id or customDeity.id',
    }),
  updateProfile: z
    .object({ displayName: displayNameSchema.nullish(), timezone: timezoneSchema.nullish() })
    .refine(
      ({ displayName, timezone }) => displayName ?? timezone,
      'displayName or timezone is required',
    ),
  saveGoal: z.object({ requestId: idSchema, goal: goalSchema, date: localDateSchema }),
  syncSession: sessionSchema.refine(({ mode, minutes }) => mode !== 'manual' || minutes === 0, {
    path: ['minutes'],
    message: 'minutes must be 0 when mode is manual',
  }),
  removeManualSession: manualRemovalSchema,
  createGroup: groupRequestSchema.extend({ name: groupNameSchema }),
  previewInvite: inviteRequestSchema,
  joinGroup: inviteRequestSchema,
  renameGroup: groupRequestSchema.extend({ name: groupNameSchema }),
  removeMember: groupRequestSchema.extend({ memberId: idSchema }),
  regenerateInviteCode: groupRequestSchema,
  deleteGroup: groupRequestSchema,
  leaveGroup: groupRequestSchema,
  sendCheer: groupRequestSchema,
  sendNudge: groupRequestSchema.extend({ toId: idSchema }),
  setLeaderboardOptIn: z.object({ leaderboardOptIn: z.boolean() }),
  deleteAccount: z.object({}).nullish(),
};

export type CallableName = keyof typeof CALLABLE_REQUEST_SCHEMAS;

export type CallableRequest<Name extends CallableName> = z.output<
  (typeof CALLABLE_REQUEST_SCHEMAS)[Name]
>;

interface CallableResponses {
  redeemSignInLink: { customToken: string };
  saveGoal: Totals;
  syncSession: Totals;
  removeManualSession: Totals;
  createGroup: { inviteCode: string };
  previewInvite: { groupName: string };
  joinGroup: { groupId: string };
  sendNudge: { pushResult: PushResult };
}

export type CallableResponse<Name extends CallableName> = Name extends keyof CallableResponses
  ? CallableResponses[Name]
  : void;

/** The values of `details.reason` in a callable's error. */
export const ERROR_REASONS = [
  'rate-limited',
  'link-expired',
  'account-deleted',
  'invite-not-found',
  'group-full',
  'group-limit-reached',
  'not-admin',
  'not-member',
  'already-nudged',
] as const;
export type ErrorReason = (typeof ERROR_REASONS)[number];

export const FUNCTIONS_REGION = 'asia-south1';
