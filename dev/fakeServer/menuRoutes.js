import { buildItem, buildSection } from './builders';

export const EXPORTED_MENU_BYTES = Buffer.from('PK menu workbook');

export function addMenuRoutes(router, database) {
  const listSections = () => database.restaurants.flatMap(({ menu }) => menu);
  const findSection = (id) => listSections().find((section) => section.id === id);
  const findItem = (id) =>
    listSections()
      .flatMap(({ items }) => items)
      .find((item) => item.id === id);

  router.get('/manager/restaurants/:id/menu', ({ params }, response) => {
    response.json({ items: database.findRestaurant(params.id).menu });
  });

  router.put('/manager/restaurants/:id/menu/order', ({ body, params }, response) => {
    const menu = body.sections.map(({ id, itemIds }) => ({
      ...findSection(id),
      items: itemIds.map(findItem),
    }));
    database.findRestaurant(params.id).menu = menu;
    response.json({ items: menu });
  });

  router.post('/manager/restaurants/:id/sections', ({ body, params }, response) => {
    const section = buildSection(body);
    database.findRestaurant(params.id).menu.push(section);
    response.status(201).json(section);
  });

  router.put('/manager/sections/:id', ({ body, params }, response) => {
    response.json(Object.assign(findSection(params.id), body));
  });

  router.delete('/manager/sections/:id', ({ params }, response) => {
    for (const restaurant of database.restaurants) {
      restaurant.menu = restaurant.menu.filter(({ id }) => id !== params.id);
    }
    response.sendStatus(204);
  });

  router.post('/manager/sections/:id/items', ({ body, params }, response) => {
    const item = buildItem(body);
    findSection(params.id).items.push(item);
    response.status(201).json(item);
  });

  router.put('/manager/items/:id', ({ body, params }, response) => {
    response.json(Object.assign(findItem(params.id), body));
  });

  router.delete('/manager/items/:id', ({ params }, response) => {
    for (const section of listSections()) {
      section.items = section.items.filter(({ id }) => id !== params.id);
    }
    response.sendStatus(204);
  });

  // Reads no spreadsheet: the file is the JSON of the `{sections, errors}` to answer with.
  router.post('/manager/restaurants/:id/menu/import', ({ body, params, query }, response) => {
    const { sections, errors } = JSON.parse(body);
    const isAccepted = errors.length === 0 || query.skipInvalidRows === 'true';
    const applied = query.dryRun !== 'true' && isAccepted;
    if (applied) {
      const newSections = sections.map(({ title, items }) =>
        buildSection({ title, items: items.map(({ name }) => buildItem({ name })) }),
      );
      database.findRestaurant(params.id).menu.push(...newSections);
    }
    response.json({ sections, errors, applied });
  });

  router.get('/manager/restaurants/:id/menu/export', (_request, response) => {
    response.type('xlsx').send(EXPORTED_MENU_BYTES);
  });
}
