import { TILE_SIZE } from '../constants/map';
import { getDistanceMeters } from './distance';

export function containsPosition({ west, south, east, north }, { lat, lng }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function findRange(values) {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/**
 * Returns the camera that fits `positions` into a square of `sizePixels`. Its zoom is a whole
 * number, or `Infinity` when all positions are equal.
 */
export function fitCamera(positions, sizePixels) {
  const [south, north] = findRange(positions.map(({ lat }) => lat));
  const [west, east] = findRange(positions.map(({ lng }) => lng));
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  // The Mercator projection stretches a degree of latitude by 1 / cos(latitude).
  const span = Math.max(east - west, (north - south) / Math.cos((center.lat * Math.PI) / 180));
  return { center, zoom: Math.floor(Math.log2((360 * sizePixels) / (TILE_SIZE * span))) };
}

export function findNearest(positions, origin) {
  const distances = positions.map((position) => getDistanceMeters(origin, position));
  const [shortestDistance] = findRange(distances);
  return positions[distances.indexOf(shortestDistance)];
}
