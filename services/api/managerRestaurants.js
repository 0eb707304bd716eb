/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ManagerRestaurant'][]>} */
export async function listManagerRestaurants(client) {
  const { data } = await client.get('/manager/restaurants');
  return data.items;
}

/** @returns {Promise<Schemas['ManagerRestaurant']>} */
export async function getManagerRestaurant(client, restaurantId) {
  const { data } = await client.get(`/manager/restaurants/${restaurantId}`);
  return data;
}

/**
 * @param {Schemas['RestaurantRequest']} profile
 * @returns {Promise<Schemas['ManagerRestaurant']>}
 */
export async function createRestaurant(client, profile) {
  const { data } = await client.post('/manager/restaurants', profile);
  return data;
}

/**
 * @param {Schemas['RestaurantRequest']} profile
 * @returns {Promise<Schemas['ManagerRestaurant']>}
 */
export async function updateRestaurant(client, restaurantId, profile) {
  const { data } = await client.put(`/manager/restaurants/${restaurantId}`, profile);
  return data;
}

/** @returns {Promise<Schemas['ManagerRestaurant']>} */
export async function submitRestaurant(client, restaurantId) {
  const { data } = await client.post(`/manager/restaurants/${restaurantId}/submit`);
  return data;
}

export async function deleteRestaurant(client, restaurantId) {
  await client.delete(`/manager/restaurants/${restaurantId}`);
}
