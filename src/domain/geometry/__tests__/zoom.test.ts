import * as fc from 'fast-check';
import {
  applyDoubleTap,
  applyPan,
  applyPinch,
  INITIAL_ZOOM,
  MAX_PICTURE_SCALE,
} from '@/domain/geometry/zoom';

const SIZE = { width: 400, height: 300 };
const CENTER = { x: 200, y: 150 };

test('a pinch keeps the content under the fingers in position', () => {
  expect(applyPinch(INITIAL_ZOOM, 2, { x: 300, y: 100 }, SIZE, MAX_PICTURE_SCALE)).toEqual({
    x: -100,
    y: 50,
    scale: 2,
  });
});

test('a pinch stops at five times the size', () => {
  expect(applyPinch(INITIAL_ZOOM, 40, CENTER, SIZE, MAX_PICTURE_SCALE).scale).toBe(5);
});

test('a drag stops at the edge of the picture', () => {
  expect(applyPan({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, SIZE)).toEqual({
    x: 200,
    y: -150,
    scale: 2,
  });
});

test('a double tap zooms in', () => {
  expect(applyDoubleTap(INITIAL_ZOOM, CENTER, SIZE)).toEqual({ x: 0, y: 0, scale: 2.5 });
});

test('a double tap on a zoomed picture zooms out', () => {
  expect(applyDoubleTap({ x: 20, y: 10, scale: 1.2 }, CENTER, SIZE)).toEqual(INITIAL_ZOOM);
});

test('the picture covers its frame after any sequence of pinches', () => {
  const pinch = fc.record({
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
    x: fc.integer({ min: 0, max: SIZE.width }),
    y: fc.integer({ min: 0, max: SIZE.height }),
  });
  fc.assert(
    fc.property(fc.array(pinch), (pinches) => {
      const { x, y, scale } = pinches.reduce(
        (zoom, { factor, ...focalPoint }) =>
          applyPinch(zoom, factor, focalPoint, SIZE, MAX_PICTURE_SCALE),
        INITIAL_ZOOM,
      );

      expect(Math.abs(x)).toBeLessThanOrEqual((scale - 1) * CENTER.x + 1e-9);
      expect(Math.abs(y)).toBeLessThanOrEqual((scale - 1) * CENTER.y + 1e-9);
    }),
  );
});
