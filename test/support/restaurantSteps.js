import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildQuestion, buildQuestionnaire } from '../../dev/fakeServer/builders';
import { fillField, openTab, pressButton } from './interactions';
import { createTestApp } from './testApp';

export const ALREADY_RATED = 'You already rated this place today';

/**
 * Prepares an app whose guide holds one restaurant. `openRestaurant(tabName)` launches or restarts
 * the app and opens that restaurant from its card.
 */
export async function createRestaurantApp(restaurantOverrides, appOptions) {
  const app = await createTestApp(appOptions);
  const restaurant = app.server.database.addRestaurant(restaurantOverrides);

  async function openRestaurant(tabName) {
    await app.launch();
    await pressButton(new RegExp(restaurant.name));
    if (tabName) await openTab(tabName);
  }

  return { ...app, restaurant, openRestaurant };
}

/** Chooses the overall rating, whose stars come before those of any question. */
export async function chooseStars(count) {
  const [star] = await screen.findAllByRole('radio', { name: new RegExp(`^${count} star`) });
  await fireEventAsync.press(star);
}

/** Fills in the open Rate screen and sends it. */
export async function sendReview({ stars = 4, comment } = {}) {
  await chooseStars(stars);
  if (comment) await fillField('Comment', comment);
  await pressButton('Send review');
}

export async function openRateScreen(questions = []) {
  const questionnaire = buildQuestionnaire({ questions: questions.map(buildQuestion) });
  const app = await createRestaurantApp({ questionnaire });
  await app.openRestaurant();
  await pressButton('Rate this place');
  return app;
}
