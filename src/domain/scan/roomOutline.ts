/** Turns the edges around a room into walls and corners, in metres. */
import { getFloorDistance, getSignedArea, type FloorPoint } from '@/domain/geometry/floorPoint';
import { getFloorCrossProduct, offsetFloorPoint } from '@/domain/geometry/floorVector';
import { toRadians } from '@/domain/geometry/scalar';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getHeadingDeviation } from './detectLines';
import {
  createFloorLine,
  fitLine,
  getLineDistance,
  getLinePosition,
  getNormalAngle,
  intersectLines,
  selectParallelSurfels,
  type FloorLine,
} from './floorLine';
import type { CellEdge } from './lineArrangement';
import type { Surfel } from './surfels';
import { EVIDENCE_STEP_M, listObservations, measureOccupancy } from './wallEvidence';
import { MIN_STEP_DEPTH_M } from './wallSteps';

export type WallSegment = { start: FloorPoint; end: FloorPoint; line: FloorLine };

const COINCIDENCE_M = 1e-6;
const MIN_WALL_LENGTH_M = 0.12;
const MIN_CORNER_SINE = Math.sin(toRadians(4));
// Surfels this close to a corner mix both walls.
const CORNER_MARGIN_M = 0.05;
// A wall is squared to the room's axes when that moves its ends by no more than this.
const MAX_SQUARING_SHIFT_M = 0.012;
// Furniture this far in front of a wall explains why that stretch was not observed.
const MAX_OCCLUDER_DISTANCE_M = 0.8;
const MAX_UNOBSERVED_LENGTH_M = 1.2;

function getLength({ start, end }: Pick<WallSegment, 'start' | 'end'>): number {
  return getFloorDistance(start, end);
}

/** Chains `edges` into loops and returns the largest. The others surround pillars. */
export function findOuterLoop(edges: CellEdge[]): CellEdge[] {
  const unusedEdges = new Set(edges.filter((edge) => getLength(edge) > COINCIDENCE_M));
  let outer = { loop: [] as CellEdge[], areaM2: 0 };
  while (unusedEdges.size > 0) {
    const loop: CellEdge[] = [];
    let edge: CellEdge | undefined = [...unusedEdges][0];
    while (edge) {
      const end: FloorPoint = edge.end;
      loop.push(edge);
      unusedEdges.delete(edge);
      edge = [...unusedEdges].find(
        ({ start }) => getFloorDistance(start, end) < 10 * COINCIDENCE_M,
      );
    }
    const areaM2 = getSignedArea(loop.map(({ start }) => start));
    if (areaM2 > outer.areaM2) outer = { loop, areaM2 };
  }
  return outer.loop;
}

function areParallel(a: WallSegment, b: WallSegment): boolean {
  return Math.abs(getFloorCrossProduct(a.line.normal, b.line.normal)) < MIN_CORNER_SINE;
}

/** False for a sliver that a stray line cuts off a corner. */
function isRealWall(wall: WallSegment, index: number, walls: WallSegment[]): boolean {
  const isStep = areParallel(walls[(index || walls.length) - 1], walls[(index + 1) % walls.length]);
  return getLength(wall) >= (isStep ? MIN_STEP_DEPTH_M : MIN_WALL_LENGTH_M);
}

/** Joins neighbours that meet at less than the minimum corner angle, on the longer one's line. */
function joinParallelSegments(segments: WallSegment[]): WallSegment[] {
  const firstIndex = segments.findIndex(
    (segment, index) => !areParallel(segments[(index || segments.length) - 1], segment),
  );
  if (firstIndex === -1) return [];
  const joined: WallSegment[] = [];
  for (const segment of [...segments.slice(firstIndex), ...segments.slice(0, firstIndex)]) {
    const previous = joined.at(-1);
    if (previous && areParallel(previous, segment)) {
      const { line } = getLength(previous) >= getLength(segment) ? previous : segment;
      joined[joined.length - 1] = { start: previous.start, end: segment.end, line };
    } else joined.push(segment);
  }
  return joined;
}

/** Fits the line to this wall's own surfels, since other surfaces may lie on the same line. */
function refitWall(wall: WallSegment, wallSurfels: Surfel[], headingRad: number): FloorLine {
  const ends = [wall.start, wall.end].map((point) => getLinePosition(point, wall.line));
  const minM = Math.min(...ends) + CORNER_MARGIN_M;
  const maxM = Math.max(...ends) - CORNER_MARGIN_M;
  const ownSurfels = wallSurfels.filter((surfel) => {
    const positionM = getLinePosition(surfel, wall.line);
    return positionM >= minM && positionM <= maxM;
  });
  const line = fitLine(ownSurfels, wall.line);

  const deviationRad = getHeadingDeviation(line, headingRad);
  if ((Math.abs(deviationRad) * getLength(wall)) / 2 > MAX_SQUARING_SHIFT_M) return line;
  const middle = { x: (wall.start.x + wall.end.x) / 2, z: (wall.start.z + wall.end.z) / 2 };
  const pivot = offsetFloorPoint(middle, line.normal, -getLineDistance(middle, line));
  return createFloorLine(getNormalAngle(line) - deviationRad, pivot);
}

/** Returns closed walls, each ending where the next one starts. */
export async function fitWalls(
  segments: WallSegment[],
  wallSurfels: Surfel[],
  headingRad: number,
  task: CooperativeTask,
): Promise<WallSegment[]> {
  const walls = joinParallelSegments(joinParallelSegments(segments).filter(isRealWall));
  const lines: FloorLine[] = [];
  await task.runChunks(
    walls.length,
    (index) => lines.push(refitWall(walls[index], wallSurfels, headingRad)),
    1,
  );
  return lines.map((line, index) => ({
    line,
    start: intersectLines(lines[(index || lines.length) - 1], line),
    end: intersectLines(line, lines[(index + 1) % lines.length]),
  }));
}

/** Whether the outline has a stretch, possibly round a corner, that would only be a guess. */
export async function hasUnobservedStretch(
  walls: WallSegment[],
  wallSurfels: Surfel[],
  task: CooperativeTask,
): Promise<boolean> {
  const observations: boolean[] = [];
  for (const wall of walls) {
    const surfels = selectParallelSurfels(wallSurfels, wall.line, MAX_OCCLUDER_DISTANCE_M);
    observations.push(...listObservations(measureOccupancy(wall.line, surfels), wall));
    await task.yieldIfDue();
  }
  let stepCount = 0;
  return [...observations, ...observations].some((isObserved) => {
    stepCount = isObserved ? 0 : stepCount + 1;
    return stepCount * EVIDENCE_STEP_M > MAX_UNOBSERVED_LENGTH_M;
  });
}
