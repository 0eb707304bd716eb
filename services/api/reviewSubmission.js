/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Sending a stored `id` again returns the stored review.
 * @param {Schemas['ReviewRequest']} payload
 * @returns {Promise<Schemas['PublicReview']>}
 */
export async function createReview(client, payload) {
  return (await client.post('/reviews', payload)).data;
}

export async function reportReview(client, reviewId) {
  await client.post(`/reviews/${reviewId}/report`);
}
