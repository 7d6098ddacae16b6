/** Distances to the observed region of a tracked plane. */
import { isInsideOutline, type FloorPoint } from '@/domain/geometry/floorPoint';
import { getPlaneAxes, type Plane } from '@/domain/geometry/plane';
import { clampNumber } from '@/domain/geometry/scalar';
import {
  addScaledVector,
  getDistance,
  getDotProduct,
  getMeanVector,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';

export type BoundedPlane = Plane & { boundary: Vec3[] };

type RegionIndex = {
  center: Vec3;
  radiusM: number;
  toPlanePoint: (point: Vec3) => FloorPoint;
  outline: FloorPoint[];
};

// A plane object is immutable and is queried on every frame until its next update.
const regionIndexes = new WeakMap<BoundedPlane, RegionIndex>();

function getRegionIndex(plane: BoundedPlane): RegionIndex {
  const cachedIndex = regionIndexes.get(plane);
  if (cachedIndex) return cachedIndex;
  const { u, v } = getPlaneAxes(plane.normal);
  const toPlanePoint = (point: Vec3): FloorPoint => ({
    x: getDotProduct(point, u),
    z: getDotProduct(point, v),
  });
  const center = getMeanVector(plane.boundary);
  const radiusM = Math.max(...plane.boundary.map((vertex) => getDistance(vertex, center)));
  const index = { center, radiusM, toPlanePoint, outline: plane.boundary.map(toPlanePoint) };
  regionIndexes.set(plane, index);
  return index;
}

function getClosestSegmentPoint(point: Vec3, start: Vec3, end: Vec3): Vec3 {
  const direction = subtractVectors(end, start);
  const squaredLength = getDotProduct(direction, direction);
  if (squaredLength === 0) return start;
  const fraction = getDotProduct(subtractVectors(point, start), direction) / squaredLength;
  return addScaledVector(start, direction, clampNumber(fraction, 0, 1));
}

/** For each boundary edge, its closest point to `point`. */
export function getClosestBoundaryPoints(point: Vec3, { boundary }: BoundedPlane): Vec3[] {
  return boundary.map((start, index) =>
    getClosestSegmentPoint(point, start, boundary[(index + 1) % boundary.length]),
  );
}

/** Whether `point`, which lies on or near `plane`, is inside its boundary or within `marginM` of it. */
export function isNearRegion(point: Vec3, plane: BoundedPlane, marginM: number): boolean {
  if (plane.boundary.length < 3) return false;
  const { center, radiusM, toPlanePoint, outline } = getRegionIndex(plane);
  if (getDistance(point, center) > radiusM + marginM) return false;
  if (isInsideOutline(toPlanePoint(point), outline)) return true;
  return getClosestBoundaryPoints(point, plane).some(
    (closest) => getDistance(point, closest) <= marginM,
  );
}
