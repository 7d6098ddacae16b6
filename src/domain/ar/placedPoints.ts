/** Rules that every AR tool applies to its placed points. */
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { PlacedPoint } from './arTypes';

const MIN_ACCURATE_LENGTH_MM = 10;
const MAX_ACCURATE_LENGTH_MM = 10_000;

export function hasLowAccuracy(lengthsMm: number[]): boolean {
  return lengthsMm.some(
    (lengthMm) => lengthMm < MIN_ACCURATE_LENGTH_MM || lengthMm > MAX_ACCURATE_LENGTH_MM,
  );
}

/** Whether some of `points` were placed before `timeMs` and others after it. */
export function hasPointsAcross(points: PlacedPoint[], timeMs: number): boolean {
  const earlierCount = points.filter(({ placedAtMs }) => placedAtMs < timeMs).length;
  return earlierCount > 0 && earlierCount < points.length;
}

export function toStoredPoints(points: PlacedPoint[]): MeasurementValues['points'] {
  return points.map(({ position, isSnapped }) => ({ ...position, snapped: isSnapped }));
}
