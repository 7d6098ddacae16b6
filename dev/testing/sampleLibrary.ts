/** A library with a measurement from every tool. */
import {
  createMeasurementValues,
  listFilePaths,
  type Measurement,
} from '@/domain/measurement/measurement';
import type { ScreenOverlay } from '@/domain/overlay/screenOverlay';
import { createRoomPlan, createRoomValues } from '@/domain/room/createRoom';
import type { RoomPlan } from '@/domain/room/roomPlan';
import type { Services } from '@/services/services';
import { buildMeasurement, buildProject, storeRecords } from './records';

export const DESK_OVERLAY: ScreenOverlay = {
  width: 390,
  height: 844,
  points: [
    { x: 60, y: 420 },
    { x: 330, y: 430 },
  ],
  segments: [
    {
      start: { x: 60, y: 420 },
      end: { x: 330, y: 430 },
      style: 'placed',
      label: { kind: 'length', lengthMm: 1000 },
    },
  ],
  polygons: [],
};

const ROOM_CORNERS = [
  { x: 0, z: 0 },
  { x: 5000, z: 0 },
  { x: 5000, z: 2500 },
  { x: 3000, z: 2500 },
  { x: 3000, z: 4000 },
  { x: 0, z: 4000 },
];

const ROOM_PLAN: RoomPlan = {
  ...createRoomPlan(ROOM_CORNERS, 2500),
  openings: [
    {
      id: 'door',
      kind: 'door',
      wallIndex: 5,
      offsetMm: 600,
      widthMm: 820,
      heightMm: 2040,
      sillMm: 0,
    },
  ],
  squaring: { measuredCorners: ROOM_CORNERS, isEnabled: true },
};

const SAMPLE_PROJECTS = [buildProject()];

export const SAMPLE_MEASUREMENTS: Measurement[] = [
  buildMeasurement(
    {
      projectId: 'flat',
      note: 'Has to fit between the window and the door.',
      screenshotPath: 'screenshots/desk.jpg',
      overlay: DESK_OVERLAY,
    },
    createMeasurementValues('tape', {
      valuesMm: [1000],
      totalMm: 1000,
      uncertaintyMm: 12,
      points: [
        { x: 0, y: 0.75, z: -1, snapped: true },
        { x: 1, y: 0.75, z: -1, snapped: false },
      ],
    }),
  ),
  buildMeasurement(
    { id: 'screw', name: 'Hinge screw' },
    createMeasurementValues('ruler', { valuesMm: [32], totalMm: 32 }),
  ),
  buildMeasurement(
    { id: 'bookcase', name: 'Bookcase' },
    createMeasurementValues('height', { valuesMm: [2020], totalMm: 2020, uncertaintyMm: 25 }),
  ),
  buildMeasurement(
    { id: 'rug', name: 'Rug', projectId: 'flat' },
    createMeasurementValues('area', {
      valuesMm: [2000, 3000, 2000, 3000],
      totalMm: 10_000,
      uncertaintyMm: 40,
      areaMm2: 6_000_000,
      areaUncertaintyMm2: 90_000,
    }),
  ),
  buildMeasurement(
    { id: 'shelf', name: 'Kitchen shelf', projectId: 'flat' },
    createMeasurementValues('level', { angleDeg: 0.2 }),
  ),
  buildMeasurement(
    { id: 'washer', name: 'Washing machine' },
    createMeasurementValues('level', { angleDeg: 1.3, tilt: { pitchDeg: -1.2, rollDeg: 0.5 } }),
  ),
  buildMeasurement(
    { id: 'lounge', name: 'Living room', projectId: 'flat' },
    createRoomValues('room', ROOM_PLAN),
  ),
  buildMeasurement(
    { id: 'tv', name: 'Television', projectId: 'flat' },
    createMeasurementValues('tv', {
      valuesMm: [1651, 1439, 809.4, 2600, 2000],
      centerHeightMm: 1100,
    }),
  ),
  buildMeasurement(
    { id: 'studio', name: 'Studio' },
    createRoomValues('scan', createRoomPlan(ROOM_CORNERS, 2400), {
      scan: { modelPath: 'models/studio.glb', format: 'glb', sizeBytes: 17 },
    }),
  ),
  buildMeasurement(
    { id: 'alcove', name: 'Alcove' },
    createMeasurementValues('scan', {
      valuesMm: [1200, 600, 2100],
      scan: { modelPath: 'models/alcove.glb', format: 'glb', sizeBytes: 17 },
    }),
  ),
];

/** Stores `measurements` and the sample projects. Each file holds its own path as its content. */
export async function storeSampleLibrary(
  storage: Pick<Services, 'keyValueStore' | 'fileStore'>,
  measurements = SAMPLE_MEASUREMENTS,
): Promise<void> {
  const { fileStore } = storage;
  await storeRecords(storage, measurements, SAMPLE_PROJECTS);
  for (const path of measurements.flatMap(listFilePaths))
    await fileStore.writeFile(fileStore.resolveDocumentUri(path), path);
}
