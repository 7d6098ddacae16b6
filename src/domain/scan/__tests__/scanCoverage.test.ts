import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import { measureCoverage } from '@/domain/scan/scanCoverage';
import { createScanMap } from '@/domain/scan/scanMap';
import { createScannedMesh } from '@dev/simulation/furnishedRooms';
import { toCameraPose } from '@dev/simulation/viewpoint';
import { parseCorners } from '@dev/testing/sampleRooms';

const ROOM = {
  corners: parseCorners('0,0 3,0 3,2.5 6,2.5 6,4.5 0,4.5'),
  ceilingM: 2.4,
  furniture: [],
};
const ORIGIN = { x: 0, y: 0, z: 0 };

/** The phone is at the mesh's origin, (1.3, 1.7) in the room. At yaw 0 it faces wall 0. */
async function surveyRoom(isMissed, { yawDeg = 0, pitchDeg = 0 } = {}) {
  const task = createCooperativeTask();
  const mesh = createScannedMesh(ROOM, { isMissed, spacingM: 0.1 });
  const pose = toCameraPose({ position: ORIGIN, yawDeg, pitchDeg });
  const map = await createScanMap(mesh, { pose, cameraHeightY: 0 }, task);
  return measureCoverage(map, pose, task);
}

const missSurface = (surfaceId) => (_point, surface) => surface.id === surfaceId;

test('is complete when every surface was observed', async () => {
  const { coverage, hint } = await surveyRoom(() => false);
  expect([coverage.total, hint]).toEqual([1, 'complete']);
});

test('is zero when nothing was observed', async () => {
  expect((await surveyRoom(() => true)).coverage.total).toBe(0);
});

test('is low after one wall', async () => {
  const { coverage } = await surveyRoom((_point, { id }) => id !== 'wall-0');
  expect(coverage.total).toBeGreaterThan(0.05);
  expect(coverage.total).toBeLessThan(0.2);
});

test.each(['floor', 'ceiling'])('points to the %s when it is missing', async (surfaceId) => {
  const { coverage, hint } = await surveyRoom(missSurface(surfaceId));
  expect([coverage[surfaceId], hint]).toEqual([0, surfaceId]);
});

test.each([
  [0, 'ahead'],
  [100, 'left'],
  [-100, 'right'],
])('at yaw %d° says that the missing wall is %s', async (yawDeg, expectedHint) => {
  expect((await surveyRoom(missSurface('wall-0'), { yawDeg })).hint).toBe(expectedHint);
});

test('still gives a direction while the phone points straight down', async () => {
  const { hint } = await surveyRoom(missSurface('wall-0'), { yawDeg: 100, pitchDeg: -90 });
  expect(hint).toBe('left');
});

test('leads to a missing wall that is hidden round a corner', async () => {
  expect((await surveyRoom(missSurface('wall-2'), { yawDeg: 125 })).hint).toBe('walk');
});
