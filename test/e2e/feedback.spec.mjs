import fs from 'node:fs';
import { createApprovedRestaurant, postReview } from './support/apiSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { clickButton, openRestaurantTile, openSignedInArea } from './support/signedInArea.mjs';

async function openInbox({ openApp, page, t }, restaurantName) {
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await openRestaurantTile(page, t, restaurantName, 'feedback');
}

test('a review arrives live in the open inbox', async ({ backend, openApp, page, t }) => {
  const restaurant = await createApprovedRestaurant(backend, 'Zarafshon');
  await openInbox({ openApp, page, t }, restaurant.name);
  await expect(page.getByText(t('feedback.empty.title'))).toBeVisible();

  await postReview(backend, restaurant, { stars: 2, comment: 'The tea was cold' });

  await expect(page.getByTestId('inbox-review')).toContainText('The tea was cold');
});

test('the inbox is exported as a workbook', async ({ backend, openApp, page, t }) => {
  await openInbox({ openApp, page, t }, backend.demoTables[0].restaurantName);
  const download = page.waitForEvent('download');

  await clickButton(page, t('feedback.export'));

  expect(fs.readFileSync(await (await download).path(), 'latin1')).toContain('xl/workbook.xml');
});
