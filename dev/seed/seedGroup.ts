import { randomUUID } from 'node:crypto';

import { addDays, listDatesEndingOn } from '@core';

import { creditGroups } from '../../functions/src/groups/groupCredits';
import { createGroup, joinGroup } from '../../functions/src/groups/joining';
import type { ServerContext } from '../../functions/src/platform/context';
import { readTally } from '../../functions/src/practice/tallies';
import { readActiveUser } from '../../functions/src/profile/activeUser';

export interface SeededGroup {
  groupId: string;
  inviteCode: string;
}

export async function seedGroup(
  context: ServerContext,
  [adminId, ...otherIds]: [string, ...string[]],
  name = 'Sharma Parivar',
): Promise<SeededGroup> {
  const groupId = randomUUID();
  const { inviteCode } = await createGroup(context, adminId, { groupId, name });
  for (const userId of otherIds) {
    await joinGroup(context, userId, { inviteCode });
  }
  return { groupId, inviteCode };
}

/** Credits the group with the `dayCount` days before today, as if `userIds` had been members. */
export async function seedGroupHistory(
  context: ServerContext,
  groupId: string,
  userIds: string[],
  dayCount: number,
): Promise<void> {
  const batch = context.firestore.batch();
  for (const userId of userIds) {
    const { today } = await readActiveUser(context, userId);
    for (const date of listDatesEndingOn(addDays(today, -1), dayCount)) {
      const tally = await readTally(context, userId, date);
      creditGroups(context, batch, tally, [groupId], tally.count);
    }
  }
  await batch.commit();
}
