import type { z } from 'zod';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

async function moveToRecoveryKey(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  const prefix = `recovery:${key}:`;
  const recoveryKeys = (await storage.getAllKeys()).filter((other) => other.startsWith(prefix));
  await storage.setItem(prefix + recoveryKeys.length, text);
  await storage.multiRemove([key]);
}

/**
 * Returns the value at `key`, or null if there is none. A value that fails `schema` is moved to a
 * recovery key first. A storage error rejects, so that the caller overwrites nothing.
 */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    await moveToRecoveryKey(storage, key, text);
    return null;
  }
}
