import sharp from 'sharp';
import { dragElement } from './support/editorSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  addPhotos,
  createRestaurant,
  expectDashboard,
  getField,
  openEditorStep,
  registerManager,
  submitRestaurant,
} from './support/managerSteps.mjs';
import { clickButton } from './support/signedInArea.mjs';

const RESTAURANT_NAME = 'Yangi Choyxona';

async function createPngFile(width, height) {
  const image = sharp({ create: { width, height, channels: 3, background: 'teal' } });
  return { name: `${width}.png`, mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

async function openNewDraft({ openAppAs, page, t }, step) {
  await openAppAs('manager');
  await clickButton(page, 'New restaurant');
  await getField(page, 'Name').fill(RESTAURANT_NAME);
  await openEditorStep(page, t, step);
}

/** Returns the draft as the server stored it. */
async function saveDraft({ backend, page, t }) {
  await clickButton(page, 'Save draft');
  await expectDashboard(page, t);
  const manager = await backend.createClient('manager');
  const { items } = await manager.get('/manager/restaurants');
  return items.find((restaurant) => restaurant.name === RESTAURANT_NAME);
}

const getPhoto = (page, number) => page.getByRole('button', { name: `Photo ${number}` });

test('a new manager submits a restaurant', async ({ backend, openApp, page, t }) => {
  await openApp();
  await registerManager(page, t, backend, { email: 'aziz@piyola.test', password: 'password' });

  await createRestaurant(page, t, RESTAURANT_NAME);
  await submitRestaurant(page, t);

  const curator = await backend.createClient('curator');
  const { items } = await curator.get('/curator/restaurants?status=pending');
  expect(items.map(({ name }) => name)).toContain(RESTAURANT_NAME);
});

test('a large PNG is uploaded as a JPEG of 1600 px', async ({ openAppAs, page, t }) => {
  await openNewDraft({ openAppAs, page, t }, 'photos');
  const uploadRequest = page.waitForRequest('**/manager/photos');

  await addPhotos(page, t, [await createPngFile(2400, 3200)]);

  const metadata = await sharp((await uploadRequest).postDataBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
});

test('a photo dragged to the front becomes the cover', async ({ backend, openAppAs, page, t }) => {
  await openNewDraft({ openAppAs, page, t }, 'photos');
  await addPhotos(page, t, [await createPngFile(400, 300), await createPngFile(300, 400)]);
  const secondUrl = await getPhoto(page, 2).locator('img').getAttribute('src');

  await dragElement(page, getPhoto(page, 2), getPhoto(page, 1));

  await expect(getPhoto(page, 1).locator('img')).toHaveAttribute('src', secondUrl);
  const { photos } = await saveDraft({ backend, page, t });
  expect(secondUrl).toContain(photos[0]);
});

test('the server stores hours that run past midnight', async ({ backend, openAppAs, page, t }) => {
  await openNewDraft({ openAppAs, page, t }, 'hours');

  await clickButton(page, 'Set opening hours');
  await clickButton(page, 'Friday: closes at 23:00');
  await page.getByLabel('Time', { exact: true }).fill('02:00');
  await clickButton(page, 'Done');

  const { hours } = await saveDraft({ backend, page, t });
  expect(hours.fri).toEqual([{ open: '09:00', close: '02:00' }]);
});
