/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{status?: string, q?: string, cursor?: string}} params
 * @returns {Promise<Schemas['CountedPage_CuratorRestaurant']>}
 */
export async function listCuratorRestaurants(client, params) {
  return (await client.get('/curator/restaurants', { params })).data;
}

/** @returns {Promise<Schemas['CuratorRestaurantDetail']>} */
export async function getCuratorRestaurant(client, restaurantId) {
  return (await client.get(`/curator/restaurants/${restaurantId}`)).data;
}

/**
 * @param {'approve' | 'restore' | 'reject' | 'hide'} action
 * @param {Schemas['RevisionRequest'] | Schemas['ReasonRequest']} body The revision to approve or
 *   restore, or the reason to reject or hide.
 * @returns {Promise<Schemas['CuratorRestaurantDetail']>}
 */
export async function moderateRestaurant(client, restaurantId, action, body) {
  return (await client.post(`/curator/restaurants/${restaurantId}/${action}`, body)).data;
}

/**
 * @param {{status?: string, restaurantId?: string, cursor?: string}} params
 * @returns {Promise<Schemas['CountedPage_CuratorReview']>}
 */
export async function listCuratorReviews(client, params) {
  return (await client.get('/curator/reviews', { params })).data;
}

/**
 * @param {'hide' | 'keep' | 'restore'} action
 * @returns {Promise<Schemas['CuratorReview']>}
 */
export async function moderateReview(client, reviewId, action) {
  return (await client.post(`/curator/reviews/${reviewId}/${action}`)).data;
}
