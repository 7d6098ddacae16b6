import type { PlacedPoint } from '@/domain/ar/arTypes';
import { createTopPoint, getHeightPlane } from '@/domain/height/heightAim';
import type { ArTracker } from './arTracker';

/** The point directly above `base` at the aimed height, or null when the aim is not above `base`. */
export function measureTopPoint(tracker: ArTracker, base: PlacedPoint): PlacedPoint | null {
  const cameraPosition = tracker.getFrame()?.camera.position;
  if (!cameraPosition) return null;
  const aimedPoint = tracker.measurePointOnPlane(getHeightPlane(base.position, cameraPosition));
  return aimedPoint && createTopPoint(base, aimedPoint, cameraPosition);
}
