import * as fc from 'fast-check';
import { formatLengthMm } from '../formatting';
import { parseLengthInput } from '../parseLengthInput';

test.each([
  [`5'10"`, 'cm', 1778],
  ['5′ 10″', 'in', 1778],
  ['5’10”', 'in', 1778],
  ["5'10''", 'in', 1778],
  ["5'10", 'cm', 1778],
  ['5 Feet and 10 Inches', 'cm', 1778],
  ['5 ft., 10 in.', 'cm', 1778],
  [`5'-10-1/2"`, 'in', 1790.7],
  ['5 ft 10 1/2 in', 'in', 1790.7],
  ['3′ 3 3/8″', 'in', 1000.125],
  ['70½', 'in', 1790.7],
  ['3/8"', 'in', 9.525],
  ['5.10 ft', 'in', 1554.48],
  ['1,25 m', 'cm', 1250],
  ['1.250 m', 'cm', 1250],
  ['0,250 m', 'cm', 250],
  ['.5m', 'in', 500],
  ['1 250 mm', 'cm', 1250],
  ['1\u202F250\u00A0mm', 'cm', 1250],
  ['1.250,5 mm', 'cm', 1250.5],
  ['1,250.5 mm', 'cm', 1250.5],
  ['1 m 25 cm', 'cm', 1250],
  ['1m25', 'cm', 1250],
  ['250', 'cm', 2500],
  ['\u200E250\n', 'cm', 2500],
  ['２５０ｃｍ', 'm', 2500],
  ['٢٫٥', 'm', 2500],
  ['100 m', 'cm', 100_000],
] as const)('reads %j in a %s field as %d mm', (text, fieldUnit, lengthMm) => {
  expect(parseLengthInput(text, fieldUnit)).toEqual({ lengthMm });
});

test.each([
  ['5 10', 'malformed'],
  ['1e3', 'malformed'],
  ['1.2.3', 'malformed'],
  ['1.5 m 20 cm', 'malformed'],
  ['m', 'malformed'],
  [`5' 14"`, 'inch_overflow'],
  [`5' 12"`, 'inch_overflow'],
  ['1 m 250 cm', 'metric_overflow'],
  ['101/2 in', 'improper_fraction'],
  ['1/0', 'improper_fraction'],
  ['2 m²', 'superscript'],
  ['3 yd', 'unknown_unit'],
  ['1m5', 'missing_unit'],
  ['1 m 3 in', 'unit_order'],
  [`10" 5'`, 'unit_order'],
  ['1'.repeat(101), 'too_long'],
])('refuses %j as %s', (text, cause) => {
  expect(parseLengthInput(text, 'in')).toEqual({ error: 'invalid', cause });
});

test.each(['1,250', '1,250 mm', '1.250 mm'])('finds %j ambiguous', (text) => {
  expect(parseLengthInput(text, 'cm')).toMatchObject({ error: 'ambiguous' });
});

test('offers the decimal and the grouped reading of an ambiguous number', () => {
  expect(parseLengthInput('1,250', 'cm')).toEqual({
    error: 'ambiguous',
    readings: [
      { text: '1.25 cm', lengthMm: 12.5 },
      { text: '1250 cm', lengthMm: 12_500 },
    ],
  });
});

test('does not offer a reading that is out of range', () => {
  expect(parseLengthInput('1,250 m', 'cm')).toMatchObject({ readings: [{ lengthMm: 1250 }] });
});

test.each(['-2 m', '−2 m', '0', '250 m', '100.001 m'])('finds %j out of range', (text) => {
  expect(parseLengthInput(text, 'cm')).toEqual({ error: 'out_of_range' });
});

test('accepts 0 when allowsZero is set', () => {
  expect(parseLengthInput('0', 'cm', { allowsZero: true })).toEqual({ lengthMm: 0 });
});

test('finds whitespace empty', () => {
  expect(parseLengthInput('  ', 'cm')).toEqual({ error: 'empty' });
});

test('reads every formatted length back to the same text', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 2, max: 99_990, noNaN: true }),
      fc.constantFrom('metric', 'imperial'),
      (lengthMm, unit) => {
        const format = { unit, precision: 3 } as const;
        const text = formatLengthMm(lengthMm, format);
        const result = parseLengthInput(text, 'mm');
        expect('lengthMm' in result && formatLengthMm(result.lengthMm, format)).toBe(text);
      },
    ),
  );
});

test('returns an error or a length in range for any text', () => {
  const fragment = fc.constantFrom(...`0159 .,/-+'"½m`, 'cm', 'ft', 'in');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'binary' })), (text) => {
      const result = parseLengthInput(text, 'cm');
      expect('error' in result || (result.lengthMm > 0 && result.lengthMm <= 100_000)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
