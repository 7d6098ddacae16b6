/** Turns the corners that a user places in AR into a room. */
import type { PlacedPoint, TrackedPlane } from '@/domain/ar/arTypes';
import { toStoredPoints } from '@/domain/ar/placedPoints';
import { getAreaUncertaintyMm2 } from '@/domain/area/area';
import { getFloorDistance, getSideLengths, type FloorPoint } from '@/domain/geometry/floorPoint';
import { findOutlineError, OUTLINE_ERROR_MESSAGES } from '@/domain/geometry/outlineChecks';
import { MIN_POLYGON_CORNER_COUNT } from '@/domain/geometry/polygon';
import { getSum } from '@/domain/geometry/scalar';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { MM_PER_METRE } from '@/domain/units/units';
import { createRoomPlan, createRoomValues } from './createRoom';
import { refineOutline } from './refineOutline';

export type RoomWalk = {
  points: PlacedPoint[];
  /** The first corner, measured again. Null when the user skipped that. */
  closingPoint: PlacedPoint | null;
  ceilingMm: number | null;
};

// A hit nearer to the floor than this is on the floor or on its skirting.
const MIN_WALL_HIT_HEIGHT_M = 0.15;
const MIN_CORNER_SPACING_MM = 40;
const CLOSING_RADIUS_MM = 120;
// As fractions of the perimeter. A gap above the maximum means that the aim was on another spot.
const MAX_DRIFT_RATIO = 0.08;
const LARGE_DRIFT_RATIO = 0.025;

export function toFloorPoint({ x, z }: Vec3): FloorPoint {
  return { x: x * MM_PER_METRE, z: z * MM_PER_METRE };
}

function getCorners(points: PlacedPoint[]): FloorPoint[] {
  return points.map(({ position }) => toFloorPoint(position));
}

/** Moves a position on a wall straight down to the floor, which is the lowest known surface. */
export function projectToFloor(
  position: Vec3,
  planes: TrackedPlane[],
  points: PlacedPoint[],
): Vec3 {
  const floorY = Math.min(
    position.y,
    ...planes.filter(({ alignment }) => alignment === 'horizontal').map(({ origin }) => origin.y),
    ...points.map((point) => point.position.y),
  );
  return position.y - floorY < MIN_WALL_HIT_HEIGHT_M ? position : { ...position, y: floorY };
}

function getClosingGapMm(points: PlacedPoint[], position: Vec3): number {
  return getFloorDistance(toFloorPoint(points[0].position), toFloorPoint(position));
}

export function isAtFirstCorner(points: PlacedPoint[], position: Vec3): boolean {
  return (
    points.length >= MIN_POLYGON_CORNER_COUNT &&
    getClosingGapMm(points, position) <= CLOSING_RADIUS_MM
  );
}

function isAtLastCorner(points: PlacedPoint[], position: Vec3): boolean {
  const lastCorner = getCorners(points).at(-1);
  return (
    lastCorner !== undefined &&
    getFloorDistance(lastCorner, toFloorPoint(position)) < MIN_CORNER_SPACING_MM
  );
}

function getDriftRatio(points: PlacedPoint[], closingPoint: PlacedPoint): number {
  return (
    getClosingGapMm(points, closingPoint.position) / getSum(getSideLengths(getCorners(points)))
  );
}

/** Why `point` cannot be the next corner, or null. */
export function findCornerProblem(points: PlacedPoint[], point: PlacedPoint): string | null {
  if (isAtLastCorner(points, point.position)) return OUTLINE_ERROR_MESSAGES.duplicate_corner;
  const error = findOutlineError(getCorners([...points, point]), { isClosed: false });
  return error && OUTLINE_ERROR_MESSAGES[error];
}

function refineWalk({ points, closingPoint }: RoomWalk, isSquared: boolean): FloorPoint[] {
  return refineOutline(
    getCorners(points),
    closingPoint && toFloorPoint(closingPoint.position),
    isSquared,
  );
}

/** Why `walk`, which has at least three corners, cannot be closed, or null. */
export function findClosingProblem(walk: RoomWalk): string | null {
  const { points, closingPoint } = walk;
  if (
    closingPoint &&
    !isAtFirstCorner(points, closingPoint.position) &&
    (isAtLastCorner(points, closingPoint.position) ||
      getDriftRatio(points, closingPoint) > MAX_DRIFT_RATIO)
  )
    return 'That is not the first corner';
  const error = findOutlineError(refineWalk(walk, false), { isClosed: true });
  return error && OUTLINE_ERROR_MESSAGES[error];
}

export function hasLargeDrift({ points, closingPoint }: RoomWalk): boolean {
  return closingPoint !== null && getDriftRatio(points, closingPoint) > LARGE_DRIFT_RATIO;
}

/** Returns null while the corners do not enclose a room. */
export function createCapturedValues(
  walk: RoomWalk,
  { isSquared, hasLidar }: { isSquared: boolean; hasLidar: boolean },
): MeasurementValues | null {
  if (walk.points.length < MIN_POLYGON_CORNER_COUNT || findClosingProblem(walk)) return null;
  const plan = createRoomPlan(refineWalk(walk, isSquared), walk.ceilingMm);
  const squaring = { measuredCorners: refineWalk(walk, false), isEnabled: isSquared };
  return createRoomValues(
    'room',
    { ...plan, squaring },
    {
      points: toStoredPoints(walk.points),
      areaUncertaintyMm2: getAreaUncertaintyMm2(walk.points, plan.floorAreaMm2, hasLidar),
    },
  );
}
