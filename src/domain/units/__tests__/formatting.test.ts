import * as fc from 'fast-check';
import {
  formatAngleDeg,
  formatAreaMm2,
  formatLengthMm,
  formatUncertaintyMm,
  formatUncertaintyMm2,
  hasRoundingMismatch,
} from '../formatting';

const PRECISIONS = [0, 1, 2, 3] as const;
const METRIC = { unit: 'metric', precision: 2 } as const;
const IMPERIAL = { unit: 'imperial', precision: 2 } as const;

describe('formatLengthMm', () => {
  test.each([
    [0, ['0 cm', '0.0 cm', '0.0 cm', '0.0 cm']],
    [85.6, ['9 cm', '8.6 cm', '8.6 cm', '8.6 cm']],
    [994.9, ['99 cm', '99.5 cm', '99.5 cm', '99.5 cm']],
    [999.4, ['1 m', '99.9 cm', '99.9 cm', '99.9 cm']],
    [999.6, ['1 m', '1.0 m', '1.00 m', '1.000 m']],
    [1000, ['1 m', '1.0 m', '1.00 m', '1.000 m']],
    [1005, ['1 m', '1.0 m', '1.01 m', '1.005 m']],
    [2500, ['3 m', '2.5 m', '2.50 m', '2.500 m']],
    [10000, ['10 m', '10.0 m', '10.00 m', '10.000 m']],
  ])('formats %d mm in metric at each precision', (lengthMm, expectedTexts) => {
    expect(
      PRECISIONS.map((precision) => formatLengthMm(lengthMm, { unit: 'metric', precision })),
    ).toEqual(expectedTexts);
  });

  test.each([
    [0, '0″'],
    [0.79, '0″'],
    [0.79375, '1/16″'],
    [12.7, '1/2″'],
    [85.6, '3 3/8″'],
    [304.292, '1′ 0″'],
    [306.3875, '1′ 0 1/16″'],
    [1000, '3′ 3 3/8″'],
    [1778, '5′ 10″'],
  ])('formats %d mm in imperial as %s', (lengthMm, expectedText) => {
    expect(formatLengthMm(lengthMm, IMPERIAL)).toBe(expectedText);
  });

  test('rounds every half sixteenth up', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 60_000 }), (sixteenthCount) => {
        const tieMm = ((2 * sixteenthCount + 1) * 79_375) / 100_000;
        expect(formatLengthMm(tieMm, IMPERIAL)).toBe(formatLengthMm(tieMm + 0.5, IMPERIAL));
      }),
    );
  });

  test('shows a metric length within half a millimetre at precision 3', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 100_000, noNaN: true }), (lengthMm) => {
        const [amount, symbol] = formatLengthMm(lengthMm, { unit: 'metric', precision: 3 }).split(
          ' ',
        );
        expect(Math.abs(Number(amount) * (symbol === 'm' ? 1000 : 10) - lengthMm)).toBeLessThan(
          0.5001,
        );
      }),
    );
  });
});

test.each([
  [6_000_000, 'metric', ['6 m²', '6.0 m²', '6.00 m²', '6.000 m²']],
  [6_000_000, 'imperial', ['65 ft²', '64.6 ft²', '64.58 ft²', '64.583 ft²']],
  [60_000, 'metric', ['600 cm²', '600 cm²', '600 cm²', '600 cm²']],
  [999_950, 'metric', ['1 m²', '1.0 m²', '1.00 m²', '1.000 m²']],
  [60_000, 'imperial', ['93 in²', '93 in²', '93 in²', '93 in²']],
  [92_580.46, 'imperial', ['1 ft²', '1.0 ft²', '1.00 ft²', '0.997 ft²']],
] as const)(
  'formatAreaMm2 formats %d mm² in %s at each precision',
  (areaMm2, unit, expectedTexts) => {
    expect(PRECISIONS.map((precision) => formatAreaMm2(areaMm2, { unit, precision }))).toEqual(
      expectedTexts,
    );
  },
);

test('formatAngleDeg never shows a negative zero', () => {
  expect(formatAngleDeg(-0.04)).toBe('0.0°');
});

test.each([
  [12.1, METRIC, '± 1.3 cm'],
  [61, METRIC, '± 7 cm'],
  [12, IMPERIAL, '± 1/2″'],
  [52, IMPERIAL, '± 2 1/4″'],
])('formatUncertaintyMm rounds %d mm up', (uncertaintyMm, format, expectedText) => {
  expect(formatUncertaintyMm(uncertaintyMm, format)).toBe(expectedText);
});

test.each([
  [103_400, 6e6, METRIC, '± 0.11 m²'],
  [40_000, 5e5, METRIC, '± 400 cm²'],
  [1_010, 6e4, METRIC, '± 11 cm²'],
  [103_400, 6e6, IMPERIAL, '± 1.2 ft²'],
  [1_010, 6e4, IMPERIAL, '± 2 in²'],
])(
  'formatUncertaintyMm2 rounds %d mm² up in the unit of %d mm²',
  (uncertaintyMm2, areaMm2, format, expectedText) => {
    expect(formatUncertaintyMm2(uncertaintyMm2, areaMm2, format)).toBe(expectedText);
  },
);

describe('hasRoundingMismatch', () => {
  test('is true when the displayed segments do not add up to the displayed total', () => {
    expect(hasRoundingMismatch([1004, 1004], 2008, METRIC)).toBe(true);
  });

  test('is false when they do', () => {
    expect(hasRoundingMismatch([600, 1000], 1600, METRIC)).toBe(false);
  });
});
