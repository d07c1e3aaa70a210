import { getLeaderboardEntryPath, getMemberPath } from '@core';

import { seedAccount } from '../../dev/seed/seedAccount';
import { seedGroup } from '../../dev/seed/seedGroup';
import { syncSession } from '../../functions/src/practice/syncSession';
import { createProfile } from '../../functions/src/profile/createProfile';
import { setLeaderboardOptIn } from '../../functions/src/profile/leaderboard';
import { updateProfile } from '../../functions/src/profile/updateProfile';
import { createSession, readDocument, readUser } from '../support/seeds';
import { context } from '../support/serverContext';

let userId;

beforeEach(async () => {
  userId = await seedAccount(context, { dailyCounts: [40, 108] });
});

function setOptIn(leaderboardOptIn) {
  return setLeaderboardOptIn(context, userId, { leaderboardOptIn });
}

function readEntry() {
  return readDocument(context, getLeaderboardEntryPath(userId));
}

it('never overwrites a profile', async () => {
  await createProfile(context, userId, {
    displayName: 'Other',
    language: 'hi',
    deityId: 'ram',
    timezone: 'UTC',
  });
  expect(await readUser(context, userId)).toMatchObject({
    displayName: 'Meera',
    lifetimeTotal: 148,
  });
});

it('copies a new name to the groups', async () => {
  const { groupId } = await seedGroup(context, [userId]);
  await updateProfile(context, userId, { displayName: 'Mira' });
  expect((await readDocument(context, getMemberPath(groupId, userId))).displayName).toBe('Mira');
});

it("rewrites the group row from the new time zone's date", async () => {
  const { groupId } = await seedGroup(context, [userId]);
  await updateProfile(context, userId, { timezone: 'America/Los_Angeles' });
  const row = await readDocument(context, getMemberPath(groupId, userId));
  expect([row.count, row.dayEndsAt.toMillis()]).toEqual([40, Date.parse('2027-01-08T00:00-08:00')]);
});

describe('the leaderboard entry', () => {
  it('does not exist without opting in', async () => {
    await syncSession(context, userId, createSession(context));
    expect(await readEntry()).toBeUndefined();
  });

  it('holds only the uid, the name and the lifetime total', async () => {
    await setOptIn(true);
    expect(await readEntry()).toEqual({ userId, displayName: 'Meera', lifetimeTotal: 148 });
  });

  it('follows a sync', async () => {
    await setOptIn(true);
    await syncSession(context, userId, createSession(context, { count: 2 }));
    expect((await readEntry()).lifetimeTotal).toBe(150);
  });

  it('follows a new name', async () => {
    await setOptIn(true);
    await updateProfile(context, userId, { displayName: 'Mira' });
    expect((await readEntry()).displayName).toBe('Mira');
  });

  it('stays deleted when syncs race the opt-out', async () => {
    await setOptIn(true);
    await Promise.all([
      syncSession(context, userId, createSession(context)),
      setOptIn(false),
      syncSession(context, userId, createSession(context)),
    ]);
    expect(await readEntry()).toBeUndefined();
  });
});
