import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { rotateFloorPoint, subtractFloorPoints } from '@/domain/geometry/floorVector';
import { getPlanBounds } from './drawing/planDrawing';
import { getWalls } from './walls';

// Keeps rounding error from turning a rectangle around between its two longest walls.
const EQUAL_LENGTH_TOLERANCE_MM = 1;

/** Rotates `corners` so that the longest wall is horizontal with the room below it, and centres them. */
export function alignOutline(corners: FloorPoint[]): FloorPoint[] {
  const { outwardNormal } = getWalls(corners).reduce((longest, wall) =>
    wall.lengthMm > longest.lengthMm + EQUAL_LENGTH_TOLERANCE_MM ? wall : longest,
  );
  const angleRad = -Math.PI / 2 - Math.atan2(outwardNormal.z, outwardNormal.x);
  const rotatedCorners = corners.map((corner) => rotateFloorPoint(corner, angleRad));
  const { center } = getPlanBounds(rotatedCorners);
  return rotatedCorners.map((corner) => subtractFloorPoints(corner, center));
}
