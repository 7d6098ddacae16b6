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

export function toStoredPoints(points: PlacedPoint[]): MeasurementValues['points'] {
  return points.map(({ position, isSnapped }) => ({ ...position, snapped: isSnapped }));
}
