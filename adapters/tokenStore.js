import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// Uninstalling the app clears AsyncStorage but not the iOS keychain, so a keychain entry without
// its marker was written by an earlier installation.
const getMarkerKey = (key) => `keychainMarker:${key}`;

/** The keychain, with the methods of the key-value store. Keys hold only `[A-Za-z0-9._-]`. */
export const tokenStore = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) await deleteItemAsync(key);
    return getItemAsync(key);
  },

  async setItem(key, value) {
    await setItemAsync(key, value);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: (key) => deleteItemAsync(key),
};
