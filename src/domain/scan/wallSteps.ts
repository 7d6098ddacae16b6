/** Finds shallow steps between parallel walls, which are too narrow to give a line of their own. */
import { getFloorDistance, type FloorPoint } from '@/domain/geometry/floorPoint';
import { getFloorCrossProduct } from '@/domain/geometry/floorVector';
import { toRadians } from '@/domain/geometry/scalar';
import {
  createFloorLine,
  getLineDistance,
  getLinePosition,
  getNormalAngle,
  type FloorLine,
} from './floorLine';
import type { WallEvidence } from './wallEvidence';

export const MIN_STEP_DEPTH_M = 0.06;

const MAX_STEP_WIDTH_M = 0.3;
const MAX_PARALLEL_SINE = Math.sin(toRadians(3));
const MIN_RUN_LENGTH_M = 0.2;
const MAX_RUN_GAP_M = 0.2;
const MIN_LINE_SEPARATION_M = 0.1;

type Run = { start: FloorPoint; end: FloorPoint };

/** The unbroken stretches of `wall`, in the direction of `referenceLine`. */
function listRuns({ surfels }: WallEvidence, referenceLine: FloorLine): Run[] {
  const runs: Run[] = [];
  const getPosition = (point: FloorPoint): number => getLinePosition(point, referenceLine);
  for (const surfel of [...surfels].sort((a, b) => getPosition(a) - getPosition(b))) {
    const run = runs.at(-1);
    if (run && getPosition(surfel) - getPosition(run.end) <= MAX_RUN_GAP_M) run.end = surfel;
    else runs.push({ start: surfel, end: surfel });
  }
  return runs.filter(({ start, end }) => getFloorDistance(start, end) >= MIN_RUN_LENGTH_M);
}

/** The points where a stretch of one wall ends beside the start of a stretch of the other. */
function listJunctions(a: WallEvidence, b: WallEvidence): FloorPoint[] {
  const runsOfB = listRuns(b, a.line);
  const endPairs = listRuns(a, a.line).flatMap((runA) =>
    runsOfB.flatMap((runB) => [
      [runA.end, runB.start],
      [runA.start, runB.end],
    ]),
  );
  return endPairs
    .filter(
      ([onA, onB]) =>
        getFloorDistance(onA, onB) <= MAX_STEP_WIDTH_M &&
        Math.abs(getLineDistance(onB, a.line)) >= MIN_STEP_DEPTH_M,
    )
    .map(([onA, onB]) => ({ x: (onA.x + onB.x) / 2, z: (onA.z + onB.z) / 2 }));
}

function areParallel(a: FloorLine, b: FloorLine): boolean {
  return Math.abs(getFloorCrossProduct(a.normal, b.normal)) <= MAX_PARALLEL_SINE;
}

/** Lines across the steps between `wall` and `otherWalls`, where none of `lines` crosses already. */
export function findStepLines(
  wall: WallEvidence,
  otherWalls: WallEvidence[],
  lines: FloorLine[],
): FloorLine[] {
  const [anchor] = wall.surfels;
  if (!wall.reachesCeiling) return [];
  const isCrossed = (point: FloorPoint): boolean =>
    lines.some(
      (line) =>
        !areParallel(line, wall.line) &&
        Math.abs(getLineDistance(point, line)) < MIN_LINE_SEPARATION_M,
    );
  return otherWalls
    .filter(
      ({ line, reachesCeiling }) =>
        reachesCeiling &&
        areParallel(line, wall.line) &&
        Math.abs(getLineDistance(anchor, line)) <= MAX_STEP_WIDTH_M,
    )
    .flatMap((otherWall) => listJunctions(wall, otherWall))
    .filter((point) => !isCrossed(point))
    .map((point) => createFloorLine(getNormalAngle(wall.line) + Math.PI / 2, point));
}
