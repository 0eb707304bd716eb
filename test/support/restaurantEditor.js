import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from './interactions';
import { openRestaurantTile, openSignedInArea } from './signedInArea';
import { createTestApp } from './testApp';

export async function openNewRestaurant() {
  const app = await createTestApp({ role: 'manager' });
  await app.launch();
  await openSignedInArea();
  await pressButton('New restaurant');
  return app;
}

/** Stores a restaurant with `overrides` and opens its editor on the step `stepLabel`. */
export async function openRestaurantEditor(stepLabel, overrides) {
  const app = await createTestApp({ role: 'manager' });
  const restaurant = app.server.database.addRestaurant(overrides);
  await app.launch();
  await openRestaurantTile(restaurant.name, 'Profile');
  await pressControl('tab', stepLabel);
  return { ...app, restaurant };
}

/** Presses Save or Save draft, and waits for the confirmation. */
export async function saveRestaurant() {
  await pressButton(/^Save( draft)?$/);
  await screen.findByText('Saved');
}
