import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { getField } from './managerSteps.mjs';
import { clickButton } from './signedInArea.mjs';

export async function addTable(page, t, label) {
  await clickButton(page, t('tables.addOne'));
  await getField(page, t('tables.label')).fill(label);
  await clickButton(page, t('common.add'));
  await expect(page.getByRole('img', { name: t('tables.codeLabel', { label }) })).toBeVisible();
}

/** Opens the range dialog and enters its last number. */
export async function fillRange(page, t, lastNumber) {
  await clickButton(page, t('tables.range.title'));
  await getField(page, t('tables.range.last')).fill(String(lastNumber));
}

/** Prints every card. Returns the tab in which the printer stand-in shows the sheet. */
export async function openPrintSheet(page, t) {
  const popup = page.waitForEvent('popup');
  await clickButton(page, t('tables.printAll'));
  const sheet = await popup;
  await sheet.setViewportSize({ width: 794, height: 1123 });
  await sheet.waitForLoadState();
  return sheet;
}

/** Decodes the QR code in a picture of the `card` locator. */
export async function decodeCard(card) {
  const image = sharp(await card.screenshot()).ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
