/**
 * Estimates how much of a space has been observed, by casting rays across its map. A ray that
 * leaves without meeting a wall points to something that is missing.
 */
import type { CameraPose } from '@/domain/ar/arTypes';
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import {
  getFloorCrossProduct,
  getFloorDotProduct,
  offsetFloorPoint,
  rotateFloorPoint,
  subtractFloorPoints,
} from '@/domain/geometry/floorVector';
import { getSum, toRadians } from '@/domain/geometry/scalar';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getMapKey, MAP_CELL_SIZE_M, type ScanMap } from './scanMap';

export type ScanHint = 'left' | 'right' | 'ahead' | 'walk' | 'floor' | 'ceiling' | 'complete';

/** Fractions from 0 to 1. */
export type ScanCoverage = Record<'walls' | 'floor' | 'ceiling' | 'total', number>;

export const LOW_COVERAGE = 0.8;

const RAY_COUNT = 36;
const RAY_STEP_M = MAP_CELL_SIZE_M / 2;
const MAX_RAY_STEP_COUNT = 100;
// An open ray is assumed to cross this many steps of the room.
const OPEN_RAY_STEP_COUNT = 20;
const VIEWPOINT_COUNT = 12;
// Furniture hides part of any floor, so this fraction counts as all of it.
const FULL_SURFACE_FRACTION = 0.85;
const MIN_KNOWN_FRACTION = 0.25;
const SUFFICIENT_COVERAGE = { walls: 0.97, floor: 0.85, ceiling: 0.85 };
const AHEAD_ANGLE_RAD = toRadians(20);

const RAY_DIRECTIONS = Array.from({ length: RAY_COUNT }, (_, index) =>
  rotateFloorPoint({ x: 1, z: 0 }, (2 * Math.PI * index) / RAY_COUNT),
);

type MapRay = { isClosed: boolean; stepCount: number; floorCount: number; ceilingCount: number };
type MapView = { origin: FloorPoint; rays: MapRay[] };

function castMapRay(map: ScanMap, origin: FloorPoint, direction: FloorPoint): MapRay {
  const ray = { isClosed: false, stepCount: 0, floorCount: 0, ceilingCount: 0 };
  for (; ray.stepCount < MAX_RAY_STEP_COUNT; ray.stepCount++) {
    const key = getMapKey(offsetFloorPoint(origin, direction, ray.stepCount * RAY_STEP_M));
    if (map.walls.has(key)) return { ...ray, isClosed: true };
    if (map.floor.has(key)) ray.floorCount++;
    if (map.ceiling.has(key)) ray.ceilingCount++;
  }
  return { ...ray, stepCount: Math.max(OPEN_RAY_STEP_COUNT, ray.floorCount, ray.ceilingCount) };
}

/** Points spread over the observed floor, away from walls, from which to look round corners. */
function listViewpoints({ floor, walls }: ScanMap): FloorPoint[] {
  const isClear = (point: FloorPoint): boolean =>
    [0, 1, 2, 3].every((quarter) => {
      const direction = RAY_DIRECTIONS[(quarter * RAY_COUNT) / 4];
      return !walls.has(getMapKey(offsetFloorPoint(point, direction, MAP_CELL_SIZE_M)));
    });
  const points = [...floor.values()];
  const stride = Math.ceil(points.length / VIEWPOINT_COUNT);
  return points.filter((point, index) => index % stride === 0 && isClear(point));
}

/** The directions in which two neighbouring rays are open. One alone passes through a small hole. */
function listGapDirections({ rays }: MapView): FloorPoint[] {
  return RAY_DIRECTIONS.filter(
    (_, index) => !rays[index].isClosed && !rays[(index + 1) % RAY_COUNT].isClosed,
  );
}

/** The way that the user faces. It is still defined when the phone points straight up or down. */
export function getCameraHeading({ forward, up }: CameraPose): FloorPoint {
  return offsetFloorPoint(forward, up, -forward.y);
}

function getTurnHint(directions: FloorPoint[], pose: CameraPose): ScanHint {
  const heading = getCameraHeading(pose);
  const [angleRad] = directions
    .map((direction) =>
      Math.atan2(getFloorCrossProduct(heading, direction), getFloorDotProduct(heading, direction)),
    )
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  if (Math.abs(angleRad) <= AHEAD_ANGLE_RAD) return 'ahead';
  return angleRad > 0 ? 'right' : 'left';
}

function selectHint(coverage: ScanCoverage, views: MapView[], pose: CameraPose): ScanHint {
  if (coverage.walls < SUFFICIENT_COVERAGE.walls) {
    const visibleGaps = listGapDirections(views[0]);
    if (visibleGaps.length > 0) return getTurnHint(visibleGaps, pose);
    const hiddenGaps = views
      .filter((view) => listGapDirections(view).length > 0)
      .map(({ origin }) => subtractFloorPoints(origin, pose.position));
    if (hiddenGaps.length > 0) {
      const hint = getTurnHint(hiddenGaps, pose);
      return hint === 'ahead' ? 'walk' : hint;
    }
  }
  if (coverage.floor < SUFFICIENT_COVERAGE.floor) return 'floor';
  return coverage.ceiling < SUFFICIENT_COVERAGE.ceiling ? 'ceiling' : 'complete';
}

export async function measureCoverage(
  map: ScanMap,
  pose: CameraPose,
  task: CooperativeTask,
): Promise<{ coverage: ScanCoverage; hint: ScanHint }> {
  const views: MapView[] = [];
  for (const origin of [pose.position, ...listViewpoints(map)]) {
    const rays = RAY_DIRECTIONS.map((direction) => castMapRay(map, origin, direction));
    views.push({ origin, rays });
    await task.yieldIfDue();
  }
  const rays = views.flatMap((view) => view.rays);
  const stepCount = Math.max(1, getSum(rays.map((ray) => ray.stepCount)));
  const walls = rays.filter(({ isClosed }) => isClosed).length / rays.length;
  // The size of the space is unknown until its walls are, so an open one counts for less.
  const knownFraction = MIN_KNOWN_FRACTION + (1 - MIN_KNOWN_FRACTION) * walls;
  const getSurfaceCoverage = (counts: number[]): number =>
    knownFraction * Math.min(1, getSum(counts) / stepCount / FULL_SURFACE_FRACTION);
  const floor = getSurfaceCoverage(rays.map(({ floorCount }) => floorCount));
  const ceiling = getSurfaceCoverage(rays.map(({ ceilingCount }) => ceilingCount));
  const coverage = { walls, floor, ceiling, total: (2 * walls + floor + ceiling) / 4 };
  return { coverage, hint: selectHint(coverage, views, pose) };
}
