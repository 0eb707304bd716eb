import { randomUUID } from 'node:crypto';
import { pickFields, sendProblem } from './responses';

const STORED_FIELDS = [
  'id',
  'name',
  'categoryId',
  'cityId',
  'district',
  'description',
  'address',
  'lat',
  'lng',
  'phone',
  'hours',
  'photos',
  'serviceChargePercent',
  'status',
  'rejectReason',
  'hideReason',
  'revision',
  'firstApprovedAt',
  'ratingAvg',
  'ratingCount',
  'updatedAt',
];

const buildManagerView = (restaurant) => ({
  ...pickFields(restaurant, STORED_FIELDS),
  itemCount: restaurant.menu.flatMap((section) => section.items).length,
  tableCount: restaurant.tables.length,
  hasQuestionnaire: restaurant.questionnaire !== null,
});

export function addManagerRestaurantRoutes(router, database) {
  function requireRestaurant(request, response, next) {
    request.restaurant = database.findRestaurant(request.params.id);
    if (request.restaurant) next();
    else sendProblem(response, 404, 'not_found');
  }

  router.get('/manager/restaurants', ({ user }, response) => {
    const restaurants = database.restaurants.filter(({ ownerEmail }) => ownerEmail === user.email);
    response.json({ items: restaurants.map(buildManagerView) });
  });

  router.post('/manager/restaurants', ({ body, user }, response) => {
    const restaurant = database.addRestaurant({ ...body, status: 'draft', ownerEmail: user.email });
    response.status(201).json(buildManagerView(restaurant));
  });

  router.get('/manager/restaurants/:id', requireRestaurant, ({ restaurant }, response) => {
    response.json(buildManagerView(restaurant));
  });

  router.put('/manager/restaurants/:id', requireRestaurant, ({ body, restaurant }, response) => {
    response.json(buildManagerView(database.updateRestaurant(restaurant, body)));
  });

  router.post('/manager/restaurants/:id/submit', requireRestaurant, ({ restaurant }, response) => {
    database.updateRestaurant(restaurant, { status: 'pending', rejectReason: null });
    response.json(buildManagerView(restaurant));
  });

  router.delete('/manager/restaurants/:id', requireRestaurant, ({ restaurant }, response) => {
    database.restaurants.splice(database.restaurants.indexOf(restaurant), 1);
    response.sendStatus(204);
  });

  router.post('/manager/photos', (_request, response) => {
    response.status(201).json({ id: randomUUID() });
  });
}
