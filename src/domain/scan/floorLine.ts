/** Unbounded lines on the floor, in metres, and their fit to vertical surfels. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { getFloorCrossProduct, getFloorDotProduct } from '@/domain/geometry/floorVector';
import type { Surfel } from './surfels';

/** The points whose dot product with the unit `normal` is `offsetM`. */
export type FloorLine = { normal: FloorPoint; offsetM: number };

// Surfel normals steer the fit as much as a wall of this half-length does. They decide the
// direction of a narrow wall, and are negligible on a long one.
const NORMAL_WEIGHT_M = 0.05;
const FIT_TOLERANCES_M = [0.06, 0.04, 0.03, 0.03];
const FIT_SEARCH_DISTANCE_M = 0.15;
const MIN_PARALLEL_COSINE = 0.8;

export function createFloorLine(normalAngleRad: number, point: FloorPoint): FloorLine {
  const normal = { x: Math.cos(normalAngleRad), z: Math.sin(normalAngleRad) };
  return { normal, offsetM: getFloorDotProduct(normal, point) };
}

export function getNormalAngle({ normal }: { normal: FloorPoint }): number {
  return Math.atan2(normal.z, normal.x);
}

export function getLineDistance({ x, z }: FloorPoint, { normal, offsetM }: FloorLine): number {
  return x * normal.x + z * normal.z - offsetM;
}

/** The coordinate of `point` along `line`. */
export function getLinePosition(point: FloorPoint, { normal }: FloorLine): number {
  return getFloorCrossProduct(normal, point);
}

/** The lines must not be parallel. */
export function intersectLines(a: FloorLine, b: FloorLine): FloorPoint {
  const determinant = getFloorCrossProduct(a.normal, b.normal);
  return {
    x: (a.offsetM * b.normal.z - b.offsetM * a.normal.z) / determinant,
    z: (b.offsetM * a.normal.x - a.offsetM * b.normal.x) / determinant,
  };
}

/** The surfels that are roughly parallel to `line` and at most `distanceM` from it. */
export function selectParallelSurfels(
  surfels: Surfel[],
  line: FloorLine,
  distanceM: number,
): Surfel[] {
  return surfels.filter(
    (surfel) =>
      Math.abs(getLineDistance(surfel, line)) <= distanceM &&
      Math.abs(getFloorDotProduct(surfel.normal, line.normal)) >= MIN_PARALLEL_COSINE,
  );
}

/** One step of total least squares with Tukey weights. */
function refitLine(surfels: Surfel[], line: FloorLine, toleranceM: number): FloorLine {
  const sums = { weight: 0, x: 0, z: 0, xx: 0, xz: 0, zz: 0 };
  for (const surfel of surfels) {
    const residual = getLineDistance(surfel, line) / toleranceM;
    if (Math.abs(residual) >= 1) continue;
    const { x, z, normal } = surfel;
    const weight = surfel.areaM2 * (1 - residual * residual) ** 2;
    const tangentX = -normal.z * NORMAL_WEIGHT_M;
    const tangentZ = normal.x * NORMAL_WEIGHT_M;
    sums.weight += weight;
    sums.x += weight * x;
    sums.z += weight * z;
    sums.xx += weight * (x * x + tangentX * tangentX);
    sums.xz += weight * (x * z + tangentX * tangentZ);
    sums.zz += weight * (z * z + tangentZ * tangentZ);
  }
  if (sums.weight === 0) return line;
  const center = { x: sums.x / sums.weight, z: sums.z / sums.weight };
  const directionRad =
    Math.atan2(
      2 * (sums.xz - sums.x * center.z),
      sums.xx - sums.x * center.x - (sums.zz - sums.z * center.z),
    ) / 2;
  return createFloorLine(directionRad + Math.PI / 2, center);
}

/** Moves `initialLine` onto the surface near it, ignoring pictures and other things in front. */
export function fitLine(surfels: Surfel[], initialLine: FloorLine): FloorLine {
  const nearbySurfels = selectParallelSurfels(surfels, initialLine, FIT_SEARCH_DISTANCE_M);
  return FIT_TOLERANCES_M.reduce(
    (line, toleranceM) => refitLine(nearbySurfels, line, toleranceM),
    initialLine,
  );
}
