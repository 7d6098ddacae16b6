import type { TrackedPlane } from '@/domain/ar/arTypes';
import { UP } from '@/domain/geometry/vec3';
import {
  createFloorRectangle,
  getCoverage,
  simulateAreaTrial,
} from '@dev/simulation/measurementTrials';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { createSeededRandom } from '@dev/simulation/random';
import { buildPlacedPoint } from '@dev/testing/placedPoints';
import { createAreaValues, findShapeError, isOnFirstCorner } from '../area';
import { assignShapePlane } from '../shapePlane';

const TRACKED_WALL: TrackedPlane = {
  id: 'wall',
  alignment: 'vertical',
  origin: { x: 1, y: 1, z: 0 },
  normal: { x: 0, y: 0, z: 1 },
  boundary: [
    [0.2, 0.2],
    [2, 0.2],
    [2, 2],
    [0.2, 2],
  ].map(([x, y]) => ({ x, y, z: 0 })),
};

function buildCorners(...positions: [number, number, number][]) {
  return positions.map((position) => buildPlacedPoint(position));
}

test('a shape that starts on the floor at the foot of a wall continues on that wall', () => {
  const corners = [
    buildPlacedPoint([0, 0, 0.01], { normal: UP }),
    ...buildCorners([3, 0, 0], [3, 2, 0]),
  ];
  expect(assignShapePlane(corners, [TRACKED_WALL])[0].normal).toEqual(TRACKED_WALL.normal);
});

test('a shape that starts in the middle of the floor cannot continue on a wall', () => {
  const corners = [buildPlacedPoint([0, 0, 1], { normal: UP }), ...buildCorners([3, 2, 0])];
  expect(findShapeError(assignShapePlane(corners, [TRACKED_WALL]), { isClosed: false })).toBe(
    'off_plane',
  );
});

test('a first corner without a normal takes that of the tracked plane it lies on', () => {
  expect(assignShapePlane(buildCorners([1, 1, 0.02]), [TRACKED_WALL])[0].normal).toEqual(
    TRACKED_WALL.normal,
  );
});

test('a slope with no tracked plane is measured along its surface', () => {
  const corners = buildCorners([0, 0, 0], [2, 0, 0], [2, 1.8, 2.4], [0, 1.8, 2.4]);
  expect(createAreaValues(corners, true)?.areaMm2).toBeCloseTo(6e6);
});

test('a fourth corner off an untracked slope is refused', () => {
  const corners = buildCorners([0, 0, 0], [2, 0, 0], [2, 1.8, 2.4], [0, 1.5, 2.4]);
  expect(findShapeError(corners, { isClosed: false })).toBe('off_plane');
});

test('two corners one above the other are a valid start without a tracked plane', () => {
  expect(findShapeError(buildCorners([0, 0, 0], [0, 2, 0]), { isClosed: false })).toBeNull();
});

test('stored corners lie on the plane of the first', () => {
  const corners = [
    buildPlacedPoint([0, 0, 0], { normal: UP }),
    ...buildCorners([2, 0.04, 0], [2, -0.03, 3]),
  ];
  expect(createAreaValues(corners, true)?.points.map(({ y }) => y)).toEqual([0, 0, 0]);
});

test.each([
  [1, false],
  [3, true],
])(
  'from %d m, whether an aim 4 cm from the first corner is on it is %s',
  (distanceM, isOnCorner) => {
    const corners = buildCorners([0, 0, 0], [1, 0, 0], [1, 0, 1]);
    const cameraPosition = { x: 0, y: distanceM, z: 0 };
    expect(isOnFirstCorner({ x: 0.04, y: 0, z: 0 }, corners, cameraPosition)).toBe(isOnCorner);
  },
);

test.each([
  [0.3, 0.2, 'lidar'],
  [0.3, 0.2, 'typical'],
  [2, 3, 'lidar'],
  [2, 3, 'typical'],
] as const)('the ± of %d × %d m holds in 85–97%% of %s trials', (widthM, depthM, name) => {
  const random = createSeededRandom(6);
  const corners = createFloorRectangle(widthM, depthM);
  const results = Array.from({ length: 400 }, () =>
    simulateAreaTrial(random, NOISE_PROFILES[name], corners),
  );

  const coverage = getCoverage(results.filter((result) => result !== null));

  expect(coverage).toBeGreaterThanOrEqual(0.85);
  expect(coverage).toBeLessThanOrEqual(0.97);
});
