import { createRoomPlan } from '@/domain/room/createRoom';
import { getCenteredOffsetMm, getDefaultWallIndex } from '@/domain/room/openingDefaults';
import { findOpeningProblem, getLeftOffsetMm, getOpeningNames } from '@/domain/room/openings';
import { isConsistentPlan } from '@/domain/room/roomPlan';
import { getWalls } from '@/domain/room/walls';
import { buildOpening, LIVING_ROOM_PLAN, OUTLINES, parseCorners } from '@dev/testing/sampleRooms';

// Wall 1 is 5 m long, with windows from 0.7 to 1.9 m and from 3.0 to 4.2 m.
test.each([
  [{ offsetMm: 1900, widthMm: 1100 }, undefined],
  [{ offsetMm: 4200, widthMm: 800, heightMm: 2400 }, undefined],
  [{ offsetMm: 1890 }, 'It would overlap a window on this wall'],
  [{ offsetMm: 0, widthMm: 5000 }, 'It would overlap a window on this wall'],
  [{ offsetMm: 4200 }, 'The door would run past the end of the wall'],
  [{ offsetMm: -300 }, 'The door would run past the end of the wall'],
  [{ offsetMm: 0, widthMm: 5010 }, 'The door is wider than this wall'],
  [{ offsetMm: 2000, sillMm: 500 }, 'The door would reach above the ceiling'],
])('a door with %p gives %p', (fields, expected) => {
  expect(
    findOpeningProblem(LIVING_ROOM_PLAN, buildOpening({ id: 'new', ...fields }))?.message,
  ).toBe(expected);
});

test('an edited opening does not overlap its own earlier position', () => {
  expect(
    findOpeningProblem(LIVING_ROOM_PLAN, { ...LIVING_ROOM_PLAN.openings[1], offsetMm: 800 }),
  ).toBeNull();
});

test('the left corner is the same whichever way the room was walked', () => {
  const [clockwiseWall] = getWalls(OUTLINES.rectangle);
  const [anticlockwiseWall] = getWalls(parseCorners('4000,0 0,0 0,3000 4000,3000'));

  expect(getLeftOffsetMm(clockwiseWall, buildOpening({ offsetMm: 500 }))).toBe(500);
  expect(getLeftOffsetMm(anticlockwiseWall, buildOpening({ offsetMm: 2600 }))).toBe(500);
});

test('a new opening starts on the wall with the most free space', () => {
  expect(getDefaultWallIndex(LIVING_ROOM_PLAN)).toBe(5);
});

test('a centred opening goes into the widest gap', () => {
  expect(getCenteredOffsetMm(LIVING_ROOM_PLAN, 0, 900)).toBe(2000);
});

test('doors and windows are numbered separately', () => {
  expect(getOpeningNames(LIVING_ROOM_PLAN.openings)).toEqual(['Door 1', 'Window 1', 'Window 2']);
});

test('a plan with an opening on a missing wall is inconsistent', () => {
  expect(
    isConsistentPlan({ ...LIVING_ROOM_PLAN, openings: [buildOpening({ wallIndex: 6 })] }),
  ).toBe(false);
});

test('a plan with a wall of no length is inconsistent', () => {
  expect(isConsistentPlan(createRoomPlan(parseCorners('0,0 0,0 1000,1000'), null))).toBe(false);
});
