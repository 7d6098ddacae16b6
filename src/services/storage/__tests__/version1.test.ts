/** The fixtures are what version 1 wrote. Never regenerate them: migrate the reader instead. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describeMeasurement } from '@/domain/measurement/describeMeasurement';
import { formatQuantity } from '@/domain/units/quantity';
import { restoreBytes } from '@dev/testing/backupFiles';
import { createTestStorage, launchStore, readLibrarySnapshot } from '@dev/testing/storageHarness';
import storedValues from './fixtures/version1.json';

function createVersion1Storage() {
  const storage = createTestStorage();
  for (const [key, value] of Object.entries(storedValues))
    storage.keyValueStore.entries.set(key, JSON.stringify(value));
  return storage;
}

test('opens the measurement of every tool', async () => {
  const { measurements } = await readLibrarySnapshot(createVersion1Storage());

  const headlines = Object.values(measurements).map((measurement) => {
    const { quantity } = describeMeasurement(measurement).headline;
    return `${measurement.type} ${formatQuantity(quantity, { unit: 'metric', precision: 2 })}`;
  });
  expect(headlines).toEqual([
    'tape 1.00 m',
    'ruler 3.2 cm',
    'height 2.02 m',
    'area 6.00 m²',
    'level 0.2°',
    'level 1.3°',
    'room 17.00 m²',
    'tv 65″',
    'scan 17.00 m²',
    'scan 1.20 m',
  ]);
});

test('keeps every stored field of measurements and projects', async () => {
  const { measurements, projects } = await readLibrarySnapshot(createVersion1Storage());

  const storedRecords = Object.entries(storedValues)
    .filter(([key]) => /^truespan\/(measurement|project)\//.test(key))
    .map(([_key, { data }]) => data);
  expect([...Object.values(measurements), ...Object.values(projects)]).toMatchObject(storedRecords);
});

test('opens the settings, entitlement, export count and draft', async () => {
  const store = await launchStore(createVersion1Storage());

  expect(store.getState()).toMatchObject({
    settings: storedValues['truespan/settings'].data,
    entitlement: { cached: storedValues['truespan/entitlement'].data },
    exportUsage: storedValues['truespan/export-usage'].data,
    drafts: { unsaved: storedValues['truespan/draft/unsaved'].data },
  });
});

test('restores a version 1 backup to the same records, with their files', async () => {
  const { measurements, projects } = await readLibrarySnapshot(createVersion1Storage());
  const storage = createTestStorage();

  await restoreBytes(storage, readFileSync(path.join(__dirname, 'fixtures/version1.zip')));

  const restored = await readLibrarySnapshot(storage);
  expect(restored).toMatchObject({ measurements, projects });
  expect(Object.keys(restored.files).sort()).toEqual([
    'models/alcove.glb',
    'models/studio.glb',
    'screenshots/desk.jpg',
  ]);
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"id":"desk"'],
  ['an empty value', ''],
  ['a record without its fields', '{"version":1,"data":{"id":"desk"}}'],
  ['a record of a later version', '{"version":2,"data":{}}'],
])('with %s under one key', (_description, text) => {
  function createCorruptStorage() {
    const storage = createVersion1Storage();
    storage.keyValueStore.entries.set('truespan/measurement/desk', text);
    storage.fileStore.files.set('documents/screenshots/desk.jpg', Uint8Array.of(1));
    return storage;
  }

  test('the other measurements load', async () => {
    const { measurements, unreadableIds } = await readLibrarySnapshot(createCorruptStorage());

    expect(Object.keys(measurements)).toHaveLength(9);
    expect(unreadableIds).toEqual(['desk']);
  });

  test('the value and its file are preserved', async () => {
    const storage = createCorruptStorage();

    const { files } = await readLibrarySnapshot(storage);

    expect(storage.keyValueStore.entries.get('truespan/measurement/desk')).toBe(text);
    expect(Object.keys(files)).toEqual(['screenshots/desk.jpg']);
  });
});
