import * as fc from 'fast-check';
import { getDistance } from '@/domain/geometry/vec3';
import { findSnapTarget } from '../snap';

function createPlane(normal, vertices) {
  const boundary = vertices.map(([x, y, z]) => ({ x, y, z }));
  return {
    id: String(vertices),
    alignment: normal.y ? 'horizontal' : 'vertical',
    origin: boundary[0],
    normal,
    boundary,
  };
}

// The observed regions stop 5 cm short of the room's corner at the origin.
const FLOOR = createPlane({ x: 0, y: 1, z: 0 }, [
  [0.05, 0, 0.05],
  [3, 0, 0.05],
  [3, 0, 3],
  [0.05, 0, 3],
]);
const BACK_WALL = createPlane({ x: 0, y: 0, z: 1 }, [
  [0.05, 0.05, 0],
  [3, 0.05, 0],
  [3, 2, 0],
  [0.05, 2, 0],
]);
const SIDE_WALL = createPlane({ x: 1, y: 0, z: 0 }, [
  [0, 0.05, 0.05],
  [0, 0.05, 3],
  [0, 2, 3],
  [0, 2, 0.05],
]);
const TABLE = createPlane({ x: 0, y: 1, z: 0 }, [
  [1, 0.7, 1],
  [2, 0.7, 1],
  [2, 0.7, 1.6],
  [1, 0.7, 1.6],
]);
const PLANES = [FLOOR, BACK_WALL, SIDE_WALL, TABLE];

/** Aims straight down at the position. */
function snapFromAbove(x, y, z, placedPositions = []) {
  return findSnapTarget({ x, y, z }, { x, y: 1.5, z }, { planes: PLANES, placedPositions });
}

function expectSnap(result, kind, [x, y, z]) {
  expect(result.kind).toBe(kind);
  expect(getDistance(result.position, { x, y, z })).toBeCloseTo(0, 9);
}

test('snaps to the corner where three planes meet', () => {
  expectSnap(snapFromAbove(0.01, 0, 0.01), 'corner', [0, 0, 0]);
});

test('snaps to an edge exactly 20 mm away', () => {
  expectSnap(snapFromAbove(0.5, 0, 0.02), 'edge', [0.5, 0, 0]);
});

test('does not snap to an edge 21 mm away', () => {
  expect(snapFromAbove(0.5, 0, 0.021)).toBeNull();
});

test('prefers a corner to a nearer edge', () => {
  expectSnap(snapFromAbove(1.015, 0.7, 1.001), 'corner', [1, 0.7, 1]);
});

test('prefers a placed point to a nearer edge', () => {
  expectSnap(snapFromAbove(0.5, 0, 0.001, [{ x: 0.51, y: 0, z: 0.01 }]), 'point', [0.51, 0, 0.01]);
});

test('snaps to a table corner when the ray just misses it and hits the floor', () => {
  expectSnap(snapFromAbove(0.99, 0, 0.99), 'corner', [1, 0.7, 1]);
});

test('ignores where the extension of a distant plane crosses a wall', () => {
  const aimPosition = { x: 1.5, y: 0.705, z: 0 };

  expect(
    findSnapTarget(aimPosition, { x: 1.5, y: 1.5, z: 2 }, { planes: PLANES, placedPositions: [] }),
  ).toBeNull();
});

test('never moves a point on the table by more than 20 mm', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 1, max: 2, noNaN: true }),
      fc.double({ min: 1, max: 1.6, noNaN: true }),
      (x, z) => {
        const position = snapFromAbove(x, 0.7, z)?.position ?? { x, y: 0.7, z };
        expect(getDistance(position, { x, y: 0.7, z })).toBeLessThanOrEqual(0.02001);
      },
    ),
  );
});
