import { randomUUID } from 'node:crypto';
import { buildRestaurant, buildReview } from './builders';

const CATEGORIES = [
  { id: 'uzbek', icon: 'rice', names: { uz: 'Milliy taomlar', ru: 'Узбекская', en: 'Uzbek' } },
  { id: 'teahouse', icon: 'tea', names: { uz: 'Choyxona', ru: 'Чайхана', en: 'Teahouse' } },
  { id: 'grill', icon: 'grill', names: { uz: 'Kabob', ru: 'Шашлычная', en: 'Grill' } },
];

const CITIES = [
  { id: 'tashkent', lat: 41.3111, lng: 69.2797, names: { ru: 'Ташкент', en: 'Tashkent' } },
  { id: 'khiva', lat: 41.3783, lng: 60.3639, names: { ru: 'Хива', en: 'Khiva' } },
];

export function summarizeRatings(reviews) {
  const starSum = reviews.reduce((sum, review) => sum + review.stars, 0);
  return {
    ratingAvg: reviews.length > 0 ? Math.round((10 * starSum) / reviews.length) / 10 : null,
    ratingCount: reviews.length,
    ratingDistribution: [1, 2, 3, 4, 5].map(
      (stars) => reviews.filter((review) => review.stars === stars).length,
    ),
  };
}

/** The fake server's records. Tests arrange them directly. */
export function createDatabase(clock) {
  const userIdsByEmail = new Map();
  const database = {
    categories: [...CATEGORIES],
    cities: [...CITIES],
    restaurants: [],
    /** Newest first. */
    reviews: [],
    usersByToken: new Map(),
    epoch: 1,
    changeSequence: 0,

    getTimestamp: () => new Date(clock.now()).toISOString(),

    findRestaurant: (id) => database.restaurants.find((restaurant) => restaurant.id === id),

    addRestaurant(overrides) {
      const restaurant = buildRestaurant(overrides);
      database.restaurants.push(restaurant);
      return database.updateRestaurant(restaurant);
    },

    /** Applies `changes` and puts the restaurant into the next catalog sync. */
    updateRestaurant(restaurant, changes) {
      database.changeSequence += 1;
      return Object.assign(restaurant, changes, { changeSequence: database.changeSequence });
    },

    listVisibleReviews: (restaurantId) =>
      database.reviews.filter(
        (review) => review.restaurantId === restaurantId && review.status !== 'hidden',
      ),

    addReview(restaurant, overrides) {
      const review = buildReview({ restaurantId: restaurant.id, ...overrides });
      database.reviews.unshift(review);
      database.updateRating(restaurant);
      return review;
    },

    updateRating: (restaurant) =>
      database.updateRestaurant(
        restaurant,
        summarizeRatings(database.listVisibleReviews(restaurant.id)),
      ),

    /** Returns what a login would. Sessions of one `email` share a user id. */
    createSession({ email = 'manager@piyola.test', role = 'manager' } = {}) {
      if (!userIdsByEmail.has(email)) userIdsByEmail.set(email, randomUUID());
      const token = randomUUID();
      const user = { id: userIdsByEmail.get(email), email, role };
      database.usersByToken.set(token, user);
      return { token, user };
    },
  };
  return database;
}
