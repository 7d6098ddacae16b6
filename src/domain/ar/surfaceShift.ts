/** Detects that a tracked surface moved after points were placed on it. */
import { getSignedPlaneDistance } from '@/domain/geometry/plane';
import type { PlacedPoint, TrackedPlane } from './arTypes';
import { isNearRegion } from './planeRegion';

/** Ordinary refinement of a plane stays below this. */
const MIN_SHIFT_M = 0.05;

export type SurfaceShift = { timeMs: number; previousPlane: TrackedPlane };

export function hasPlaneShifted(previous: TrackedPlane, current: TrackedPlane): boolean {
  return Math.abs(getSignedPlaneDistance(previous.origin, current)) >= MIN_SHIFT_M;
}

export function isAffectedByShift(
  point: PlacedPoint,
  { timeMs, previousPlane }: SurfaceShift,
): boolean {
  return (
    point.placedAtMs <= timeMs &&
    Math.abs(getSignedPlaneDistance(point.position, previousPlane)) < MIN_SHIFT_M &&
    isNearRegion(point.position, previousPlane, MIN_SHIFT_M)
  );
}
