/** Lengths between two points, with their ±. */
import { getDistanceMm, getPathUncertaintyMm, type UncertainPoint } from './uncertainty';

export type EstimatedLength = { lengthMm: number; uncertaintyMm: number };

export function estimateLength(
  start: UncertainPoint,
  end: UncertainPoint,
  hasLidar: boolean,
): EstimatedLength {
  return {
    lengthMm: getDistanceMm(start.position, end.position),
    uncertaintyMm: getPathUncertaintyMm([start, end], hasLidar),
  };
}

/** Ignores the difference in height between `start` and `end`. */
export function estimateHorizontalLength(
  start: UncertainPoint,
  end: UncertainPoint,
  hasLidar: boolean,
): EstimatedLength {
  const position = { ...end.position, y: start.position.y };
  return estimateLength(start, { ...end, position }, hasLidar);
}
