// Steps in the menu editor, the menu import and the questionnaire editor.
import { expect } from '@playwright/test';
import { getField } from './managerSteps.mjs';
import { clickButton } from './signedInArea.mjs';

export function getDragHandle(page, t, name) {
  return page.getByRole('button', { name: t('common.move.handle', { name }), exact: true });
}

/** Presses `element` of a sortable entry and holds it until the entry is scaled up for the drag. */
async function startDrag(page, element) {
  // A sortable grid ignores presses until it has positioned its entries, 100 ms after mounting.
  const entry = element.locator('xpath=ancestor::*[contains(@style, "position:")][1]');
  await expect(entry).toHaveCSS('position', 'absolute');
  await element.hover();
  const { width } = await element.boundingBox();
  await page.mouse.down();
  await expect.poll(async () => (await element.boundingBox()).width).toBeGreaterThan(width * 1.01);
}

export async function tapDragHandle(page, t, name) {
  await startDrag(page, getDragHandle(page, t, name));
  await page.mouse.up();
}

/** Drags `element` onto `target` in a sortable grid, and drops it once `target` has moved. */
export async function dragElement(page, element, target) {
  await startDrag(page, element);
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 40 });
  await expect.poll(() => target.boundingBox()).not.toMatchObject({ x, y });
  await page.mouse.up();
}

export function dragEntry(page, t, name, targetName) {
  return dragElement(page, getDragHandle(page, t, name), getDragHandle(page, t, targetName));
}

export async function addSection(page, t, title) {
  await clickButton(page, t('menuEditor.section.add'));
  await getField(page, t('menuEditor.section.title')).fill(title);
  await clickButton(page, t('common.add'));
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function addItem(page, t, sectionTitle, { name, price }) {
  await clickButton(page, `${t('menuEditor.item.add')}: ${sectionTitle}`);
  await getField(page, t('menuEditor.fields.name')).fill(name);
  await getField(page, t('menuEditor.fields.price')).fill(price);
  await clickButton(page, t('common.save'));
  await expect(getDragHandle(page, t, name)).toBeVisible();
}

/** Picks `file`, as Playwright's `setFiles` takes it, with the button that `labelKey` names. */
export async function pickFile(page, t, labelKey, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t(labelKey) }).click();
  await (await fileChooser).setFiles(file);
}

export function buildCsvFile(...lines) {
  return { name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Builds a file of `itemCount` items, "Taom 1" and so on, in the section "Taomlar". */
export function buildLongMenuFile(itemCount) {
  const rows = Array.from({ length: itemCount }, (_, index) => `Taomlar;Taom ${index + 1};25000`);
  return buildCsvFile('Section;Name;Price', ...rows);
}

/** Creates a draft of the `manager` login, with the menu of `menuFile` if given. */
export async function createDraft(backend, name, menuFile) {
  const manager = await backend.createClient('manager');
  const { id } = await manager.post('/manager/restaurants', { name, photos: [] });
  const path = `/manager/restaurants/${id}`;
  if (menuFile) await manager.post(`${path}/menu/import`, menuFile.buffer);
  return {
    getMenu: async () => (await manager.get(`${path}/menu`)).items,
    listVersions: async () => (await manager.get(`${path}/questionnaires`)).items,
  };
}

/** Opens a tile of the Dashboard's last restaurant, whose card the list has not rendered yet. */
export async function openLastRestaurantTile(page, t, restaurantName, tileName) {
  const label = t(`dashboard.tiles.${tileName}`);
  const lastTile = page.getByRole('button', { name: `${label}: ${restaurantName}` });
  await page
    .getByRole('button', { name: `${label}: ` })
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastTile).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await lastTile.click();
}
