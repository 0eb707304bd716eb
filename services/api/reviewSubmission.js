import { HttpStatusCode } from 'axios';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Sending a stored `id` again returns the stored review, with `isCreated: false`.
 * @param {Schemas['ReviewRequest']} payload
 * @returns {Promise<Schemas['PublicReview'] & {isCreated: boolean}>}
 */
export async function createReview(client, payload) {
  const { data, status } = await client.post('/reviews', payload);
  return { ...data, isCreated: status === HttpStatusCode.Created };
}

export async function reportReview(client, reviewId) {
  await client.post(`/reviews/${reviewId}/report`);
}
