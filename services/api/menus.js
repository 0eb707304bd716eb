import { downloadWorkbook, WORKBOOK_TIMEOUT_MS } from './workbooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MenuSection'][]>} */
export async function getMenu(client, restaurantId) {
  const { data } = await client.get(`/manager/restaurants/${restaurantId}/menu`);
  return data.items;
}

/** @returns {Promise<Schemas['MenuSection']>} */
export async function createSection(client, restaurantId, title) {
  const { data } = await client.post(`/manager/restaurants/${restaurantId}/sections`, { title });
  return data;
}

/** @returns {Promise<Schemas['MenuSection']>} */
export async function renameSection(client, sectionId, title) {
  const { data } = await client.put(`/manager/sections/${sectionId}`, { title });
  return data;
}

export async function deleteSection(client, sectionId) {
  await client.delete(`/manager/sections/${sectionId}`);
}

/**
 * @param {Schemas['ItemRequest']} fields
 * @returns {Promise<Schemas['MenuItem']>}
 */
export async function createItem(client, sectionId, fields) {
  const { data } = await client.post(`/manager/sections/${sectionId}/items`, fields);
  return data;
}

/**
 * @param {Schemas['MenuItem']} item
 * @returns {Promise<Schemas['MenuItem']>}
 */
export async function updateItem(client, { id, position, ...fields }) {
  const { data } = await client.put(`/manager/items/${id}`, fields);
  return data;
}

export async function deleteItem(client, itemId) {
  await client.delete(`/manager/items/${itemId}`);
}

/** @param {Schemas['MenuSection'][]} menu Every section and item, in the new order. */
export async function updateMenuOrder(client, restaurantId, menu) {
  const sections = menu.map(({ id, items }) => ({ id, itemIds: items.map((item) => item.id) }));
  await client.put(`/manager/restaurants/${restaurantId}/menu/order`, { sections });
}

/**
 * @param {ArrayBuffer} fileBytes An XLSX or CSV file.
 * @param {{dryRun?: boolean, skipInvalidRows?: boolean, onProgress: (fraction: number) => void}} options
 * @returns {Promise<Schemas['MenuImport']>}
 */
export async function importMenu(client, restaurantId, fileBytes, { onProgress, ...params }) {
  const path = `/manager/restaurants/${restaurantId}/menu/import`;
  const { data } = await client.post(path, fileBytes, {
    params,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: WORKBOOK_TIMEOUT_MS,
    onUploadProgress: ({ loaded }) => onProgress(loaded / fileBytes.byteLength),
  });
  return data;
}

/** `language` is that of the column titles. */
export function exportMenu(client, restaurantId, language) {
  return downloadWorkbook(client, `/manager/restaurants/${restaurantId}/menu/export`, { language });
}
