/** Where the simulated phone is and what it points at, in room coordinates. */
import type { CameraPose } from '@/domain/ar/arTypes';
import { toDegrees, toRadians } from '@/domain/geometry/scalar';
import { getCrossProduct, subtractVectors, type Vec3 } from '@/domain/geometry/vec3';

/** At yaw 0 the camera faces −z. Positive yaw turns right and positive pitch looks up. */
export type Viewpoint = { position: Vec3; yawDeg: number; pitchDeg: number };

/** The vertical field of view of the simulated camera. */
export const FIELD_OF_VIEW_DEG = 68;

export function getFocalLength(viewportHeight: number): number {
  return viewportHeight / 2 / Math.tan(toRadians(FIELD_OF_VIEW_DEG / 2));
}

export function createViewpointAimedAt(position: Vec3, target: Vec3): Viewpoint {
  const { x, y, z } = subtractVectors(target, position);
  return {
    position,
    yawDeg: toDegrees(Math.atan2(x, -z)),
    pitchDeg: toDegrees(Math.atan2(y, Math.hypot(x, z))),
  };
}

export function rotateViewpoint(
  viewpoint: Viewpoint,
  rotation: { yawDeg: number; pitchDeg: number },
): Viewpoint {
  return {
    ...viewpoint,
    yawDeg: viewpoint.yawDeg + rotation.yawDeg,
    pitchDeg: viewpoint.pitchDeg + rotation.pitchDeg,
  };
}

export function toCameraPose({ position, yawDeg, pitchDeg }: Viewpoint): CameraPose {
  const yawRad = toRadians(yawDeg);
  const pitchRad = toRadians(pitchDeg);
  const forward = {
    x: Math.sin(yawRad) * Math.cos(pitchRad),
    y: Math.sin(pitchRad),
    z: -Math.cos(yawRad) * Math.cos(pitchRad),
  };
  const right = { x: Math.cos(yawRad), y: 0, z: Math.sin(yawRad) };
  return { position, forward, up: getCrossProduct(right, forward) };
}
