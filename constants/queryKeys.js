// The query keys of the signed-in user's data. Invalidating a key covers the keys that extend it.
export const MANAGER_KEY = ['manager', 'restaurants'];
export const CURATOR_KEY = ['curator'];

export const RESTAURANT_LIST_KEY = [...MANAGER_KEY, 'list'];

export const getRestaurantKey = (restaurantId) => [...MANAGER_KEY, restaurantId];
export const getProfileKey = (restaurantId) => [...getRestaurantKey(restaurantId), 'profile'];
export const getTablesKey = (restaurantId) => [...getRestaurantKey(restaurantId), 'tables'];
export const getVersionsKey = (restaurantId) => [...getRestaurantKey(restaurantId), 'versions'];

/** Also the key of the mutations that change the menu. */
export const getMenuKey = (restaurantId) => [...getRestaurantKey(restaurantId), 'menu'];
