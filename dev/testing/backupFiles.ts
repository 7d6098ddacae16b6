/** Makes and restores backup files through the store. */
import { createBackup } from '@/store/backup/createBackup';
import { restoreBackup, type RestoreSummary } from '@/store/backup/restoreBackup';
import { storeSampleLibrary } from './sampleLibrary';
import { createTestStorage, launchStore, type TestStorage } from './storageHarness';

export async function readBackupBytes(storage: TestStorage): Promise<Uint8Array> {
  const backup = await (await launchStore(storage)).dispatch(createBackup());
  if (!backup) throw new Error('storage holds nothing to back up');
  return storage.fileStore.readBytes(backup.file.uri);
}

export async function createSampleStorage(): Promise<TestStorage> {
  const storage = createTestStorage();
  await storeSampleLibrary(storage);
  return storage;
}

export async function createSampleBackup(): Promise<Uint8Array> {
  return readBackupBytes(await createSampleStorage());
}

/** Puts `bytes` where the file picker would, without a storage operation, and returns the URI. */
export function stageBackupFile({ fileStore }: TestStorage, bytes: Uint8Array): string {
  fileStore.files.set('cache/picked.zip', bytes);
  return fileStore.resolveCacheUri('picked.zip');
}

export async function restoreBytes(
  storage: TestStorage,
  bytes: Uint8Array,
): Promise<RestoreSummary> {
  return (await launchStore(storage)).dispatch(restoreBackup(stageBackupFile(storage, bytes)));
}
