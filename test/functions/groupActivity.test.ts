import { getGroupDailyPath, getMemberPath, getNudgePath } from '@core';

import { seedAccount } from '../../dev/seed/seedAccount';
import { seedGroup } from '../../dev/seed/seedGroup';
import { deleteGroup } from '../../functions/src/groups/administration';
import { joinGroup } from '../../functions/src/groups/joining';
import { leaveGroup } from '../../functions/src/groups/leaving';
import { sendCheer } from '../../functions/src/groups/sendCheer';
import { sendNudge } from '../../functions/src/groups/sendNudge';
import { syncSession } from '../../functions/src/practice/syncSession';
import { createFakePushSender } from '../fakes/recordingSenders';
import { createSession, readDocument, readGroup } from '../support/seeds';
import { context, countOutcomes, getOutcome, setServerTime } from '../support/serverContext';

let userId, otherId;
let groupId, inviteCode;

beforeEach(async () => {
  userId = await seedAccount(context);
  otherId = await seedAccount(context, { displayName: 'Dadi', language: 'hi' });
  ({ groupId, inviteCode } = await seedGroup(context, [otherId, userId]));
});

function sendSession(overrides) {
  return syncSession(context, userId, createSession(context, overrides));
}

function nudgeOther() {
  return sendNudge(context, userId, { groupId, toId: otherId });
}

describe('totals', () => {
  it("credit today's count once across joining, leaving and rejoining", async () => {
    const joinerId = await seedAccount(context, { dailyCounts: [500, 108] });
    await joinGroup(context, joinerId, { inviteCode });
    await leaveGroup(context, joinerId, { groupId });
    await joinGroup(context, joinerId, { inviteCode });
    expect((await readGroup(context, groupId)).totalAllTime).toBe(108);
  });

  it('credit a session once when it races a join', async () => {
    const joinerId = await seedAccount(context);
    await Promise.all([
      joinGroup(context, joinerId, { inviteCode }),
      syncSession(context, joinerId, createSession(context)),
    ]);
    expect((await readGroup(context, groupId)).totalAllTime).toBe(108);
  });

  it("keep a departed member's contribution", async () => {
    await sendSession();
    await leaveGroup(context, userId, { groupId });
    expect((await readGroup(context, groupId)).totalAllTime).toBe(108);
  });
});

it("keeps today's count in the row when yesterday's session syncs later", async () => {
  await sendSession({ count: 5 });
  await sendSession({ count: 900, date: '2027-01-07' });
  expect((await readDocument(context, getMemberPath(groupId, userId))).count).toBe(5);
});

it('syncs a session after its group was deleted', async () => {
  await deleteGroup(context, otherId, { groupId });
  expect((await sendSession()).lifetimeTotal).toBe(108);
});

it('counts one cheer per member per day', async () => {
  for (const cheererId of [userId, userId, otherId])
    await sendCheer(context, cheererId, { groupId });
  expect((await readDocument(context, getGroupDailyPath(groupId, '2027-01-08'))).cheers).toBe(2);
});

it.each([sendCheer, sendNudge])('%p refuses a sender outside the group', async (handleRequest) => {
  expect(
    await getOutcome(handleRequest(context, await seedAccount(context), { groupId, toId: userId })),
  ).toBe('not-member');
});

describe('a nudge', () => {
  it('is pushed once and then refused for the day (acceptance check 7)', async () => {
    expect(await nudgeOther()).toEqual({ pushResult: 'delivered' });
    expect(await getOutcome(nudgeOther())).toBe('already-nudged');
    expect(context.pushSender.messages).toHaveLength(1);
  });

  it("is pushed in the recipient's language", async () => {
    await nudgeOther();
    expect(context.pushSender.messages).toMatchObject([
      { toUserId: otherId, title: 'Meera ने आपको याद किया है' },
    ]);
  });

  it('is accepted once when sent concurrently', async () => {
    expect(await countOutcomes([nudgeOther(), nudgeOther(), nudgeOther()])).toEqual({
      ok: 1,
      'already-nudged': 2,
    });
  });

  it('is limited across groups', async () => {
    const secondGroup = await seedGroup(context, [userId, otherId]);
    await sendNudge(context, userId, { groupId: secondGroup.groupId, toId: otherId });
    expect(await getOutcome(nudgeOther())).toBe('already-nudged');
  });

  it("is allowed again after the sender's midnight", async () => {
    await nudgeOther();
    setServerTime('2027-01-09T00:00+05:30');
    expect(await getOutcome(nudgeOther())).toBe('ok');
  });

  it('is refused for a recipient outside the group', async () => {
    await leaveGroup(context, otherId, { groupId });
    expect(await getOutcome(nudgeOther())).toBe('not-member');
  });

  it.each([
    ['has no token', createFakePushSender('no-token')],
    ['fails', createFakePushSender('failed')],
    ['throws', { send: () => Promise.reject(new Error('the push vendor is down')) }],
  ])('is stored when the push sender %s', async (_description, pushSender) => {
    context.pushSender = pushSender;
    await nudgeOther();
    expect(await readDocument(context, getNudgePath(userId, otherId, '2027-01-08'))).toMatchObject({
      fromName: 'Meera',
    });
  });
});
