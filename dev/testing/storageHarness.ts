/** The store on simulated storage alone, for tests and benchmarks that run without React Native. */
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import type { Services } from '@/services/services';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { loadDrafts } from '@/store/drafts/draftThunks';
import { loadLibrary } from '@/store/library/loadLibrary';
import { loadPreferences } from '@/store/preferences';
import { createFakeFileStore, type FakeFileStore } from '@dev/storage/fakeFileStore';
import { createFakeKeyValueStore, type FakeKeyValueStore } from '@dev/storage/fakeKeyValueStore';
import { createStorageFaults, type StorageFaults } from '@dev/storage/storageFaults';

export type TestStorage = {
  keyValueStore: FakeKeyValueStore;
  fileStore: FakeFileStore;
  storageFaults: StorageFaults;
};

type LibrarySnapshot = {
  measurements: Record<string, Measurement>;
  projects: Record<string, Project>;
  unreadableIds: string[];
  /** Contents by path, relative to the document directory. */
  files: Record<string, Uint8Array>;
};

export function createTestStorage(): TestStorage {
  const storageFaults = createStorageFaults();
  return {
    storageFaults,
    keyValueStore: createFakeKeyValueStore(storageFaults),
    fileStore: createFakeFileStore(storageFaults),
  };
}

/** Starts the app's store as a launch does. Its thunks can use no service but the two stores. */
export async function launchStore({
  keyValueStore,
  fileStore,
}: Pick<Services, 'keyValueStore' | 'fileStore'>): Promise<AppStore> {
  const store = createAppStore({ keyValueStore, fileStore } as Services);
  await store.dispatch(loadPreferences());
  await store.dispatch(loadDrafts());
  return store;
}

/** What a new launch finds in `storage`, after it has deleted orphan files. */
export async function readLibrarySnapshot(storage: TestStorage): Promise<LibrarySnapshot> {
  const store = await launchStore(storage);
  await store.dispatch(loadLibrary());
  const { measurements, projects, unreadableIds } = store.getState().library;
  const files = [...storage.fileStore.files]
    .filter(([path]) => path.startsWith('documents/'))
    .map(([path, bytes]) => [path.slice('documents/'.length), bytes]);
  return { measurements, projects, unreadableIds, files: Object.fromEntries(files) };
}
