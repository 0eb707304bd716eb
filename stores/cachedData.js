/** Removes the catalog, menus, images and map tiles, then starts to fetch the catalog again. */
export async function clearCachedData({ adapters, catalogStore, restaurantStore, savedCityStore }) {
  try {
    await Promise.all([
      catalogStore.getState().clearCatalog(),
      restaurantStore.getState().clearRestaurants(),
      adapters.imageCache.clearImages(),
      adapters.tileCache.clearTiles(),
    ]);
  } finally {
    await savedCityStore.getState().fillIncompleteCatalog();
    catalogStore.getState().syncCatalog();
  }
}
