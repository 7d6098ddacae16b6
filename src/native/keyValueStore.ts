import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/services/storage/keyValueStore';

// multiGet removes duplicate keys in quadratic time, and merges concurrent calls into one batch.
const MAX_BATCH_KEY_COUNT = 250;

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getItems(keys) {
    const values: (string | null)[] = [];
    for (let index = 0; index < keys.length; index += MAX_BATCH_KEY_COUNT) {
      const entries = await AsyncStorage.multiGet(keys.slice(index, index + MAX_BATCH_KEY_COUNT));
      values.push(...entries.map(([, value]) => value ?? null));
    }
    return values;
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
