import { getLocalDate, type CallableRequest } from '@core';

import { readActiveUser } from './activeUser';
import { writeLeaderboardEntry } from './leaderboard';
import { writeMemberRows } from '../groups/memberRows';
import type { ServerContext } from '../platform/context';
import { readTally } from '../practice/tallies';

/** Updates the user document and its copies in groups and on the leaderboard. */
export function updateProfile(
  context: ServerContext,
  userId: string,
  request: CallableRequest<'updateProfile'>,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, userId, transaction);
    const displayName = request.displayName ?? user.displayName;
    const timezone = request.timezone ?? user.timezone;
    const today = getLocalDate(user.readAt, timezone);
    const tally = await readTally(context, userId, today, transaction);

    const updatedUser = { ...user, displayName, timezone, today };
    transaction.update(user.reference, { displayName, timezone });
    writeMemberRows(context, transaction, updatedUser, tally.count);
    writeLeaderboardEntry(context, transaction, updatedUser);
  });
}
