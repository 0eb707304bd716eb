import { addPhotos, getField, openEditorStep } from '../e2e/support/managerSteps.mjs';
import { getMapFrame } from '../e2e/support/mapSteps.mjs';
import { clickButton, openRestaurantTile, openSignedInArea } from '../e2e/support/signedInArea.mjs';
import { EXTREME_NAME } from './extremeRestaurant.mjs';
import { expect, test } from './fixtures.mjs';

test('editor of a new restaurant', async ({ captureScreen, openApp, page, t }) => {
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await clickButton(page, t('dashboard.newRestaurant'));
  await captureScreen('editor-about-empty');

  await openEditorStep(page, t, 'hours');
  await captureScreen('editor-hours-empty');
  await openEditorStep(page, t, 'photos');
  await captureScreen('editor-photos-empty');

  await clickButton(page, t('restaurantEditor.actions.submit'));
  await expect(getField(page, t('restaurantEditor.name'))).toBeVisible();
  await openEditorStep(page, t, 'address');
  await captureScreen('editor-address-missing');

  await page.context().grantPermissions([]);
  await clickButton(page, t('restaurantEditor.pin.useCurrent'));
  await page.getByText(t('restaurantEditor.pin.openSettings')).scrollIntoViewIfNeeded();
  await captureScreen('editor-address-permission-refused');
});

test('editor of an approved restaurant', async ({ backend, captureScreen, openApp, page, t }) => {
  const manager = await backend.createClient('manager');
  const { items } = await manager.get('/manager/restaurants');
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  const { name } = items.find(({ status }) => status === 'approved');
  await openRestaurantTile(page, t, name, 'profile');
  await captureScreen('editor-about');

  await getField(page, t('restaurantEditor.name')).fill(EXTREME_NAME);
  await clickButton(page, t('restaurantEditor.actions.save'));
  await captureScreen('editor-reapproval');

  await page.route('**/manager/restaurants/*', (route) => route.abort());
  await clickButton(page, t('restaurantEditor.reapproval.confirm'));
  await expect(page.getByText(t('errors.request.offline'))).toBeVisible();
  await captureScreen('editor-offline');

  await clickButton(page, t('restaurantEditor.actions.next'));
  await expect(getMapFrame(page).locator('.leaflet-marker-icon')).toBeAttached();
  await captureScreen('editor-address');

  await openEditorStep(page, t, 'hours');
  const day = t('format.weekdays.tue');
  await clickButton(page, t('restaurantEditor.hours.addInterval', { day }));
  const interval = t('restaurantEditor.hours.secondInterval', { day });
  await page.getByLabel(t('restaurantEditor.hours.closesAt', { interval })).click();
  await page.getByLabel(t('restaurantEditor.hours.time'), { exact: true }).fill('02:00');
  await clickButton(page, t('common.done'));
  await page.getByRole('switch', { name: t('format.weekdays.wed'), exact: true }).click();
  await captureScreen('editor-hours');

  await openEditorStep(page, t, 'photos');
  await captureScreen('editor-photos');

  // The first upload fails and the second stays pending.
  await page.route('**/manager/photos', () => {});
  await page.route('**/manager/photos', (route) => route.abort(), { times: 1 });
  await addPhotos(page, t, ['assets/icon.png', 'assets/icon.png']);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('editor-photos-uploading');
});
