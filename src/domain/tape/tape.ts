/** The Tape's reading. */
import type { PlacedPoint } from '@/domain/ar/arTypes';
import { toStoredPoints } from '@/domain/ar/placedPoints';
import { getPathUncertaintyMm, getSegmentLengthsMm } from '@/domain/ar/uncertainty';
import { getSum, toDegrees } from '@/domain/geometry/scalar';
import { getDistance, type Vec3 } from '@/domain/geometry/vec3';
import { createMeasurementValues, type MeasurementValues } from '@/domain/measurement/measurement';

export type SegmentAlignment = 'level' | 'plumb';

const ALIGNMENT_TOLERANCE_DEG = 1;
// On a shorter segment the error of the points outweighs the tolerance.
const MIN_ALIGNED_LENGTH_M = 0.15;

export function getSegmentAlignment(start: Vec3, end: Vec3): SegmentAlignment | null {
  const lengthM = getDistance(start, end);
  if (lengthM < MIN_ALIGNED_LENGTH_M) return null;
  const slopeDeg = toDegrees(Math.asin(Math.min(1, Math.abs(end.y - start.y) / lengthM)));
  if (slopeDeg <= ALIGNMENT_TOLERANCE_DEG) return 'level';
  return slopeDeg >= 90 - ALIGNMENT_TOLERANCE_DEG ? 'plumb' : null;
}

/** Returns null until `points` holds a segment. */
export function createTapeValues(
  points: PlacedPoint[],
  hasLidar: boolean,
): MeasurementValues | null {
  if (points.length < 2) return null;
  const valuesMm = getSegmentLengthsMm(points);
  return createMeasurementValues('tape', {
    valuesMm,
    totalMm: getSum(valuesMm),
    uncertaintyMm: getPathUncertaintyMm(points, hasLidar),
    points: toStoredPoints(points),
  });
}
