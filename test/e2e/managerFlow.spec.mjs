import { TEST_LOGINS } from '../../dev/launcher/testLogins.mjs';
import { approveRestaurant } from './support/curatorSteps.mjs';
import { openRestaurant, openRestaurantTab } from './support/dinerSteps.mjs';
import { addItem, addSection } from './support/editorSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  createRestaurant,
  getField,
  registerManager,
  signIn,
  submitRestaurant,
} from './support/managerSteps.mjs';
import { clickButton, openRestaurantTile, openSignedInArea } from './support/signedInArea.mjs';

const RESTAURANT_NAME = 'Zarafshon Dasturxoni';
const PROMPT = 'Will you come again?';

/** Restarts the app on Home and waits for its catalog sync. */
async function restartApp(page) {
  const syncResponse = page.waitForResponse(/\/restaurants\/changes/);
  await page.reload();
  await syncResponse;
}

async function signOut(page, t) {
  await clickButton(page, t('account.title'));
  await clickButton(page, t('account.signOut'));
  await expect(page.getByRole('button', { name: t('account.entry.signedOut') })).toBeVisible();
}

test('acceptance check 10: a new restaurant appears once a curator approves it', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  await test.step('a new manager creates a restaurant', async () => {
    await openApp();
    await registerManager(page, t, backend, { email: 'aziz@piyola.test', password: 'devzira-77' });
    await createRestaurant(page, t, RESTAURANT_NAME);
  });

  await test.step('the manager adds a menu with two items', async () => {
    await openRestaurantTile(page, t, RESTAURANT_NAME, 'menu');
    await addSection(page, t, 'Osh');
    await addItem(page, t, 'Osh', { name: 'Bayram oshi', price: '45.000' });
    await addItem(page, t, 'Osh', { name: 'Behili osh', price: '52 000' });
    await clickButton(page, t('common.back'));
  });

  await test.step('the manager adds a questionnaire and submits', async () => {
    await openRestaurantTile(page, t, RESTAURANT_NAME, 'questions');
    await clickButton(page, t('questionnaire.add'));
    await page.getByRole('radio', { name: t('questionnaire.types.yesno') }).click();
    await getField(page, t('questionnaire.question.prompt')).fill(PROMPT);
    await clickButton(page, t('common.done'));
    await clickButton(page, t('questionnaire.publish'));
    await expect(page.getByText('Diners answer version 1.')).toBeVisible();
    await clickButton(page, t('common.back'));
    await submitRestaurant(page, t);
    await signOut(page, t);
  });

  await test.step('diners do not find the restaurant', async () => {
    await restartApp(page);
    await page.getByRole('searchbox').fill(RESTAURANT_NAME);
    await expect(page.getByText(t('home.noMatch.title'))).toBeVisible();
  });

  await test.step('a curator approves it', async () => {
    await openSignedInArea(page, t, 'signedOut');
    await signIn(page, t, TEST_LOGINS.curator);
    await approveRestaurant(page, t, RESTAURANT_NAME);
    await signOut(page, t);
  });

  await test.step('diners find it, with its menu and its question', async () => {
    await restartApp(page);
    await openRestaurant(page, RESTAURANT_NAME);
    await openRestaurantTab(page, t, 'menu');
    await expect(page.getByRole('button', { name: /Bayram oshi.*45\D+000/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Behili osh.*52\D+000/ })).toBeVisible();
    await clickButton(page, t('rate.title'));
    await expect(page.getByRole('radiogroup', { name: PROMPT })).toBeVisible();
  });
});
