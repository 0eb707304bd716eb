import * as Location from 'expo-location';

const POSITION_MAX_AGE_MS = 60_000;

export const location = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Rejects when location services are off. With `mayPrompt`, Android offers to turn them on. */
  async getPosition({ mayPrompt }) {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: POSITION_MAX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: mayPrompt }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
