/** @typedef {import('./schema').components['schemas']} Schemas */
import limits from '../../constants/limits.json';

/** Smaller than the later pages, so that the first cards arrive early on a weak network. */
const FIRST_PAGE_SIZE = 100;

/** @returns {Promise<Schemas['CatalogChanges']>} The whole catalog's first page without `cursor`. */
export async function fetchCatalogChanges(client, cursor, signal) {
  const params = { cursor, limit: cursor ? limits.pageMaxSize : FIRST_PAGE_SIZE };
  return (await client.get('/restaurants/changes', { params, signal })).data;
}

/** @returns {Promise<{categories: Schemas['Category'][], cities: Schemas['City'][]}>} */
export async function fetchReferenceData(client, signal) {
  const [categories, cities] = await Promise.all([
    client.get('/categories', { signal }),
    client.get('/cities', { signal }),
  ]);
  return { categories: categories.data.items, cities: cities.data.items };
}
