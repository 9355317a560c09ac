import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

const artworkStore = createStore('dev-device.artwork', 'entries');

const artworkStorage: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'> = {
  getItem: async (key) => (await get<string>(key, artworkStore)) ?? null,
  setItem: (key, value) => set(key, value, artworkStore),
  removeItem: (key) => del(key, artworkStore),
};

function selectStorage(key: string) {
  return key.includes('/artwork/') ? artworkStorage : AsyncStorage;
}

/** AsyncStorage uses localStorage here, whose 5 MB cannot hold a family's saved drawings. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: async () => [
    ...(await AsyncStorage.getAllKeys()),
    ...(await keys<string>(artworkStore)),
  ],
  getItem: (key) => selectStorage(key).getItem(key),
  setItem: (key, value) => selectStorage(key).setItem(key, value),
  removeItem: (key) => selectStorage(key).removeItem(key),

  multiGet: (itemKeys) =>
    Promise.all(itemKeys.map(async (key) => [key, await browserStorage.getItem(key)] as const)),

  async multiSet(entries) {
    await Promise.all(entries.map(([key, value]) => browserStorage.setItem(key, value)));
  },

  async multiRemove(itemKeys) {
    await Promise.all(itemKeys.map((key) => browserStorage.removeItem(key)));
  },
};
