/** The walls of a closed outline and the position of openings on them, in millimetres. */
import {
  getFloorDistance,
  getSideLengths,
  getSignedArea,
  type FloorPoint,
} from '@/domain/geometry/floorPoint';
import {
  getFloorDotProduct,
  offsetFloorPoint,
  subtractFloorPoints,
} from '@/domain/geometry/floorVector';
import { clampNumber } from '@/domain/geometry/scalar';
import type { WallOpening } from './roomPlan';

/** The inner face of a wall. `direction` and `outwardNormal` are unit vectors. */
export type Wall = {
  start: FloorPoint;
  end: FloorPoint;
  lengthMm: number;
  direction: FloorPoint;
  outwardNormal: FloorPoint;
};

// Rotating or scaling corners turns a typed 4205 mm into 4204.999…, which would display as 4.20 m.
const ROUNDING_FACTOR = 1e6;

function removeRoundingError(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

export function getWallLengthsMm(corners: FloorPoint[]): number[] {
  return getSideLengths(corners).map(removeRoundingError);
}

export function getFloorAreaMm2(corners: FloorPoint[]): number {
  return removeRoundingError(Math.abs(getSignedArea(corners)));
}

/** Wall `i` runs from corner `i` to corner `i + 1`. Either winding is accepted. */
export function getWalls(corners: FloorPoint[]): Wall[] {
  const windingSign = getSignedArea(corners) < 0 ? -1 : 1;
  return getSideLengths(corners).map((lengthMm, index) => {
    const start = corners[index];
    const end = corners[(index + 1) % corners.length];
    const direction =
      lengthMm === 0
        ? { x: 1, z: 0 }
        : { x: (end.x - start.x) / lengthMm, z: (end.z - start.z) / lengthMm };
    const outwardNormal = { x: direction.z * windingSign, z: -direction.x * windingSign };
    return { start, end, lengthMm: removeRoundingError(lengthMm), direction, outwardNormal };
  });
}

export function getAdjacentWalls(walls: Wall[], wallIndex: number): { previous: Wall; next: Wall } {
  return {
    previous: walls[(wallIndex + walls.length - 1) % walls.length],
    next: walls[(wallIndex + 1) % walls.length],
  };
}

/** The point `alongMm` from the start of `wall` and `outwardMm` beyond its inner face. */
export function getWallPoint(wall: Wall, alongMm: number, outwardMm = 0): FloorPoint {
  const facePoint = offsetFloorPoint(wall.start, wall.direction, alongMm);
  return offsetFloorPoint(facePoint, wall.outwardNormal, outwardMm);
}

/** The openings of wall `wallIndex`, ordered from its start. */
export function getWallOpenings(openings: WallOpening[], wallIndex: number): WallOpening[] {
  return openings
    .filter((opening) => opening.wallIndex === wallIndex)
    .sort((a, b) => a.offsetMm - b.offsetMm);
}

/** How far from the start of `wall` its nearest point to `point` lies. */
export function projectOntoWall(wall: Wall, point: FloorPoint): number {
  const alongMm = getFloorDotProduct(subtractFloorPoints(point, wall.start), wall.direction);
  return clampNumber(alongMm, 0, wall.lengthMm);
}

export function getDistanceToWallMm(wall: Wall, point: FloorPoint): number {
  return getFloorDistance(point, getWallPoint(wall, projectOntoWall(wall, point)));
}
