/** Builds geometry on a phone without a mesh, from depth hits and tracked planes. */
import type { TrackedPlane } from '@/domain/ar/arTypes';
import { getPlaneAxes, getSignedPlaneDistance } from '@/domain/geometry/plane';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  getMeanVector,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { Triangle } from '@/domain/model/triangleMesh';
import { triangulateOutline } from '@/domain/model/triangulateOutline';

const MAX_PLANE_DISTANCE_M = 0.025;
const MAX_PATCH_RADIUS_M = 0.7;

/**
 * Four triangles around `center`, given the hits around it in order. Returns null when the hits
 * are not on one flat surface, as across a corner or the edge of a table.
 */
export function createDepthPatch(center: Vec3, corners: Vec3[]): Triangle[] | null {
  const [a, b, c, d] = corners;
  const plane = {
    origin: getMeanVector(corners),
    normal: normalizeVector(getCrossProduct(subtractVectors(c, a), subtractVectors(d, b))),
  };
  const isFlat = [center, ...corners].every(
    (point) =>
      Math.abs(getSignedPlaneDistance(point, plane)) <= MAX_PLANE_DISTANCE_M &&
      getDistance(point, center) <= MAX_PATCH_RADIUS_M,
  );
  return isFlat ? corners.map((corner, index) => [center, corner, corners[(index + 1) % 4]]) : null;
}

export function triangulatePlane({ normal, boundary }: TrackedPlane): Triangle[] {
  const { u, v } = getPlaneAxes(normal);
  const outline = boundary.map((vertex) => ({
    x: getDotProduct(vertex, u),
    z: getDotProduct(vertex, v),
  }));
  return triangulateOutline(outline).map(([a, b, c]) => [boundary[a], boundary[b], boundary[c]]);
}
