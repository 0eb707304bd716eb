// A manager's steps. Registering, creating and submitting each end on the Dashboard.
import { expect } from '@playwright/test';
import { getMapFrame } from './mapSteps.mjs';
import { clickButton, openSignedInArea } from './signedInArea.mjs';

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function openEditorStep(page, t, step) {
  return page.getByRole('tab', { name: t(`restaurantEditor.steps.${step}`) }).click();
}

export async function expectDashboard(page, t) {
  await expect(page.getByRole('heading', { name: t('dashboard.title') })).toBeVisible();
}

export async function readMailedCode(backend, email) {
  const { text } = await backend.smtpSink.waitForMessage(({ to }) => to === email);
  return text.match(/^\d{6}$/m)[0];
}

/** Starts on the sign-in screen. */
export async function signIn(page, t, { email, password }) {
  await getField(page, t('account.email')).fill(email);
  await getField(page, t('account.password')).fill(password);
  await clickButton(page, t('account.signIn'));
}

/** Starts on the main tabs, signed out. */
export async function registerManager(page, t, backend, { email, password }) {
  await openSignedInArea(page, t, 'signedOut');
  await page.getByRole('button', { name: t('account.register.invitation') }).click();
  await expect(page.getByText(t('account.register.requestMessage'))).toBeVisible();
  await getField(page, t('account.email')).fill(email);
  await clickButton(page, t('account.code.send'));
  await getField(page, t('account.code.label')).fill(await readMailedCode(backend, email));
  await getField(page, t('account.newPassword')).fill(password);
  await clickButton(page, t('account.register.confirm'));
  await expectDashboard(page, t);
}

/** Saves a draft in Tashkent with every field that a submission needs. */
export async function createRestaurant(page, t, name) {
  await clickButton(page, t('dashboard.newRestaurant'));
  await getField(page, t('restaurantEditor.name')).fill(name);
  await page.getByRole('radio').first().click();
  await clickButton(page, t('restaurantEditor.actions.next'));

  await page.getByRole('button', { name: t('restaurantEditor.chooseCity') }).click();
  await page.getByRole('radio').first().click();
  // Until the city sheet has closed, it covers the map.
  await expect(page.getByRole('radio')).toHaveCount(0);
  await getField(page, t('restaurantEditor.district')).fill('Chilonzor');
  await getField(page, t('restaurantEditor.address')).fill('Bunyodkor shoh koʻchasi 12');
  const map = getMapFrame(page);
  await expect(map.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await map.locator('#map').click();
  await expect(page.getByText(t('restaurantEditor.pin.moveHint'))).toBeVisible();

  await clickButton(page, t('restaurantEditor.actions.saveDraft'));
  await expectDashboard(page, t);
}

/** Submits the Dashboard's only complete draft. */
export async function submitRestaurant(page, t) {
  await clickButton(page, t('dashboard.submit'));
  await expect(page.getByText(t('dashboard.submitted'))).toBeVisible();
}

/** Picks `files`, as Playwright's `setFiles` takes them, on the editor's photo step. */
export async function addPhotos(page, t, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('photos.add'));
  await (await fileChooser).setFiles(files);
}
