import { DEMO_RESTAURANT_NAME } from './support/backend.mjs';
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
  const { id, ratingCount } = await backend.findRestaurant(DEMO_RESTAURANT_NAME);

  const reviews = await listReviews(backend.diner, id);

  expect(reviews).toHaveLength(ratingCount);
  expect(new Set(reviews.map((review) => review.id)).size).toBe(ratingCount);
});

test('each longer feedback period holds more demo reviews', async ({ backend }) => {
  const { id } = await backend.findRestaurant(DEMO_RESTAURANT_NAME);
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
