/**
 * Aiming at the top of something that stands on a known base point. A head has no tracked plane and
 * a hit test returns the wall behind it, so the aim ray meets a vertical plane through the base.
 */
import type { CameraPose, PlacedPoint } from '@/domain/ar/arTypes';
import { getAimRay } from '@/domain/ar/camera';
import { getFloorDistance } from '@/domain/geometry/floorPoint';
import { intersectRayWithPlane, type Plane } from '@/domain/geometry/plane';
import { toRadians } from '@/domain/geometry/scalar';
import { normalizeVector, subtractVectors, type Vec3 } from '@/domain/geometry/vec3';

/** `position` is under the reticle; `top` is at the same height, directly above the base. */
export type HeightAim = { position: Vec3; top: Vec3; plane: Plane };

// Beyond this slope, an error in the base's distance changes the height by more than itself.
const MAX_AIM_SLOPE_SINE = Math.sin(toRadians(45));
// Nearer than this, the camera sees the front of a head or shelf instead of its top.
const MIN_BASE_DISTANCE_M = 0.6;
// The aim is on the object while its heading is within this angle of the base's.
const MAX_HEADING_OFFSET_TANGENT = Math.tan(toRadians(30));
const MAX_HEIGHT_M = 100;

/** The vertical plane through `base` that faces the camera. */
export function getHeightPlane(base: Vec3, cameraPosition: Vec3): Plane {
  return {
    origin: base,
    normal: normalizeVector({ ...subtractVectors(cameraPosition, base), y: 0 }),
  };
}

function isAboveBase(position: Vec3, base: Vec3, cameraPosition: Vec3): boolean {
  const maxOffsetM = getFloorDistance(cameraPosition, base) * MAX_HEADING_OFFSET_TANGENT;
  const heightM = position.y - base.y;
  return heightM > 0 && heightM <= MAX_HEIGHT_M && getFloorDistance(position, base) <= maxOffsetM;
}

/** Returns null while the reticle is not above `base`. */
export function findHeightAim(base: Vec3, pose: CameraPose): HeightAim | null {
  const plane = getHeightPlane(base, pose.position);
  const position = intersectRayWithPlane(getAimRay(pose), plane);
  if (!position || !isAboveBase(position, base, pose.position)) return null;
  return { position, top: { ...base, y: position.y }, plane };
}

/** Whether stepping back would make the height clearly more accurate. */
export function isAimTooSteep(base: Vec3, pose: CameraPose): boolean {
  return (
    pose.forward.y > MAX_AIM_SLOPE_SINE ||
    getFloorDistance(pose.position, base) < MIN_BASE_DISTANCE_M
  );
}

/** Moves `aimedPoint`, which lies on the height plane, above `base`. Null when it is not above it. */
export function createTopPoint(
  base: PlacedPoint,
  aimedPoint: PlacedPoint,
  cameraPosition: Vec3,
): PlacedPoint | null {
  if (!isAboveBase(aimedPoint.position, base.position, cameraPosition)) return null;
  const { y } = aimedPoint.position;
  // An error in the base's distance from the camera moves the top along the sloping ray.
  const aimSlope = (y - cameraPosition.y) / getFloorDistance(cameraPosition, base.position);
  return {
    ...aimedPoint,
    position: { ...base.position, y },
    normal: null,
    uncertaintyMm: Math.hypot(aimedPoint.uncertaintyMm, aimSlope * base.uncertaintyMm),
  };
}
