import { createApprovedRestaurant, postReview } from './support/apiSteps.mjs';
import {
  getReviewOutcome,
  openRestaurant,
  openRestaurantTab,
  submitReview,
} from './support/dinerSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { clickButton } from './support/signedInArea.mjs';

const NAME = 'Sinov Oshxonasi';

/** Adds an approved restaurant with one 2-star review, and 20 dishes in each section. */
async function createRatedRestaurant(backend, { sectionCount = 1 } = {}) {
  const manager = await backend.createClient('manager');
  const { id } = await createApprovedRestaurant(backend, NAME, { lat: 41.2857, lng: 69.2034 });
  const menuRows = Array.from(
    { length: sectionCount * 20 },
    (_, index) => `Section ${Math.floor(index / 20)},Dish ${index},45000`,
  );
  const menuFile = Buffer.from(['Section,Name,Price', ...menuRows].join('\n'));
  await manager.post(`/manager/restaurants/${id}/menu/import`, menuFile);
  await postReview(backend, { id }, { stars: 2 });
  return id;
}

test('a diner reads the menu, rates the place and sees its average change', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  await createRatedRestaurant(backend);
  await openApp();
  await openRestaurant(page, NAME);
  await expect(page.getByRole('button', { name: '2.0 1 review' })).toBeVisible();
  await openRestaurantTab(page, t, 'menu');
  await expect(page.getByRole('button', { name: /^Dish 0 45\D+000\sso'm$/ })).toBeVisible();

  await submitReview(page, t, { stars: 5 });
  await expect(getReviewOutcome(page, t, 'sent')).toBeVisible();

  await openRestaurantTab(page, t, 'about');
  await expect(page.getByRole('button', { name: '3.5 2 reviews' })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: NAME })).toContainText('3.5 (2)');
});

test('the section strip follows the scroll of a 2,000-item menu', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  await createRatedRestaurant(backend, { sectionCount: 100 });
  await openApp();
  await openRestaurant(page, NAME);
  await openRestaurantTab(page, t, 'menu');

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

test('acceptance check 5: a missing map app falls back to its web route', async ({
  backend,
  context,
  openApp,
  page,
}) => {
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: 'Route' }));
  const { name, lat, lng } = await backend.findRestaurant('Chinor Osh Markazi');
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
  backend,
  context,
  openApp,
  page,
  t,
}) => {
  await createRatedRestaurant(backend);
  await openApp();
  await openRestaurant(page, NAME);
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
  await openRestaurant(page, 'Chinor Osh Markazi');
  await submitReview(page, t, { stars: 5 });
  await expect(getReviewOutcome(page, t, 'sent')).toHaveText('Thank you');

  await clickButton(page, 'Rate this place');

  await expect(page.getByText('You already rated this place today')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send review' })).toHaveCount(0);
});

test('the server stores a review once when its response is lost', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  const id = await createRatedRestaurant(backend);
  async function loseResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route(`${backend.url}/reviews`, loseResponse, { times: 1 });
  await openApp();
  await openRestaurant(page, NAME);

  await submitReview(page, t, { stars: 4 });

  await expect(page.getByText(`Your review of ${NAME} was sent`)).toBeVisible();
  const { items } = await backend.diner.get(`/restaurants/${id}/reviews`);
  expect(items.map((review) => review.stars)).toEqual([4, 2]);
});
