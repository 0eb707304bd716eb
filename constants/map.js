export const TASHKENT_CENTER = { lat: 41.3111, lng: 69.2797 };

/** The width in pixels of the whole world at zoom 0. Each zoom level doubles it. */
export const TILE_SIZE = 256;
/** Tile images have this many pixels per point. */
export const TILE_SCALE = 2;

export const MIN_ZOOM = 3;
export const CITY_ZOOM = 12;
export const DISTRICT_ZOOM = 14;
export const STREET_ZOOM = 16;
export const MAX_ZOOM = 19;
