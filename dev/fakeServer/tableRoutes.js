import { randomUUID } from 'node:crypto';
import { findEntry, removeEntry } from '../../utils/listEditing';

export function addTable(restaurant, label) {
  const token = randomUUID().slice(0, 8);
  const url = `https://piyola.test/r/${restaurant.id}?t=${token}`;
  const table = { id: randomUUID(), label, token, url };
  restaurant.tables.push(table);
  return table;
}

export function addTableRoutes(router, database) {
  const findTableRestaurant = (tableId) =>
    database.restaurants.find(({ tables }) => findEntry(tables, tableId));

  router.get('/manager/restaurants/:id/tables', ({ params }, response) => {
    response.json({ items: database.findRestaurant(params.id).tables });
  });

  router.post('/manager/restaurants/:id/tables', ({ body, params }, response) => {
    const restaurant = database.findRestaurant(params.id);
    response.status(201).json({ items: body.labels.map((label) => addTable(restaurant, label)) });
  });

  router.put('/manager/tables/:id', ({ body, params }, response) => {
    response.json(Object.assign(findEntry(findTableRestaurant(params.id).tables, params.id), body));
  });

  router.delete('/manager/tables/:id', ({ params }, response) => {
    const restaurant = findTableRestaurant(params.id);
    restaurant.tables = removeEntry(restaurant.tables, params.id);
    response.sendStatus(204);
  });
}
