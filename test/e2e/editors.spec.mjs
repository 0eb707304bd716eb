import {
  buildCsvFile,
  buildLongMenuFile,
  createDraft,
  dragEntry,
  getDragHandle,
  openLastRestaurantTile,
  pickFile,
  tapDragHandle,
} from './support/editorSteps.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';
import { clickButton } from './support/signedInArea.mjs';

const RESTAURANT_NAME = 'Bahor';
const MENU_FILE = buildCsvFile(
  'Section;Name;Price',
  'Osh;Toʻy oshi;45000',
  'Osh;Choyxona oshi;48000',
  'Osh;Samarqand oshi;50000',
  'Choy;Koʻk choy;5000',
);

const test = baseTest.extend({
  openEditor: ({ backend, openAppAs, page, t }, provide) =>
    provide(async (tileName, menuFile) => {
      const draft = await createDraft(backend, RESTAURANT_NAME, menuFile);
      await openAppAs('manager');
      await openLastRestaurantTile(page, t, RESTAURANT_NAME, tileName);
      return draft;
    }),
});

async function listItemNames(draft) {
  return (await draft.getMenu()).map(({ items }) => items.map(({ name }) => name));
}

test('two drags in a row store both new positions', async ({ openEditor, page, t }) => {
  const draft = await openEditor('menu', MENU_FILE);

  await dragEntry(page, t, 'Toʻy oshi', 'Samarqand oshi');
  await dragEntry(page, t, 'Samarqand oshi', 'Choyxona oshi');

  await expect
    .poll(() => listItemNames(draft))
    .toEqual([['Samarqand oshi', 'Choyxona oshi', 'Toʻy oshi'], ['Koʻk choy']]);
});

test('a dragged item returns when its order is not saved', async ({ openEditor, page, t }) => {
  await openEditor('menu', MENU_FILE);
  await page.route('**/menu/order', (route) => route.abort());
  const getTop = async (name) => (await getDragHandle(page, t, name).boundingBox()).y;

  await dragEntry(page, t, 'Toʻy oshi', 'Choyxona oshi');

  await expect(page.getByText(t('errors.request.offline'))).toBeVisible();
  await expect
    .poll(async () => (await getTop('Choyxona oshi')) - (await getTop('Toʻy oshi')))
    .toBeGreaterThan(0);
});

test('dragging a section stores its new position', async ({ openEditor, page, t }) => {
  const draft = await openEditor('menu', MENU_FILE);
  await page
    .getByRole('button', { name: t('menuEditor.order.sections') })
    .first()
    .click();

  await dragEntry(page, t, 'Choy', 'Osh');

  await expect.poll(draft.getMenu).toMatchObject([{ title: 'Choy' }, { title: 'Osh' }]);
});

test('a tap on a handle leads to a move to another section', async ({ openEditor, page, t }) => {
  const draft = await openEditor('menu', MENU_FILE);

  await tapDragHandle(page, t, 'Toʻy oshi');
  await clickButton(page, t('menuEditor.item.moveToSection'));
  await page.getByRole('radio', { name: 'Choy' }).click();

  await expect
    .poll(async () => (await listItemNames(draft))[1])
    .toEqual(['Koʻk choy', 'Toʻy oshi']);
});

test('an item in the middle of 2,000 can be found and dragged', async ({ openEditor, page, t }) => {
  const draft = await openEditor('menu', buildLongMenuFile(2000));
  await page.getByRole('searchbox', { name: t('restaurant.menu.search') }).fill('1500');
  await expect(page.getByRole('switch')).toHaveCount(1);
  await getDragHandle(page, t, 'Taom 1500').click();
  await clickButton(page, t('menuEditor.order.open'));

  await dragEntry(page, t, 'Taom 1500', 'Taom 1499');

  await expect
    .poll(async () => (await listItemNames(draft))[0].slice(1498, 1500))
    .toEqual(['Taom 1500', 'Taom 1499']);
});

test('an import skips invalid rows and applies the rest', async ({ openEditor, page, t }) => {
  await openEditor('menu', MENU_FILE);
  await clickButton(page, t('menuImport.title'));
  const file = buildCsvFile(
    'Раздел;Название;Цена',
    'Osh;Toʻy oshi;47.000',
    'Osh;Qazi;30 000 / 38 000',
    'Choy;Qora choy;6 000 сум',
  );

  await pickFile(page, t, 'menuImport.choose', file);
  await expect(page.getByText(t('errors.field.multiple_prices'))).toBeVisible();
  await clickButton(page, 'Skip 1 row and import');

  await expect(page.getByRole('button', { name: /^Toʻy oshi, 47/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Qora choy, 6/ })).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(5);
});

test('an exported menu imports back without a change', async ({ openEditor, page, t }) => {
  await openEditor('menu', MENU_FILE);
  await clickButton(page, t('menuImport.title'));
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: t('menuImport.export.title') }).click();
  await pickFile(page, t, 'menuImport.choose', await (await downloadEvent).path());

  await expect(page.getByText(t('menuImport.upToDate.message'))).toBeVisible();
});

test('a dragged question is published in its new position', async ({ openEditor, page, t }) => {
  const draft = await openEditor('questions');
  await clickButton(page, t('questionnaire.empty.useStarter'));

  await dragEntry(page, t, 'Was the staff attentive?', 'How was the food?');
  await clickButton(page, t('questionnaire.publish'));

  await expect(page.getByText('Diners answer version 1.')).toBeVisible();
  const [{ questions }] = await draft.listVersions();
  expect(questions.slice(0, 2)).toMatchObject([{ id: 'starter-staff' }, { id: 'starter-food' }]);
});
