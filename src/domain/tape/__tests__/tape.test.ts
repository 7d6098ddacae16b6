import * as fc from 'fast-check';
import { hasLowAccuracy } from '@/domain/ar/placedPoints';
import { createTapeValues, getSegmentAlignment } from '../tape';

const ORIGIN = { x: 0, y: 0, z: 0 };

function createPoint(position) {
  return {
    position,
    uncertaintyMm: 10,
    normal: null,
    isSnapped: false,
    originId: 0,
    placedAtMs: 0,
  };
}

test('a single point has no values', () => {
  expect(createTapeValues([createPoint(ORIGIN)], true)).toBeNull();
});

test('a chain is never shorter than the straight line between its ends', () => {
  const coordinate = fc.double({ min: -10, max: 10, noNaN: true });
  const point = fc.record({ x: coordinate, y: coordinate, z: coordinate }).map(createPoint);
  fc.assert(
    fc.property(fc.array(point, { minLength: 2, maxLength: 50 }), (points) => {
      const straightMm = createTapeValues([points[0], points.at(-1)], true).totalMm;
      expect(createTapeValues(points, true).totalMm).toBeGreaterThanOrEqual(straightMm - 1e-6);
    }),
  );
});

test('a point in the middle of a straight chain adds no uncertainty', () => {
  const [start, middle, end] = [0, 1, 2].map((x) => createPoint({ ...ORIGIN, x }));

  expect(createTapeValues([start, middle, end], true).uncertaintyMm).toBeCloseTo(
    createTapeValues([start, end], true).uncertaintyMm,
  );
});

test('the uncertainty is wider without LiDAR', () => {
  const points = [ORIGIN, { ...ORIGIN, x: 2 }].map(createPoint);

  expect(createTapeValues(points, false).uncertaintyMm).toBeGreaterThan(
    3 * createTapeValues(points, true).uncertaintyMm,
  );
});

test.each([
  [{ x: 1, y: 0.01, z: 0 }, 'level'],
  [{ x: 0.01, y: -1, z: 0 }, 'plumb'],
  [{ x: 1, y: 0.03, z: 0 }, null],
  [{ x: 0.05, y: 0, z: 0 }, null],
])('the segment to %j is %s', (end, expectedAlignment) => {
  expect(getSegmentAlignment(ORIGIN, end)).toBe(expectedAlignment);
});

test.each([
  [9.9, true],
  [10, false],
  [10_000, false],
  [10_001, true],
])('low accuracy of a %d mm segment is %s', (lengthMm, expected) => {
  expect(hasLowAccuracy([500, lengthMm])).toBe(expected);
});
