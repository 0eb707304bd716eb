import fs from 'node:fs';
import { createApprovedRestaurant, postReview } from './support/apiSteps.mjs';
import { DEMO_RESTAURANT_NAME } from './support/backend.mjs';
import { expect, test } from './support/fixtures.mjs';
import { clickButton, openRestaurantTile } from './support/signedInArea.mjs';

test('a review arrives live in the open inbox', async ({ backend, openAppAs, page, t }) => {
  const restaurant = await createApprovedRestaurant(backend, 'Zarafshon');
  await openAppAs('manager');
  await openRestaurantTile(page, t, restaurant.name, 'feedback');
  await expect(page.getByText(t('feedback.empty.title'))).toBeVisible();

  await postReview(backend, restaurant, { stars: 2, comment: 'The tea was cold' });

  await expect(page.getByTestId('inbox-review')).toContainText('The tea was cold');
});

test('the inbox is exported as a workbook', async ({ openAppAs, page, t }) => {
  await openAppAs('manager');
  await openRestaurantTile(page, t, DEMO_RESTAURANT_NAME, 'feedback');
  const downloadEvent = page.waitForEvent('download');

  await clickButton(page, t('feedback.export'));

  const download = await downloadEvent;
  expect(fs.readFileSync(await download.path(), 'latin1')).toContain('xl/workbook.xml');
});
