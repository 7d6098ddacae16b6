/** The plane of a shape. It passes through the first corner, which also holds its normal. */
import type { PlacedPoint, TrackedPlane } from '@/domain/ar/arTypes';
import { isNearRegion } from '@/domain/ar/planeRegion';
import { getPlaneAxes, getSignedPlaneDistance, type Plane } from '@/domain/geometry/plane';
import { MAX_PLANE_OFFSET_MM } from '@/domain/geometry/polygon';
import {
  getCrossProduct,
  getMagnitude,
  normalizeVector,
  subtractVectors,
  UP,
  type Vec3,
} from '@/domain/geometry/vec3';
import { MM_PER_METRE } from '@/domain/units/units';

// A tracked region rarely reaches the edge of its surface.
const REGION_MARGIN_M = 0.5;
const MIN_SPANNED_AREA_M2 = 1e-8;

function isOnPlane(position: Vec3, plane: Plane): boolean {
  return Math.abs(getSignedPlaneDistance(position, plane)) * MM_PER_METRE <= MAX_PLANE_OFFSET_MM;
}

function findLongestVector(vectors: Vec3[]): Vec3 {
  return vectors.reduce((a, b) => (getMagnitude(b) > getMagnitude(a) ? b : a));
}

/** The normal of a wide triangle among `positions`, or of any plane through collinear ones. */
function fitNormal(positions: Vec3[]): Vec3 {
  const offsets = positions.map((position) => subtractVectors(position, positions[0]));
  const axis = findLongestVector(offsets);
  if (getMagnitude(axis) === 0) return UP;
  const normal = findLongestVector(offsets.map((offset) => getCrossProduct(axis, offset)));
  return getMagnitude(normal) < MIN_SPANNED_AREA_M2
    ? getPlaneAxes(normalizeVector(axis)).v
    : normalizeVector(normal);
}

/** Phones track no sloping planes, so without a tracked normal the corners define the plane. */
export function getShapePlane(corners: PlacedPoint[]): Plane {
  const [{ position: origin, normal }] = corners;
  return { origin, normal: normal ?? fitNormal(corners.map(({ position }) => position)) };
}

/**
 * Gives the first corner the normal of a plane that holds every corner, when there is one. A corner
 * at the foot of a wall is on the floor too, and only later corners show which one was meant.
 */
export function assignShapePlane(corners: PlacedPoint[], planes: TrackedPlane[]): PlacedPoint[] {
  const [first, ...others] = corners;
  const origin = first.position;
  const trackedNormals = planes
    .filter((plane) => isOnPlane(origin, plane) && isNearRegion(origin, plane, REGION_MARGIN_M))
    .map(({ normal }) => normal);
  const normal = (first.normal ? [first.normal, ...trackedNormals] : trackedNormals).find(
    (candidate) =>
      others.every(({ position }) => isOnPlane(position, { origin, normal: candidate })),
  );
  return normal ? [{ ...first, normal }, ...others] : corners;
}
