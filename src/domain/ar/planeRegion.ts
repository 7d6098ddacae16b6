/** Distances to the observed region of a tracked plane. */
import { isInsideOutline, type FloorPoint } from '@/domain/geometry/floorPoint';
import { getPlaneAxes, type Plane } from '@/domain/geometry/plane';
import { clampNumber } from '@/domain/geometry/scalar';
import {
  getDistance,
  getDotProduct,
  getMeanVector,
  interpolateVectors,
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

/** The point of the boundary that is closest to `point`, and their distance within the plane. */
export function findClosestBoundaryPoint(
  point: Vec3,
  plane: BoundedPlane,
): { position: Vec3; distanceM: number } {
  const { toPlanePoint, outline } = getRegionIndex(plane);
  const { x, z } = toPlanePoint(point);
  let closest = { index: 0, fraction: 0, squaredDistance: Infinity };
  for (let index = 0; index < outline.length; index++) {
    const start = outline[index];
    const end = outline[(index + 1) % outline.length];
    const edgeX = end.x - start.x;
    const edgeZ = end.z - start.z;
    const projection =
      ((x - start.x) * edgeX + (z - start.z) * edgeZ) / (edgeX * edgeX + edgeZ * edgeZ);
    const fraction = clampNumber(projection, 0, 1);
    const offsetX = start.x + edgeX * fraction - x;
    const offsetZ = start.z + edgeZ * fraction - z;
    const squaredDistance = offsetX * offsetX + offsetZ * offsetZ;
    if (squaredDistance < closest.squaredDistance) closest = { index, fraction, squaredDistance };
  }
  const { boundary } = plane;
  return {
    position: interpolateVectors(
      boundary[closest.index],
      boundary[(closest.index + 1) % boundary.length],
      closest.fraction,
    ),
    distanceM: Math.sqrt(closest.squaredDistance),
  };
}

/** Whether `point`, which lies on or near `plane`, is inside its boundary or within `marginM` of it. */
export function isNearRegion(point: Vec3, plane: BoundedPlane, marginM: number): boolean {
  if (plane.boundary.length < 3) return false;
  const { center, radiusM, toPlanePoint, outline } = getRegionIndex(plane);
  if (getDistance(point, center) > radiusM + marginM) return false;
  return (
    isInsideOutline(toPlanePoint(point), outline) ||
    findClosestBoundaryPoint(point, plane).distanceM <= marginM
  );
}
