/** Measures a polygon that lies on one plane: a floor, a wall or a slope. */
import { getSideLengths, getSignedArea, type FloorPoint } from './floorPoint';
import { findOutlineError, type OutlineError } from './outlineChecks';
import { getPlaneAxes, getSignedPlaneDistance } from './plane';
import { getSum } from './scalar';
import { getDotProduct, normalizeVector, subtractVectors, type Vec3 } from './vec3';

export const MIN_POLYGON_CORNER_COUNT = 3;
export const MAX_POLYGON_CORNER_COUNT = 20;
// The addend absorbs the rounding error of a corner exactly 50 mm from an oblique plane.
export const MAX_PLANE_OFFSET_MM = 50 + 1e-6;

export type PolygonError = 'too_few_corners' | 'too_many_corners' | 'off_plane' | OutlineError;
export type PolygonMeasurement = { areaMm2: number; perimeterMm: number; sideLengthsMm: number[] };

/** Coordinates on the plane through the first corner, which becomes the origin. */
function toPlaneOutline(cornersMm: Vec3[], planeNormal: Vec3): FloorPoint[] {
  const { u, v } = getPlaneAxes(normalizeVector(planeNormal));
  return cornersMm.map((corner) => {
    const offset = subtractVectors(corner, cornersMm[0]);
    return { x: getDotProduct(offset, u), z: getDotProduct(offset, v) };
  });
}

/** The first rule that `cornersMm` break, or null. Pass `isClosed: false` while placing corners. */
export function findPolygonError(
  cornersMm: Vec3[],
  planeNormal: Vec3,
  { isClosed }: { isClosed: boolean },
): PolygonError | null {
  if (isClosed && cornersMm.length < MIN_POLYGON_CORNER_COUNT) return 'too_few_corners';
  if (cornersMm.length > MAX_POLYGON_CORNER_COUNT) return 'too_many_corners';
  const plane = { origin: cornersMm[0], normal: normalizeVector(planeNormal) };
  const isPlanar = cornersMm.every(
    (corner) => Math.abs(getSignedPlaneDistance(corner, plane)) <= MAX_PLANE_OFFSET_MM,
  );
  if (!isPlanar) return 'off_plane';
  return findOutlineError(toPlaneOutline(cornersMm, planeNormal), { isClosed });
}

/** Measures `cornersMm` after projecting them onto the plane through the first corner. */
export function measurePolygon(
  cornersMm: Vec3[],
  planeNormal: Vec3,
): PolygonMeasurement | { error: PolygonError } {
  const error = findPolygonError(cornersMm, planeNormal, { isClosed: true });
  if (error) return { error };
  const outline = toPlaneOutline(cornersMm, planeNormal);
  const sideLengthsMm = getSideLengths(outline);
  return {
    areaMm2: Math.abs(getSignedArea(outline)),
    perimeterMm: getSum(sideLengthsMm),
    sideLengthsMm,
  };
}
