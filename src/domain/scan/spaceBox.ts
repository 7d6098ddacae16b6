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

/** The box after turning the axes a further quarter: z becomes x, and x becomes −z. */
function turnBox({ headingRad, min, size }: SpaceBox): SpaceBox {
  return {
    headingRad: headingRad + Math.PI / 2,
    min: { x: min.z, y: min.y, z: -min.x - size.x },
    size: { x: size.z, y: size.y, z: size.x },
  };
}

function getZAxis(headingRad: number): Vec3 {
  return { ...rotateFloorPoint({ x: 0, z: 1 }, headingRad), y: 0 };
}

/**
 * The width, along x, is the longer horizontal side. Most of the upright surface is at the back,
 * where the viewer looks at it. `surfels` must not be empty.
 */
export async function measureSpaceBox(surfels: Surfel[], task: CooperativeTask): Promise<SpaceBox> {
  const verticalSurfels = surfels.filter(isVertical);
  await task.yieldIfDue();
  const lines = await detectLines(verticalSurfels, HEADING_LINE_COUNT, task);
  const headingRad = findDominantHeading(lines);
  const x = await measureRange(surfels, getZAxis(headingRad - Math.PI / 2), task);
  const y = await measureRange(surfels, UP, task);
  const z = await measureRange(surfels, getZAxis(headingRad), task);
  const measuredBox = {
    headingRad,
    min: { x: x.minM, y: y.minM, z: z.minM },
    size: { x: x.sizeM, y: y.sizeM, z: z.sizeM },
  };
  const box = x.sizeM >= z.sizeM ? measuredBox : turnBox(measuredBox);

  const zAxis = getZAxis(box.headingRad);
  const middleZ = box.min.z + box.size.z / 2;
  const frontSurfels = verticalSurfels.filter((surfel) => getDotProduct(surfel, zAxis) > middleZ);
  return 2 * frontSurfels.length > verticalSurfels.length ? turnBox(turnBox(box)) : box;
}
