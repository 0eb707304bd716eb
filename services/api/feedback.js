import { downloadWorkbook } from './workbooks';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{periodDays: 7 | 30 | 90, tableId: string | null}} InboxFilter */

/**
 * @param {InboxFilter} filter
 * @returns {Promise<Schemas['Feedback']>}
 */
export async function getFeedback(client, restaurantId, filter) {
  const path = `/manager/restaurants/${restaurantId}/feedback`;
  return (await client.get(path, { params: filter })).data;
}

/**
 * @param {InboxFilter} filter
 * @returns {Promise<Schemas['Page_ManagerReview']>}
 */
export async function listManagerReviews(client, restaurantId, filter, cursor) {
  const path = `/manager/restaurants/${restaurantId}/reviews`;
  return (await client.get(path, { params: { ...filter, cursor } })).data;
}

/** @param {InboxFilter} filter */
export function exportReviews(client, restaurantId, filter, language) {
  const path = `/manager/restaurants/${restaurantId}/reviews/export`;
  return downloadWorkbook(client, path, { ...filter, language });
}
