/** Builds the 3D model of a room plan: a floor, and walls that face inward with their openings. */
import { getSignedArea, type FloorPoint } from '@/domain/geometry/floorPoint';
import { clampNumber } from '@/domain/geometry/scalar';
import type { Vec3 } from '@/domain/geometry/vec3';
import { alignOutline } from '@/domain/room/alignOutline';
import type { RoomPlan, WallOpening } from '@/domain/room/roomPlan';
import { getWallOpenings, getWallPoint, getWalls, type Wall } from '@/domain/room/walls';
import { MM_PER_METRE } from '@/domain/units/units';
import { MODEL_COLORS } from '@/theme/modelColors';
import type { CooperativeTask } from './cooperativeTask';
import { computeVertexNormals, createMesh, type ModelPart, type Triangle } from './triangleMesh';
import { triangulateOutline } from './triangulateOutline';

export type RoomWithCeiling = RoomPlan & { ceilingMm: number };

type SurfaceKind = 'floor' | 'wall' | WallOpening['kind'];
type Face = { kind: SurfaceKind; triangle: Triangle };

const PART_NAMES: Record<SurfaceKind, string> = {
  floor: 'Floor',
  wall: 'Walls',
  door: 'Doors',
  window: 'Windows',
};

export function hasCeiling(plan: RoomPlan | null): plan is RoomWithCeiling {
  return plan !== null && plan.ceilingMm !== null && plan.ceilingMm > 0;
}

export function isOpeningPart({ name }: ModelPart): boolean {
  return name === PART_NAMES.door || name === PART_NAMES.window;
}

export function toModelPoint({ x, z }: FloorPoint, heightMm: number): Vec3 {
  return { x: x / MM_PER_METRE, y: heightMm / MM_PER_METRE, z: z / MM_PER_METRE };
}

/** The intervals between consecutive `boundariesMm`, from 0 to `limitMm`. */
function listIntervals(boundariesMm: number[], limitMm: number): [number, number][] {
  const clampedMm = boundariesMm.map((boundaryMm) => clampNumber(boundaryMm, 0, limitMm));
  const sortedMm = [...new Set([0, limitMm, ...clampedMm])].sort((a, b) => a - b);
  return sortedMm.slice(1).map((endMm, index) => [sortedMm[index], endMm]);
}

/** Divides the wall along the edges of its openings, so that no two faces overlap. */
function listWallFaces(wall: Wall, openings: WallOpening[], ceilingMm: number): Face[] {
  const columns = listIntervals(
    openings.flatMap(({ offsetMm, widthMm }) => [offsetMm, offsetMm + widthMm]),
    wall.lengthMm,
  );
  const rows = listIntervals(
    openings.flatMap(({ sillMm, heightMm }) => [sillMm, sillMm + heightMm]),
    ceilingMm,
  );
  return columns.flatMap(([startMm, endMm]) =>
    rows.flatMap(([bottomMm, topMm]): Face[] => {
      const opening = openings.find(
        ({ offsetMm, widthMm, sillMm, heightMm }) =>
          startMm >= offsetMm &&
          endMm <= offsetMm + widthMm &&
          bottomMm >= sillMm &&
          topMm <= sillMm + heightMm,
      );
      const kind = opening?.kind ?? 'wall';
      const start = getWallPoint(wall, startMm);
      const end = getWallPoint(wall, endMm);
      const bottomStart = toModelPoint(start, bottomMm);
      const topEnd = toModelPoint(end, topMm);
      return [
        { kind, triangle: [bottomStart, toModelPoint(end, bottomMm), topEnd] },
        { kind, triangle: [bottomStart, topEnd, toModelPoint(start, topMm)] },
      ];
    }),
  );
}

function reverseFace({ kind, triangle: [a, b, c] }: Face): Face {
  return { kind, triangle: [a, c, b] };
}

/** The model is centred on the origin, and faces the same way as the drawing of the plan. */
export async function buildRoomModel(
  plan: RoomWithCeiling,
  task: CooperativeTask,
): Promise<ModelPart[]> {
  const { openings, ceilingMm } = plan;
  const corners = alignOutline(plan.corners);
  const floorPoints = corners.map((corner) => toModelPoint(corner, 0));
  // A positive signed area in x and z is clockwise when seen from above.
  const floorFaces = triangulateOutline(corners).map(([a, b, c]): Face => ({
    kind: 'floor',
    triangle: [floorPoints[a], floorPoints[c], floorPoints[b]],
  }));
  const wallFaces = getWalls(corners).flatMap((wall, wallIndex) =>
    listWallFaces(wall, getWallOpenings(openings, wallIndex), ceilingMm),
  );
  const faces = floorFaces.concat(
    getSignedArea(corners) > 0 ? wallFaces : wallFaces.map(reverseFace),
  );

  const parts: ModelPart[] = [];
  for (const kind of Object.keys(PART_NAMES) as SurfaceKind[]) {
    const triangles = faces.filter((face) => face.kind === kind).map(({ triangle }) => triangle);
    if (triangles.length === 0) continue;
    const mesh = createMesh(triangles);
    const normals = await computeVertexNormals(mesh, task);
    parts.push({ ...mesh, normals, name: PART_NAMES[kind], color: MODEL_COLORS[kind] });
  }
  return parts;
}
