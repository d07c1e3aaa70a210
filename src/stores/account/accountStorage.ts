import { z } from 'zod';

import { groupDetailSchema, groupSummarySchema } from '@/services/groups/groupModels';
import { readStoredValue, type KeyValueStorage } from '@/services/storage/storedValue';

import { accountStateSchema, type AccountState } from './accountState';
import { activeSessionSchema, type ActiveSession } from './activeSession';

const groupCacheSchema = z.object({
  schemaVersion: z.literal(1),
  /** Null until the list has been read from the server. */
  summaries: z.array(groupSummarySchema).nullable(),
  details: z.array(groupDetailSchema),
});
/** The group data last read from the server, shown while offline. */
export type GroupCache = z.infer<typeof groupCacheSchema>;

export interface StoredAccount {
  state: AccountState | null;
  activeSession: ActiveSession | null;
  groupCache: GroupCache | null;
}

export function getAccountKeys(userId: string): Record<keyof StoredAccount, string> {
  return {
    state: `accountState:${userId}`,
    activeSession: `activeSession:${userId}`,
    groupCache: `groupCache:${userId}`,
  };
}

export async function readStoredAccount(
  storage: KeyValueStorage,
  userId: string,
): Promise<StoredAccount> {
  const keys = getAccountKeys(userId);
  const [state, activeSession, groupCache] = await Promise.all([
    readStoredValue(storage, keys.state, accountStateSchema),
    readStoredValue(storage, keys.activeSession, activeSessionSchema),
    readStoredValue(storage, keys.groupCache, groupCacheSchema),
  ]);
  return { state, activeSession, groupCache };
}

/** Removes every value of `userId`, recovery copies included. */
export async function eraseStoredAccount(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove([
    ...Object.values(getAccountKeys(userId)),
    ...keys.filter((key) => key.includes(`:${userId}:`)),
  ]);
}
