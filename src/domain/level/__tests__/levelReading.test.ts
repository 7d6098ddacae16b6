import * as fc from 'fast-check';
import {
  computeLevelReading,
  ZERO_OFFSETS,
  type LevelOffsets,
  type LevelReading,
} from '@/domain/level/levelReading';
import { formatAngleDeg } from '@/domain/units/formatting';
import { computeGravity } from '@dev/simulation/accelerometer';

const TABLE = [0, -0.02094242, -0.999780683];
const PORTRAIT = [0, -1, 0];

function readSamples(samples: number[][], offsets: Partial<LevelOffsets> = {}, options = {}) {
  const vectors = samples.map(([x, y, z]) => ({ x, y, z }));
  return computeLevelReading(vectors, { ...ZERO_OFFSETS, ...offsets }, options) as LevelReading;
}

function tiltFromFlat(angleDeg: number) {
  return Object.values(computeGravity({ support: 'flat', pitchDeg: angleDeg, rollDeg: 0 }));
}

describe('lying flat', () => {
  test.each([
    ['a 1.2° table', TABLE, 0, 1.2, ['1.2°', '0.0°', '1.2°'], false],
    ['that table after Calibrate', TABLE, 1.2, 0, ['0.0°', '0.0°', '0.0°'], true],
    [
      'a quarter turn after Calibrate',
      [-0.02094242, 0, -0.999780683],
      1.2,
      1.6972,
      ['-1.2°', '1.2°', '1.7°'],
      false,
    ],
    [
      'a pitch that rounds to negative zero',
      [0, 0.000698132, -0.999999756],
      0,
      0.04,
      ['0.0°', '0.0°', '0.0°'],
      true,
    ],
    [
      'two axes that exceed 0.5° only together',
      [0.00698126, -0.00698126, -0.999951261],
      0,
      0.5657,
      ['0.4°', '-0.4°', '0.6°'],
      false,
    ],
    ['face down', [0, 0, 1], 0, 0, ['0.0°', '0.0°', '0.0°'], true],
  ])('reads %s', (_name, sample, pitchOffsetDeg, angleDeg, expectedTexts, isLevel) => {
    const reading = readSamples([sample], { pitchDeg: pitchOffsetDeg });

    expect(reading).toMatchObject({ pose: 'flat', angleDeg: expect.closeTo(angleDeg, 4), isLevel });
    const angles = reading.pose === 'flat' ? [reading.pitchDeg, reading.rollDeg] : [];
    expect([...angles, reading.angleDeg].map(formatAngleDeg)).toEqual(expectedTexts);
  });

  test('removes the bias before the offsets', () => {
    const bias = { ...ZERO_OFFSETS, pitchDeg: 0.5 };

    expect(readSamples([TABLE], { pitchDeg: 0.2 }, { bias }).angleDeg).toBeCloseTo(0.5);
  });

  test('ignores the face-up bias when the phone is face down', () => {
    const bias = { ...ZERO_OFFSETS, pitchDeg: 1.5 };

    expect(readSamples([[0, 0, 1]], {}, { bias }).angleDeg).toBe(0);
  });
});

describe('upright', () => {
  const bottomOffset: Partial<LevelOffsets> = { edgesDeg: [1.2, 0, 0, 0] };

  test.each([
    ['ignores the flat offsets', [PORTRAIT], { pitchDeg: 1.2, rollDeg: 1.2 }, 0, 0, '0.0°', true],
    [
      'subtracts the offset of its edge',
      [[-0.02094242, -0.999780683, 0]],
      bottomOffset,
      0,
      0,
      '0.0°',
      true,
    ],
    [
      'ignores the offset of another edge',
      [[-0.999780683, 0.02094242, 0]],
      bottomOffset,
      1,
      1.2,
      '1.2°',
      false,
    ],
    ['is level at a displayed 0.5°', [[0.009424638, -0.999955587, 0]], {}, 0, -0.54, '-0.5°', true],
    [
      'is not level at a displayed 0.6°',
      [[-0.009773688, -0.999952236, 0]],
      {},
      0,
      0.56,
      '0.6°',
      false,
    ],
    [
      'averages vectors, not angles',
      [
        [-0.68199836, -0.731353702, 0],
        [-0.7193398, -0.69465837, 0],
      ],
      {},
      0,
      44.5,
      '44.5°',
      false,
    ],
    [
      'averages exactly the last ten samples',
      [[-0.5, -0.866025404, 0], [-0.173648178, -0.984807753, 0], ...Array(9).fill(PORTRAIT)],
      {},
      0,
      0.9963,
      '1.0°',
      false,
    ],
  ])('%s', (_name, samples, offsets, edgeIndex, angleDeg, expectedText, isLevel) => {
    const reading = readSamples(samples, offsets);

    expect(reading).toEqual({
      pose: 'upright',
      edgeIndex,
      angleDeg: expect.closeTo(angleDeg, 4),
      isLevel,
    });
    expect(formatAngleDeg(reading.angleDeg)).toBe(expectedText);
  });

  test('recovers any tilt on any edge', () => {
    const edgeIndexes = fc.constantFrom(0 as const, 1 as const, 2 as const, 3 as const);
    fc.assert(
      fc.property(
        edgeIndexes,
        fc.double({ min: -44, max: 44, noNaN: true }),
        (support, rollDeg) => {
          const gravity = computeGravity({ support, pitchDeg: 0, rollDeg });

          expect(computeLevelReading([gravity], ZERO_OFFSETS)).toMatchObject({
            edgeIndex: support,
            angleDeg: expect.closeTo(rollDeg, 6),
          });
        },
      ),
    );
  });
});

test.each([
  [undefined, 44, 'flat'],
  [undefined, 46, 'upright'],
  ['flat', 49, 'flat'],
  ['flat', 51, 'upright'],
  ['upright', 41, 'upright'],
  ['upright', 39, 'flat'],
])('after the pose %s, an inclination of %d° is %s', (previousPose, angleDeg, expectedPose) => {
  expect(readSamples([tiltFromFlat(angleDeg)], {}, { previousPose }).pose).toBe(expectedPose);
});

test.each([
  ['no samples', []],
  ['a zero vector', [[0, 0, 0]]],
  ['a non-finite vector', [[NaN, Infinity, -1]]],
  ['vectors that cancel', [PORTRAIT, [0, 1, 0]]],
])('gives no reading for %s', (_name, samples) => {
  expect(readSamples(samples)).toEqual({ error: 'no_reading' });
});

test('discards an invalid sample among valid ones', () => {
  expect(readSamples([TABLE, [NaN, 0, 0], [0, 0, 0]]).angleDeg).toBeCloseTo(1.2);
});

test('is level exactly when the displayed magnitude is at most 0.5°', () => {
  fc.assert(
    fc.property(fc.double({ min: -1, max: 1, noNaN: true }), (pitchDeg) => {
      const { angleDeg, isLevel } = readSamples([tiltFromFlat(pitchDeg)]);

      expect(isLevel).toBe(parseFloat(formatAngleDeg(angleDeg)) <= 0.5);
    }),
  );
});
