import { createApprovedRestaurant, postReview } from './support/apiSteps.mjs';
import { DEMO_RESTAURANT_NAME } from './support/backend.mjs';
import {
  getReviewOutcome,
  openRestaurant,
  openRestaurantTab,
  submitReview,
} from './support/dinerSteps.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';
import { clickButton } from './support/signedInArea.mjs';

const RESTAURANT_NAME = 'Sinov Oshxonasi';

/** Adds an approved restaurant with one 2-star review, and 20 dishes in each section. */
async function createRatedRestaurant(backend, { sectionCount = 1 } = {}) {
  const manager = await backend.createClient('manager');
  const { id } = await createApprovedRestaurant(backend, RESTAURANT_NAME, {
    lat: 41.2857,
    lng: 69.2034,
  });
  const menuRows = Array.from(
    { length: sectionCount * 20 },
    (_, index) => `Section ${Math.floor(index / 20)},Dish ${index},45000`,
  );
  const menuFile = Buffer.from(['Section,Name,Price', ...menuRows].join('\n'));
  await manager.post(`/manager/restaurants/${id}/menu/import`, menuFile);
  await postReview(backend, { id }, { stars: 2 });
  return id;
}

const test = baseTest.extend({
  /** `openRatedRestaurant(options)` passes `options` to `createRatedRestaurant` and opens the result. */
  openRatedRestaurant: ({ backend, openApp, page }, provide) =>
    provide(async (options) => {
      const id = await createRatedRestaurant(backend, options);
      await openApp();
      await openRestaurant(page, RESTAURANT_NAME);
      return id;
    }),
});

test('the menu shows a dish with its price', async ({ openRatedRestaurant, page, t }) => {
  await openRatedRestaurant();

  await openRestaurantTab(page, t, 'menu');

  await expect(page.getByRole('button', { name: /^Dish 0 45\D+000\sso'm$/ })).toBeVisible();
});

test('a sent review changes the average on About', async ({ openRatedRestaurant, page, t }) => {
  await openRatedRestaurant();
  await expect(page.getByRole('button', { name: '2.0 1 review' })).toBeVisible();

  await submitReview(page, t, { stars: 5 });

  await expect(page.getByRole('button', { name: '3.5 2 reviews' })).toBeVisible();
});

test('a sent review changes the average on Home', async ({ openRatedRestaurant, page, t }) => {
  await openRatedRestaurant();

  await submitReview(page, t, { stars: 5 });
  await expect(getReviewOutcome(page, t, 'sent')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: RESTAURANT_NAME })).toContainText('3.5 (2)');
});

test.describe('in a menu of 2,000 items', () => {
  test.beforeEach(async ({ openRatedRestaurant, page, t }) => {
    await openRatedRestaurant({ sectionCount: 100 });
    await openRestaurantTab(page, t, 'menu');
  });

  test('a chip of the section strip scrolls to its section', async ({ page }) => {
    await page.getByRole('radio', { name: 'Section 80' }).click();

    await expect(page.getByRole('heading', { name: 'Section 80' })).toBeInViewport();
  });

  test('the section strip follows the scroll', async ({ page }) => {
    await page.getByRole('radio', { name: 'Section 80' }).click();
    await expect(page.getByRole('heading', { name: 'Section 80' })).toBeInViewport();
    await page.getByText('Dish 1601').hover();
    const nextChip = page.getByRole('radio', { name: 'Section 81' });

    await expect(async () => {
      await page.mouse.wheel(0, 400);
      expect(await nextChip.isChecked()).toBe(true);
    }).toPass({ timeout: 20_000 });

    await expect(nextChip).toBeInViewport({ ratio: 1 });
  });
});

test('acceptance check 5: a missing map app falls back to its web route', async ({
  backend,
  context,
  openApp,
  page,
}) => {
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: 'Route' }));
  const { name, lat, lng } = await backend.findRestaurant(DEMO_RESTAURANT_NAME);
  await openApp();
  await openRestaurant(page, name);

  await clickButton(page, 'Directions');
  const routePage = context.waitForEvent('page');
  await page
    .getByRole('button', { name: / Maps$/ })
    .nth(1)
    .click();

  await expect(await routePage).toHaveURL(
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
});

test('acceptance check 8: an offline review is sent after reconnecting', async ({
  context,
  openRatedRestaurant,
  page,
  t,
}) => {
  await openRatedRestaurant();
  await openRestaurantTab(page, t, 'reviews');
  await context.setOffline(true);

  await submitReview(page, t, { stars: 4, comment: 'Written in airplane mode' });
  await expect(getReviewOutcome(page, t, 'queued')).toHaveText('Will send when online');
  await context.setOffline(false);

  await expect(page.getByText('Will send when online')).toHaveCount(0);
  await expect(page.getByText('Written in airplane mode')).toBeVisible();
  await openRestaurantTab(page, t, 'about');
  await expect(page.getByRole('button', { name: '3.0 2 reviews' })).toBeVisible();
});

test('acceptance check 9: a second review within an hour is blocked', async ({
  openApp,
  page,
  t,
}) => {
  await openApp();
  await openRestaurant(page, DEMO_RESTAURANT_NAME);
  await submitReview(page, t, { stars: 5 });
  await expect(getReviewOutcome(page, t, 'sent')).toHaveText('Thank you');

  await clickButton(page, 'Rate this place');

  await expect(page.getByText('You already rated this place today')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send review' })).toHaveCount(0);
});

test('the server stores a review once when its response is lost', async ({
  backend,
  openRatedRestaurant,
  page,
  t,
}) => {
  const id = await openRatedRestaurant();
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route(`${backend.url}/reviews`, dropResponse, { times: 1 });

  await submitReview(page, t, { stars: 4 });

  await expect(page.getByText(`Your review of ${RESTAURANT_NAME} was sent`)).toBeVisible();
  const { items } = await backend.diner.get(`/restaurants/${id}/reviews`);
  expect(items.map((review) => review.stars)).toEqual([4, 2]);
});
