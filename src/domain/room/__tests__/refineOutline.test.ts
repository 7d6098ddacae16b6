import * as fc from 'fast-check';
import { getFloorDotProduct, rotateFloorPoint } from '@/domain/geometry/floorVector';
import { findOutlineError } from '@/domain/geometry/outlineChecks';
import { refineOutline } from '@/domain/room/refineOutline';
import { getWallLengthsMm, getWalls } from '@/domain/room/walls';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { measureObliqueRetention, measureRoomErrors } from '@dev/simulation/roomTrial';
import { createStarOutline, OUTLINES, parseCorners } from '@dev/testing/sampleRooms';

const SEED = 77;
const TRIAL_COUNT = 150;

function getCornerCosines(corners) {
  return getWalls(corners).map((wall, index, walls) =>
    Math.abs(getFloorDotProduct(wall.direction, walls[(index + 1) % walls.length].direction)),
  );
}

test('an exact room keeps its lengths at any heading', () => {
  fc.assert(
    fc.property(fc.double({ min: -4, max: 4, noNaN: true }), (headingRad) => {
      const corners = OUTLINES.lShape.map((corner) => rotateFloorPoint(corner, headingRad));

      expect(getWallLengthsMm(refineOutline(corners, corners[0]))).toEqual([
        5000, 2500, 2000, 1500, 3000, 4000,
      ]);
    }),
  );
});

test('drift of 20 mm per metre walked is removed', () => {
  const driftedCorners = parseCorners('0,0 4080,0 4140,3000 220,3000');

  const lengthsMm = getWallLengthsMm(refineOutline(driftedCorners, { x: 280, z: 0 }));

  [4000, 3000, 4000, 3000].forEach((expectedMm, index) =>
    expect(Math.abs(lengthsMm[index] - expectedMm)).toBeLessThan(3),
  );
});

test('angles that are nearly right become right', () => {
  const corners = refineOutline(parseCorners('10,-20 4030,40 3980,3010 -30,2950'), null);

  expect(Math.max(...getCornerCosines(corners))).toBeCloseTo(0, 9);
});

test('with squaring off, the corners stay where they were measured', () => {
  const corners = parseCorners('10,-20 4030,40 3980,3010 -30,2950');

  expect(refineOutline(corners, null, false)).toEqual(corners);
});

test('a bay window and a cut corner keep their shape', () => {
  expect(getWallLengthsMm(refineOutline(OUTLINES.openPlan, null))).toEqual(
    getWallLengthsMm(OUTLINES.openPlan),
  );
});

test('a corner in the middle of a wall is moved onto that wall', () => {
  const corners = refineOutline(parseCorners('2000,30 4000,0 4000,3000 0,3000 0,0'), null);

  expect(getCornerCosines(corners)[4]).toBeCloseTo(1, 9);
});

test('squaring never makes an outline cross itself', () => {
  const radiiMm = fc.array(fc.integer({ min: 300, max: 8000 }), { minLength: 3, maxLength: 50 });
  fc.assert(
    fc.property(radiiMm, (radii) => {
      expect(
        findOutlineError(refineOutline(createStarOutline(radii), null), { isClosed: true }),
      ).toBeNull();
    }),
  );
});

test('with LiDAR, wall errors are at most 0.7 of those of the raw corners', () => {
  const { rawMm, refinedMm } = measureRoomErrors(NOISE_PROFILES.lidar, TRIAL_COUNT, SEED);

  expect(refinedMm / rawMm).toBeLessThanOrEqual(0.7);
});

describe.each(['lidar', 'typical', 'poor'] as const)('with the %s noise profile', (profileName) => {
  const profile = NOISE_PROFILES[profileName];

  test('wall errors other than the scale error are at most 0.3 of those of the raw corners', () => {
    const { rawMm, refinedMm } = measureRoomErrors(
      { ...profile, scaleError: 0 },
      TRIAL_COUNT,
      SEED,
    );

    expect(refinedMm / rawMm).toBeLessThanOrEqual(0.3);
  });

  test('after one typed length, wall errors are at most 0.3 of those of the raw corners', () => {
    const { rawMm, rescaledMm } = measureRoomErrors(profile, TRIAL_COUNT, SEED);

    expect(rescaledMm / rawMm).toBeLessThanOrEqual(0.3);
  });

  test('a wall that is 10° out of square stays oblique', () => {
    expect(measureObliqueRetention(profile, 10, TRIAL_COUNT, SEED)).toBe(1);
  });
});
