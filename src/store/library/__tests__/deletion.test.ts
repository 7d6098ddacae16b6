import { scheduleMeasurementDeletion, undoDeletion } from '@/store/library/measurementDeletion';
import { removeProject } from '@/store/library/removeProject';
import {
  selectMeasurements,
  selectProjects,
  selectSavedCount,
  selectUndoableMeasurements,
} from '@/store/library/librarySelectors';
import { loadLibrary, runLibraryTask } from '@/store/library/loadLibrary';
import {
  buildMeasurement,
  buildProject,
  readStoredMeasurements,
  storeRecords,
} from '@dev/testing/records';
import { createTestStorage, launchStore } from '@dev/testing/storageHarness';

const SCREENSHOT_KEY = 'documents/screenshots/desk.jpg';

let storage;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createTestStorage();
  storage.fileStore.files.set(SCREENSHOT_KEY, Uint8Array.of(1));
  const measurements = [
    buildMeasurement({ id: 'desk', projectId: 'flat', screenshotPath: 'screenshots/desk.jpg' }),
    buildMeasurement({ id: 'sofa', name: 'Sofa', projectId: 'flat' }),
    buildMeasurement({ id: 'fence', name: 'Fence' }),
  ];
  await storeRecords(storage, measurements, [buildProject({ id: 'flat' })]);
  store = await launchStore(storage);
  await store.dispatch(loadLibrary());
});

function getListedIds() {
  return selectMeasurements(store.getState()).map(({ id }) => id);
}

async function getStoredIds() {
  return (await readStoredMeasurements(storage)).map(({ id }) => id);
}

function failOperation(failingName) {
  storage.storageFaults.interceptor.set((_kind, name) => {
    if (name === failingName) throw new Error(`Simulated failure in ${name}`);
  });
}

describe('scheduleMeasurementDeletion', () => {
  test('hides the measurement but keeps it stored for 5 s', async () => {
    store.dispatch(scheduleMeasurementDeletion('desk'));
    await jest.advanceTimersByTimeAsync(4999);

    expect(getListedIds()).toEqual(['sofa', 'fence']);
    expect(await getStoredIds()).toContain('desk');
  });

  test('removes the record and its screenshot after 5 s', async () => {
    store.dispatch(scheduleMeasurementDeletion('desk'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(await getStoredIds()).toEqual(['sofa', 'fence']);
    expect(storage.fileStore.files.size).toBe(0);
  });

  test('gives each deletion its own window', async () => {
    store.dispatch(scheduleMeasurementDeletion('desk'));
    await jest.advanceTimersByTimeAsync(3000);
    store.dispatch(scheduleMeasurementDeletion('sofa'));
    await jest.advanceTimersByTimeAsync(3000);

    expect(selectUndoableMeasurements(store.getState()).map(({ id }) => id)).toEqual(['sofa']);
  });

  test('starts a new window when a measurement is deleted again after Undo', async () => {
    store.dispatch(scheduleMeasurementDeletion('desk'));
    await jest.advanceTimersByTimeAsync(3000);
    store.dispatch(undoDeletion('desk'));
    store.dispatch(scheduleMeasurementDeletion('desk'));
    await jest.advanceTimersByTimeAsync(4999);

    expect(await getStoredIds()).toContain('desk');
  });

  test('counts a repeated request once', () => {
    store.dispatch(scheduleMeasurementDeletion('desk'));
    store.dispatch(scheduleMeasurementDeletion('desk'));

    expect(selectSavedCount(store.getState())).toBe(2);
  });

  test('withdraws Undo when the window expires, even while the write queue is busy', async () => {
    store.dispatch(runLibraryTask(() => new Promise(() => undefined)));
    store.dispatch(scheduleMeasurementDeletion('desk'));
    await jest.advanceTimersByTimeAsync(5000);

    store.dispatch(undoDeletion('desk'));

    expect(selectUndoableMeasurements(store.getState())).toEqual([]);
    expect(getListedIds()).not.toContain('desk');
  });

  test('restores the measurement with its screenshot when the removal fails', async () => {
    failOperation('removeItem truespan/measurement/desk');

    store.dispatch(scheduleMeasurementDeletion('desk'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(getListedIds()).toContain('desk');
    expect(storage.fileStore.files.has(SCREENSHOT_KEY)).toBe(true);
    expect(store.getState().toast).toEqual({ message: 'Could not delete “Desk”', isError: true });
  });
});

describe('removeProject', () => {
  test('moves the measurements to No project', async () => {
    await store.dispatch(removeProject('flat', 'moveMeasurements'));

    const stored = await readStoredMeasurements(storage);
    expect(stored.map(({ projectId }) => projectId)).toEqual([null, null, null]);
    expect(selectProjects(store.getState())).toEqual([]);
  });

  test('deletes only the measurements of the project, with their files', async () => {
    await store.dispatch(removeProject('flat', 'deleteMeasurements'));

    expect(await getStoredIds()).toEqual(['fence']);
    expect(storage.fileStore.files.size).toBe(0);
  });

  test('moves a pending deletion, so Undo restores it without a project', async () => {
    store.dispatch(scheduleMeasurementDeletion('desk'));
    await store.dispatch(removeProject('flat', 'moveMeasurements'));

    store.dispatch(undoDeletion('desk'));

    expect(selectMeasurements(store.getState())[0]).toMatchObject({ id: 'desk', projectId: null });
  });

  test('removes a pending deletion together with its Undo', async () => {
    store.dispatch(scheduleMeasurementDeletion('desk'));

    await store.dispatch(removeProject('flat', 'deleteMeasurements'));

    expect(selectUndoableMeasurements(store.getState())).toEqual([]);
    expect(selectSavedCount(store.getState())).toBe(1);
  });

  test('keeps the project and lists what remains when a removal fails', async () => {
    failOperation('removeItem truespan/measurement/sofa');

    await expect(store.dispatch(removeProject('flat', 'deleteMeasurements'))).rejects.toThrow();

    expect(getListedIds()).toEqual(['sofa', 'fence']);
    expect(selectProjects(store.getState())).toHaveLength(1);
  });
});
