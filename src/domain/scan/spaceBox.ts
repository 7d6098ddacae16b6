/** Measures a scanned space along its own axes, which need not be the AR session's. */
import { rotateFloorPoint } from '@/domain/geometry/floorVector';
import { getDotProduct, scaleVector, UP, type Vec3 } from '@/domain/geometry/vec3';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { detectLines, findDominantHeading } from './detectLines';
import { findAreaPeak } from './roomLevels';
import { getTotalArea, isVertical, type Surfel } from './surfels';

/** Rotating the scan by −`headingRad` puts the box between `min` and `min + size`. */
export type SpaceBox = { headingRad: number; min: Vec3; size: Vec3 };

const HEADING_LINE_COUNT = 8;
const BOUNDING_SURFACE_DEPTH_M = 0.08;
const MIN_BOUNDING_SURFACE_AREA_M2 = 0.1;
const MIN_FACING_COSINE = 0.9;

/**
 * How far the surface extends along `direction`. The outermost sample overshoots by the noise, so
 * a wall, floor or ceiling at the limit is measured by its mean position.
 */
function measureExtent(surfels: Surfel[], direction: Vec3): number {
  const getCoordinate = (surfel: Surfel): number => getDotProduct(surfel, direction);
  const limitM = surfels.reduce((max, surfel) => Math.max(max, getCoordinate(surfel)), -Infinity);
  const boundingSurfels = surfels.filter(
    (surfel) =>
      getCoordinate(surfel) > limitM - BOUNDING_SURFACE_DEPTH_M &&
      Math.abs(getDotProduct(surfel.normal, direction)) >= MIN_FACING_COSINE,
  );
  return getTotalArea(boundingSurfels) >= MIN_BOUNDING_SURFACE_AREA_M2
    ? findAreaPeak(boundingSurfels, getCoordinate, limitM)
    : limitM;
}

async function measureRange(
  surfels: Surfel[],
  axis: Vec3,
  task: CooperativeTask,
): Promise<{ minM: number; sizeM: number }> {
  await task.yieldIfDue();
  const minM = -measureExtent(surfels, scaleVector(axis, -1));
  await task.yieldIfDue();
  return { minM, sizeM: Math.max(0, measureExtent(surfels, axis) - minM) };
}

/** The width, along x, is the longer horizontal side. `surfels` must not be empty. */
export async function measureSpaceBox(surfels: Surfel[], task: CooperativeTask): Promise<SpaceBox> {
  const lines = await detectLines(surfels.filter(isVertical), HEADING_LINE_COUNT, task);
  const headingRad = findDominantHeading(lines);
  const xAxis = { ...rotateFloorPoint({ x: 1, z: 0 }, headingRad), y: 0 };
  const x = await measureRange(surfels, xAxis, task);
  const y = await measureRange(surfels, UP, task);
  const z = await measureRange(surfels, { x: -xAxis.z, y: 0, z: xAxis.x }, task);
  if (x.sizeM >= z.sizeM)
    return {
      headingRad,
      min: { x: x.minM, y: y.minM, z: z.minM },
      size: { x: x.sizeM, y: y.sizeM, z: z.sizeM },
    };
  // After a further quarter turn, the old z axis is x and the reversed old x axis is z.
  return {
    headingRad: headingRad + Math.PI / 2,
    min: { x: z.minM, y: y.minM, z: -x.minM - x.sizeM },
    size: { x: z.sizeM, y: y.sizeM, z: x.sizeM },
  };
}
