import { buildPage, pickFields, sendProblem } from './responses';
import { PUBLIC_REVIEW_FIELDS } from './reviewRoutes';

const LIST_FIELDS = [
  'id',
  'name',
  'categoryId',
  'cityId',
  'district',
  'address',
  'coverPhoto',
  'status',
  'rejectReason',
  'hideReason',
  'revision',
  'firstApprovedAt',
  'ratingAvg',
  'ratingCount',
  'updatedAt',
];
const DETAIL_FIELDS = [
  ...LIST_FIELDS,
  'description',
  'lat',
  'lng',
  'phone',
  'hours',
  'photos',
  'serviceChargePercent',
  'menu',
  'ownerEmail',
];

const RESTAURANT_CHANGES = {
  approve: () => ({ status: 'approved' }),
  restore: () => ({ status: 'approved', hideReason: null }),
  reject: ({ reason }) => ({ status: 'rejected', rejectReason: reason }),
  hide: ({ reason }) => ({ status: 'hidden', hideReason: reason }),
};
const REVIEW_STATUSES = { hide: 'hidden', keep: 'visible', restore: 'visible' };

function buildCountedPage(records, query) {
  const items = records.filter(({ status }) => !query.status || status === query.status);
  return { ...buildPage(items, query), totalCount: items.length };
}

export function addCuratorRoutes(router, database) {
  const buildReviewView = (review) => ({
    ...pickFields(review, [...PUBLIC_REVIEW_FIELDS, 'status', 'restaurantId', 'moderatedAt']),
    restaurantName: database.findRestaurant(review.restaurantId).name,
  });

  router.get('/curator/restaurants', ({ query }, response) => {
    const restaurants = database.restaurants
      .filter(({ name }) => name.includes(query.q ?? ''))
      .map((restaurant) => pickFields(restaurant, LIST_FIELDS));
    response.json(buildCountedPage(restaurants, query));
  });

  router.get('/curator/restaurants/:id', ({ params }, response) => {
    const restaurant = database.findRestaurant(params.id);
    if (!restaurant) return sendProblem(response, 404, 'not_found');
    return response.json(pickFields(restaurant, DETAIL_FIELDS));
  });

  for (const [action, getChanges] of Object.entries(RESTAURANT_CHANGES)) {
    router.post(`/curator/restaurants/:id/${action}`, ({ body, params }, response) => {
      const restaurant = database.findRestaurant(params.id);
      if (body.revision < restaurant.revision) return sendProblem(response, 409, 'stale_revision');
      database.updateRestaurant(restaurant, getChanges(body));
      return response.json(pickFields(restaurant, DETAIL_FIELDS));
    });
  }

  router.get('/curator/reviews', ({ query }, response) => {
    const reviews = database.reviews.filter(
      ({ restaurantId }) => !query.restaurantId || restaurantId === query.restaurantId,
    );
    response.json(buildCountedPage(reviews.map(buildReviewView), query));
  });

  for (const [action, status] of Object.entries(REVIEW_STATUSES)) {
    router.post(`/curator/reviews/:id/${action}`, ({ params }, response) => {
      const review = database.reviews.find(({ id }) => id === params.id);
      Object.assign(review, { status, moderatedAt: database.getTimestamp() });
      database.updateRating(database.findRestaurant(review.restaurantId));
      response.json(buildReviewView(review));
    });
  }
}
