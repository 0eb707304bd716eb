const MEGABYTE = 1024 * 1024;
const READABLE_VALUE_MAX_BYTES = 2 * MEGABYTE;

/** AsyncStorage in memory, with Android's limits. `entries` and `maxBytes` are open to tests. */
export function createFakeKeyValueStore() {
  const entries = new Map();
  const byteCounts = new Map();

  const store = {
    entries,
    maxBytes: 64 * MEGABYTE,
    countUsedBytes: () =>
      [...entries.keys()].reduce((sum, key) => sum + (byteCounts.get(key) ?? 0), 0),

    getAllKeys: async () => [...entries.keys()],
    async getItem(key) {
      if (byteCounts.get(key) > READABLE_VALUE_MAX_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      const byteCount = Buffer.byteLength(key) + Buffer.byteLength(value);
      if (store.countUsedBytes() - (byteCounts.get(key) ?? 0) + byteCount > store.maxBytes) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      entries.set(key, value);
      byteCounts.set(key, byteCount);
    },
    async removeItem(key) {
      entries.delete(key);
      byteCounts.delete(key);
    },
  };
  return store;
}
