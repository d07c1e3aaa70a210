import { COLLECTIONS } from '@core';
import { Query } from 'firebase-admin/firestore';

import { getSeedEmail } from '../../dev/seed/seedAccount';
import { deleteAccount } from '../../functions/src/deletion/deleteAccount';
import { findAuthUser } from '../../functions/src/platform/authUsers';
import { getRateLimitPath } from '../../functions/src/platform/rateLimits';
import { syncSession } from '../../functions/src/practice/syncSession';
import { createProfile } from '../../functions/src/profile/createProfile';
import { dumpDatabase } from '../support/database';
import { seedEveryFeature } from '../support/seedEveryFeature';
import { createSession, readGroup } from '../support/seeds';
import { context, getOutcome } from '../support/serverContext';

/** More days than one page of deletions holds. */
const DAILY_COUNTS = Array(450).fill(108);

let ownerId, memberId, groupId;

beforeEach(async () => {
  ({ ownerId, memberId, groupId } = await seedEveryFeature(context, DAILY_COUNTS));
});

async function listRemainingTraces() {
  const email = getSeedEmail(ownerId);
  const traces = [
    ownerId,
    email,
    'Meera',
    getRateLimitPath('mailsPerAddress', email),
    getRateLimitPath('failedInviteLookups', ownerId),
  ];
  const database = await dumpDatabase(context);
  return traces.filter((trace) => database.includes(trace));
}

async function interruptDeletion() {
  jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('deadline exceeded'));
  await expect(deleteAccount(context, ownerId)).rejects.toThrow('deadline exceeded');
}

it('starts from an account with a document in every collection', async () => {
  const database = await dumpDatabase(context);
  expect(Object.values(COLLECTIONS).filter((name) => !database.includes(`${name}/`))).toEqual([]);
});

it('leaves neither the uid, the e-mail address nor the name in the database', async () => {
  await deleteAccount(context, ownerId);
  expect(await listRemainingTraces()).toEqual([]);
});

it('removes the Auth user', async () => {
  await deleteAccount(context, ownerId);
  expect(await findAuthUser(context, { uid: ownerId })).toBeUndefined();
});

it('passes the group to another member', async () => {
  await deleteAccount(context, ownerId);
  expect(await readGroup(context, groupId)).toMatchObject({
    adminId: memberId,
    memberIds: [memberId],
  });
});

it('completes on a retry after failing midway', async () => {
  await interruptDeletion();
  await deleteAccount(context, ownerId);
  expect(await listRemainingTraces()).toEqual([]);
});

it('succeeds when repeated after completion', async () => {
  await deleteAccount(context, ownerId);
  expect(await getOutcome(deleteAccount(context, ownerId))).toBe('ok');
});

describe.each([
  ['started', interruptDeletion],
  ['completed', () => deleteAccount(context, ownerId)],
])('once deletion has %s', (_description, runDeletion) => {
  beforeEach(runDeletion);

  it('a session is refused', async () => {
    expect(await getOutcome(syncSession(context, ownerId, createSession(context)))).toBe(
      'account-deleted',
    );
  });

  it('a new profile for the same uid is refused', async () => {
    const profile = { displayName: 'Meera', language: 'en', deityId: 'ram', timezone: 'UTC' };
    expect(await getOutcome(createProfile(context, ownerId, profile))).toBe('account-deleted');
  });
});
