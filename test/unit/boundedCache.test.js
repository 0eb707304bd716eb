import { createBoundedCache, createDurableStore } from '../../services/boundedCache';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';

/** Two bytes a character, so that a count of characters would miss the budget. */
const MEBIBYTE_TEXT = 'ш'.repeat(512 * 1024);

async function createFilledCache(valueCount) {
  const keyValueStore = createFakeKeyValueStore();
  const cache = createBoundedCache(keyValueStore);
  const keys = Array.from({ length: valueCount }, (_, index) => `menu${index}`);
  for (const key of keys) await cache.setItem(key, MEBIBYTE_TEXT);
  return { cache, keys, keyValueStore, durableStore: createDurableStore(keyValueStore, cache) };
}

test('a value beyond 32 MB evicts the least recently written one', async () => {
  const { cache, keys } = await createFilledCache(32);
  await cache.setItem('menu0', MEBIBYTE_TEXT);

  await cache.setItem('new', 'text');

  expect(await cache.getAllKeys()).toEqual([...keys.slice(2), 'menu0', 'new']);
  expect(await cache.getItem('menu1')).toBeNull();
});

test('the budget never evicts a pinned value', async () => {
  const { cache, keys } = await createFilledCache(32);
  cache.setPinnedKeys(['menu0']);

  await cache.setItem('new', 'text');

  expect(await cache.getAllKeys()).toEqual(['menu0', ...keys.slice(2), 'new']);
});

test('the budget holds after a restart with a corrupt index', async () => {
  const { keyValueStore } = await createFilledCache(32);
  await keyValueStore.setItem('cacheIndex', '[[');
  const cache = createBoundedCache(keyValueStore);

  await cache.setItem('new', 'text');

  expect(await cache.getAllKeys()).toHaveLength(32);
});

test('a value that Android could not read back is refused', async () => {
  const { cache } = await createFilledCache(0);

  await expect(cache.setItem('menu', MEBIBYTE_TEXT.repeat(2))).rejects.toThrow(RangeError);
});

test('a durable write to a full store evicts only as much as it needs, unpinned values first', async () => {
  const { cache, durableStore, keyValueStore } = await createFilledCache(3);
  cache.setPinnedKeys(['menu0']);
  keyValueStore.maxBytes = keyValueStore.countUsedBytes();

  await durableStore.setItem('reviewQueue', 'review');

  expect(await cache.getAllKeys()).toEqual(['menu0', 'menu2']);
});

test('a durable write succeeds when only pinned values fill the store', async () => {
  const { cache, durableStore, keys, keyValueStore } = await createFilledCache(1);
  cache.setPinnedKeys(keys);
  keyValueStore.maxBytes = keyValueStore.countUsedBytes();

  await durableStore.setItem('reviewQueue', 'review');

  expect(await durableStore.getItem('reviewQueue')).toBe('review');
});

test('a durable write that has to evict does not overwrite a later one', async () => {
  const { durableStore, keyValueStore } = await createFilledCache(1);
  keyValueStore.maxBytes = keyValueStore.countUsedBytes() + 100;

  await Promise.all([
    durableStore.setItem('reviewQueue', 'earlier'.repeat(100)),
    durableStore.setItem('reviewQueue', 'later'),
  ]);

  expect(await durableStore.getItem('reviewQueue')).toBe('later');
});
