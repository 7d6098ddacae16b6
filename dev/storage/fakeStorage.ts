/** The storage of a simulated phone without its other services, for plain Node. */
import type { Services } from '@/services/services';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakeKeyValueStore';
import { createStorageFaults, type StorageFaults } from './storageFaults';

export type FakeStorage = {
  keyValueStore: FakeKeyValueStore;
  fileStore: FakeFileStore;
  storageFaults: StorageFaults;
};

export function createFakeStorage(): FakeStorage {
  const storageFaults = createStorageFaults();
  return {
    keyValueStore: createFakeKeyValueStore(storageFaults),
    fileStore: createFakeFileStore(storageFaults),
    storageFaults,
  };
}

/** The store of a newly launched app. It can run only the thunks that need nothing but storage. */
export function createStoreWithStorage(storage: FakeStorage): AppStore {
  return createAppStore(storage as Partial<Services> as Services);
}
