import {
  buildCsvFile,
  buildLongMenuFile,
  createDraft,
  getDragHandle,
  openLastRestaurantTile,
  pickFile,
} from '../e2e/support/editorSteps.mjs';
import { getField } from '../e2e/support/managerSteps.mjs';
import { clickButton, openRestaurantTile, openSignedInArea } from '../e2e/support/signedInArea.mjs';
import { createExtremeRestaurant, EXTREME_NAME } from './extremeRestaurant.mjs';
import { expect, test as baseTest } from './fixtures.mjs';

const DEMO_NAME = 'Chinor Osh Markazi';
const DRAFT_NAME = 'Bahor';

const test = baseTest.extend({
  openEditor: ({ openApp, page, t }, provide) =>
    provide(async (restaurantName, tileName) => {
      await openApp({ loginName: 'manager' });
      await openSignedInArea(page, t);
      const openTile = restaurantName === DEMO_NAME ? openRestaurantTile : openLastRestaurantTile;
      await openTile(page, t, restaurantName, tileName);
    }),

  /** Captures the screen once the message `messageKey` is on it. */
  captureWithText: ({ captureScreen, page, t }, provide) =>
    provide(async (name, messageKey) => {
      await expect(page.getByText(t(messageKey)).last()).toBeInViewport();
      await captureScreen(name);
    }),
});

for (const [tileName, resource] of [
  ['menu', 'menu'],
  ['questions', 'questionnaires'],
]) {
  test(`${tileName}: loading`, async ({ captureScreen, openEditor, page }) => {
    await page.route(`**/${resource}`, () => {});
    await openEditor(DEMO_NAME, tileName);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(`editor-${tileName}-loading`);
  });

  test(`${tileName}: error`, async ({ captureWithText, openEditor, page }) => {
    await page.route(`**/${resource}`, (route) => route.abort());
    await openEditor(DEMO_NAME, tileName);
    await captureWithText(`editor-${tileName}-error`, 'errors.offlineTitle');
  });
}

test('menu: full', async ({ captureScreen, captureWithText, openEditor, page, t }) => {
  await openEditor(DEMO_NAME, 'menu');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await captureScreen('editor-menu');

  await page.getByRole('button', { name: / · / }).first().click();
  await captureWithText('editor-menu-item', 'menuEditor.photo.replace');
  await clickButton(page, t('common.back'));

  await page
    .getByRole('button', { name: t('menuEditor.order.sections') })
    .first()
    .click();
  await captureWithText('editor-menu-order', 'menuEditor.order.hint');
  await clickButton(page, t('common.done'));

  await page.route('**/manager/**', (route) => route.abort());
  await page.getByRole('switch').first().click();
  await captureWithText('editor-menu-offline', 'errors.request.offline');
});

test('menu: empty', async ({ backend, captureWithText, openEditor, page, t }) => {
  await createDraft(backend, DRAFT_NAME);
  await openEditor(DRAFT_NAME, 'menu');
  await captureWithText('editor-menu-empty', 'menuEditor.empty.title');

  await clickButton(page, t('menuEditor.section.add'));
  await captureWithText('editor-menu-section', 'menuEditor.section.new');
  await getField(page, t('menuEditor.section.title')).fill('Osh');
  await clickButton(page, t('common.add'));

  await clickButton(page, `${t('menuEditor.item.add')}: Osh`);
  await getField(page, t('menuEditor.fields.price')).fill('45,5');
  await clickButton(page, t('common.save'));
  await captureWithText('editor-menu-item-invalid', 'errors.field.price_in_thousands');
});

test('menu: long', async ({ backend, captureWithText, openEditor, page, t }) => {
  await createDraft(backend, DRAFT_NAME, buildLongMenuFile(2000));
  await openEditor(DRAFT_NAME, 'menu');
  await getDragHandle(page, t, 'Taom 3').click();
  await captureWithText('editor-menu-long', 'menuEditor.item.delete');
});

test('menu: extreme', async ({ backend, captureWithText, openEditor }) => {
  await createExtremeRestaurant(backend);
  await openEditor(EXTREME_NAME, 'menu');
  await captureWithText('editor-menu-extreme', 'menuEditor.liveNote');
});

test('import', async ({ backend, captureWithText, openEditor, page, t }) => {
  const header = 'Section;Name;Price;Weight';
  const teaRow = 'Choy;Koʻk choy;5000;0,5 l';
  await createDraft(backend, DRAFT_NAME, buildCsvFile(header, 'Osh;Toʻy oshi;45000;350 g', teaRow));
  await openEditor(DRAFT_NAME, 'menu');
  await clickButton(page, t('menuImport.title'));
  await captureWithText('editor-import', 'menuImport.guide.title');

  await pickFile(page, t, 'menuImport.choose', buildCsvFile('one;two', '1;2'));
  await captureWithText('editor-import-error', 'errors.request.header_not_found');

  await pickFile(page, t, 'menuImport.replace', buildCsvFile(header, teaRow));
  await captureWithText('editor-import-unchanged', 'menuImport.upToDate.title');

  const rows = ['Osh;Toʻy oshi;48000;350 g', 'Osh;Qazi;30 000 - 38 000;', 'Non;Patir;8000;1 dona'];
  await pickFile(page, t, 'menuImport.replace', buildCsvFile(header, ...rows, teaRow));
  await captureWithText('editor-import-preview', 'menuImport.invalidRows.title');

  await page.route('**/menu/import*', () => {});
  await clickButton(page, t('menuImport.skipAndConfirm', { count: 1 }));
  await captureWithText('editor-import-progress', 'menuImport.importing');
});

test('questions: full', async ({ captureWithText, openEditor, page, t }) => {
  await openEditor(DEMO_NAME, 'questions');
  await captureWithText('editor-questions', 'questionnaire.publish');

  await clickButton(page, t('questionnaire.versions.title'));
  await captureWithText('editor-questions-versions', 'questionnaire.versions.title');
});

test('questions: empty', async ({ backend, captureWithText, openEditor, page, t }) => {
  await createDraft(backend, DRAFT_NAME);
  await openEditor(DRAFT_NAME, 'questions');
  await captureWithText('editor-questions-empty', 'questionnaire.empty.title');

  await clickButton(page, t('questionnaire.empty.useStarter'));
  await captureWithText('editor-questions-draft', 'questionnaire.unpublished');

  await clickButton(page, t('questionnaire.preview.title'));
  await page
    .getByRole('radio', { name: t('common.starCount', { count: 4 }) })
    .first()
    .click();
  await captureWithText('editor-questions-preview', 'rate.starLabels.4');
  await clickButton(page, t('common.back'));

  await page.getByRole('button', { name: t('questionnaire.conditions.highRating') }).click();
  await captureWithText('editor-questions-form', 'questionnaire.question.type');
});
