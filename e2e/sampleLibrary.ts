/** A library with every measurement type, long names and right-to-left text. */
import {
  createMeasurementValues,
  type Measurement,
  type MeasurementValues,
} from '@/domain/measurement/measurement';
import { createRoomPlan, createRoomValues } from '@/domain/room/createRoom';
import { buildMeasurement, buildProject, storeRecords } from '@dev/testing/records';
import { createTestStorage } from '@dev/testing/storageHarness';
import type { Preview } from './preview';

const MS_PER_HOUR = 3_600_000;

const PROJECTS = [
  buildProject({ id: 'flat', name: 'New flat' }),
  buildProject({ id: 'house', name: 'بيت العائلة' }),
  buildProject({ id: 'garden', name: 'Garden office and workshop, spring build' }),
];

function createPlanValues(type: 'room' | 'scan', cornersMm: number[][]): MeasurementValues {
  const corners = cornersMm.map(([x, z]) => ({ x, z }));
  return createRoomValues(type, createRoomPlan(corners, 2500));
}

function buildSample(
  ageHours: number,
  fields: Partial<Measurement>,
  values: MeasurementValues,
): Measurement {
  const createdAt = Date.now() - ageHours * MS_PER_HOUR;
  return buildMeasurement({ id: `sample-${ageHours}`, createdAt, ...fields }, values);
}

function buildSamples(): Measurement[] {
  return [
    buildSample(
      1,
      { name: 'Living room', projectId: 'flat' },
      createPlanValues('room', [
        [0, 0],
        [5000, 0],
        [5000, 2500],
        [3000, 2500],
        [3000, 4000],
        [0, 4000],
      ]),
    ),
    buildSample(
      24,
      { name: 'Kitchen shelf', projectId: 'flat' },
      createMeasurementValues('level', { angleDeg: 0.2, tilt: { pitchDeg: 0.1, rollDeg: -0.2 } }),
    ),
    buildSample(
      50,
      {
        name: 'Wall between the balcony door and the radiator, to be tiled',
        projectId: 'flat',
        note: 'Order ten percent extra. The socket by the radiator has to move before the tiler comes.',
      },
      createMeasurementValues('area', {
        valuesMm: [2004, 3004, 2004, 3004],
        totalMm: 10_016,
        uncertaintyMm: 40,
        areaMm2: 6_020_016,
        areaUncertaintyMm2: 90_000,
      }),
    ),
    buildSample(
      70,
      { name: 'ارتفاع خزانة الملابس', projectId: 'house', note: 'يجب أن تمر من باب غرفة النوم' },
      createMeasurementValues('height', { valuesMm: [2020], totalMm: 2020, uncertaintyMm: 21 }),
    ),
    buildSample(
      90,
      { name: 'Télé du séjour', projectId: 'house' },
      createMeasurementValues('tv', { valuesMm: [1651, 1439, 809, 2600, 2000] }),
    ),
    buildSample(
      200,
      { name: 'Hinge screw' },
      createMeasurementValues('ruler', { valuesMm: [32], totalMm: 32 }),
    ),
    buildSample(
      300,
      { name: 'Bedroom' },
      createPlanValues('scan', [
        [0, 0],
        [4200, 0],
        [4200, 3100],
        [0, 3100],
      ]),
    ),
    buildSample(
      9000,
      { name: 'Cellar', screenshotPath: 'screenshots/missing.jpg' },
      createMeasurementValues('scan', {
        valuesMm: [3400, 2800, 2100],
        scan: { modelPath: 'models/cellar.glb', format: 'glb', sizeBytes: 1_200_000 },
      }),
    ),
  ];
}

/** Call this before the library is first loaded. */
export async function storeSampleLibrary(
  { page }: Preview,
  measurements = buildSamples(),
): Promise<void> {
  const storage = createTestStorage();
  await storeRecords(storage, measurements, PROJECTS);
  await page.evaluate(
    (entries) => entries.forEach(([key, text]) => simulator.keyValueStore.entries.set(key, text)),
    [...storage.keyValueStore.entries],
  );
}
