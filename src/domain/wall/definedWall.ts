/** A vertical wall through two placed points. AR often tracks no plane on a painted wall. */
import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { getAimRay } from '@/domain/ar/camera';
import { getFloorDistance } from '@/domain/geometry/floorPoint';
import {
  getSignedPlaneDistance,
  intersectRayWithPlane,
  type Plane,
  type Ray,
} from '@/domain/geometry/plane';
import { getRootMeanSquare } from '@/domain/geometry/scalar';
import {
  getCrossProduct,
  getDistance,
  normalizeVector,
  scaleVector,
  subtractVectors,
  UP,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { SceneReticle, SceneSegment } from '@/domain/overlay/overlayScene';
import { createGuideSegment } from '@/domain/overlay/pathScene';

/** The normal points into the room. */
export type DefinedWall = Plane & { start: PlacedPoint; end: PlacedPoint };

// With a shorter base, the error of its two points turns the wall by several degrees.
const MIN_BASE_LENGTH_M = 0.3;
// A ray that grazes a plane meets it far outside any room.
const MAX_PLANE_HIT_DISTANCE_M = 20;
const UPRIGHT_HEIGHT_M = 2.2;

/** Makes `plane` exactly vertical, with its normal on the camera's side. */
export function createFacingWall({ origin, normal }: Plane, cameraPosition: Vec3): Plane {
  const wall = { origin, normal: normalizeVector({ ...normal, y: 0 }) };
  const side = getSignedPlaneDistance(cameraPosition, wall) < 0 ? -1 : 1;
  return { origin, normal: scaleVector(wall.normal, side) };
}

/** Returns null when `start` and `end` are too close together to give the wall's direction. */
export function defineWall(
  start: PlacedPoint,
  end: PlacedPoint,
  cameraPosition: Vec3,
): DefinedWall | null {
  if (getFloorDistance(start.position, end.position) < MIN_BASE_LENGTH_M) return null;
  const origin = start.position;
  const normal = getCrossProduct(subtractVectors(end.position, origin), UP);
  return { ...createFacingWall({ origin, normal }, cameraPosition), start, end };
}

export function findNearPlaneHit(ray: Ray, plane: Plane): Vec3 | null {
  const position = intersectRayWithPlane(ray, plane);
  return position && getDistance(position, ray.origin) <= MAX_PLANE_HIT_DISTANCE_M
    ? position
    : null;
}

/** The reticle on `plane`, whatever is in front of it. */
export function findPlaneReticle({ camera }: ArFrame, plane: Plane): SceneReticle | null {
  const position = findNearPlaneHit(getAimRay(camera), plane);
  return position && { position, normal: plane.normal, isSnapped: false };
}

/** Widens the uncertainty of `point`, which lies on `wall`, by that of the wall's own position. */
export function addWallUncertainty(point: PlacedPoint, { start, end }: DefinedWall): PlacedPoint {
  const wallUncertaintyMm = getRootMeanSquare([start.uncertaintyMm, end.uncertaintyMm]);
  return { ...point, uncertaintyMm: Math.hypot(point.uncertaintyMm, wallUncertaintyMm) };
}

/** The wall's base, with an upright at each end. */
export function createWallGuides({ start, end }: DefinedWall): SceneSegment[] {
  const baseY = Math.min(start.position.y, end.position.y);
  const feet = [start, end].map(({ position }) => ({ ...position, y: baseY }));
  return [
    createGuideSegment(feet[0], feet[1]),
    ...feet.map((foot) => createGuideSegment(foot, { ...foot, y: baseY + UPRIGHT_HEIGHT_M })),
  ];
}
