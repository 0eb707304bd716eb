import { createTaskQueue } from '../utils/tasks';
import { createStoredValue } from './storedValue';

const CACHE_BUDGET_BYTES = 32 * 1024 * 1024;
/** Android accepts a larger value but cannot read it back. */
const VALUE_MAX_BYTES = 2_000_000;
const KEY_PREFIX = 'cache:';

const countBytes = (text) => new TextEncoder().encode(text).length;

/**
 * The evictable part of the key-value store, with the same `getItem`, `setItem` and `removeItem`.
 * It stays within `CACHE_BUDGET_BYTES` by evicting the least recently written values.
 */
export function createBoundedCache(keyValueStore) {
  const storedIndex = createStoredValue(keyValueStore, 'cacheIndex');
  const enqueue = createTaskQueue();
  /** Byte counts by key, oldest write first. `null` until the first use. */
  let index = null;
  let pinnedKeys = new Set();

  /** The store's own keys are authoritative, because the stored index can be lost or outdated. */
  async function readIndex() {
    const keys = new Set(
      (await keyValueStore.getAllKeys())
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    );
    const entries = await storedIndex.read().catch(() => null);
    const byteCounts = new Map(entries?.filter(([key]) => keys.has(key)));
    for (const key of keys) {
      if (!byteCounts.has(key)) byteCounts.set(key, countBytes((await getItem(key)) ?? ''));
    }
    return byteCounts;
  }

  const runWithIndex = (task) =>
    enqueue(async () => {
      index ??= await readIndex();
      return task();
    });

  /** An unreadable value is a cache miss. */
  const getItem = (key) => keyValueStore.getItem(KEY_PREFIX + key).catch(() => null);

  async function removeValue(key) {
    await keyValueStore.removeItem(KEY_PREFIX + key);
    index.delete(key);
  }

  const listUnpinnedKeys = () => [...index.keys()].filter((key) => !pinnedKeys.has(key));

  /** Evicts one more of `evictableKeys` after each failure of `write`. */
  async function writeWithEviction(write, evictableKeys) {
    for (const key of evictableKeys) {
      try {
        return await write();
      } catch {
        await removeValue(key);
      }
    }
    return write();
  }

  async function enforceBudget() {
    let byteCount = [...index.values()].reduce((sum, count) => sum + count, 0);
    for (const key of listUnpinnedKeys()) {
      if (byteCount <= CACHE_BUDGET_BYTES) return;
      byteCount -= index.get(key);
      await removeValue(key);
    }
  }

  async function writeValue(key, text) {
    const byteCount = countBytes(text);
    if (byteCount > VALUE_MAX_BYTES) {
      throw new RangeError(`Value of key ${key} has ${byteCount} bytes; limit ${VALUE_MAX_BYTES}`);
    }
    await writeWithEviction(
      () => keyValueStore.setItem(KEY_PREFIX + key, text),
      listUnpinnedKeys(),
    );
    index.delete(key);
    index.set(key, byteCount);
    await enforceBudget();
    await storedIndex.write([...index]);
  }

  return {
    getItem,
    setItem: (key, text) => runWithIndex(() => writeValue(key, text)),
    removeItem: (key) => runWithIndex(() => removeValue(key)),
    getAllKeys: () => runWithIndex(() => [...index.keys()]),

    /** Another cached value never evicts one of `keys`. */
    setPinnedKeys(keys) {
      pinnedKeys = new Set(keys);
    },

    /** Repeats a `write` outside the cache, evicting until it fits. Pinned values go last. */
    evictUntilWritten: (write) =>
      runWithIndex(() =>
        writeWithEviction(write, new Set([...listUnpinnedKeys(), ...index.keys()])),
      ),
  };
}

/** The key-value store for data that is never evicted. When it is full, `cache` gives up space. */
export function createDurableStore(keyValueStore, cache) {
  // Without the queue, a repeated write could overwrite a later value of its key.
  const enqueue = createTaskQueue();
  return {
    getItem: (key) => keyValueStore.getItem(key),
    getAllKeys: () => keyValueStore.getAllKeys(),
    removeItem: (key) => enqueue(() => keyValueStore.removeItem(key)),
    setItem(key, text) {
      const write = () => keyValueStore.setItem(key, text);
      return enqueue(() => write().catch(() => cache.evictUntilWritten(write)));
    },
  };
}
