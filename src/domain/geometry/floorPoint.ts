/** Points and closed outlines on the floor, in millimetres. */
import { getSum } from './scalar';

export type FloorPoint = { x: number; z: number };

export function getFloorDistance(a: FloorPoint, b: FloorPoint): number {
  return Math.hypot(a.x - b.x, a.z - b.z);
}

/** Side `i` runs from corner `i` to corner `i + 1`; the last side returns to corner 0. */
export function getSideLengths(corners: FloorPoint[]): number[] {
  return corners.map((corner, index) =>
    getFloorDistance(corner, corners[(index + 1) % corners.length]),
  );
}

/** The shoelace formula. The sign gives the winding. */
export function getSignedArea(corners: FloorPoint[]): number {
  const crossProducts = corners.map((corner, index) => {
    const next = corners[(index + 1) % corners.length];
    return corner.x * next.z - next.x * corner.z;
  });
  return getSum(crossProducts) / 2;
}

export function isInsideOutline(point: FloorPoint, corners: FloorPoint[]): boolean {
  let isInside = false;
  let start = corners[corners.length - 1];
  for (const end of corners) {
    const spansPoint = start.z > point.z !== end.z > point.z;
    if (
      spansPoint &&
      point.x < start.x + ((point.z - start.z) / (end.z - start.z)) * (end.x - start.x)
    )
      isInside = !isInside;
    start = end;
  }
  return isInside;
}
