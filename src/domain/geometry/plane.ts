/** Unbounded planes and rays. Normals and directions are unit vectors. */
import {
  addScaledVector,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  UP,
  type Vec3,
} from './vec3';

export type Plane = { origin: Vec3; normal: Vec3 };
export type Ray = { origin: Vec3; direction: Vec3 };

const PARALLEL_TOLERANCE = 1e-6;

/** Positive on the side that `plane.normal` points to. */
export function getSignedPlaneDistance(point: Vec3, { origin, normal }: Plane): number {
  return (
    (point.x - origin.x) * normal.x +
    (point.y - origin.y) * normal.y +
    (point.z - origin.z) * normal.z
  );
}

export function projectOntoPlane(point: Vec3, plane: Plane): Vec3 {
  return addScaledVector(point, plane.normal, -getSignedPlaneDistance(point, plane));
}

/** Returns null when `ray` is parallel to `plane` or points away from it. */
export function intersectRayWithPlane(ray: Ray, plane: Plane): Vec3 | null {
  const approachRate = getDotProduct(ray.direction, plane.normal);
  if (Math.abs(approachRate) < PARALLEL_TOLERANCE) return null;
  const distance = -getSignedPlaneDistance(ray.origin, plane) / approachRate;
  return distance > 0 ? addScaledVector(ray.origin, ray.direction, distance) : null;
}

/** Orthonormal in-plane axes. On a wall, `u` points right and `v` up as seen from the normal's side. */
export function getPlaneAxes(normal: Vec3): { u: Vec3; v: Vec3 } {
  const reference = Math.abs(normal.y) > 0.9 ? { x: 0, y: 0, z: -1 } : UP;
  const u = normalizeVector(getCrossProduct(reference, normal));
  return { u, v: getCrossProduct(normal, u) };
}
