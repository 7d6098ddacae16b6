import type { KeyValueStore } from '@/services/storage/keyValueStore';
import type { StorageFaults } from './storageFaults';

export type FakeKeyValueStore = KeyValueStore & { entries: Map<string, string> };

export function createFakeKeyValueStore(
  faults: StorageFaults,
  entries = new Map<string, string>(),
): FakeKeyValueStore {
  return {
    entries,
    async getAllKeys() {
      faults.checkOperation('read', 'getAllKeys');
      return [...entries.keys()];
    },
    async getItems(keys) {
      faults.checkOperation('read', 'getItems');
      return keys.map((key) => entries.get(key) ?? null);
    },
    async setItem(key, value) {
      faults.checkOperation('write', `setItem ${key}`);
      entries.set(key, value);
    },
    async removeItem(key) {
      faults.checkOperation('write', `removeItem ${key}`);
      entries.delete(key);
    },
  };
}
