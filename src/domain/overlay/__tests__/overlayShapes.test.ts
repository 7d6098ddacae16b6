import * as fc from 'fast-check';
import { buildOverlayShapes } from '../overlayShapes';
import { doRectsOverlap, isInsideRect } from '../screenGeometry';

const METRIC = { unit: 'metric', precision: 2 } as const;
const BOUNDS = { x: 8, y: 150, width: 374, height: 450 };

const screenPoint = fc.record({
  x: fc.integer({ min: -200, max: 600 }),
  y: fc.integer({ min: -200, max: 1000 }),
});
const chainPoints = fc.array(screenPoint, { minLength: 2, maxLength: 50 });

function createOverlay(points) {
  const segments = points.slice(1).map((end, index) => ({
    start: points[index],
    end,
    style: 'placed',
    label: { kind: 'length', lengthMm: 1000 },
  }));
  return { width: 390, height: 844, points, segments, polygons: [] };
}

test('labels never overlap each other', () => {
  fc.assert(
    fc.property(chainPoints, (points) => {
      const { labels } = buildOverlayShapes(createOverlay(points), METRIC, BOUNDS);
      return labels.every((label, index) =>
        labels.slice(index + 1).every((other) => !doRectsOverlap(label, other, 0)),
      );
    }),
  );
});

test('labels stay inside their bounds', () => {
  fc.assert(
    fc.property(chainPoints, (points) =>
      buildOverlayShapes(createOverlay(points), METRIC, BOUNDS).labels.every(
        ({ x, y, width, height }) =>
          isInsideRect({ x, y }, BOUNDS) &&
          isInsideRect({ x: x + width - 1e-6, y: y + height - 1e-6 }, BOUNDS),
      ),
    ),
  );
});

test('a segment whose midpoint is off screen is labelled on its visible part', () => {
  const overlay = createOverlay([
    { x: 300, y: 400 },
    { x: -3000, y: 400 },
  ]);

  const [label] = buildOverlayShapes(overlay, METRIC, BOUNDS).labels;

  expect(label.x + label.width / 2).toBeCloseTo(154);
});

test('labels follow a change of unit', () => {
  const overlay = createOverlay([
    { x: 50, y: 400 },
    { x: 350, y: 400 },
  ]);
  buildOverlayShapes(overlay, METRIC, BOUNDS);

  expect(buildOverlayShapes(overlay, { ...METRIC, unit: 'imperial' }, BOUNDS).labels[0].text).toBe(
    '3′ 3 3/8″',
  );
});
