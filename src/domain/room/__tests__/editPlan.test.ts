import * as fc from 'fast-check';
import { rotateFloorPoint } from '@/domain/geometry/floorVector';
import { findOutlineError } from '@/domain/geometry/outlineChecks';
import { createRoomPlan, createRoomValues, replaceRoomPlan } from '@/domain/room/createRoom';
import {
  changeSquaring,
  changeWallLength,
  findCeilingProblem,
  type PlanEdit,
} from '@/domain/room/editPlan';
import { findOpeningProblem } from '@/domain/room/openings';
import { rescaleOutline } from '@/domain/room/resizeOutline';
import { getWallLengthsMm } from '@/domain/room/walls';
import { buildOpening, LIVING_ROOM_PLAN, OUTLINES, parseCorners } from '@dev/testing/sampleRooms';

const RECTANGLE_PLAN = createRoomPlan(OUTLINES.rectangle, 2400);

function unwrapPlan(edit: PlanEdit) {
  if ('problem' in edit) throw new Error(`The edit was refused: ${edit.problem}`);
  return edit.plan;
}

describe('rescaling the whole plan', () => {
  test('4 m to 4.2 m makes 4 × 3 m into 4.2 × 3.15 m', () => {
    const plan = unwrapPlan(changeWallLength(RECTANGLE_PLAN, 0, 4200, 'wholePlan'));

    expect(getWallLengthsMm(plan.corners)).toEqual([4200, 3150, 4200, 3150]);
    expect(plan.floorAreaMm2).toBeCloseTo(13_230_000, 6);
  });

  test('keeps the first corner in place', () => {
    const corners = parseCorners('700,-300 4700,-300 4700,2700');

    expect(rescaleOutline(corners, 1, 3300)[0]).toEqual({ x: 700, z: -300 });
  });

  test('keeps the ceiling and the sizes of openings', () => {
    const plan = unwrapPlan(changeWallLength(LIVING_ROOM_PLAN, 0, 5500, 'wholePlan'));

    expect(plan).toMatchObject({ ceilingMm: 2400, openings: LIVING_ROOM_PLAN.openings });
  });

  test('refuses a length that makes another wall longer than 100 m', () => {
    expect(changeWallLength(RECTANGLE_PLAN, 1, 90_000, 'wholePlan')).toEqual({
      problem: 'Wall 1 would be too long. Check the unit',
    });
  });

  test('throws for a wall that does not exist', () => {
    expect(() => rescaleOutline(OUTLINES.rectangle, 4, 1000)).toThrow(
      'wallIndex 4 is out of range for cornerCount 4',
    );
  });
});

describe('changing only one wall', () => {
  test('4 m to 4.2 m makes 4 × 3 m into a closed 12.60 m²', () => {
    const plan = unwrapPlan(changeWallLength(RECTANGLE_PLAN, 0, 4200, 'singleWall'));

    expect(getWallLengthsMm(plan.corners)).toEqual([4200, 3000, 4200, 3000]);
    expect(plan.floorAreaMm2).toBe(12_600_000);
  });

  test('passes over a parallel wall that is too short to take up the difference', () => {
    const plan = unwrapPlan(
      changeWallLength(createRoomPlan(OUTLINES.lShape, null), 0, 2500, 'singleWall'),
    );

    expect(getWallLengthsMm(plan.corners)).toEqual([2500, 2500, 2000, 1500, 500, 4000]);
  });

  test('moves one corner of a triangle', () => {
    const plan = unwrapPlan(
      changeWallLength(
        createRoomPlan(parseCorners('0,0 3000,0 0,3000'), null),
        0,
        4000,
        'singleWall',
      ),
    );

    expect(getWallLengthsMm(plan.corners)).toEqual([4000, 5000, 3000]);
  });

  test('refuses a length that no wall can take up', () => {
    expect(changeWallLength(createRoomPlan(OUTLINES.lShape, null), 0, 1000, 'singleWall')).toEqual({
      problem: 'At that length, the other walls would cross',
    });
  });

  test('gives the typed length, changes at most one other wall and never crosses', () => {
    const original = createRoomPlan(OUTLINES.openPlan, null);
    const originalLengthsMm = getWallLengthsMm(original.corners);
    fc.assert(
      fc.property(fc.nat(27), fc.integer({ min: 100, max: 6000 }), (wallIndex, lengthMm) => {
        const edit = changeWallLength(original, wallIndex, lengthMm, 'singleWall');
        fc.pre('plan' in edit);
        const { corners } = unwrapPlan(edit);
        const lengthsMm = getWallLengthsMm(corners);

        expect(lengthsMm[wallIndex]).toBe(lengthMm);
        expect(
          lengthsMm.filter((value, index) => value !== originalLengthsMm[index]).length,
        ).toBeLessThanOrEqual(2);
        expect(findOutlineError(corners, { isClosed: true })).toBeNull();
      }),
    );
  });
});

test('a typed length is stored exactly, at any heading', () => {
  const modes = fc.constantFrom('wholePlan', 'singleWall');
  fc.assert(
    fc.property(fc.double({ min: -4, max: 4, noNaN: true }), modes, (headingRad, mode) => {
      const corners = OUTLINES.lShape.map((corner) => rotateFloorPoint(corner, headingRad));
      const plan = unwrapPlan(changeWallLength(createRoomPlan(corners, null), 0, 5105, mode));

      expect(createRoomValues('room', plan).valuesMm[0]).toBe(5105);
    }),
  );
});

describe('openings on a shortened wall', () => {
  test('stay inside it and apart', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2400, max: 5000 }), (lengthMm) => {
        const plan = unwrapPlan(changeWallLength(LIVING_ROOM_PLAN, 0, lengthMm, 'wholePlan'));

        expect(plan.openings.map((opening) => findOpeningProblem(plan, opening))).toEqual([
          null,
          null,
          null,
        ]);
      }),
    );
  });

  test('refuse a wall that is shorter than their widths', () => {
    expect(changeWallLength(LIVING_ROOM_PLAN, 0, 2300, 'wholePlan')).toEqual({
      problem: 'Wall 1 would be too short for its doors and windows',
    });
  });
});

describe('squaring', () => {
  const measuredCorners = parseCorners('10,-20 4030,40 3980,3010 -30,2950');
  const unsquaredPlan = {
    ...createRoomPlan(measuredCorners, null),
    squaring: { measuredCorners, isEnabled: false },
  };

  test('switched on and off again restores the measured corners', () => {
    const squaredPlan = unwrapPlan(changeSquaring(unsquaredPlan, true));

    expect(squaredPlan.corners).not.toEqual(measuredCorners);
    expect(unwrapPlan(changeSquaring(squaredPlan, false))).toEqual(unsquaredPlan);
  });

  test('cannot be switched after a length is typed', () => {
    expect(unwrapPlan(changeWallLength(unsquaredPlan, 0, 4000, 'wholePlan')).squaring).toBeNull();
  });
});

test.each([
  [24, 'That is too low for a ceiling. Check the unit'],
  [1900, 'That is lower than the door on wall 1'],
  [2000, null],
])('a ceiling of %d mm above a 2 m door gives %p', (ceilingMm, expected) => {
  expect(findCeilingProblem([buildOpening()], ceilingMm)).toBe(expected);
});

describe('replacing the plan of a measurement', () => {
  const scan = { modelPath: 'models/room.glb', format: 'glb', sizeBytes: 10 } as const;
  const points = [{ x: 1, y: 0, z: 2, snapped: false }];
  const values = createRoomValues('scan', RECTANGLE_PLAN, {
    scan,
    points,
    areaUncertaintyMm2: 200_000,
  });
  const resizedPlan = unwrapPlan(changeWallLength(RECTANGLE_PLAN, 0, 5000, 'singleWall'));

  test('recomputes the walls, the perimeter and the area', () => {
    expect(replaceRoomPlan(values, resizedPlan)).toMatchObject({
      valuesMm: [5000, 3000, 5000, 3000],
      totalMm: 16_000,
      areaMm2: 15_000_000,
    });
  });

  test('keeps the type, the scan and the captured points', () => {
    expect(replaceRoomPlan(values, resizedPlan)).toMatchObject({ type: 'scan', scan, points });
  });

  test('drops the AR uncertainty only when the plan is resized', () => {
    expect(replaceRoomPlan(values, { ...RECTANGLE_PLAN, ceilingMm: 3000 }).areaUncertaintyMm2).toBe(
      200_000,
    );
    expect(replaceRoomPlan(values, resizedPlan).areaUncertaintyMm2).toBeNull();
  });
});
