/** The edits that a user makes to a plan. Each returns a new plan, or a message for the user. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { MAX_TYPED_LENGTH_MM } from '@/domain/units/parseLengthInput';
import { exceedsCeiling, refitOpenings } from './openings';
import { squareOutline } from './refineOutline';
import { rescaleOutline, stretchOutline } from './resizeOutline';
import type { RoomPlan, WallOpening } from './roomPlan';
import { getFloorAreaMm2, getWalls } from './walls';

export type PlanEdit = { plan: RoomPlan } | { problem: string };
export type WallEditMode = 'wholePlan' | 'singleWall';

const MIN_WALL_LENGTH_MM = 10;
const MIN_CEILING_MM = 500;

function replaceCorners(plan: RoomPlan, corners: FloorPoint[]): PlanEdit {
  const walls = getWalls(corners);
  const shortIndex = walls.findIndex(({ lengthMm }) => lengthMm < MIN_WALL_LENGTH_MM);
  if (shortIndex >= 0)
    return { problem: `Wall ${shortIndex + 1} would be too short. Check the unit` };
  const longIndex = walls.findIndex(({ lengthMm }) => lengthMm > MAX_TYPED_LENGTH_MM);
  if (longIndex >= 0) return { problem: `Wall ${longIndex + 1} would be too long. Check the unit` };

  const refitted = refitOpenings(plan.openings, walls);
  if ('shortWallIndex' in refitted)
    return {
      problem: `Wall ${refitted.shortWallIndex + 1} would be too short for its doors and windows`,
    };
  return {
    plan: {
      ...plan,
      corners,
      openings: refitted.openings,
      floorAreaMm2: getFloorAreaMm2(corners),
    },
  };
}

/** Squaring can no longer be switched afterwards, because that would change the typed length. */
export function changeWallLength(
  plan: RoomPlan,
  wallIndex: number,
  lengthMm: number,
  mode: WallEditMode,
): PlanEdit {
  const resizeOutline = mode === 'wholePlan' ? rescaleOutline : stretchOutline;
  const corners = resizeOutline(plan.corners, wallIndex, lengthMm);
  if (!corners) return { problem: 'At that length, the other walls would cross' };
  return replaceCorners({ ...plan, squaring: null }, corners);
}

export function changeSquaring(plan: RoomPlan, isEnabled: boolean): PlanEdit {
  if (!plan.squaring)
    throw new RangeError('plan.squaring is null: the measured corners are not kept');
  const { measuredCorners } = plan.squaring;
  const corners = isEnabled ? squareOutline(measuredCorners) : measuredCorners;
  return replaceCorners({ ...plan, squaring: { measuredCorners, isEnabled } }, corners);
}

export function findCeilingProblem(openings: WallOpening[], ceilingMm: number): string | null {
  if (ceilingMm < MIN_CEILING_MM) return 'That is too low for a ceiling. Check the unit';
  const tallOpening = openings.find((opening) => exceedsCeiling(opening, ceilingMm));
  return tallOpening
    ? `That is lower than the ${tallOpening.kind} on wall ${tallOpening.wallIndex + 1}`
    : null;
}

/** Replaces the opening that has the same `id`, or adds it. Check it with `findOpeningProblem` first. */
export function putOpening(plan: RoomPlan, opening: WallOpening): RoomPlan {
  const storedOpening = { ...opening, offsetMm: Math.max(0, opening.offsetMm) };
  const openings = plan.openings.some(({ id }) => id === opening.id)
    ? plan.openings.map((other) => (other.id === opening.id ? storedOpening : other))
    : [...plan.openings, storedOpening];
  return { ...plan, openings };
}

export function removeOpening(plan: RoomPlan, openingId: string): RoomPlan {
  return { ...plan, openings: plan.openings.filter(({ id }) => id !== openingId) };
}
