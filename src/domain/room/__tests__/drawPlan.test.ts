import * as fc from 'fast-check';
import { getSignedArea } from '@/domain/geometry/floorPoint';
import { rotateFloorPoint } from '@/domain/geometry/floorVector';
import { applyPan, applyPinch, INITIAL_ZOOM } from '@/domain/geometry/zoom';
import { createRoomPlan } from '@/domain/room/createRoom';
import { drawPlan, drawPlanToFit } from '@/domain/room/drawing/drawPlan';
import { createSegmentBox, doBoxesOverlap } from '@/domain/room/drawing/orientedBox';
import type { PlanDrawing } from '@/domain/room/drawing/planDrawing';
import { findPlanTarget } from '@/domain/room/drawing/planTarget';
import { getPlanViewport, MAX_ZOOM, toPlanPoint } from '@/domain/room/drawing/planViewport';
import { getWallPoint } from '@/domain/room/walls';
import { createStarOutline, LIVING_ROOM_PLAN, OUTLINES } from '@dev/testing/sampleRooms';

const SIZE = { width: 264, height: 240 };
const METRIC = {
  annotation: { format: { unit: 'metric', precision: 2 }, medium: 'screen' },
} as const;
const LIVING_ROOM_DRAWING = drawPlanToFit(LIVING_ROOM_PLAN, SIZE, METRIC);

const drawings = fc
  .tuple(
    fc.array(fc.integer({ min: 500, max: 9000 }), { minLength: 3, maxLength: 50, size: 'max' }),
    fc.constantFrom('metric', 'imperial'),
  )
  .map(([radiiMm, unit]) =>
    drawPlanToFit(createRoomPlan(createStarOutline(radiiMm), 2400), SIZE, {
      annotation: { format: { unit, precision: 2 }, medium: 'screen' },
    }),
  );

function countLengthLabels({ labels }: PlanDrawing) {
  return labels.filter(({ role }) => role === 'length').length;
}

test.each([
  [{ x: 0, z: 0 }, true],
  [{ x: 40, z: -40 }, false],
])('a small box at %p overlaps a diagonal line: %p', (center, expected) => {
  const box = { center, direction: { x: 1, z: 0 }, widthMm: 20, heightMm: 20 };

  expect(doBoxesOverlap(box, createSegmentBox({ x: -50, z: -50 }, { x: 50, z: 50 }), 0)).toBe(
    expected,
  );
});

test('labels never overlap each other or a wall', () => {
  fc.assert(
    fc.property(drawings, ({ labels, walls }) => {
      const boxes = labels.map(({ box }) => box);
      const wallBoxes = walls.map(({ start, end }) => createSegmentBox(start, end));
      const overlappingBoxes = boxes.filter((box, index) =>
        [...boxes.slice(0, index), ...wallBoxes].some((other) =>
          doBoxesOverlap(box, other, -0.001),
        ),
      );

      expect(overlappingBoxes).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

test('a fitted drawing stays inside its canvas', () => {
  fc.assert(
    fc.property(drawings, ({ bounds, mmPerPoint }) => {
      expect(bounds.widthMm / mmPerPoint).toBeLessThanOrEqual(SIZE.width + 0.001);
      expect(bounds.heightMm / mmPerPoint).toBeLessThanOrEqual(SIZE.height + 0.001);
    }),
    { numRuns: 25 },
  );
});

test('the longest wall is horizontal and on top, at any heading', () => {
  fc.assert(
    fc.property(fc.double({ min: -4, max: 4, noNaN: true }), (headingRad) => {
      const corners = OUTLINES.lShape.map((corner) => rotateFloorPoint(corner, headingRad));
      const [{ start, end }] = drawPlan(createRoomPlan(corners, null), 20, METRIC).walls;

      expect(start.z).toBeCloseTo(-2000);
      expect(end.z).toBeCloseTo(-2000);
    }),
  );
});

test('a room that was walked anticlockwise is not mirrored', () => {
  const { walls } = drawPlan(createRoomPlan([...OUTLINES.lShape].reverse(), null), 20, METRIC);

  expect(getSignedArea(walls.map(({ start }) => start))).toBeCloseTo(-17_000_000);
});

test.each(['triangle', 'lShape', 'corridor'] as const)(
  'every wall of the %s is labelled on a small phone',
  (name) => {
    expect(
      countLengthLabels(drawPlanToFit(createRoomPlan(OUTLINES[name], null), SIZE, METRIC)),
    ).toBe(OUTLINES[name].length);
  },
);

test.each([240, 264, 300, 334])(
  'the furnished L shape has all six labels on a canvas %d wide',
  (width) => {
    expect(countLengthLabels(drawPlanToFit(LIVING_ROOM_PLAN, { width, height: 226 }, METRIC))).toBe(
      6,
    );
  },
);

test('zooming in labels all 28 walls of a large plan', () => {
  const plan = createRoomPlan(OUTLINES.openPlan, null);

  expect(
    countLengthLabels(drawPlan(plan, drawPlanToFit(plan, SIZE, METRIC).mmPerPoint / 4, METRIC)),
  ).toBe(28);
});

test('both walls at an inward corner get a dimension line', () => {
  const dimensionLines = drawPlan(LIVING_ROOM_PLAN, 19, METRIC).shapes.filter(
    ({ role }) => role === 'dimension',
  );

  // One line and two ticks for each of the six walls.
  expect(dimensionLines).toHaveLength(18);
});

describe('a tap', () => {
  const { walls, labels } = LIVING_ROOM_DRAWING;
  const findTarget = (point) =>
    findPlanTarget(LIVING_ROOM_DRAWING, LIVING_ROOM_PLAN.openings, point);

  test('on a label selects its wall', () => {
    expect(findTarget(labels.find(({ text }) => text === '4.00 m')!.box.center)).toEqual({
      wallIndex: 5,
    });
  });

  test('beside a wall selects that wall', () => {
    expect(findTarget(getWallPoint(walls[1], 1200, -200))).toEqual({ wallIndex: 1 });
  });

  test('on a window selects that window', () => {
    expect(findTarget(getWallPoint(walls[0], 3500))).toEqual({
      opening: LIVING_ROOM_PLAN.openings[2],
    });
  });

  test('in the middle of the floor selects nothing', () => {
    expect(findTarget({ x: -1000, z: -500 })).toBeNull();
  });
});

describe('pan and zoom', () => {
  test('zooming keeps the position under the fingers in place', () => {
    const focus = { x: 40, y: 200 };
    const getFocusedPoint = (panZoom) =>
      toPlanPoint(focus, getPlanViewport(LIVING_ROOM_DRAWING, panZoom), SIZE);

    const zoomed = [2, 1.5].reduce(
      (zoom, factor) => applyPinch(zoom, factor, focus, SIZE, MAX_ZOOM),
      INITIAL_ZOOM,
    );

    expect(getFocusedPoint(zoomed).x).toBeCloseTo(getFocusedPoint(INITIAL_ZOOM).x);
    expect(getFocusedPoint(zoomed).z).toBeCloseTo(getFocusedPoint(INITIAL_ZOOM).z);
  });

  test('the plan cannot be dragged out of view', () => {
    expect(applyPan({ x: 0, y: 0, scale: 2 }, { x: 5000, y: -5000 }, SIZE)).toMatchObject({
      x: 132,
      y: -120,
    });
  });

  test('zooming fully out centres the plan again', () => {
    const panZoom = applyPinch({ x: 100, y: 80, scale: 2 }, 0.1, { x: 0, y: 0 }, SIZE, MAX_ZOOM);

    expect(getPlanViewport(LIVING_ROOM_DRAWING, panZoom)).toEqual(
      getPlanViewport(LIVING_ROOM_DRAWING),
    );
  });
});
