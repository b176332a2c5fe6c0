import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../device';

/** The iOS keychain survives uninstalling the app. This file does not, so without it a value is an earlier install's. */
function getMarkerFile(): File {
  return new File(Paths.document, 'secure-storage.marker');
}

/** Keys may contain only letters, digits, ".", "-" and "_". A backup never restores the values on another device. */
export const secureStorage: KeyValueStorage = {
  getItem: async (key) => (getMarkerFile().exists ? SecureStore.getItemAsync(key) : null),
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY });
    getMarkerFile().create({ overwrite: true });
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
