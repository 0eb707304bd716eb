import sharp from 'sharp';
import { startDrag } from './support/editorSteps.mjs';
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
import { clickButton, openSignedInArea } from './support/signedInArea.mjs';

const NAME = 'Yangi Choyxona';

async function createPngFile(width, height) {
  const image = sharp({ create: { width, height, channels: 3, background: 'teal' } });
  return { name: `${width}.png`, mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

async function openNewDraft({ openApp, page, t }, step) {
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await clickButton(page, 'New restaurant');
  await getField(page, 'Name').fill(NAME);
  await openEditorStep(page, t, step);
}

/** Returns the draft as the server stored it. */
async function saveDraft({ backend, page, t }) {
  await clickButton(page, 'Save draft');
  await expectDashboard(page, t);
  const manager = await backend.createClient('manager');
  const { items } = await manager.get('/manager/restaurants');
  return items.find((restaurant) => restaurant.name === NAME);
}

const getPhoto = (page, number) => page.getByRole('button', { name: `Photo ${number}` });

test('a new manager submits a restaurant', async ({ backend, openApp, page, t }) => {
  await openApp();
  await registerManager(page, t, backend, { email: 'aziz@piyola.test', password: 'password' });

  await createRestaurant(page, t, NAME);
  await submitRestaurant(page, t);

  const curator = await backend.createClient('curator');
  const { items } = await curator.get('/curator/restaurants?status=pending');
  expect(items.map(({ name }) => name)).toContain(NAME);
});

test('a large PNG is uploaded as a JPEG of 1600 px', async ({ openApp, page, t }) => {
  await openNewDraft({ openApp, page, t }, 'photos');
  const upload = page.waitForRequest('**/manager/photos');

  await addPhotos(page, t, [await createPngFile(2400, 3200)]);

  const metadata = await sharp((await upload).postDataBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
});

test('a photo dragged to the front becomes the cover', async ({ backend, openApp, page, t }) => {
  await openNewDraft({ openApp, page, t }, 'photos');
  await addPhotos(page, t, [await createPngFile(400, 300), await createPngFile(300, 400)]);
  const secondUrl = await getPhoto(page, 2).locator('img').getAttribute('src');

  await startDrag(page, getPhoto(page, 2));
  const target = await getPhoto(page, 1).boundingBox();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
  await expect.poll(async () => (await getPhoto(page, 1).boundingBox()).x).not.toBe(target.x);
  await page.mouse.up();

  await expect(getPhoto(page, 1).locator('img')).toHaveAttribute('src', secondUrl);
  const { photos } = await saveDraft({ backend, page, t });
  expect(secondUrl).toContain(photos[0]);
});

test('the server stores hours that run past midnight', async ({ backend, openApp, page, t }) => {
  await openNewDraft({ openApp, page, t }, 'hours');

  await clickButton(page, 'Set opening hours');
  await clickButton(page, 'Friday: closes at 23:00');
  await page.getByLabel('Time', { exact: true }).fill('02:00');
  await clickButton(page, 'Done');

  const { hours } = await saveDraft({ backend, page, t });
  expect(hours.fri).toEqual([{ open: '09:00', close: '02:00' }]);
});
