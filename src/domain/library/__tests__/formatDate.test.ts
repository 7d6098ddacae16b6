import { formatDay } from '@/domain/library/formatDate';

const NOW_MS = new Date(2027, 2, 1, 0, 5).getTime();

test('the start of the current day is Today', () => {
  expect(formatDay(new Date(2027, 2, 1, 0, 0).getTime(), NOW_MS)).toBe('Today');
});

test('ten minutes ago is Yesterday when midnight has passed', () => {
  expect(formatDay(new Date(2027, 1, 28, 23, 55).getTime(), NOW_MS)).toBe('Yesterday');
});

test('a date in the current year has no year', () => {
  const text = formatDay(new Date(2027, 0, 13).getTime(), NOW_MS);

  expect(text).toContain('13');
  expect(text).not.toContain('2027');
});

test('a date in another year has its year', () => {
  expect(formatDay(new Date(2026, 2, 1).getTime(), NOW_MS)).toContain('2026');
});
