import type { KeyValueStorage } from '@house-hunting/mobile/src/device/device';
import { del, get, set } from 'idb-keyval';

/** Uses IndexedDB because a draft contains its photos as data URLs, which exceed the localStorage quota. */
export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};

export const secureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
