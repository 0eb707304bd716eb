import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStore } from '../../adapters/tokenStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

test('a stored session is read back', async () => {
  await tokenStore.setItem('session', 'token');

  expect(await tokenStore.getItem('session')).toBe('token');
});

test('a removed session reads as null', async () => {
  await tokenStore.setItem('session', 'token');

  await tokenStore.removeItem('session');

  expect(await tokenStore.getItem('session')).toBeNull();
});

test('a session that outlived a reinstall reads as null', async () => {
  await tokenStore.setItem('session', 'token');

  await AsyncStorage.clear();

  expect(await tokenStore.getItem('session')).toBeNull();
});
