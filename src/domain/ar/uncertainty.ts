/** The ± of lengths between placed points. It contains the true length nine times in ten. */
import { getSum } from '@/domain/geometry/scalar';
import {
  getDistance,
  getMagnitude,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import { MM_PER_METRE } from '@/domain/units/units';
import type { PlacedPoint } from './arTypes';

export type UncertainPoint = Pick<PlacedPoint, 'position' | 'uncertaintyMm'>;

const COVERAGE_FACTOR = 1.7;
// Converts a point's uncertainty radius to its standard deviation along one direction.
const RADIUS_TO_AXIS_SIGMA = 0.35;
const NO_DIRECTION: Vec3 = { x: 0, y: 0, z: 0 };

/** The relative ± from the session's scale error, which averaging cannot reveal. */
export function getRelativeScaleUncertainty(hasLidar: boolean): number {
  return COVERAGE_FACTOR * (hasLidar ? 0.005 : 0.02);
}

/** The ± that a point's error adds along any one direction. */
export function getAxisUncertaintyMm(point: UncertainPoint): number {
  return COVERAGE_FACTOR * RADIUS_TO_AXIS_SIGMA * point.uncertaintyMm;
}

export function getDistanceMm(start: Vec3, end: Vec3): number {
  return getDistance(start, end) * MM_PER_METRE;
}

export function getSegmentLengthsMm(points: Pick<PlacedPoint, 'position'>[]): number[] {
  return points
    .slice(1)
    .map((point, index) => getDistanceMm(points[index].position, point.position));
}

/** The ± of the total length of the open path through `points`. */
export function getPathUncertaintyMm(points: UncertainPoint[], hasLidar: boolean): number {
  const directions = points
    .slice(1)
    .map((point, index) =>
      normalizeVector(subtractVectors(point.position, points[index].position)),
    );
  // Moving a point changes the total by the difference of its two segments' directions.
  const pointTermsMm = points.map((point, index) => {
    const sensitivity = getMagnitude(
      subtractVectors(directions[index - 1] ?? NO_DIRECTION, directions[index] ?? NO_DIRECTION),
    );
    return sensitivity * getAxisUncertaintyMm(point);
  });
  const scaleTermMm = getSum(getSegmentLengthsMm(points)) * getRelativeScaleUncertainty(hasLidar);
  return Math.hypot(scaleTermMm, ...pointTermsMm);
}
