import { buildProject } from '@dev/testing/records';
import {
  countCharacters,
  validateMeasurementName,
  validateNote,
  validateProjectName,
} from '../textRules';

test.each([
  ['👨‍👩‍👧‍👦', 7],
  ['e\u0301', 1],
  ['  Desk  ', 4],
])('%s counts as %d characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each(['', '   ', '\u200b\u200d'])('the invisible name %j is refused', (name) => {
  expect(validateMeasurementName(name)).toBe('Enter a name');
});

test.each([
  [60, null],
  [61, 'Use 60 characters or fewer'],
])('a name of %d characters gives %s', (length, expectedMessage) => {
  expect(validateMeasurementName('📏'.repeat(length))).toBe(expectedMessage);
});

test.each([
  [500, null],
  [501, 'Use 500 characters or fewer'],
])('a note of %d characters gives %s', (length, expectedMessage) => {
  expect(validateNote('a'.repeat(length))).toBe(expectedMessage);
});

test.each(['new FLAT', ' New   flat ', 'New\u200b ﬂat'])(
  'the project name %j duplicates “New flat”',
  (name) => {
    expect(validateProjectName(name, [buildProject({ name: 'New flat' })])).toMatch(/already have/);
  },
);

test('project names that differ in an accent are distinct', () => {
  expect(validateProjectName('Café', [buildProject({ name: 'Cafe' })])).toBeNull();
});

test('“No project” is reserved', () => {
  expect(validateProjectName('no  project', [])).toMatch(/reserved/);
});
