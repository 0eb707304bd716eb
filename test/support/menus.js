import { buildItem, buildSection } from '../../dev/fakeServer/builders';

/** Builds a menu of one section, with an item for each of `itemOverrides`. */
export const buildMenu = (...itemOverrides) => [
  buildSection({ items: itemOverrides.map(buildItem) }),
];

export const getFirstItem = (restaurant) => restaurant.menu[0].items[0];
