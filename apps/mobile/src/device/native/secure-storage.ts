import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../device';

/** Keys may contain only letters, digits, ".", "-" and "_". A backup never restores the values on another device. */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
