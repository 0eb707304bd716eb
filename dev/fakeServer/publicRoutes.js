import { buildPage, pickFields, sendProblem } from './responses';

const SUMMARY_FIELDS = [
  'id',
  'name',
  'categoryId',
  'cityId',
  'district',
  'lat',
  'lng',
  'coverPhoto',
  'hours',
  'ratingAvg',
  'ratingCount',
];

const DETAIL_FIELDS = [
  ...SUMMARY_FIELDS,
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

const isApproved = (restaurant) => restaurant?.status === 'approved';

export function addPublicRoutes(router, database) {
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
      items: items.filter(isApproved).map((restaurant) => pickFields(restaurant, SUMMARY_FIELDS)),
      removedIds: items.filter((restaurant) => !isApproved(restaurant)).map(({ id }) => id),
      cursor: `${epoch}-${items.at(-1)?.changeSequence ?? sequence}`,
      hasMore: nextCursor !== null,
    });
  });

  router.get('/restaurants/:id', ({ params }, response) => {
    const restaurant = database.findRestaurant(params.id);
    if (!isApproved(restaurant)) return sendProblem(response, 404, 'not_found');
    return response.json(pickFields(restaurant, DETAIL_FIELDS));
  });
}
