import { createContext, use } from 'react';

export const RestaurantContext = createContext(null);

/** Gives the tabs the result of `useRestaurant`. Its `restaurant` is never `null`. */
export function useOpenRestaurant() {
  return use(RestaurantContext);
}
