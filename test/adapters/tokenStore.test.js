import { requireNativeModule } from 'expo';
import { tokenStore } from '../../adapters/tokenStore';

// Only the native module is replaced, so the library's own checks of keys and values run.
beforeEach(() => {
  const keychain = new Map();
  Object.assign(requireNativeModule('ExpoSecureStore'), {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  });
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
