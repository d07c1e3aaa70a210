import { z } from 'zod';

import { readStoredValue } from './storedValue';
import { createMemoryStorage } from '../../../test/fakes/memoryStorage';

const schema = z.object({ schemaVersion: z.literal(1) });

async function readText(storage, text) {
  await storage.setItem('state', text);
  return readStoredValue(storage, 'state', schema);
}

it.each(['{"schemaVer', '{"schemaVersion":2}'])(
  'moves the unreadable value %s to a recovery key',
  async (text) => {
    const storage = createMemoryStorage();
    expect(await readText(storage, text)).toBeNull();
    expect([...storage.values]).toEqual([['recovery:state:0', text]]);
  },
);

it('does not overwrite an earlier recovery copy', async () => {
  const storage = createMemoryStorage();
  await readText(storage, 'first');
  await readText(storage, 'second');
  expect([...storage.values.values()]).toEqual(['first', 'second']);
});

it('keeps an unreadable value in place when the copy cannot be written', async () => {
  const storage = createMemoryStorage();
  storage.values.set('state', 'unreadable');
  storage.setWriteMode('fail');
  await expect(readStoredValue(storage, 'state', schema)).rejects.toThrow();
  expect(storage.values.get('state')).toBe('unreadable');
});
