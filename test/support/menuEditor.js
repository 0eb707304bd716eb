import { buildItem, buildSection } from '../../dev/fakeServer/builders';
import { openRestaurantTile } from './signedInArea';
import { createTestApp } from './testApp';

const buildDefaultMenu = () => [
  buildSection({ items: [buildItem(), buildItem({ name: 'Choyxona oshi' })] }),
  buildSection({ title: 'Choy', items: [buildItem({ name: 'Koʻk choy', priceUzs: 5000 })] }),
];

/** Prepares a manager's app with one restaurant. `path` is that restaurant's in the API. */
export async function createMenuEditorApp({ menu = buildDefaultMenu() } = {}) {
  const app = await createTestApp({ role: 'manager' });
  const restaurant = app.server.database.addRestaurant({ status: 'draft', menu });

  async function openMenuEditor() {
    await app.launch();
    await openRestaurantTile(restaurant.name, 'Menu');
  }

  return { ...app, restaurant, path: `/manager/restaurants/${restaurant.id}`, openMenuEditor };
}

export async function launchMenuEditor(options) {
  const app = await createMenuEditorApp(options);
  await app.openMenuEditor();
  return app;
}

export const listStoredNames = ({ menu }) => menu.map(({ items }) => items.map(({ name }) => name));
