import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { loadLibrary } from '@/store/library/loadLibrary';
import { scheduleMeasurementDeletion } from '@/store/library/measurementDeletion';
import { settingsChanged } from '@/store/settingsSlice';
import {
  createSampleBackup,
  createSampleStorage,
  readBackupBytes,
  restoreBytes,
  stageBackupFile,
} from '@dev/testing/backupFiles';
import { buildMeasurement, buildMeasurements, storeRecords } from '@dev/testing/records';
import { createTestStorage, launchStore, readLibrarySnapshot } from '@dev/testing/storageHarness';
import { createBackup } from '../createBackup';
import { restoreBackup } from '../restoreBackup';

const DESK_KEY = 'truespan/measurement/desk';
const DESK_SCREENSHOT_PATH = 'documents/screenshots/desk.jpg';

async function restoreOnEmptyInstall(bytes: Uint8Array) {
  const storage = createTestStorage();
  await restoreBytes(storage, bytes);
  return readLibrarySnapshot(storage);
}

test('a backup restored on an empty install gives identical data', async () => {
  const source = await createSampleStorage();

  const restored = await restoreOnEmptyInstall(await readBackupBytes(source));

  expect(restored).toEqual(await readLibrarySnapshot(source));
  expect(Object.keys(restored.measurements)).toHaveLength(10);
});

test('any name, note and file content survives the round trip', async () => {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 15 });
  await fc.assert(
    fc.asyncProperty(
      textArbitrary,
      textArbitrary,
      fc.uint8Array({ minLength: 1 }),
      async (suffix, note, bytes) => {
        const source = createTestStorage();
        const screenshotPath = 'screenshots/desk.jpg';
        await storeRecords(source, [
          buildMeasurement({ name: `A${suffix}`, note, screenshotPath }),
        ]);
        source.fileStore.files.set(DESK_SCREENSHOT_PATH, bytes);

        const restored = await restoreOnEmptyInstall(await readBackupBytes(source));

        expect(restored).toEqual(await readLibrarySnapshot(source));
      },
    ),
    { numRuns: 30 },
  );
});

test('a file of several chunks that contains ZIP signatures survives the round trip', async () => {
  const source = await createSampleStorage();
  const bytes = strToU8('PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06'.repeat(40_000));
  source.fileStore.files.set(DESK_SCREENSHOT_PATH, bytes);

  const { files } = await restoreOnEmptyInstall(await readBackupBytes(source));

  expect(Buffer.compare(files['screenshots/desk.jpg'], bytes)).toBe(0);
});

test('a backup that was unpacked and zipped again in a directory restores the same', async () => {
  const bytes = await createSampleBackup();
  const rezipped = zipSync({
    'Truespan backup': { ...unzipSync(bytes), '.DS_Store': strToU8('x') },
    '__MACOSX/Truespan backup/._truespan-backup.json': strToU8('x'),
  });

  expect(await restoreOnEmptyInstall(rezipped)).toEqual(await restoreOnEmptyInstall(bytes));
});

test('a record that names another’s screenshot gets a copy of its own', async () => {
  const source = createTestStorage();
  const screenshotPath = 'screenshots/desk.jpg';
  await storeRecords(source, [buildMeasurement({ id: 'other', screenshotPath })]);
  source.fileStore.files.set(DESK_SCREENSHOT_PATH, strToU8('a longer picture than the local one'));
  const target = await createSampleStorage();

  await restoreBytes(target, await readBackupBytes(source));

  expect((await readLibrarySnapshot(target)).files).toMatchObject({
    'screenshots/desk.jpg': strToU8('screenshots/desk.jpg'),
    'screenshots/other.jpg': strToU8('a longer picture than the local one'),
  });
});

test('restoring twice adds nothing the second time', async () => {
  const storage = createTestStorage();
  const bytes = await createSampleBackup();
  await restoreBytes(storage, bytes);

  const summary = await restoreBytes(storage, bytes);

  expect(summary).toEqual({ addedCount: 0, updatedCount: 0, keptCount: 10, projectCount: 0 });
});

test('restoring is not subject to the free limit', async () => {
  const storage = createTestStorage();
  await storeRecords(storage, buildMeasurements(20));

  const { addedCount } = await restoreBytes(storage, await createSampleBackup());

  expect(addedCount).toBe(10);
});

test('a backup holds no settings, calibration or entitlement', async () => {
  const source = await createSampleStorage();
  (await launchStore(source)).dispatch(settingsChanged({ levelOffsetPitch: 1.2 }));
  const target = createTestStorage();

  await restoreBytes(target, await readBackupBytes(source));

  const keyKinds = [...target.keyValueStore.entries.keys()].map((key) => key.split('/')[1]);
  expect(new Set(keyKinds)).toEqual(new Set(['project', 'measurement']));
});

test('restoring replaces a corrupt record', async () => {
  const storage = await createSampleStorage();
  storage.keyValueStore.entries.set(DESK_KEY, '{"version":1,"da');
  const store = await launchStore(storage);

  await store.dispatch(restoreBackup(stageBackupFile(storage, await createSampleBackup())));

  expect(store.getState().library).toMatchObject({
    measurements: { desk: { name: 'Desk' } },
    unreadableIds: [],
  });
});

test('restoring preserves a record from a later version of the app', async () => {
  const storage = await createSampleStorage();
  storage.keyValueStore.entries.set(DESK_KEY, '{"version":2,"data":{}}');

  await restoreBytes(storage, await createSampleBackup());

  expect(storage.keyValueStore.entries.get(DESK_KEY)).toBe('{"version":2,"data":{}}');
});

test('restoring brings back the missing screenshot of a measurement that is kept', async () => {
  const storage = await createSampleStorage();
  storage.fileStore.files.delete(DESK_SCREENSHOT_PATH);

  await restoreBytes(storage, await createSampleBackup());

  expect(storage.fileStore.files.get(DESK_SCREENSHOT_PATH)).toEqual(
    strToU8('screenshots/desk.jpg'),
  );
});

test('a measurement whose screenshot is missing is still backed up', async () => {
  const source = await createSampleStorage();
  source.fileStore.files.delete(DESK_SCREENSHOT_PATH);

  const { measurements } = await restoreOnEmptyInstall(await readBackupBytes(source));

  expect(measurements.desk.name).toBe('Desk');
});

test('a backup reports the unreadable records that it lacks', async () => {
  const storage = await createSampleStorage();
  storage.keyValueStore.entries.set(DESK_KEY, 'corrupt');

  const backup = await (await launchStore(storage)).dispatch(createBackup());

  expect(backup).toMatchObject({ measurementCount: 9, unreadableCount: 1 });
});

test('a second backup replaces the first in the cache', async () => {
  const storage = await createSampleStorage();
  await readBackupBytes(storage);

  await readBackupBytes(storage);

  const backupPaths = [...storage.fileStore.files.keys()].filter((path) => path.endsWith('.zip'));
  expect(backupPaths).toHaveLength(1);
});

test('a cancelled backup leaves no file', async () => {
  const storage = await createSampleStorage();
  const store = await launchStore(storage);

  await expect(store.dispatch(createBackup({ signal: AbortSignal.abort() }))).rejects.toThrow();

  expect([...storage.fileStore.files.keys()].filter((path) => path.endsWith('.zip'))).toEqual([]);
});

test('a library that exceeds the size limit is refused before anything is written', async () => {
  const storage = await createSampleStorage();
  jest.spyOn(storage.fileStore, 'getFileSize').mockResolvedValue(2e9);

  await expect(readBackupBytes(storage)).rejects.toMatchObject({ problem: 'tooLarge' });
});

test('keeps a measurement that is restored during its Undo window', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const storage = await createSampleStorage();
  const uri = stageBackupFile(storage, await readBackupBytes(storage));
  const store = await launchStore(storage);
  await store.dispatch(loadLibrary());

  const deletion = store.dispatch(scheduleMeasurementDeletion('desk'));
  await store.dispatch(restoreBackup(uri));
  await jest.runAllTimersAsync();
  await deletion;
  jest.useRealTimers();

  expect((await readLibrarySnapshot(storage)).measurements.desk).toBeDefined();
});
