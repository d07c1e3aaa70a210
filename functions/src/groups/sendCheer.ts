import { getCheerPath, type CallableRequest, type CheerDocument } from '@core';

import { requireMember } from './groupAccess';
import { incrementGroupDaily } from './groupCredits';
import type { ServerContext } from '../platform/context';
import { readActiveUser } from '../profile/activeUser';

/** Adds one cheer per member per day. A second cheer succeeds without a change. */
export function sendCheer(
  context: ServerContext,
  userId: string,
  { groupId }: CallableRequest<'sendCheer'>,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, userId, transaction);
    requireMember(user, userId, groupId);
    const { today } = user;
    const reference = context.firestore.doc(getCheerPath(groupId, userId, today));
    if (!(await transaction.get(reference)).exists) {
      const cheer: CheerDocument = { groupId, userId, date: today };
      transaction.create(reference, cheer);
      incrementGroupDaily(context, transaction, { groupId, date: today, cheers: 1 });
    }
  });
}
