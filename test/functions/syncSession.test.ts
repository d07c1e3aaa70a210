import { randomUUID } from 'node:crypto';

import { getGoalPath, getTallyPath } from '@core';

import { seedAccount } from '../../dev/seed/seedAccount';
import { saveGoal } from '../../functions/src/practice/saveGoal';
import { syncSession } from '../../functions/src/practice/syncSession';
import { createSession, readDocument, readUser } from '../support/seeds';
import { context, getOutcome } from '../support/serverContext';

let userId;

beforeEach(async () => {
  userId = await seedAccount(context);
});

function sendSession(overrides) {
  return syncSession(context, userId, createSession(context, overrides));
}

function sendGoal(goal, date = '2027-01-08', requestId = randomUUID()) {
  return saveGoal(context, userId, { requestId, goal, date });
}

describe('syncSession', () => {
  it('returns the totals of all sessions of the date', async () => {
    await sendSession({ count: 50, minutes: 0.75 });
    expect(await sendSession({ count: 58, minutes: 0.75 })).toEqual({
      tally: { date: '2027-01-08', count: 108, seconds: 90, minutes: 1, goalMet: false },
      lifetimeTotal: 108,
      chantDateRanges: [{ start: '2027-01-08', end: '2027-01-08' }],
    });
  });

  it('answers a repeated session with the same totals', async () => {
    const sessionId = randomUUID();
    const expected = await sendSession({ sessionId });
    expect(await sendSession({ sessionId })).toEqual(expected);
  });

  it('applies a session once when it is sent 20 times concurrently', async () => {
    const sessionId = randomUUID();
    await Promise.allSettled(Array.from({ length: 20 }, () => sendSession({ sessionId })));
    expect((await readUser(context, userId)).lifetimeTotal).toBe(108);
  });

  it('joins the streak when the middle day arrives last', async () => {
    for (const date of ['2027-01-06', '2027-01-08', '2027-01-07']) await sendSession({ date });
    expect(await readUser(context, userId)).toMatchObject({
      currentStreak: 3,
      longestStreak: 3,
      lastChantDate: '2027-01-08',
    });
  });

  it('does not make a chant day of minutes without names', async () => {
    expect((await sendSession({ count: 0, minutes: 20 })).chantDateRanges).toEqual([]);
  });

  it('accepts a date from a wrong device clock', async () => {
    expect((await sendSession({ date: '2031-01-01' })).lifetimeTotal).toBe(108);
  });

  it('refuses a lifetime total above 1,728,000 on the first day', async () => {
    userId = await seedAccount(context, { dailyCounts: [1_727_999] });
    await sendSession({ count: 1 });
    expect(await getOutcome(sendSession({ count: 1 }))).toBe('invalid-argument');
  });

  it("judges the stored goal's date by the stored goal", async () => {
    await sendGoal({ type: 'malas', target: 2 });
    expect((await sendSession({ goal: { type: 'malas', target: 1 } })).tally.goalMet).toBe(false);
  });

  it("judges an earlier date by the request's goal", async () => {
    await sendGoal({ type: 'malas', target: 2 });
    const { tally } = await sendSession({ date: '2027-01-07', goal: { type: 'malas', target: 1 } });
    expect(tally.goalMet).toBe(true);
  });
});

describe('saveGoal', () => {
  it('re-evaluates its own date only', async () => {
    await sendGoal({ type: 'malas', target: 1 }, '2027-01-07');
    await sendSession({ date: '2027-01-07' });
    await sendSession({ date: '2027-01-08' });
    await sendGoal({ type: 'malas', target: 2 });
    const tallies = await Promise.all(
      ['2027-01-07', '2027-01-08'].map((date) => readDocument(context, getTallyPath(userId, date))),
    );
    expect(tallies.map(({ goalMet }) => goalMet)).toEqual([true, false]);
  });

  it('ignores a late repeat of an earlier request', async () => {
    await sendGoal({ type: 'malas', target: 1 }, '2027-01-08', 'first');
    await sendGoal({ type: 'malas', target: 2 });
    await sendGoal({ type: 'malas', target: 1 }, '2027-01-08', 'first');
    expect((await readDocument(context, getGoalPath(userId))).target).toBe(2);
  });
});
