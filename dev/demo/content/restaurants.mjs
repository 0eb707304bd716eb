import { MANAGER_RESTAURANTS } from './managerRestaurants.mjs';
import { REGIONAL_RESTAURANTS } from './regionalRestaurants.mjs';
import { TASHKENT_RESTAURANTS } from './tashkentRestaurants.mjs';

/**
 * @typedef {object} DemoRestaurant
 * @property {string} owner A key of dev/testLogins.json.
 * @property {object} profile The body of `PUT /manager/restaurants/{id}`, without `photos`.
 * @property {string} status
 * @property {string} [statusReason] The curator's reason for `rejected` or `hidden`.
 * @property {string} language The language of the menu items.
 * @property {number} priceFactor Multiplies the base price of each menu item.
 * @property {{ceramic: string, cloth: string}} tableware The look of the gallery photos.
 * @property {string[][]} gallery Each photo as `[layout, ...dishes]`, the cover first.
 * @property {Record<string, string[]>} menu Menu item keys by section title.
 * @property {string[]} unavailableItems Menu item keys.
 * @property {object[][]} questionnaireVersions The questions of each version. The last is active.
 * @property {number} tableCount
 * @property {number[]} ratingDistribution Counts of generated reviews with 1 to 5 stars.
 * @property {{status: string, stars: number, comment: string}[]} reportedReviews
 */

/** @type {DemoRestaurant[]} */
export const DEMO_RESTAURANTS = Object.entries({
  manager: MANAGER_RESTAURANTS,
  tashkentOwner: TASHKENT_RESTAURANTS,
  regionalOwner: REGIONAL_RESTAURANTS,
}).flatMap(([owner, restaurants]) =>
  restaurants.map((restaurant) => ({
    owner,
    status: 'approved',
    language: 'uz',
    priceFactor: 1,
    unavailableItems: [],
    questionnaireVersions: [],
    tableCount: 0,
    ratingDistribution: [],
    reportedReviews: [],
    ...restaurant,
  })),
);
