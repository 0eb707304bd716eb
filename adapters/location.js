import * as Location from 'expo-location';

const POSITION_MAX_AGE_MS = 60_000;

export const location = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Rejects when location services are off. */
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: POSITION_MAX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
