import { createMeasurementValues } from '@/domain/measurement/measurement';
import type { AppStore } from '@/store/createAppStore';
import { loadLibrary } from '@/store/library/loadLibrary';
import { createTestStorage, launchStore, type TestStorage } from '@dev/testing/storageHarness';
import { attachScreenshot, discardDraft, storeModelDraft, updateDraft } from '../draftThunks';

const values = createMeasurementValues('tape', { valuesMm: [1000], totalMm: 1000 });

async function launchWithDraft() {
  const storage = createTestStorage();
  const store = await launchStore(storage);
  await store.dispatch(updateDraft('draft', { values }));
  return { storage, store };
}

/** Loading the library is queued behind every earlier write. */
function waitForWrites(store: AppStore) {
  return store.dispatch(loadLibrary());
}

async function attachCapture(store: AppStore, { fileStore }: TestStorage, content: string) {
  const uri = fileStore.resolveCacheUri('capture.jpg');
  await fileStore.writeFile(uri, content);
  await store.dispatch(attachScreenshot('draft', { uri, overlay: null }));
  await waitForWrites(store);
}

function listFileContents({ fileStore }: TestStorage) {
  return [...fileStore.files.values()].map((bytes) => new TextDecoder().decode(bytes));
}

test('offers a draft again after a relaunch', async () => {
  const { storage } = await launchWithDraft();

  const { drafts } = (await launchStore(storage)).getState();

  expect(drafts.draft.values.totalMm).toBe(1000);
});

test('deletes the screenshot that a new one supersedes', async () => {
  const { storage, store } = await launchWithDraft();
  await attachCapture(store, storage, 'first');

  await attachCapture(store, storage, 'second');

  expect(listFileContents(storage)).toEqual(['second']);
});

test('keeps a superseded screenshot while the stored draft still refers to it', async () => {
  const { storage, store } = await launchWithDraft();
  await attachCapture(store, storage, 'first');
  storage.storageFaults.interceptor.set((_kind, name) => {
    if (name.startsWith('setItem')) throw new Error('Simulated failure');
  });

  await attachCapture(store, storage, 'second');

  expect(listFileContents(storage)).toContain('first');
});

test('deletes the model that a new one supersedes', async () => {
  const { storage, store } = await launchWithDraft();
  await waitForWrites(store);

  for (const content of ['first', 'second']) {
    await store.dispatch(storeModelDraft('draft', values, new TextEncoder().encode(content)));
    await waitForWrites(store);
  }

  expect(listFileContents(storage)).toEqual(['second']);
});

test('leaves nothing behind of a discarded draft', async () => {
  const { storage, store } = await launchWithDraft();
  await attachCapture(store, storage, 'first');

  await store.dispatch(discardDraft('draft'));

  expect([...storage.keyValueStore.entries.keys(), ...storage.fileStore.files.keys()]).toEqual([]);
});
