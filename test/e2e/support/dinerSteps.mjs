import { clickButton } from './signedInArea.mjs';

/** Finds a restaurant on Home and opens its card. */
export async function openRestaurant(page, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
}

/** @param {'about' | 'menu' | 'reviews'} tabName */
export function openRestaurantTab(page, t, tabName) {
  return page.getByRole('link', { name: t(`restaurant.tabs.${tabName}`) }).click();
}

export function chooseStars(page, t, count) {
  return page
    .getByRole('radiogroup', { name: t('rate.overallRating') })
    .getByRole('radio', { name: t('common.starCount', { count }) })
    .click();
}

/** Rates the open restaurant, and answers Yes to each of its yes/no questions. */
export async function submitReview(page, t, { stars, comment = '' }) {
  await clickButton(page, t('rate.title'));
  await chooseStars(page, t, stars);
  const yesButtons = page.getByRole('radio', { name: t('common.yes'), exact: true });
  for (const yesButton of await yesButtons.all()) {
    await yesButton.click();
  }
  await page.getByLabel(t('rate.comment')).fill(comment);
  await clickButton(page, t('rate.send'));
}

/** Tells the network stand-in that the connection has returned. */
export function dispatchOnlineEvent(page) {
  return page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/**
 * Locates the message that follows a submit. A click closes it.
 * @param {'sent' | 'queued'} outcome
 */
export function getReviewOutcome(page, t, outcome) {
  return page.getByRole('status').getByText(t(`rate.outcome.${outcome}.title`), { exact: true });
}
