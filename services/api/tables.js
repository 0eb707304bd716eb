/** @typedef {import('./schema').components['schemas']['TableCode']} TableCode */

/** @returns {Promise<TableCode[]>} In creation order. */
export async function listTables(client, restaurantId) {
  const { data } = await client.get(`/manager/restaurants/${restaurantId}/tables`);
  return data.items;
}

/** @returns {Promise<TableCode[]>} The new tables. */
export async function createTables(client, restaurantId, labels) {
  const { data } = await client.post(`/manager/restaurants/${restaurantId}/tables`, { labels });
  return data.items;
}

/** @returns {Promise<TableCode>} */
export async function updateTable(client, tableId, label) {
  const { data } = await client.put(`/manager/tables/${tableId}`, { label });
  return data;
}

export async function deleteTable(client, tableId) {
  await client.delete(`/manager/tables/${tableId}`);
}
