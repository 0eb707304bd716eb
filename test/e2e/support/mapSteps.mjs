export const getMapFrame = (page) => page.frameLocator('iframe[title=Map]');

/** Opens the Map tab and returns the frame of the Leaflet page. */
export async function openMap(page, t) {
  await page.getByRole('link', { name: t('map.title'), exact: true }).click();
  return getMapFrame(page);
}

export function openScanner(page, t) {
  return page.getByRole('link', { name: t('scanner.title'), exact: true }).click();
}

/** Hands `text` to the open scanner through the camera stand-in. */
export async function scanCode(page, text) {
  await page.getByRole('button', { name: 'Simulate a scan' }).click();
  await page.getByLabel('Code text').fill(text);
  await page.getByRole('button', { name: 'Scan this text' }).click();
}

export async function allowLocation(page, { lat, lng }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

/** Chromium denies every permission that a grant does not list. */
export const denyPermissions = (page) => page.context().grantPermissions([]);

/** Replaces the catalog that the app receives with `transformItems(items)`. */
export function rewriteCatalog(page, transformItems) {
  return page.route('**/restaurants/changes*', async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, items: transformItems(body.items) } });
  });
}
