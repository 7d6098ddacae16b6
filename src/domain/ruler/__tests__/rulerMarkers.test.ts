import * as fc from 'fast-check';
import { findNearestMarker, getSteppedPositionMm, moveMarker } from '@/domain/ruler/rulerMarkers';

const MARKERS = { start: 10, end: 60.3 };

test('keeps the markers ordered and within the range', () => {
  const markerIds = fc.constantFrom('start' as const, 'end' as const);
  fc.assert(
    fc.property(markerIds, fc.double({ noNaN: true }), (markerId, positionMm) => {
      const { start, end } = moveMarker(MARKERS, markerId, positionMm, 100);

      expect(0 <= start && start <= end && end <= 100).toBe(true);
    }),
  );
});

test.each([
  [29, 'start'],
  [31, 'end'],
])('a touch at %d mm beside two coincident markers selects the %s', (positionMm, expectedId) => {
  expect(findNearestMarker({ start: 30, end: 30 }, positionMm)).toBe(expectedId);
});

test('a metric step lands on the next whole millimetre of the span', () => {
  expect(getSteppedPositionMm(MARKERS, 'end', 1, 'metric')).toBeCloseTo(61);
});

test('an imperial step lands on the next sixteenth of the span', () => {
  expect(getSteppedPositionMm({ start: 0, end: 25.6 }, 'end', -1, 'imperial')).toBeCloseTo(23.8125);
});

test('the start marker lengthens the span by moving towards zero', () => {
  expect(getSteppedPositionMm(MARKERS, 'start', 1, 'metric')).toBeCloseTo(9.3);
});
