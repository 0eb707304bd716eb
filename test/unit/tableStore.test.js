import { createTableStore, findTableToken } from '../../stores/tableStore';
import { HOUR_MS } from '../../utils/tashkentTime';
import { createFakeClock } from '../fakes/clock';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';

const clock = createFakeClock();

const createRuntime = () => ({ adapters: { clock }, durableStore: createFakeKeyValueStore() });

const getToken = (store, restaurantId, elapsedMs = 0) =>
  findTableToken(store.getState().tables, restaurantId, clock.now() + elapsedMs);

async function scanTable(runtime = createRuntime()) {
  const store = createTableStore(runtime);
  await store.getState().rememberTable('chinor', 'table-05');
  return store;
}

test('a token lasts for 6 hours', async () => {
  const store = await scanTable();

  expect(getToken(store, 'chinor', 6 * HOUR_MS - 1)).toBe('table-05');
  expect(getToken(store, 'chinor', 6 * HOUR_MS)).toBeNull();
});

test('a token belongs to one restaurant', async () => {
  expect(getToken(await scanTable(), 'other')).toBeNull();
});

test('a later scan replaces the token', async () => {
  const store = await scanTable();

  await store.getState().rememberTable('chinor', 'table-07');

  expect(getToken(store, 'chinor')).toBe('table-07');
});

test('a link without a token keeps the table', async () => {
  const store = await scanTable();

  await store.getState().rememberTable('chinor', null);

  expect(getToken(store, 'chinor')).toBe('table-05');
});

test('a token survives a restart', async () => {
  const runtime = createRuntime();
  await scanTable(runtime);

  const restartedStore = createTableStore(runtime);
  await restartedStore.getState().load();

  expect(getToken(restartedStore, 'chinor')).toBe('table-05');
});

test('a full disk does not stop a scan', async () => {
  const runtime = createRuntime();
  runtime.durableStore.maxBytes = 0;

  expect(getToken(await scanTable(runtime), 'chinor')).toBe('table-05');
});
