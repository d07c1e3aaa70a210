import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';

import type { ServerContext } from './context';

export async function findAuthUser(
  { auth }: ServerContext,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}
