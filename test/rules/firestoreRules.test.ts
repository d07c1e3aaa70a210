import { readFileSync } from 'node:fs';

import { COLLECTIONS, getMembersPath, getUserPath } from '@core';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { seedAccount } from '../../dev/seed/seedAccount';
import { removeMember } from '../../functions/src/groups/administration';
import { seedEveryFeature } from '../support/seedEveryFeature';
import { readGroup } from '../support/seeds';
import { context, getOutcome } from '../support/serverContext';

const DENIED = 'permission-denied';

/** Who can read the owner's document in each collection. */
const EXPECTED_READERS = {
  users: ['owner'],
  deities: ['owner'],
  goals: ['owner'],
  dailyTallies: ['owner'],
  sessions: ['owner'],
  sankalps: ['owner'],
  cheers: ['owner'],
  leaderboard: ['owner'],
  groups: ['owner', 'member'],
  members: ['owner', 'member'],
  groupDaily: ['owner', 'member'],
  nudges: ['owner', 'member'],
  linkTokens: [],
  rateLimits: [],
};
const OWNER_WRITABLE_COLLECTIONS = ['deities', 'sankalps'];

let environment;
let ownerId, memberId, nonMemberId, groupId;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: context.auth.app.options.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});
afterAll(() => environment.cleanup());

beforeEach(async () => {
  ({ ownerId, memberId, groupId } = await seedEveryFeature(context));
  nonMemberId = await seedAccount(context);
  clients = {
    owner: environment.authenticatedContext(ownerId).firestore(),
    member: environment.authenticatedContext(memberId).firestore(),
    nonMember: environment.authenticatedContext(nonMemberId).firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});
afterEach(() => Promise.all(Object.values(clients).map((client) => client.terminate())));

async function findOwnerDocument(collectionName) {
  const { docs } = await context.firestore.collectionGroup(collectionName).get();
  const snapshot = docs.find(({ id }) => id.startsWith(ownerId)) ?? docs[0];
  return {
    path: snapshot.ref.path,
    collectionPath: snapshot.ref.parent.path,
    data: snapshot.data(),
  };
}

/** Returns the names of the clients whose request the rules allow. */
async function listAllowedClients(sendRequest) {
  const allowedNames = [];
  // The owner goes last, so that every other client meets the unchanged document.
  for (const [name, client] of Object.entries(clients).reverse()) {
    if ((await getOutcome(sendRequest(client))) !== DENIED) allowedNames.unshift(name);
  }
  return allowedNames;
}

async function updateAsOwner(collectionName, fields) {
  const { path } = await findOwnerDocument(collectionName);
  return getOutcome(clients.owner.doc(path).update(fields));
}

describe.each(Object.values(COLLECTIONS))('%s', (name) => {
  const expectedWriters = OWNER_WRITABLE_COLLECTIONS.includes(name) ? ['owner'] : [];

  it(`is read only by [${EXPECTED_READERS[name]}]`, async () => {
    const { path } = await findOwnerDocument(name);
    expect(await listAllowedClients((client) => client.doc(path).get())).toEqual(
      EXPECTED_READERS[name],
    );
  });

  it('cannot be listed by a non-member', async () => {
    const { collectionPath } = await findOwnerDocument(name);
    expect(await getOutcome(clients.nonMember.collection(collectionPath).get())).toBe(DENIED);
  });

  it(`is added to only by [${expectedWriters}]`, async () => {
    const { collectionPath, data } = await findOwnerDocument(name);
    const copy = { ...JSON.parse(JSON.stringify(data)), id: 'copy' };
    expect(
      await listAllowedClients((client) => client.doc(`${collectionPath}/copy`).set(copy)),
    ).toEqual(expectedWriters);
  });

  it('accepts no unknown field from any client', async () => {
    const { path } = await findOwnerDocument(name);
    expect(await listAllowedClients((client) => client.doc(path).update({ isPaid: true }))).toEqual(
      [],
    );
  });

  it(`is deleted from only by [${expectedWriters}]`, async () => {
    const { path } = await findOwnerDocument(name);
    expect(await listAllowedClients((client) => client.doc(path).delete())).toEqual(
      expectedWriters,
    );
  });
});

it.each([
  ['users', { language: 'hi', deityId: 'ram', pushToken: 'token' }],
  ['deities', { name: 'शिव', chantText: 'श्री'.repeat(80), themeKey: 'gold' }],
  ['sankalps', { endDate: '2027-03-01', completedDate: '2027-02-01' }],
])('lets only the owner update the allowed fields of %s', async (name, fields) => {
  const { path } = await findOwnerDocument(name);
  expect(await listAllowedClients((client) => client.doc(path).update(fields))).toEqual(['owner']);
});

it.each([
  ['users', { lifetimeTotal: 9 }],
  ['users', { currentStreak: 9 }],
  ['users', { longestStreak: 9 }],
  ['users', { chantDateRanges: [] }],
  ['users', { groupIds: ['other'] }],
  ['users', { leaderboardOptIn: false }],
  ['users', { displayName: 'Mira' }],
  ['users', { language: 'fr' }],
  ['users', { pushToken: 5 }],
  ['goals', { target: 9 }],
  ['dailyTallies', { count: 9 }],
  ['groups', { adminId: 'other' }],
  ['groups', { memberIds: [] }],
  ['groups', { totalAllTime: 9 }],
  ['members', { count: 9 }],
  ['leaderboard', { lifetimeTotal: 9 }],
  ['deities', { ownerId: 'other' }],
  ['deities', { name: ' ' }],
  ['deities', { themeKey: 'black' }],
  ['sankalps', { targetCount: 0 }],
  ['sankalps', { endDate: 'soon' }],
])('denies the owner an update of %s with %j', async (name, fields) => {
  expect(await updateAsOwner(name, fields)).toBe(DENIED);
});

it('denies a chant text beyond ten times its limit', async () => {
  expect(await updateAsOwner('deities', { chantText: 'x'.repeat(801) })).toBe(DENIED);
});

it.each(OWNER_WRITABLE_COLLECTIONS)(
  'denies a non-member taking over a document in %s',
  async (name) => {
    const { path } = await findOwnerDocument(name);
    expect(await getOutcome(clients.nonMember.doc(path).update({ ownerId: nonMemberId }))).toBe(
      DENIED,
    );
  },
);

it.each([
  ['marked for deletion', (reference) => reference.update({ deletionStartedAt: new Date() })],
  ['deleted', (reference) => reference.delete()],
])('denies writes by a user who is %s', async (_description, changeUser) => {
  await changeUser(context.firestore.doc(getUserPath(ownerId)));
  expect(await updateAsOwner('deities', { name: 'Shiv' })).toBe(DENIED);
});

it('lets another opted-in user list the leaderboard', async () => {
  clients.nonMember = environment
    .authenticatedContext(await seedAccount(context, { leaderboardOptIn: true }))
    .firestore();
  expect((await clients.nonMember.collection('leaderboard').get()).size).toBe(2);
});

describe('groups', () => {
  it('are listed by membership only for that member', async () => {
    const allowedNames = await listAllowedClients((client) =>
      client.collection('groups').where('memberIds', 'array-contains', memberId).get(),
    );
    expect(allowedNames).toEqual(['member']);
  });

  it('cannot be found by invite code', async () => {
    const { inviteCode } = await readGroup(context, groupId);
    expect(
      await listAllowedClients((client) =>
        client.collection('groups').where('inviteCode', '==', inviteCode).get(),
      ),
    ).toEqual([]);
  });

  it('accept no member document from a non-member', async () => {
    const reference = clients.nonMember.collection(getMembersPath(groupId)).doc(nonMemberId);
    expect(await getOutcome(reference.set({ displayName: 'Stranger' }))).toBe(DENIED);
  });

  it.each(['groups', 'members', 'groupDaily'])('hide %s from a removed member', async (name) => {
    await removeMember(context, ownerId, { groupId, memberId });
    const { path } = await findOwnerDocument(name);
    expect(await getOutcome(clients.member.doc(path).get())).toBe(DENIED);
  });

  it("show a member no other user's deity, mantra, e-mail, streak or lifetime total", async () => {
    const readableTexts = [];
    for (const name of Object.values(COLLECTIONS)) {
      const { path, data } = await findOwnerDocument(name);
      if ((await getOutcome(clients.member.doc(path).get())) === 'ok')
        readableTexts.push(JSON.stringify(data));
    }
    expect(readableTexts).toHaveLength(4);
    expect(readableTexts.join()).not.toMatch(/shiva|deity|@|streak|lifetime|\b77777\b/i);
  });
});
