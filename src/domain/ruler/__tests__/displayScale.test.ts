import { getApplePixelDensity } from '@/domain/ruler/applePixelDensity';
import { computeRulerScale, computeScreenLengthMm } from '@/domain/ruler/displayScale';
import { DISPLAY_PRESETS } from '@dev/simulation/displayPresets';

const { android, iPhone, zoomedIPhone } = DISPLAY_PRESETS;

test('spans 50 mm over 1,006 px at a nominal 560 dpi and a physical 511.277 dpi', () => {
  const { mmPerPoint } = computeRulerScale(android, null);

  expect(Math.round((50 / mmPerPoint) * android.pixelsPerPoint)).toBe(1006);
});

test.each([
  ['4.031 dpi', 4.031, 4.031],
  ['twice the nominal density', 1120, 1120],
  ['axes that differ by 10%', 460, 511],
  ['zero', 0, 0],
  ['NaN', NaN, NaN],
])('ignores firmware that reports %s', (_name, xDpi, yDpi) => {
  expect(computeRulerScale({ ...android, xDpi, yDpi }, null)).toMatchObject({
    source: 'assumed',
    mmPerPoint: expect.closeTo(25.4 / 160, 6),
  });
});

test('scales an iPhone mini by its native pixels per point', () => {
  const mini = { ...iPhone, modelId: 'iPhone13,1', pixelsPerPoint: 2.88 };

  expect(computeRulerScale(mini, null).mmPerPoint).toBeCloseTo(0.15368, 5);
});

test.each([
  ['iPhone12,8', 326, true],
  ['iPhone10,2', 401, true],
  ['iPhone14,3', 458, true],
  ['iPhone15,3', 460, true],
  ['iPad14,1', 326, true],
  ['iPad13,4', 264, true],
  ['iPhone25,1', 460, false],
  ['iPad25,1', 264, false],
  [null, 460, false],
])('gives %s a density of %d ppi', (modelId, ppi, isKnown) => {
  expect(getApplePixelDensity(modelId)).toEqual({ ppi, isKnown });
});

test('a calibration makes the card read 85.6 mm', () => {
  const screenLengthMm = computeScreenLengthMm(computeRulerScale(iPhone, null), 500);

  expect(500 * computeRulerScale(iPhone, screenLengthMm).mmPerPoint).toBeCloseTo(85.6, 6);
});

test('a calibrated span keeps its length when the pixel ratio changes from 3 to 3.75', () => {
  const spanPixels = (50 / computeRulerScale(iPhone, 145).mmPerPoint) * 3;

  expect((spanPixels / 3.75) * computeRulerScale(zoomedIPhone, 145).mmPerPoint).toBeCloseTo(50, 6);
});
