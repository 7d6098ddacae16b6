import type { PlacedPoint, TrackedPlane } from '@/domain/ar/arTypes';
import { UP } from '@/domain/geometry/vec3';
import { createMapProjection } from '@/domain/room/captureMap';
import {
  createCapturedValues,
  findClosingProblem,
  findCornerProblem,
  hasLargeDrift,
  projectToFloor,
} from '@/domain/room/captureRoom';

function buildPoint(x: number, z: number, y = 0): PlacedPoint {
  return {
    position: { x, y, z },
    uncertaintyMm: 10,
    normal: UP,
    isSnapped: false,
    originId: 0,
    placedAtMs: 0,
  };
}

function buildPlane(y: number): TrackedPlane {
  return {
    id: `plane-${y}`,
    alignment: 'horizontal',
    origin: { x: 0, y, z: 0 },
    normal: UP,
    boundary: [],
  };
}

const POINTS = [buildPoint(0, 0), buildPoint(4, 0), buildPoint(4, 3), buildPoint(0, 3)];

function buildWalk(closingPoint: PlacedPoint | null, points = POINTS) {
  return { points, closingPoint, ceilingMm: null };
}

test('a hit on a wall drops to the floor, not to the table', () => {
  expect(projectToFloor({ x: 1, y: 0.2, z: 2 }, [buildPlane(-0.6), buildPlane(-1.4)], [])).toEqual({
    x: 1,
    y: -1.4,
    z: 2,
  });
});

test('a difference in height between corners does not lengthen a wall', () => {
  const points = [buildPoint(0, 0), buildPoint(4, 0, 0.5), buildPoint(4, 3), buildPoint(0, 3)];

  expect(
    createCapturedValues(buildWalk(null, points), { isSquared: true, hasLidar: true })?.totalMm,
  ).toBeCloseTo(14_000);
});

test.each([
  ['2 cm from the last', buildPoint(0.02, 3), 'There is already a corner here'],
  ['beyond the first wall', buildPoint(2, -1), 'Shape lines cross'],
  ['inside the room', buildPoint(1, 1), null],
])('a corner %s gives %p', (_description, point, expected) => {
  expect(findCornerProblem(POINTS, point)).toBe(expected);
});

test.each([
  ['40 cm from the first corner', buildPoint(0.4, 0), null],
  ['in the middle of the room', buildPoint(2, 1.5), 'That is not the first corner'],
])('closing %s gives %p', (_description, closingPoint, expected) => {
  expect(findClosingProblem(buildWalk(closingPoint))).toBe(expected);
});

test('closing while still aiming at a last corner near the first is refused', () => {
  const points = [...POINTS, buildPoint(0, 0.5)];

  expect(findClosingProblem(buildWalk(buildPoint(0, 0.51), points))).toBe(
    'That is not the first corner',
  );
});

test('a closing wall that crosses another is refused', () => {
  const points = [buildPoint(0, 0), buildPoint(4, 0), buildPoint(0, 3), buildPoint(4, 3)];

  expect(findClosingProblem(buildWalk(null, points))).toBe('Shape lines cross');
});

test('corners in a straight line give no room', () => {
  const points = [buildPoint(0, 0), buildPoint(2, 0), buildPoint(4, 0)];

  expect(
    createCapturedValues(buildWalk(null, points), { isSquared: true, hasLidar: true }),
  ).toBeNull();
});

test.each([
  [0.1, false],
  [0.5, true],
])('a gap of %d m after a 14 m walk is large drift: %p', (gapM, expected) => {
  expect(hasLargeDrift(buildWalk(buildPoint(gapM, 0)))).toBe(expected);
});

test('the map shows the first wall horizontally', () => {
  const positions = [buildPoint(1, 1).position, buildPoint(1, 4).position];

  expect(positions.map(createMapProjection(positions, 100))).toEqual([
    { x: 25, y: 50 },
    { x: 75, y: 50 },
  ]);
});
