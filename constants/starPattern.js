export const STAR_TILE_SIZE = 56;

/** SVG outline of one tile: an eight-pointed star, its inner diamond and four connecting lines. */
export const STAR_TILE_PATH =
  'M28 8l6 6h8v8l6 6-6 6v8h-8l-6 6-6-6h-8v-8l-6-6 6-6v-8h8z' +
  'M28 21l7 7-7 7-7-7z' +
  'M28 0v8M28 48v8M0 28h8M48 28h8';
