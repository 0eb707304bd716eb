import { expect } from '@playwright/test';
import { clickButton } from './signedInArea.mjs';

/** @param {'pending' | 'reports' | 'all' | 'profile' | 'menu' | 'reviews'} tabName */
export function openCuratorTab(page, t, tabName) {
  return page.getByRole('tab', { name: t(`curator.tabs.${tabName}`) }).click();
}

export function openPreview(page, name) {
  return page.getByRole('button').filter({ hasText: name }).click();
}

/** Approves a pending restaurant from its preview. Starts and ends on the Curator Queue. */
export async function approveRestaurant(page, t, name) {
  await openPreview(page, name);
  await clickButton(page, t('curator.actions.approve'));
  await expect(page.getByText(t('curator.restaurantDone.approve', { name }))).toBeVisible();
  await expect(page.getByRole('heading', { name: t('curator.title') })).toBeVisible();
}

export async function searchRestaurants(page, t, text) {
  await openCuratorTab(page, t, 'all');
  const response = page.waitForResponse('**/curator/restaurants?q=*');
  await page.getByRole('searchbox', { name: t('curator.search.label') }).fill(text);
  await response;
}
