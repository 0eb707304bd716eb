export function containsPosition({ west, south, east, north }, { lat, lng }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
