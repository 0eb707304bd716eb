import { approveThroughApi } from './support/apiSteps.mjs';
import { getReviewOutcome, submitReview } from './support/dinerSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { createRestaurant, registerManager, submitRestaurant } from './support/managerSteps.mjs';
import { openScanner, scanCode } from './support/mapSteps.mjs';
import { openRestaurantTile, openSignedInArea } from './support/signedInArea.mjs';
import { addTable, decodeCard, openPrintSheet } from './support/tableSteps.mjs';

async function printTables({ backend, openApp, page, t }, name, labels) {
  const manager = await backend.createClient('manager');
  const { id } = await manager.post('/manager/restaurants', { name });
  const { items: tables } = await manager.post(`/manager/restaurants/${id}/tables`, { labels });
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await openRestaurantTile(page, t, name, 'tables');
  return { tables, sheet: await openPrintSheet(page, t) };
}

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

test('each of 40 printed cards decodes to the URL of its table', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  const labels = Array.from({ length: 40 }, (_, index) => `T${index + 1}`);

  const { sheet, tables } = await printTables({ backend, openApp, page, t }, 'Zarafshon', labels);

  await expect(sheet.getByRole('heading', { level: 2 })).toHaveText(labels);
  for (const [index, table] of tables.entries()) {
    expect(await decodeCard(sheet.getByRole('article').nth(index))).toBe(table.url);
  }
});

test('40 cards with the longest name and labels fit on ten A4 pages', async ({
  backend,
  openApp,
  page,
  t,
}, testInfo) => {
  const labels = Array.from({ length: 40 }, (_, index) => String(index).padStart(20, 'Ш'));

  const { sheet } = await printTables({ backend, openApp, page, t }, 'Ш'.repeat(80), labels);

  const pdf = await sheet.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('cards.pdf') });
  const overflowCount = await sheet
    .getByRole('article')
    .evaluateAll((cards) => cards.filter((card) => card.scrollHeight > card.clientHeight).length);
  expect(pdf.toString('latin1').match(/\/MediaBox \[0 0 59[45]\S* 84[12]\S*\]/g)).toHaveLength(10);
  expect(overflowCount).toBe(0);
});

test("a manager's markup stays text in the sheet", async ({ backend, openApp, page, t }) => {
  const name = '</title><b>Osh</b> & "Choy"';
  const label = '<i>T1</i> &amp;';

  const { sheet } = await printTables({ backend, openApp, page, t }, name, [label]);

  await expect(sheet.getByRole('heading')).toHaveText([name, label]);
  await expect(sheet).toHaveTitle(name);
});
