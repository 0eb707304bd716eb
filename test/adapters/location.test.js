import * as Location from 'expo-location';
import { location } from '../../adapters/location';

jest.mock('expo-location', () => ({
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const LOCATION_FIX = { coords: { latitude: 41.3, longitude: 69.2, accuracy: 20 } };

beforeEach(() => {
  jest.clearAllMocks();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION_FIX);
});

test('checking the permission shows no dialog', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a request resolves to the user's answer", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await location.requestPermission()).toBe(true);
});

test('a recent position needs no new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION_FIX);

  expect(await location.getPosition({ mayPrompt: true })).toEqual({ lat: 41.3, lng: 69.2 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('without a recent position, a new fix is taken', async () => {
  expect(await location.getPosition({ mayPrompt: true })).toEqual({ lat: 41.3, lng: 69.2 });
});

test("a silent update does not show Android's dialog for location services", async () => {
  await location.getPosition({ mayPrompt: false });

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    mayShowUserSettingsDialog: false,
  });
});
