import { approveThroughApi } from './support/apiSteps.mjs';
import { getReviewOutcome, submitReview } from './support/dinerSteps.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';
import { createRestaurant, registerManager, submitRestaurant } from './support/managerSteps.mjs';
import { openScanner, scanCode } from './support/mapSteps.mjs';
import { openRestaurantTile, openSignedInArea } from './support/signedInArea.mjs';
import { addTable, decodeCard, openPrintSheet } from './support/tableSteps.mjs';

const CARD_COUNT = 40;
const LONGEST_NAME = 'Ш'.repeat(80);
const LONGEST_LABELS = Array.from({ length: CARD_COUNT }, (_, index) =>
  String(index).padStart(20, 'Ш'),
);
const A4_MEDIA_BOX = /\/MediaBox \[0 0 59[45]\S* 84[12]\S*\]/g;

const test = baseTest.extend({
  /** `printTables(name, labels)` creates a draft with those tables and prints all its cards. */
  printTables: ({ backend, openAppAs, page, t }, provide) =>
    provide(async (name, labels) => {
      const manager = await backend.createClient('manager');
      const { id } = await manager.post('/manager/restaurants', { name });
      const { items: tables } = await manager.post(`/manager/restaurants/${id}/tables`, { labels });
      await openAppAs('manager');
      await openRestaurantTile(page, t, name, 'tables');
      return { tables, sheet: await openPrintSheet(page, t) };
    }),
});

test('acceptance check 6: a review after scanning the printed code of T5 carries that table', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  const name = 'Zarafshon Oshxonasi';
  await openApp();
  await registerManager(page, t, backend, { email: 'owner@example.com', password: 'plov va choy' });
  await createRestaurant(page, t, name);
  await submitRestaurant(page, t);
  await approveThroughApi(backend, name);
  await openRestaurantTile(page, t, name, 'tables');
  await addTable(page, t, 'T5');
  const sheet = await openPrintSheet(page, t);
  const codeText = await decodeCard(sheet.getByRole('article'));
  await sheet.close();

  await page.reload();
  await openScanner(page, t);
  await scanCode(page, codeText);
  await expect(page.getByText(t('restaurant.menu.empty.title'))).toBeVisible();
  await submitReview(page, t, { stars: 4, comment: 'Quick service' });
  await expect(getReviewOutcome(page, t, 'sent')).toBeVisible();

  await page.reload();
  await openSignedInArea(page, t);
  await openRestaurantTile(page, t, name, 'feedback');
  const review = page.getByTestId('inbox-review').filter({ hasText: 'Quick service' });
  await expect(review.getByText('T5', { exact: true })).toBeVisible();
});

test('each of 40 printed cards decodes to the URL of its table', async ({ printTables }) => {
  const labels = Array.from({ length: CARD_COUNT }, (_, index) => `T${index + 1}`);

  const { sheet, tables } = await printTables('Zarafshon', labels);

  await expect(sheet.getByRole('heading', { level: 2 })).toHaveText(labels);
  for (const [index, table] of tables.entries()) {
    expect(await decodeCard(sheet.getByRole('article').nth(index))).toBe(table.url);
  }
});

test('40 cards with the longest name and labels fill ten A4 pages', async ({ printTables }) => {
  const { sheet } = await printTables(LONGEST_NAME, LONGEST_LABELS);

  const pdf = await sheet.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(A4_MEDIA_BOX)).toHaveLength(10);
});

test('the longest name and label do not overflow a card', async ({ printTables }) => {
  const { sheet } = await printTables(LONGEST_NAME, [LONGEST_LABELS[0]]);

  const overflowHeight = await sheet
    .getByRole('article')
    .evaluate((card) => card.scrollHeight - card.clientHeight);

  expect(overflowHeight).toBe(0);
});

test("a manager's markup stays text in the sheet", async ({ printTables }) => {
  const name = '</title><b>Osh</b> & "Choy"';
  const label = '<i>T1</i> &amp;';

  const { sheet } = await printTables(name, [label]);

  await expect(sheet.getByRole('heading')).toHaveText([name, label]);
  await expect(sheet).toHaveTitle(name);
});
