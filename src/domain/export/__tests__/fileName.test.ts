import * as fc from 'fast-check';
import { createExportFileName } from '../fileName';

test.each([
  ['Living room', 'Living_room.pdf'],
  ['=1+1', '1_1.pdf'],
  ['<b>', 'b.pdf'],
  ['a,"b"', 'a_b.pdf'],
  ['../x', 'x.pdf'],
  ['Cafe\u0301-2', 'Café-2.pdf'],
  ['غرفة النوم', 'غرفة_النوم.pdf'],
  ['Sofa 🛋️', 'Sofa.pdf'],
  ['🛋️', 'measurement.pdf'],
])('%s is exported as %s', (name, expected) => {
  expect(createExportFileName(name, 'pdf')).toBe(expected);
});

test('a long name stops at 100 bytes, between two characters', () => {
  expect(createExportFileName('部'.repeat(60), 'csv')).toBe(`${'部'.repeat(33)}.csv`);
});

test('no name gives a separator, a dot or a control character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (name) => {
      expect(createExportFileName(name, 'csv')).toMatch(/^[^/\\.:%#?\s\p{C}]+\.csv$/u);
    }),
  );
});
