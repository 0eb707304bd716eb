import fs from 'node:fs';
import { ensureDemoData } from '../../dev/launcher/demoData.mjs';
import { findLanAddress } from '../../dev/launcher/network.mjs';
import { getDatabasePath } from '../../dev/launcher/paths.mjs';
import { expect, test } from './support/fixtures.mjs';

async function listReviews(diner, restaurantId, cursor) {
  const query = new URLSearchParams({ limit: 7, ...(cursor && { cursor }) });
  const { items, nextCursor } = await diner.get(`/restaurants/${restaurantId}/reviews?${query}`);
  return nextCursor ? [...items, ...(await listReviews(diner, restaurantId, nextCursor))] : items;
}

test('the demo manager owns a restaurant in each status', async ({ backend }) => {
  const manager = await backend.createClient('manager');

  const { items } = await manager.get('/manager/restaurants');

  expect(items.map(({ status }) => status).sort()).toEqual([
    'approved',
    'draft',
    'hidden',
    'pending',
    'rejected',
  ]);
});

test('backdated reviews are paged without gaps or repeats', async ({ backend }) => {
  const { id, ratingCount } = await backend.findRestaurant('Chinor Osh Markazi');

  const reviews = await listReviews(backend.diner, id);

  expect(reviews).toHaveLength(ratingCount);
  expect(new Set(reviews.map((review) => review.id)).size).toBe(ratingCount);
});

test('each longer feedback period holds more demo reviews', async ({ backend }) => {
  const { id } = await backend.findRestaurant('Chinor Osh Markazi');
  const manager = await backend.createClient('manager');

  const [week, month, quarter] = await Promise.all(
    [7, 30, 90].map((days) =>
      manager.get(`/manager/restaurants/${id}/feedback?periodDays=${days}`),
    ),
  );

  expect(week.ratingCount).toBeGreaterThan(0);
  expect(month.ratingCount).toBeGreaterThan(week.ratingCount);
  expect(quarter.ratingCount).toBeGreaterThan(month.ratingCount);
});

test('a demo table link opens its menu on the running server', async ({ backend }) => {
  const [{ restaurantName, url }] = backend.demoTables;

  const response = await fetch(url);

  expect(await response.text()).toContain(restaurantName);
});

test('interrupted seeding leaves no data directory', async () => {
  const dataDirectory = test.info().outputPath('data');

  const seeding = ensureDemoData({
    executablePath: process.env.E2E_SERVER_EXECUTABLE,
    dataDirectory,
    onProgress() {
      throw new Error('interrupted');
    },
  });

  await expect(seeding).rejects.toThrow('interrupted');
  expect(fs.existsSync(dataDirectory)).toBe(false);
});

test('seeding leaves an existing database unchanged', async () => {
  const dataDirectory = test.info().outputPath();
  fs.writeFileSync(getDatabasePath(dataDirectory), 'existing');

  await ensureDemoData({ executablePath: process.env.E2E_SERVER_EXECUTABLE, dataDirectory });

  expect(fs.readFileSync(getDatabasePath(dataDirectory), 'utf8')).toBe('existing');
});

test('the LAN address is not a loopback, container or IPv6 address', () => {
  const address = findLanAddress({
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    docker0: [{ address: '172.17.0.1', family: 'IPv4', internal: false }],
    wlan0: [
      { address: 'fe80::1', family: 'IPv6', internal: false },
      { address: '192.168.1.20', family: 'IPv4', internal: false },
    ],
  });

  expect(address).toBe('192.168.1.20');
});
