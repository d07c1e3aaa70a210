import { randomUUID } from 'node:crypto';

import { createSession, seedSankalp } from './seeds';
import { getSeedEmail, seedAccount } from '../../dev/seed/seedAccount';
import { seedGroup } from '../../dev/seed/seedGroup';
import { sendCheer } from '../../functions/src/groups/sendCheer';
import { sendNudge } from '../../functions/src/groups/sendNudge';
import { consumeRateLimit } from '../../functions/src/platform/rateLimits';
import { syncSession } from '../../functions/src/practice/syncSession';
import { sendSignInLink } from '../../functions/src/signIn/signInLinks';

/** Seeds an owner with a document in every collection, and a member of the owner's group. */
export async function seedEveryFeature(context, dailyCounts = [77_669, 0]) {
  const ownerId = await seedAccount(context, {
    customDeity: {
      id: randomUUID(),
      name: 'Shiva',
      chantText: 'Om Namah Shivaya',
      themeKey: 'green',
    },
    goal: { type: 'malas', target: 1 },
    leaderboardOptIn: true,
    dailyCounts,
  });
  const memberId = await seedAccount(context, { displayName: 'Dadi' });
  const { groupId } = await seedGroup(context, [ownerId, memberId]);
  await seedSankalp(context, ownerId);
  await syncSession(context, ownerId, createSession(context, { mode: 'manual' }));
  await sendCheer(context, ownerId, { groupId });
  await sendNudge(context, ownerId, { groupId, toId: memberId });
  await sendNudge(context, memberId, { groupId, toId: ownerId });
  await sendSignInLink(context, { email: getSeedEmail(ownerId), language: 'en' }, '127.0.0.1');
  await consumeRateLimit(context, 'failedInviteLookups', ownerId);
  return { ownerId, memberId, groupId };
}
