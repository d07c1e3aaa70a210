import { CALLABLE_REQUEST_SCHEMAS, NO_GOAL } from '@core';

import { createEmulatorContext } from '../../dev/seed/emulatorContext';
import { seedGroup } from '../../dev/seed/seedGroup';
import { createIdToken, postCallable } from '../support/callables';
import { dumpDatabase } from '../support/database';
import { createSession, seedAccounts } from '../support/seeds';

const PUBLIC_CALLABLES = ['sendSignInLink', 'redeemSignInLink'];
const OVERSIZED_TEXT = 'x'.repeat(1_000_000);

const context = createEmulatorContext();
let idToken;
let validRequests;
let expectedDatabase;

beforeAll(async () => {
  const [userId, memberId] = await seedAccounts(context, 2);
  const { groupId, inviteCode } = await seedGroup(context, [userId, memberId]);
  const session = createSession(context);
  const { sessionId, date } = session;
  validRequests = {
    sendSignInLink: { email: 'meera@example.com', language: 'en' },
    redeemSignInLink: { email: 'meera@example.com', token: '0'.repeat(64) },
    createProfile: { displayName: 'Meera', language: 'en', deityId: 'ram', timezone: 'UTC' },
    updateProfile: { displayName: 'Mira', timezone: 'UTC' },
    saveGoal: { requestId: sessionId, goal: NO_GOAL, date },
    syncSession: session,
    removeManualSession: { sessionId, date, goal: NO_GOAL },
    createGroup: { groupId: sessionId, name: 'Satsang' },
    previewInvite: { inviteCode },
    joinGroup: { inviteCode },
    renameGroup: { groupId, name: 'Satsang' },
    removeMember: { groupId, memberId },
    regenerateInviteCode: { groupId },
    deleteGroup: { groupId },
    leaveGroup: { groupId },
    sendCheer: { groupId },
    sendNudge: { groupId, toId: memberId },
    setLeaderboardOptIn: { leaderboardOptIn: true },
    deleteAccount: {},
  };
  idToken = await createIdToken(userId);
  expectedDatabase = await dumpDatabase(context);
});
afterAll(() => context.firestore.terminate());

async function expectRefusals(name, requests, expectedStatus, token) {
  for (const request of requests) {
    const { error } = await postCallable(name, request, token);
    expect(error).toEqual({
      status: expectedStatus,
      message: expect.stringMatching(/^.{10,500}$/s),
    });
  }
  expect(await dumpDatabase(context)).toBe(expectedDatabase);
}

/** Returns `value` as the whole request, and in place of each field of the valid request. */
function createVariants(name, value) {
  const request = validRequests[name];
  return [value, ...Object.keys(request).map((field) => ({ ...request, [field]: value }))];
}

describe.each(Object.keys(CALLABLE_REQUEST_SCHEMAS))('%s', (name) => {
  it('has a valid request for the other tests to vary', () => {
    expect(CALLABLE_REQUEST_SCHEMAS[name].safeParse(validRequests[name]).success).toBe(true);
  });

  it('refuses a malformed request and changes nothing', () =>
    expectRefusals(name, createVariants(name, [{}]), 'INVALID_ARGUMENT', idToken));

  it('refuses an oversized request and changes nothing', () =>
    expectRefusals(name, createVariants(name, OVERSIZED_TEXT), 'INVALID_ARGUMENT', idToken));

  if (!PUBLIC_CALLABLES.includes(name)) {
    it('refuses an unauthenticated request and changes nothing', () =>
      expectRefusals(name, [validRequests[name]], 'UNAUTHENTICATED'));
  }
});

it.each([
  { count: -1 },
  { count: 1.5 },
  { count: 100_001 },
  { minutes: 1_441 },
  { date: '2027-02-30' },
  { sessionId: 'a/b' },
  { mode: 'manual', minutes: 5 },
  { goal: { type: 'malas', target: 501 } },
])('syncSession refuses %j and changes nothing', (overrides) =>
  expectRefusals('syncSession', [createSession(context, overrides)], 'INVALID_ARGUMENT', idToken),
);
