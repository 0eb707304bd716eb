import { CAFE_ITEMS } from './content/cafeItems.mjs';
import { MAIN_COURSES } from './content/mainCourses.mjs';
import { SIDE_ITEMS } from './content/sideItems.mjs';
import { DISHES } from './illustrations/dishes/index.mjs';

const MENU_ITEMS = { ...MAIN_COURSES, ...SIDE_ITEMS, ...CAFE_ITEMS };
const PRICE_STEP_UZS = 1000;

/**
 * Returns a restaurant's menu sections in its language and at its price level. An item whose key
 * is also a key of `DISHES` has the `scene` of its photo; the other items get no photo.
 */
export function buildMenu({ menu, language, priceFactor, unavailableItems }) {
  function buildItem(key) {
    const {
      priceUzs,
      portion: [weight, unit] = [],
      [language]: [name, description],
    } = MENU_ITEMS[key];
    return {
      name,
      description,
      priceUzs: Math.round((priceUzs * priceFactor) / PRICE_STEP_UZS) * PRICE_STEP_UZS,
      weight,
      unit,
      available: !unavailableItems.includes(key),
      scene: key in DISHES ? { layout: 'menuItem', dishes: [key], ...DISHES[key].tableware } : null,
    };
  }

  return Object.entries(menu).map(([title, keys]) => ({ title, items: keys.map(buildItem) }));
}
