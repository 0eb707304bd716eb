/** @typedef {import('./schema').components['schemas']} Schemas */
import { HttpStatusCode } from 'axios';
import { getPhotoUrl } from './photos';

const REVIEW_PAGE_SIZE = 20;

/** Resolves to `{data, etag}`, or to `null` when `etag` is still current. */
async function fetchIfModified(client, path, { etag, params }) {
  const { status, data, headers } = await client.get(path, {
    params,
    headers: { 'If-None-Match': etag },
    validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
  });
  return status === HttpStatusCode.NotModified ? null : { data, etag: headers.etag };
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

/** Resolves to a page of summaries with `matchedItems`, best match first. */
export async function fetchSearchPage(
  client,
  { text, cityId, categoryId, minRating },
  { cursor, signal },
) {
  const params = { q: text, city: cityId, category: categoryId, minRating, cursor };
  return (await client.get('/restaurants', { params, signal })).data;
}

/** @returns {Promise<Schemas['CityRestaurants']>} */
export async function fetchCityPage(client, cityId, { cursor, limit, ...requestOptions }) {
  const params = { cursor, limit };
  return (await client.get(`/cities/${cityId}/restaurants`, { params, ...requestOptions })).data;
}

/** Resolves to the JPEG's bytes, or to `null` when the photo has been deleted. */
export async function fetchSmallPhoto(client, photoId, requestOptions) {
  const { status, data } = await client.get(
    getPhotoUrl(client.defaults.baseURL, photoId, 'small'),
    {
      responseType: 'arraybuffer',
      validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotFound,
      ...requestOptions,
    },
  );
  return status === HttpStatusCode.Ok ? new Uint8Array(data) : null;
}
