/** A coarse map, from above, of what a scan has observed so far. Positions are metres. */
import type { CameraPose } from '@/domain/ar/arTypes';
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { getDotProduct, normalizeVector, subtractVectors, type Vec3 } from '@/domain/geometry/vec3';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getTriangleCount, type TriangleMesh } from '@/domain/model/triangleMesh';
import { isHorizontal, isVertical, sampleSurfels, type Surfel } from './surfels';
import { getVoxelKey } from './voxelGrid';

export const MAP_CELL_SIZE_M = 0.2;

// Keeps the time of an update constant as the scan grows.
const MAX_SAMPLED_TRIANGLE_COUNT = 20_000;
// A wall counts from this far below the phone, which leaves out most furniture.
const WALL_BAND_M = 0.3;
// Every marker is projected on every camera frame, so only those around the view are kept.
const MAX_MARKER_COUNT = 600;
const MIN_MARKER_AREA_M2 = MAP_CELL_SIZE_M ** 2 / 2;

/** Each layer holds one surfel per cell. `floor` includes the tops of furniture. */
export type ScanMap = Record<'walls' | 'floor' | 'ceiling', Map<number, Surfel>> & {
  /** Points on the observed surfaces. */
  markers: Vec3[];
};

export function getMapKey({ x, z }: FloorPoint): number {
  return getVoxelKey(x, 0, z, MAP_CELL_SIZE_M);
}

function selectMarkers(surfels: Surfel[], { position, forward }: CameraPose): Vec3[] {
  return surfels
    .filter(({ areaM2 }) => areaM2 >= MIN_MARKER_AREA_M2)
    .map((surfel) => ({
      surfel,
      viewCosine: getDotProduct(normalizeVector(subtractVectors(surfel, position)), forward),
    }))
    .filter(({ viewCosine }) => viewCosine > 0)
    .sort((a, b) => b.viewCosine - a.viewCosine)
    .slice(0, MAX_MARKER_COUNT)
    .map(({ surfel }) => surfel);
}

/** `cameraHeightY`, the phone's mean height, separates floors from ceilings. */
export async function createScanMap(
  mesh: TriangleMesh,
  { pose, cameraHeightY }: { pose: CameraPose; cameraHeightY: number },
  task: CooperativeTask,
): Promise<ScanMap> {
  const stride = Math.ceil(getTriangleCount(mesh) / MAX_SAMPLED_TRIANGLE_COUNT) || 1;
  const surfels = await sampleSurfels(mesh, task, { cellSizeM: MAP_CELL_SIZE_M, stride });
  const markers = selectMarkers(surfels, pose);
  const map: ScanMap = { walls: new Map(), floor: new Map(), ceiling: new Map(), markers };
  await task.runChunks(surfels.length, (startIndex, endIndex) => {
    for (const surfel of surfels.slice(startIndex, endIndex)) {
      if (isHorizontal(surfel))
        (surfel.y < cameraHeightY ? map.floor : map.ceiling).set(getMapKey(surfel), surfel);
      else if (isVertical(surfel) && surfel.y > cameraHeightY - WALL_BAND_M)
        map.walls.set(getMapKey(surfel), surfel);
    }
  });
  return map;
}
