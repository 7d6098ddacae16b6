import * as fc from 'fast-check';
import { describeTvFit } from '../tvFit';
import {
  getRelaxedDiagonalIn,
  getTvSize,
  getViewingAngleDeg,
  listRetailDiagonalsIn,
  recommendTvSize,
} from '../tvSize';

test.each([
  [3000, 4000, 99, false, 2191.72536, 1232.845515],
  [2540, 4000, 84, false, 1859.64576, 1046.05074],
  [2500, 4000, 83, false, 1837.50712, 1033.597755],
  [3000, 1500, 60, true, 1328.3184, 747.1791],
  [3000, 1549.7048, 63, true, 1394.73432, 784.538055],
])(
  'from %d mm on a %d mm wall, recommends %d inches',
  (viewingDistanceMm, wallWidthMm, diagonalIn, isCapped, widthMm, heightMm) => {
    expect(recommendTvSize({ viewingDistanceMm, wallWidthMm })).toEqual({
      diagonalIn,
      isCapped,
      widthMm: expect.closeTo(widthMm, 6),
      heightMm: expect.closeTo(heightMm, 6),
    });
  },
);

test.each([
  [3000, 20],
  [0, 3000],
  [-3000, 3000],
  [NaN, 3000],
  [3000, Infinity],
])('recommends nothing from %d mm on a %d mm wall', (viewingDistanceMm, wallWidthMm) => {
  expect(recommendTvSize({ viewingDistanceMm, wallWidthMm })).toEqual({ error: 'out_of_range' });
});

test('never recommends a TV wider than 90% of the wall', () => {
  const lengthsMm = fc.double({ min: 100, max: 100_000, noNaN: true });
  fc.assert(
    fc.property(lengthsMm, lengthsMm, (viewingDistanceMm, wallWidthMm) => {
      const result = recommendTvSize({ viewingDistanceMm, wallWidthMm });
      expect('widthMm' in result && result.widthMm).toBeLessThanOrEqual(0.9 * wallWidthMm + 1e-6);
    }),
  );
});

test('the recommended 99 inches fill 40° at 3 m', () => {
  expect(getViewingAngleDeg(getTvSize(99).widthMm, 3000)).toBeCloseTo(40.1, 1);
});

test('73 inches fill 30° at 3 m', () => {
  expect(getRelaxedDiagonalIn(3000)).toBe(73);
});

test('lists the retail sizes around a diagonal', () => {
  expect(listRetailDiagonalsIn(66)).toEqual([55, 65, 75]);
});

describe('the fit on a 2.6 m wall', () => {
  const format = { unit: 'metric', precision: 2 } as const;

  test.each([
    [65, null, true, 'Fits with 58.0 cm on each side'],
    [65, { leftMm: 200, rightMm: 961 }, true, 'Fits with 20.0 cm left, 96.1 cm right'],
    [65, { leftMm: -50, rightMm: 1211 }, false, '5.0 cm past the left end of the wall'],
    [65, { leftMm: 1211, rightMm: -50 }, false, '5.0 cm past the right end of the wall'],
    [106, null, false, 'Tight fit: over 90% of the wall’s width'],
    [120, null, false, '5.7 cm wider than the wall'],
  ])('of %d inches with the clearances %j', (diagonalIn, clearances, isAcceptable, message) => {
    expect(describeTvFit(getTvSize(diagonalIn), 2600, clearances, format)).toEqual({
      isAcceptable,
      message,
    });
  });
});
