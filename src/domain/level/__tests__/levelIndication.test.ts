import * as fc from 'fast-check';
import { formatSlope } from '@/domain/level/describeLevel';
import { computeIndication, describeAdjustment } from '@/domain/level/levelIndication';
import {
  computeLevelReading,
  createFlatReading,
  createUprightReading,
  ZERO_OFFSETS,
  type LevelReading,
} from '@/domain/level/levelReading';
import { formatAngleDeg } from '@/domain/units/formatting';

test.each([
  ['bottom', -0.026177, -0.999657],
  ['left', -0.999657, 0.026177],
  ['top', 0.026177, 0.999657],
  ['right', 0.999657, -0.026177],
])('asks to lower a right end that is 1.5° high, on the %s edge', (_edgeName, x, y) => {
  const reading = computeLevelReading([{ x, y, z: 0 }], ZERO_OFFSETS) as LevelReading;

  expect(describeAdjustment(reading)).toBe('Lower the right side');
});

test.each([
  [2, 0.3, 'Lower the top edge'],
  [-2, 0, 'Lower the bottom edge'],
  [0.3, -2, 'Lower the left side'],
  [-1, 1, 'Lower the bottom right corner'],
  [0.2, 0.2, 'It’s level'],
])('at pitch %d° and roll %d° says "%s"', (pitchDeg, rollDeg, expectedText) => {
  expect(describeAdjustment(createFlatReading(pitchDeg, rollDeg))).toBe(expectedText);
});

test('shows 1.146° as 1.1° and 2.0%', () => {
  expect([formatAngleDeg(1.146), formatSlope(1.146)]).toEqual(['1.1°', '2.0%']);
});

test('bounds the slope of a vertical surface', () => {
  expect(formatSlope(-90)).toBe('Over 950%');
});

test('rotates the horizon against the phone', () => {
  expect(computeIndication(createUprightReading(1, -3)).horizonRotationDeg).toBe(87);
});

test('floats the bubble towards a high top right corner', () => {
  const { x, y } = computeIndication(createFlatReading(1, 1)).bubbleOffset;

  expect([Math.sign(x), Math.sign(y)]).toEqual([1, -1]);
});

test('keeps the bubble inside its vial', () => {
  const angles = fc.double({ min: -180, max: 180, noNaN: true });
  fc.assert(
    fc.property(angles, angles, (pitchDeg, rollDeg) => {
      const { x, y } = computeIndication(createFlatReading(pitchDeg, rollDeg)).bubbleOffset;

      expect(Math.hypot(x, y)).toBeLessThan(1);
    }),
  );
});
