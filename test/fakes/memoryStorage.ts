/** A key-value store whose writes can succeed, fail, or wait for `completeWrite`. */
export function createMemoryStorage() {
  const heldWrites = [];
  const storage = {
    values: new Map(),
    /** Every completed write, as `{ key, value }`. */
    writes: [],
    writeMode: 'succeed',
    isReadable: true,

    async getItem(key) {
      if (!storage.isReadable) throw new Error(`reading ${key} failed`);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.writeMode === 'hold') await new Promise((resolve) => heldWrites.push(resolve));
      if (storage.writeMode === 'fail') throw new Error(`writing ${key} failed`);
      storage.values.set(key, value);
      storage.writes.push({ key, value });
    },
    getAllKeys: async () => [...storage.values.keys()],
    async multiRemove(keys) {
      keys.forEach((key) => storage.values.delete(key));
    },

    completeWrite: () => heldWrites.shift()?.(),
    discardHeldWrites: () => heldWrites.splice(0),
    setWriteMode(writeMode) {
      storage.writeMode = writeMode;
      heldWrites.splice(0).forEach((resolve) => resolve());
    },
  };
  return storage;
}
