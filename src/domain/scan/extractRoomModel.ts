/** Finds a room's outline and ceiling height in a mesh, despite furniture and gaps. */
import { MAX_POINT_COUNT } from '@/config/limits';
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { findOutlineError } from '@/domain/geometry/outlineChecks';
import { createCooperativeTask, type CooperativeTask } from '@/domain/model/cooperativeTask';
import type { TriangleMesh } from '@/domain/model/triangleMesh';
import { MM_PER_METRE } from '@/domain/units/units';
import { detectLines, findDominantHeading } from './detectLines';
import type { FloorLine } from './floorLine';
import { MAX_COORDINATE_M } from './meshSnapshot';
import { findBoundaryEdges } from './roomBoundary';
import { findRoomLevels, type RoomLevels } from './roomLevels';
import { findOuterLoop, fitWalls, hasUnobservedStretch, type WallSegment } from './roomOutline';
import { isHorizontal, isVertical, sampleSurfels, type Surfel } from './surfels';
import { collectWallEvidence, type WallEvidence } from './wallEvidence';
import { findStepLines } from './wallSteps';

export type RoomModelError =
  'empty' | 'oversized' | 'missing_floor' | 'missing_ceiling' | 'missing_wall' | 'too_many_corners';

export type RoomModelResult =
  { corners: FloorPoint[]; ceilingMm: number } | { error: RoomModelError };

// Most furniture, skirting boards and radiators end below this height.
const MIN_WALL_SAMPLE_HEIGHT_M = 1;
const MAX_LINE_COUNT = 60;

/** Describes each of `lines`, followed by the shallow steps between them. */
async function collectEvidence(
  lines: FloorLine[],
  wallSurfels: Surfel[],
  levels: RoomLevels,
  task: CooperativeTask,
): Promise<WallEvidence[]> {
  const evidence: WallEvidence[] = [];
  const allLines = [...lines];
  for (let index = 0; index < allLines.length; index++) {
    const wall = collectWallEvidence(allLines[index], wallSurfels, levels);
    if (index < lines.length) allLines.push(...findStepLines(wall, evidence, allLines));
    evidence.push(wall);
    await task.yieldIfDue();
  }
  return evidence;
}

/** `mesh` is in metres with y up. The corners are millimetres, in the mesh's own x and z. */
export async function extractRoomModel(
  mesh: TriangleMesh,
  task: CooperativeTask = createCooperativeTask(),
): Promise<RoomModelResult> {
  const surfels = await sampleSurfels(mesh, task.getStage(0, 0.6));
  if (surfels.length === 0) return { error: 'empty' };
  if (surfels.some(({ x, z }) => Math.max(Math.abs(x), Math.abs(z)) > MAX_COORDINATE_M))
    return { error: 'oversized' };
  const horizontalSurfels = surfels.filter(isHorizontal);
  const verticalSurfels = surfels.filter(isVertical);
  await task.yieldIfDue();
  const levels = findRoomLevels(horizontalSurfels, verticalSurfels);
  if ('error' in levels) return levels;
  await task.yieldIfDue();

  const wallSurfels = verticalSurfels.filter(
    ({ y }) => y > levels.floorY + MIN_WALL_SAMPLE_HEIGHT_M && y < levels.ceilingY,
  );
  const lines = await detectLines(wallSurfels, MAX_LINE_COUNT, task.getStage(0.6, 0.8));
  const evidence = await collectEvidence(lines, wallSurfels, levels, task);
  const edges = await findBoundaryEdges(
    evidence,
    horizontalSurfels,
    wallSurfels,
    task.getStage(0.8, 0.95),
  );

  const segments: WallSegment[] = [];
  for (const { start, end, lineIndex } of findOuterLoop(edges)) {
    if (lineIndex === null) return { error: 'missing_wall' };
    segments.push({ start, end, line: evidence[lineIndex].line });
  }
  const headingRad = findDominantHeading(lines);
  const walls = await fitWalls(segments, wallSurfels, headingRad, task.getStage(0.95, 1));
  if (walls.length > MAX_POINT_COUNT) return { error: 'too_many_corners' };

  const corners = walls.map(({ start }) => ({
    x: start.x * MM_PER_METRE,
    z: start.z * MM_PER_METRE,
  }));
  const isComplete =
    corners.length >= 3 &&
    corners.every(({ x, z }) => Math.hypot(x, z) < 2 * MAX_COORDINATE_M * MM_PER_METRE) &&
    findOutlineError(corners, { isClosed: true }) === null &&
    !(await hasUnobservedStretch(walls, wallSurfels, task));
  if (!isComplete) return { error: 'missing_wall' };
  return { corners, ceilingMm: (levels.ceilingY - levels.floorY) * MM_PER_METRE };
}
