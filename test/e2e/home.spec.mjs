import { createTermezRestaurant, postReview } from './support/apiSteps.mjs';
import { DEMO_RESTAURANT_NAME } from './support/backend.mjs';
import { expect, test } from './support/fixtures.mjs';
import { clickButton } from './support/signedInArea.mjs';

const TERMEZ_SETTINGS = { cityId: 'termez' };

test('acceptance check 1: Home is in the language of onboarding until Settings changes it', async ({
  openApp,
  page,
}) => {
  await openApp({ settings: null });
  await page.getByRole('radio', { name: 'Русский' }).click();
  await clickButton(page, 'Продолжить');
  await expect(page.getByText('Где поесть', { exact: true })).toBeVisible();

  await page.getByRole('link', { name: 'Настройки' }).click();
  await page.getByRole('button', { name: 'Язык' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('link', { name: 'Places' }).click();

  await expect(page.getByText('Where to eat in', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Teahouse' })).toBeVisible();
});

test("acceptance check 2: Monday's 18:00–02:00 is Open on Tuesday at 01:00 and closes soon at 01:30", async ({
  backend,
  openApp,
  page,
}) => {
  await createTermezRestaurant(backend, {
    name: 'Tungi Choyxona',
    hours: { mon: [{ open: '18:00', close: '02:00' }] },
  });
  await page.clock.install({ time: new Date('2027-01-05T01:00:00+05:00') });
  await openApp({ settings: TERMEZ_SETTINGS });
  const card = page.getByRole('button', { name: 'Tungi Choyxona' });
  await expect(card.getByText('Open', { exact: true })).toBeVisible();

  await page.clock.pauseAt(new Date('2027-01-05T01:30:00+05:00'));

  await expect(card.getByText('Closes soon')).toBeVisible();
});

test('acceptance check 3: of 4.6, 3.2 and unrated, 4+ shows only the first', async ({
  backend,
  openApp,
  page,
}) => {
  const starsByName = {
    'Surxon Anor': [5, 5, 5, 4, 4],
    'Surxon Bodom': [4, 3, 3, 3, 3],
    'Surxon Gilos': [],
  };
  for (const [name, starValues] of Object.entries(starsByName)) {
    const restaurant = await createTermezRestaurant(backend, { name });
    await Promise.all(starValues.map((stars) => postReview(backend, restaurant, { stars })));
  }
  await openApp({ settings: TERMEZ_SETTINGS });
  const cards = page.getByRole('button', { name: 'Surxon' });
  await expect(cards).toHaveText([/4\.6/, /3\.2/, /Not rated yet/]);

  await clickButton(page, 'Any rating');
  await page.getByRole('radio', { name: '4+', exact: true }).click();

  await expect(cards).toHaveText([/Surxon Anor/]);
});

test('a dish typed in Cyrillic leads to the menu that has it in Latin', async ({
  openApp,
  page,
}) => {
  await openApp({ settings: { cityId: 'khiva' } });

  await page.getByRole('searchbox').fill('шивит');
  await page.getByRole('button', { name: /Shivit oshi.*so'm/ }).click();

  await expect(page.getByRole('button', { name: 'Search the menu' })).toBeVisible();
});

test('the Places list keeps its height while a restaurant is open', async ({ openApp, page }) => {
  const list = page.getByTestId('restaurant-list');
  const getListHeight = () => list.evaluate((element) => element.clientHeight);
  await openApp();
  const visibleHeight = await getListHeight();

  await page.getByRole('button', { name: DEMO_RESTAURANT_NAME }).first().click();
  await expect(list).toBeHidden();

  expect(await getListHeight()).toBe(visibleHeight);
});
