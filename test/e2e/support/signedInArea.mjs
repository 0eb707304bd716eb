export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/**
 * Goes from the main tabs to the Dashboard, the Curator Queue or sign-in.
 * @param {'manager' | 'curator' | 'signedOut'} [role]
 */
export async function openSignedInArea(page, t, role = 'manager') {
  await page.getByRole('link', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t(`account.entry.${role}`) }).click();
}

/**
 * Presses a tile of the open Dashboard.
 * @param {'profile' | 'menu' | 'questions' | 'tables' | 'feedback'} tileName
 */
export async function openRestaurantTile(page, t, restaurantName, tileName) {
  await clickButton(page, `${t(`dashboard.tiles.${tileName}`)}: ${restaurantName}`);
}
