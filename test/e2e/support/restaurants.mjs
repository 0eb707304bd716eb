import { randomUUID } from 'node:crypto';

export function createReview(backend, restaurantId, fields) {
  return backend.diner.post('/reviews', {
    id: randomUUID(),
    deviceUid: randomUUID(),
    restaurantId,
    ...fields,
  });
}

/** Creates a restaurant of the `manager` login in Termez, where the demo data has none. */
export async function createApprovedRestaurant(backend, fields) {
  const manager = await backend.createClient('manager');
  const curator = await backend.createClient('curator');
  const { id } = await manager.post('/manager/restaurants', {
    categoryId: 'uzbek',
    cityId: 'termez',
    district: 'Markaz',
    address: 'At-Termiziy koʻchasi 1',
    lat: 37.2342,
    lng: 67.2883,
    photos: [],
    ...fields,
  });
  const { revision } = await manager.post(`/manager/restaurants/${id}/submit`);
  return curator.post(`/curator/restaurants/${id}/approve`, { revision });
}
