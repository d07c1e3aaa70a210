import { getGroupDailyPath, getLeaderboardEntryPath } from '@core';

import { seedAccount } from '../../dev/seed/seedAccount';
import { seedGroup } from '../../dev/seed/seedGroup';
import { leaveGroup } from '../../functions/src/groups/leaving';
import { removeManualSession } from '../../functions/src/practice/removeManualSession';
import { syncSession } from '../../functions/src/practice/syncSession';
import { createSession, readDocument, readGroup, readUser } from '../support/seeds';
import { context, getOutcome } from '../support/serverContext';

const YESTERDAY = '2027-01-07';

let userId;

beforeEach(async () => {
  userId = await seedAccount(context, {
    dailyCounts: [10, 10, 0, 10],
    goal: { type: 'malas', target: 1 },
    leaderboardOptIn: true,
  });
});

async function addEntry(overrides) {
  const session = createSession(context, { mode: 'manual', date: YESTERDAY, ...overrides });
  await syncSession(context, userId, session);
  return session;
}

it('restores a streak that broke yesterday', async () => {
  await addEntry();
  expect((await readUser(context, userId)).currentStreak).toBe(4);
});

it('refuses more than 100,000 manual names on one date', async () => {
  await addEntry({ count: 100_000 });
  expect(await getOutcome(addEntry({ count: 1 }))).toBe('invalid-argument');
});

describe('removal', () => {
  it('reverses the tally, the goal, the lifetime total and the streak', async () => {
    expect(await removeManualSession(context, userId, await addEntry())).toEqual({
      tally: { date: YESTERDAY, count: 0, seconds: 0, minutes: 0, goalMet: false },
      lifetimeTotal: 30,
      chantDateRanges: [
        { start: '2027-01-05', end: '2027-01-06' },
        { start: '2027-01-08', end: '2027-01-08' },
      ],
    });
  });

  it('reverses the leaderboard entry', async () => {
    await removeManualSession(context, userId, await addEntry());
    expect((await readDocument(context, getLeaderboardEntryPath(userId))).lifetimeTotal).toBe(30);
  });

  it("reverses the group's total of that date", async () => {
    const { groupId } = await seedGroup(context, [userId]);
    await addEntry({ count: 5 });
    await removeManualSession(context, userId, await addEntry());
    expect((await readDocument(context, getGroupDailyPath(groupId, YESTERDAY))).total).toBe(5);
  });

  it.each([YESTERDAY, '2027-01-08'])(
    'of an entry dated %s is exact in a group joined later',
    async (date) => {
      const entry = await addEntry({ date });
      const { groupId } = await seedGroup(context, [userId]);
      await removeManualSession(context, userId, entry);
      expect((await readGroup(context, groupId)).totalAllTime).toBe(10);
    },
  );

  it('reverses the total of a group that the user has left', async () => {
    const { groupId } = await seedGroup(context, [await seedAccount(context), userId]);
    const entry = await addEntry();
    await leaveGroup(context, userId, { groupId });
    await removeManualSession(context, userId, entry);
    expect((await readGroup(context, groupId)).totalAllTime).toBe(10);
  });

  it('succeeds after a credited group is deleted', async () => {
    const { groupId } = await seedGroup(context, [userId]);
    const entry = await addEntry();
    await leaveGroup(context, userId, { groupId });
    expect((await removeManualSession(context, userId, entry)).lifetimeTotal).toBe(30);
  });

  it.each([
    ['the removal', removeManualSession],
    ['the entry', syncSession],
  ])('is not changed by a late repeat of %s', async (_description, repeatRequest) => {
    const entry = await addEntry();
    await removeManualSession(context, userId, entry);
    expect((await repeatRequest(context, userId, entry)).lifetimeTotal).toBe(30);
  });

  it('leaves a tapped session alone', async () => {
    const session = await addEntry({ mode: 'counter' });
    expect((await removeManualSession(context, userId, session)).lifetimeTotal).toBe(138);
  });
});
