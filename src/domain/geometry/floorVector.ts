/** Vector arithmetic on the floor plane. */
import type { FloorPoint } from './floorPoint';

export function subtractFloorPoints(a: FloorPoint, b: FloorPoint): FloorPoint {
  return { x: a.x - b.x, z: a.z - b.z };
}

/** Returns `origin + direction × factor`. */
export function offsetFloorPoint(
  origin: FloorPoint,
  direction: FloorPoint,
  factor: number,
): FloorPoint {
  return { x: origin.x + direction.x * factor, z: origin.z + direction.z * factor };
}

export function getFloorDotProduct(a: FloorPoint, b: FloorPoint): number {
  return a.x * b.x + a.z * b.z;
}

export function getFloorCrossProduct(a: FloorPoint, b: FloorPoint): number {
  return a.x * b.z - a.z * b.x;
}

/** Rotates about the origin, from the x axis towards the z axis. */
export function rotateFloorPoint({ x, z }: FloorPoint, angleRad: number): FloorPoint {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - z * sine, z: x * sine + z * cosine };
}

/** Twice the signed area of the triangle. It is 0 when the points are collinear. */
export function getOrientation(a: FloorPoint, b: FloorPoint, c: FloorPoint): number {
  return (b.x - a.x) * (c.z - a.z) - (b.z - a.z) * (c.x - a.x);
}
