import { useRef } from 'react';
import { RESTAURANT_LIST_KEY } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { useManagerRestaurantCache } from '../../hooks/useManagerRestaurant';
import {
  createRestaurant,
  listManagerRestaurants,
  submitRestaurant,
  updateRestaurant,
} from '../../services/api/managerRestaurants';
import { isSubmittable } from '../../utils/restaurantSetup';

/** The editor's requests. Each can be repeated after a failure. `restaurantId` is absent when new. */
export function useProfileSave(restaurantId) {
  const { client, queryClient } = useRuntime();
  const cacheRestaurant = useManagerRestaurantCache();
  const restaurantIdRef = useRef(restaurantId);
  const creationAttemptRef = useRef(null);

  // A creation that failed on the phone may have succeeded on the server.
  async function findCreatedId() {
    if (!creationAttemptRef.current) return undefined;
    const { name, previousIds } = creationAttemptRef.current;
    const restaurants = await listManagerRestaurants(client);
    return restaurants.find((stored) => stored.name === name && !previousIds.includes(stored.id))
      ?.id;
  }

  function createDraft(profile) {
    const previousIds = queryClient.getQueryData(RESTAURANT_LIST_KEY).map(({ id }) => id);
    creationAttemptRef.current = { name: profile.name, previousIds };
    return createRestaurant(client, profile);
  }

  async function saveProfile(profile) {
    restaurantIdRef.current ??= await findCreatedId();
    const restaurant = restaurantIdRef.current
      ? await updateRestaurant(client, restaurantIdRef.current, profile)
      : await createDraft(profile);
    restaurantIdRef.current = restaurant.id;
    cacheRestaurant(restaurant);
    return restaurant;
  }

  async function submitForApproval(restaurant) {
    // It is pending already when the response to an earlier submission was lost.
    if (!isSubmittable(restaurant.status)) return;
    cacheRestaurant(await submitRestaurant(client, restaurant.id));
  }

  return { saveProfile, submitForApproval };
}
