import { getSummary, listMenuItems, listPhotoIds } from '../../utils/restaurantCopies';
import { filterRestaurants } from '../../utils/restaurantSearch';
import { createMatcher, createSearchKey } from '../../utils/searchText';
import { buildPage, pickFields, sendProblem } from './responses';

const DETAIL_FIELDS = [
  'description',
  'address',
  'phone',
  'photos',
  'serviceChargePercent',
  'ratingDistribution',
  'menu',
  'questionnaire',
  'updatedAt',
];

const PHOTO_BYTES = Buffer.alloc(20_000);

const isApproved = (restaurant) => restaurant?.status === 'approved';
const getDetail = (restaurant) => ({
  ...getSummary(restaurant),
  ...pickFields(restaurant, DETAIL_FIELDS),
});

function findDishMatches(restaurants, text) {
  const isMatch = createMatcher(text);
  const listMatchedItems = (restaurant) =>
    listMenuItems(restaurant)
      .filter((item) => isMatch(createSearchKey(item.name)))
      .map((item) => pickFields(item, ['id', 'name', 'priceUzs']));
  return restaurants
    .map((restaurant) => ({
      ...getSummary(restaurant),
      matchedItems: listMatchedItems(restaurant),
    }))
    .filter((match) => match.matchedItems.length > 0);
}

export function addPublicRoutes(router, database) {
  const listRestaurants = (filters) =>
    filterRestaurants(database.restaurants.filter(isApproved), filters);

  router.get('/health', (_request, response) => response.json({ version: '1.0.0' }));
  router.get('/categories', (_request, response) => response.json({ items: database.categories }));
  router.get('/cities', (_request, response) => response.json({ items: database.cities }));

  router.get('/restaurants/changes', ({ query }, response) => {
    const [epoch, sequence] = query.cursor?.split('-').map(Number) ?? [database.epoch, 0];
    if (epoch !== database.epoch) return sendProblem(response, 410, 'cursor_expired');

    const changes = database.restaurants
      .filter((restaurant) => restaurant.changeSequence > sequence)
      .sort((first, second) => first.changeSequence - second.changeSequence);
    const { items, nextCursor } = buildPage(changes, { limit: query.limit });
    return response.json({
      items: items.filter(isApproved).map(getSummary),
      removedIds: items.filter((restaurant) => !isApproved(restaurant)).map(({ id }) => id),
      cursor: `${epoch}-${items.at(-1)?.changeSequence ?? sequence}`,
      hasMore: nextCursor !== null,
    });
  });

  router.get('/restaurants/:id', ({ params }, response) => {
    const restaurant = database.findRestaurant(params.id);
    if (!isApproved(restaurant)) return sendProblem(response, 404, 'not_found');
    return response.json(getDetail(restaurant));
  });

  router.get('/restaurants', ({ query }, response) => {
    const { q: text, city: cityId, category: categoryId, minRating } = query;
    response.json(
      buildPage(findDishMatches(listRestaurants({ cityId, categoryId, minRating }), text), query),
    );
  });

  router.get('/cities/:id/restaurants', ({ params, query }, response) => {
    const details = listRestaurants({ cityId: params.id }).map(getDetail);
    const photoCount = details.flatMap(listPhotoIds).length;
    response.json({
      ...buildPage(details, query),
      totalCount: details.length,
      estimatedBytes: JSON.stringify(details).length,
      photoCount,
      estimatedPhotoBytes: photoCount * PHOTO_BYTES.length,
    });
  });

  router.get('/photos/:id/:fileName', (_request, response) =>
    response.type('jpg').send(PHOTO_BYTES),
  );
}
