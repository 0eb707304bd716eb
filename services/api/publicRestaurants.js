/** @typedef {import('./schema').components['schemas']} Schemas */

const REVIEW_PAGE_SIZE = 20;
const NOT_MODIFIED = 304;

/** Resolves to `{data, etag}`, or to `null` when `etag` is still current. */
async function fetchIfModified(client, path, { etag, params }) {
  const { status, data, headers } = await client.get(path, {
    params,
    headers: { 'If-None-Match': etag },
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  return status === NOT_MODIFIED ? null : { data, etag: headers.etag };
}

/** @returns {Promise<{data: Schemas['RestaurantDetail'], etag: string} | null>} */
export function fetchRestaurant(client, restaurantId, etag) {
  return fetchIfModified(client, `/restaurants/${restaurantId}`, { etag });
}

/**
 * @returns {Promise<{
 *   data: {items: Schemas['PublicReview'][], nextCursor: string | null},
 *   etag: string,
 * } | null>}
 */
export function fetchReviewPage(client, restaurantId, { cursor, etag }) {
  const params = { cursor, limit: REVIEW_PAGE_SIZE };
  return fetchIfModified(client, `/restaurants/${restaurantId}/reviews`, { etag, params });
}

/** The link to share. It has no table token, and opens the app or the HTML menu. */
export function getRestaurantPageUrl(serverUrl, restaurantId) {
  return `${serverUrl}/r/${restaurantId}`;
}
