import { openRestaurantTile } from './signedInArea';
import { createTestApp } from './testApp';

/** A test app whose manager owns "Anhor". `openScreen()` launches it and presses `tileLabel`. */
export async function prepareManagerScreen(tileLabel, restaurantOverrides) {
  const app = await createTestApp({ role: 'manager' });
  const restaurant = app.server.database.addRestaurant({ name: 'Anhor', ...restaurantOverrides });

  async function openScreen() {
    await app.launch();
    await openRestaurantTile(restaurant.name, tileLabel);
  }

  return {
    ...app,
    restaurant,
    restaurantPath: `/manager/restaurants/${restaurant.id}`,
    openScreen,
  };
}
