/** Fails each storage operation of each action in turn, then launches again on what is left. */
import { createMeasurementValues, listFilePaths } from '@/domain/measurement/measurement';
import { restoreBackup } from '@/store/backup/restoreBackup';
import type { AppStore } from '@/store/createAppStore';
import { attachScreenshot, storeModelDraft, updateDraft } from '@/store/drafts/draftThunks';
import { saveDraft } from '@/store/drafts/saveDraft';
import { scheduleMeasurementDeletion } from '@/store/library/measurementDeletion';
import { removeProject } from '@/store/library/removeProject';
import { loadLibrary } from '@/store/library/loadLibrary';
import { updateMeasurement } from '@/store/library/updateMeasurement';
import { readBackupBytes, stageBackupFile } from '@dev/testing/backupFiles';
import { buildMeasurement, buildProject, storeRecords } from '@dev/testing/records';
import { SAMPLE_MEASUREMENTS, storeSampleLibrary } from '@dev/testing/sampleLibrary';
import {
  createTestStorage,
  launchStore,
  readLibrarySnapshot,
  type TestStorage,
} from '@dev/testing/storageHarness';

const NOW_MS = Date.UTC(2027, 0, 10);

type Action = {
  prepare?: (storage: TestStorage) => Promise<unknown>;
  /** Resolves with true when the app tells the user that the action succeeded. */
  run: (store: AppStore, storage: TestStorage) => Promise<boolean>;
};

function hasResolved(promise: Promise<unknown>) {
  return promise.then(
    () => true,
    () => false,
  );
}

async function prepareDraft(storage: TestStorage) {
  const store = await launchStore(storage);
  const uri = storage.fileStore.resolveCacheUri('capture.jpg');
  await storage.fileStore.writeFile(uri, 'new screenshot');
  const values = createMeasurementValues('scan', { valuesMm: [900, 400, 2000] });
  await store.dispatch(storeModelDraft('new', values, Uint8Array.of(1, 2, 3, 4)));
  await store.dispatch(attachScreenshot('new', { uri, overlay: null }));
  await store.dispatch(updateDraft('new', { details: { name: 'New', projectId: null, note: '' } }));
}

async function prepareBackup(storage: TestStorage) {
  const source = createTestStorage();
  await storeSampleLibrary(source, [
    { ...SAMPLE_MEASUREMENTS[0], name: 'Renamed desk', updatedAt: NOW_MS },
    buildMeasurement({ id: 'a', projectId: 'shed', screenshotPath: 'screenshots/a.jpg' }),
    buildMeasurement({ id: 'b', screenshotPath: 'screenshots/b.jpg' }),
  ]);
  await storeRecords(source, [], [buildProject({ id: 'shed', name: 'Shed' })]);
  stageBackupFile(storage, await readBackupBytes(source));
}

const ACTIONS: Record<string, Action> = {
  save: {
    prepare: prepareDraft,
    run: async (store) => (await store.dispatch(saveDraft('new', true))) === 'saved',
  },
  edit: {
    run: (store) =>
      hasResolved(
        store.dispatch(
          updateMeasurement('desk', { details: { name: 'Table', projectId: null, note: '' } }),
        ),
      ),
  },
  delete: {
    async run(store) {
      await store.dispatch(loadLibrary());
      await Promise.all([
        store.dispatch(scheduleMeasurementDeletion('desk')),
        jest.runAllTimersAsync(),
      ]);
      const { library } = store.getState();
      return library.status === 'ready' && !library.measurements.desk;
    },
  },
  'project deletion that moves measurements': {
    run: (store) => hasResolved(store.dispatch(removeProject('flat', 'moveMeasurements'))),
  },
  'project deletion that deletes measurements': {
    run: (store) => hasResolved(store.dispatch(removeProject('flat', 'deleteMeasurements'))),
  },
  restore: {
    prepare: prepareBackup,
    run: (store, { fileStore }) =>
      hasResolved(store.dispatch(restoreBackup(fileStore.resolveCacheUri('picked.zip')))),
  },
};

/** Whether the operation at `index` fails, given the index of the first one that does. */
const FAULTS = {
  'one operation fails': (index: number, faultIndex: number) => index === faultIndex,
  'the app terminates': (index: number, faultIndex: number) => index >= faultIndex,
};

/** A file write is not atomic, so one that fails leaves the start of a file behind. */
function leavePartialFile({ fileStore }: TestStorage, kind: string, operationName: string) {
  const [operation, uri] = operationName.split(' ');
  if (kind === 'write' && ['copyFile', 'writeFile'].includes(operation))
    fileStore.files.set(uri.slice(fileStore.containerUri.get().length), Uint8Array.of(0));
}

async function runAction(action: Action, shouldFail: (index: number) => boolean) {
  jest.setSystemTime(NOW_MS);
  const storage = createTestStorage();
  await storeSampleLibrary(storage);
  await action.prepare?.(storage);
  const before = await readLibrarySnapshot(storage);
  const store = await launchStore(storage);

  let operationCount = 0;
  storage.storageFaults.interceptor.set((kind, name) => {
    if (!shouldFail(operationCount++)) return;
    leavePartialFile(storage, kind, name);
    throw new Error(`Simulated failure in ${name}`);
  });
  const isAcknowledged = await action.run(store, storage);
  await jest.runAllTimersAsync();
  storage.storageFaults.interceptor.set(null);

  const after = await readLibrarySnapshot(storage);
  return { storage, before, after, isAcknowledged, operationCount };
}

async function runWithEachFault(action: Action, isFaulty: (typeof FAULTS)[keyof typeof FAULTS]) {
  const { after: expected, operationCount } = await runAction(action, () => false);
  const runs = [];
  for (let faultIndex = 0; faultIndex < operationCount; faultIndex++)
    runs.push(await runAction(action, (index) => isFaulty(index, faultIndex)));
  return { expected, runs };
}

beforeAll(() => void jest.useFakeTimers());

describe.each(Object.entries(ACTIONS))('%s', (_actionName, action) => {
  test('changes the library when nothing fails', async () => {
    const { before, after, isAcknowledged } = await runAction(action, () => false);

    expect(isAcknowledged).toBe(true);
    expect(after.measurements).not.toEqual(before.measurements);
  });

  describe.each(Object.entries(FAULTS))('when %s', (_faultName, isFaulty) => {
    let results: Awaited<ReturnType<typeof runWithEachFault>>;

    beforeAll(async () => {
      results = await runWithEachFault(action, isFaulty);
    });

    test('keeps whatever was acknowledged', () => {
      const { expected, runs } = results;

      expect(runs.map(({ isAcknowledged }) => isAcknowledged)).toContain(false);
      for (const { after } of runs.filter(({ isAcknowledged }) => isAcknowledged))
        expect(after).toEqual(expected);
    });

    test('leaves each measurement as it was or as it should become', () => {
      const { expected, runs } = results;

      for (const { before, after } of runs) {
        expect(after.unreadableIds).toEqual([]);
        for (const id of Object.keys({ ...before.measurements, ...after.measurements })) {
          expect([before.measurements[id], expected.measurements[id]]).toContainEqual(
            after.measurements[id],
          );
        }
      }
    });

    test('leaves each measurement with its whole files and its project', () => {
      const { expected, runs } = results;

      for (const { before, after } of runs) {
        for (const measurement of Object.values(after.measurements)) {
          expect([null, ...Object.keys(after.projects)]).toContain(measurement.projectId);
          for (const path of listFilePaths(measurement))
            expect(after.files).toMatchObject({
              [path]: expected.files[path] ?? before.files[path],
            });
        }
      }
    });

    test('is completed by a second attempt', async () => {
      const { expected, runs } = results;

      for (const { storage } of runs.filter(({ isAcknowledged }) => !isAcknowledged)) {
        jest.setSystemTime(NOW_MS);
        await action.run(await launchStore(storage), storage);
        expect(await readLibrarySnapshot(storage)).toEqual(expected);
      }
    });
  });
});

test('an interrupted save leaves either the measurement or its draft, never both', async () => {
  const { runs } = await runWithEachFault(ACTIONS.save, FAULTS['the app terminates']);

  for (const { storage, after } of runs) {
    const { drafts } = (await launchStore(storage)).getState();
    expect('new' in drafts).toBe(!('new' in after.measurements));
  }
});
