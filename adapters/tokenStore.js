import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The keychain, with the methods of the key-value store. Keys hold only `[A-Za-z0-9._-]`. */
export const tokenStore = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
