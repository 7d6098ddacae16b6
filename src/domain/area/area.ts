/** The Area tool's rules and reading. Positions are metres; results are millimetres. */
import type { PlacedPoint } from '@/domain/ar/arTypes';
import { toStoredPoints } from '@/domain/ar/placedPoints';
import {
  getAxisUncertaintyMm,
  getDistanceMm,
  getPathUncertaintyMm,
  getRelativeScaleUncertainty,
} from '@/domain/ar/uncertainty';
import { OUTLINE_ERROR_MESSAGES } from '@/domain/geometry/outlineChecks';
import { projectOntoPlane } from '@/domain/geometry/plane';
import {
  findPolygonError,
  MAX_POLYGON_CORNER_COUNT,
  measurePolygon,
  MIN_POLYGON_CORNER_COUNT,
  type PolygonError,
} from '@/domain/geometry/polygon';
import { getDistance, scaleVector, type Vec3 } from '@/domain/geometry/vec3';
import { createMeasurementValues, type MeasurementValues } from '@/domain/measurement/measurement';
import { MM_PER_METRE } from '@/domain/units/units';
import { getShapePlane } from './shapePlane';

export const SHAPE_ERROR_MESSAGES: Record<PolygonError, string> = {
  ...OUTLINE_ERROR_MESSAGES,
  too_few_corners: `A shape needs at least ${MIN_POLYGON_CORNER_COUNT} corners`,
  too_many_corners: `That is the limit of ${MAX_POLYGON_CORNER_COUNT} corners. Tap Finish`,
  off_plane: 'That corner is not on the same surface',
};

// The first corner attracts an aim within about 1°, which a hand can hold at any distance.
const CLOSING_RADIUS_PER_METRE = 0.02;
// Hand tremor moves a corner only within the plane, so it weighs more than along an arbitrary axis.
// Fitted so that the ± of a small shape holds in simulation.
const IN_PLANE_ERROR_FACTOR = 1.2;

function toMillimetres(corners: PlacedPoint[]): Vec3[] {
  return corners.map(({ position }) => scaleVector(position, MM_PER_METRE));
}

export function findShapeError(
  corners: PlacedPoint[],
  options: { isClosed: boolean },
): PolygonError | null {
  return findPolygonError(toMillimetres(corners), getShapePlane(corners).normal, options);
}

/** Whether a point at `position` asks to close the shape instead of adding a corner. */
export function isOnFirstCorner(
  position: Vec3,
  corners: PlacedPoint[],
  cameraPosition: Vec3,
): boolean {
  if (corners.length < 2) return false;
  const radiusM = CLOSING_RADIUS_PER_METRE * getDistance(corners[0].position, cameraPosition);
  return getDistance(position, corners[0].position) <= radiusM;
}

export function projectCorners(corners: PlacedPoint[]): PlacedPoint[] {
  if (corners.length === 0) return corners;
  const plane = getShapePlane(corners);
  return corners.map((corner) => ({
    ...corner,
    position: projectOntoPlane(corner.position, plane),
  }));
}

export function getAreaUncertaintyMm2(
  corners: PlacedPoint[],
  areaMm2: number,
  hasLidar: boolean,
): number {
  // Moving a corner changes the triangle that it forms with its two neighbours.
  const cornerTermsMm2 = corners.map((corner, index) => {
    const previous = corners[(index + corners.length - 1) % corners.length];
    const next = corners[(index + 1) % corners.length];
    const cornerUncertaintyMm = IN_PLANE_ERROR_FACTOR * getAxisUncertaintyMm(corner);
    return (getDistanceMm(previous.position, next.position) / 2) * cornerUncertaintyMm;
  });
  // A scale error applies to both dimensions.
  const scaleTermMm2 = 2 * areaMm2 * getRelativeScaleUncertainty(hasLidar);
  return Math.hypot(scaleTermMm2, ...cornerTermsMm2);
}

/** The values of the closed shape through `corners`, or null when that shape is not valid. */
export function createAreaValues(
  corners: PlacedPoint[],
  hasLidar: boolean,
): MeasurementValues | null {
  if (corners.length < MIN_POLYGON_CORNER_COUNT) return null;
  const polygon = measurePolygon(toMillimetres(corners), getShapePlane(corners).normal);
  if ('error' in polygon) return null;
  const planarCorners = projectCorners(corners);
  return createMeasurementValues('area', {
    valuesMm: polygon.sideLengthsMm,
    totalMm: polygon.perimeterMm,
    uncertaintyMm: getPathUncertaintyMm([...planarCorners, planarCorners[0]], hasLidar),
    areaMm2: polygon.areaMm2,
    areaUncertaintyMm2: getAreaUncertaintyMm2(planarCorners, polygon.areaMm2, hasLidar),
    points: toStoredPoints(planarCorners),
  });
}
