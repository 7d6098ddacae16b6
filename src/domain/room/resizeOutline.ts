/** The two ways to give one wall of an outline a new length. */
import { getSideLengths, type FloorPoint } from '@/domain/geometry/floorPoint';
import {
  getFloorCrossProduct,
  getFloorDotProduct,
  offsetFloorPoint,
  subtractFloorPoints,
} from '@/domain/geometry/floorVector';
import { findOutlineError } from '@/domain/geometry/outlineChecks';
import { toRadians } from '@/domain/geometry/scalar';
import { getWalls } from './walls';

const MAX_PARALLEL_SINE = Math.sin(toRadians(10));

function assertWallEdit(corners: FloorPoint[], wallIndex: number, lengthMm: number): void {
  if (!(wallIndex in corners))
    throw new RangeError(
      `wallIndex ${wallIndex} is out of range for cornerCount ${corners.length}`,
    );
  if (!Number.isFinite(lengthMm) || lengthMm <= 0)
    throw new RangeError(`lengthMm ${lengthMm} is not a positive finite number`);
}

/** Scales the whole outline uniformly about its first corner. */
export function rescaleOutline(
  corners: FloorPoint[],
  wallIndex: number,
  lengthMm: number,
): FloorPoint[] {
  assertWallEdit(corners, wallIndex, lengthMm);
  const factor = lengthMm / getSideLengths(corners)[wallIndex];
  return corners.map((corner) =>
    offsetFloorPoint(corners[0], subtractFloorPoints(corner, corners[0]), factor),
  );
}

/**
 * Moves the wall's end and the corners after it, up to the next parallel wall that can take up the
 * difference, so every angle is kept. Without a parallel wall, only the end moves. Returns null
 * when the outline would cross itself or a wall would reverse.
 */
export function stretchOutline(
  corners: FloorPoint[],
  wallIndex: number,
  lengthMm: number,
): FloorPoint[] | null {
  assertWallEdit(corners, wallIndex, lengthMm);
  const walls = getWalls(corners);
  const { direction } = walls[wallIndex];
  const changeMm = lengthMm - getSideLengths(corners)[wallIndex];
  const getStepCount = (index: number): number => (index - wallIndex + walls.length) % walls.length;

  const parallelStepCounts = walls
    .flatMap((wall, index) =>
      index !== wallIndex &&
      Math.abs(getFloorCrossProduct(wall.direction, direction)) < MAX_PARALLEL_SINE
        ? [getStepCount(index)]
        : [],
    )
    .sort((a, b) => a - b);

  for (const movedCount of parallelStepCounts.length > 0 ? parallelStepCounts : [1]) {
    const stretchedCorners = corners.map((corner, index) => {
      const isMoved = getStepCount(index) >= 1 && getStepCount(index) <= movedCount;
      return isMoved ? offsetFloorPoint(corner, direction, changeMm) : corner;
    });
    const keepsDirections = getWalls(stretchedCorners).every(
      (wall, index) => getFloorDotProduct(wall.outwardNormal, walls[index].outwardNormal) > 0,
    );
    if (keepsDirections && !findOutlineError(stretchedCorners, { isClosed: true }))
      return stretchedCorners;
  }
  return null;
}
