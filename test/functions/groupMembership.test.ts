import { randomUUID } from 'node:crypto';

import { seedGroup } from '../../dev/seed/seedGroup';
import {
  deleteGroup,
  regenerateInviteCode,
  removeMember,
  renameGroup,
} from '../../functions/src/groups/administration';
import { previewInvite } from '../../functions/src/groups/invites';
import { createGroup, joinGroup } from '../../functions/src/groups/joining';
import { leaveGroup } from '../../functions/src/groups/leaving';
import { sendCheer } from '../../functions/src/groups/sendCheer';
import { sendNudge } from '../../functions/src/groups/sendNudge';
import { dumpDatabase } from '../support/database';
import { readGroup, seedAccounts } from '../support/seeds';
import { context, countOutcomes, getOutcome } from '../support/serverContext';

let adminId, memberId, newestId, nonMemberId;
let groupId, inviteCode;

beforeEach(async () => {
  [adminId, memberId, newestId, nonMemberId] = await seedAccounts(context, 4);
  ({ groupId, inviteCode } = await seedGroup(context, [adminId, memberId, newestId]));
});

describe('invites', () => {
  it('have 8 characters that are hard to confuse', () => {
    expect(inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('reveal only the group name', async () => {
    expect(await previewInvite(context, nonMemberId, { inviteCode })).toEqual({
      groupName: 'Sharma Parivar',
    });
  });

  it('stop working once regenerated', async () => {
    await regenerateInviteCode(context, adminId, { groupId });
    expect(await getOutcome(joinGroup(context, nonMemberId, { inviteCode }))).toBe(
      'invite-not-found',
    );
  });

  it('cannot be looked up after 20 failures in an hour', async () => {
    for (let index = 0; index < 20; index += 1) {
      await getOutcome(previewInvite(context, nonMemberId, { inviteCode: 'ZZZZZZZZ' }));
    }
    expect(await getOutcome(joinGroup(context, nonMemberId, { inviteCode }))).toBe('rate-limited');
  });
});

describe('createGroup with an existing groupId', () => {
  it('returns the same code to the admin', async () => {
    expect(await createGroup(context, adminId, { groupId, name: 'Again' })).toEqual({ inviteCode });
  });

  it('refuses anyone else', async () => {
    expect(await getOutcome(createGroup(context, nonMemberId, { groupId, name: 'Mine' }))).toBe(
      'not-admin',
    );
  });
});

describe('joining', () => {
  it('changes nothing for a member', async () => {
    const expected = await dumpDatabase(context);
    await joinGroup(context, memberId, { inviteCode });
    expect(await dumpDatabase(context)).toBe(expected);
  });

  it('fills a one-member group to 50 when 60 users join at once', async () => {
    const group = await seedGroup(context, [nonMemberId]);
    const joins = (await seedAccounts(context, 60)).map((userId) =>
      joinGroup(context, userId, group),
    );
    expect(await countOutcomes(joins)).toEqual({ ok: 49, 'group-full': 11 });
    expect((await readGroup(context, group.groupId)).memberIds).toHaveLength(50);
  });

  it('keeps a user within 10 groups when creations and joins race', async () => {
    const creations = Array.from({ length: 11 }, () =>
      createGroup(context, nonMemberId, { groupId: randomUUID(), name: 'Satsang' }),
    );
    expect(
      await countOutcomes([...creations, joinGroup(context, nonMemberId, { inviteCode })]),
    ).toEqual({ ok: 10, 'group-limit-reached': 2 });
  });
});

describe('leaving', () => {
  it('passes the admin role to the longest-standing member', async () => {
    await leaveGroup(context, adminId, { groupId });
    expect((await readGroup(context, groupId)).adminId).toBe(memberId);
  });

  it('keeps exactly one admin when the admin and the successor leave at once', async () => {
    await Promise.all(
      [adminId, memberId].map((userId) => leaveGroup(context, userId, { groupId })),
    );
    expect(await readGroup(context, groupId)).toMatchObject({
      adminId: newestId,
      memberIds: [newestId],
    });
  });

  it('refuses a user who is not a member', async () => {
    expect(await getOutcome(leaveGroup(context, nonMemberId, { groupId }))).toBe('not-member');
  });
});

describe('administration', () => {
  it.each([renameGroup, removeMember, regenerateInviteCode, deleteGroup])(
    '%p refuses a member',
    async (handleRequest) => {
      expect(
        await getOutcome(
          handleRequest(context, memberId, { groupId, name: 'Mine', memberId: newestId }),
        ),
      ).toBe('not-admin');
    },
  );

  it('renames the group', async () => {
    await renameGroup(context, adminId, { groupId, name: 'Satsang' });
    expect((await readGroup(context, groupId)).name).toBe('Satsang');
  });

  it('keeps a removed member from rejoining with the old code', async () => {
    await removeMember(context, adminId, { groupId, memberId });
    expect(await getOutcome(joinGroup(context, memberId, { inviteCode }))).toBe('invite-not-found');
  });
});

it.each([
  ['its admin deletes it', () => deleteGroup(context, adminId, { groupId })],
  [
    'every member leaves',
    () =>
      Promise.all(
        [adminId, memberId, newestId].map((userId) => leaveGroup(context, userId, { groupId })),
      ),
  ],
])('keeps no document of a group after %s', async (_description, endGroup) => {
  await sendCheer(context, memberId, { groupId });
  await sendNudge(context, memberId, { groupId, toId: adminId });
  await endGroup();
  expect(await dumpDatabase(context)).not.toContain(groupId);
});
