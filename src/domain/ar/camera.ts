/** A pinhole camera whose optical axis passes through the centre of the viewport. */
import type { Ray } from '@/domain/geometry/plane';
import {
  addScaledVector,
  getCrossProduct,
  normalizeVector,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import type { ArCamera, CameraPose } from './arTypes';

export const NEAR_PLANE_M = 0.05;

export function createArCamera(
  pose: CameraPose,
  focalLength: number,
  viewport: ScreenSize,
): ArCamera {
  return {
    ...pose,
    right: normalizeVector(getCrossProduct(pose.forward, pose.up)),
    focalLength,
    viewport,
  };
}

/** x is right, y is up and z is the depth in front of the camera. */
export function toCameraSpace(point: Vec3, { position, right, up, forward }: ArCamera): Vec3 {
  const x = point.x - position.x;
  const y = point.y - position.y;
  const z = point.z - position.z;
  return {
    x: x * right.x + y * right.y + z * right.z,
    y: x * up.x + y * up.y + z * up.z,
    z: x * forward.x + y * forward.y + z * forward.z,
  };
}

/** `cameraPoint.z` must be positive. */
export function toScreenPoint(cameraPoint: Vec3, { focalLength, viewport }: ArCamera): ScreenPoint {
  const scale = focalLength / cameraPoint.z;
  return {
    x: viewport.width / 2 + cameraPoint.x * scale,
    y: viewport.height / 2 - cameraPoint.y * scale,
  };
}

/** Returns null for a point behind the near plane. */
export function projectPoint(point: Vec3, camera: ArCamera): ScreenPoint | null {
  const cameraPoint = toCameraSpace(point, camera);
  return cameraPoint.z < NEAR_PLANE_M ? null : toScreenPoint(cameraPoint, camera);
}

/** The ray through the reticle. */
export function getAimRay({ position, forward }: CameraPose): Ray {
  return { origin: position, direction: forward };
}

export function getScreenRay(point: ScreenPoint, camera: ArCamera): Ray {
  const { viewport, focalLength } = camera;
  const sideways = addScaledVector(
    camera.forward,
    camera.right,
    (point.x - viewport.width / 2) / focalLength,
  );
  const direction = addScaledVector(
    sideways,
    camera.up,
    (viewport.height / 2 - point.y) / focalLength,
  );
  return { origin: camera.position, direction: normalizeVector(direction) };
}
