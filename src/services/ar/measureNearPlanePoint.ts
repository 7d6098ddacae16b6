import type { PlacedPoint } from '@/domain/ar/arTypes';
import type { Plane } from '@/domain/geometry/plane';
import { findPlaneReticle } from '@/domain/wall/definedWall';
import type { ArTracker } from './arTracker';

/** The aimed point on `plane`, or null when the reticle is not drawn on it. */
export function measureNearPlanePoint(tracker: ArTracker, plane: Plane): PlacedPoint | null {
  const frame = tracker.getFrame();
  return frame && findPlaneReticle(frame, plane) && tracker.measurePointOnPlane(plane);
}
