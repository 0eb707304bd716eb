import { buildMenu } from './menus';
import { createTestApp } from './testApp';

export const DISH_NAME = 'Tandir somsa';
export const TABLE_TOKEN = '3tZyUsxZ';

/** A test app whose one restaurant serves `DISH_NAME`. `tableUrl` is the link of its table code. */
export async function createTableLinkApp(appOptions) {
  const app = await createTestApp(appOptions);
  const { id } = app.server.database.addRestaurant({ menu: buildMenu({ name: DISH_NAME }) });
  return { ...app, restaurantId: id, tableUrl: `${app.server.url}/r/${id}?t=${TABLE_TOKEN}` };
}
