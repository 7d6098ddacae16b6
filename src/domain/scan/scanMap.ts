/** A coarse map, from above, of what a scan has observed so far. Positions are metres. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { getDistance, type Vec3 } from '@/domain/geometry/vec3';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getTriangleCount, type TriangleMesh } from '@/domain/model/triangleMesh';
import { isHorizontal, isVertical, sampleSurfels, type Surfel } from './surfels';
import { getVoxelKey } from './voxelGrid';

export const MAP_CELL_SIZE_M = 0.2;

// Keeps the time of an update constant as the scan grows.
const MAX_SAMPLED_TRIANGLE_COUNT = 20_000;
// A wall counts from this far below the phone, which leaves out most furniture.
const WALL_BAND_M = 0.3;
const MARKER_SPACING_M = 0.4;
// Every marker is projected on every camera frame, so only the nearest ones are kept.
const MAX_MARKER_COUNT = 500;

/** Each layer holds one surfel per cell. `floor` includes the tops of furniture. */
export type ScanMap = Record<'walls' | 'floor' | 'ceiling', Map<number, Surfel>> & {
  /** Evenly spaced points on the observed surfaces. */
  markers: Vec3[];
};

export function getMapKey({ x, z }: FloorPoint): number {
  return getVoxelKey(x, 0, z, MAP_CELL_SIZE_M);
}

/** `cameraHeightY`, the phone's mean height, separates floors from ceilings. */
export async function createScanMap(
  mesh: TriangleMesh,
  { cameraPosition, cameraHeightY }: { cameraPosition: Vec3; cameraHeightY: number },
  task: CooperativeTask,
): Promise<ScanMap> {
  const stride = Math.ceil(getTriangleCount(mesh) / MAX_SAMPLED_TRIANGLE_COUNT) || 1;
  const surfels = await sampleSurfels(mesh, task, { cellSizeM: MAP_CELL_SIZE_M, stride });
  const map: ScanMap = { walls: new Map(), floor: new Map(), ceiling: new Map(), markers: [] };
  const markerKeys = new Set<number>();
  await task.runChunks(surfels.length, (startIndex, endIndex) => {
    for (const surfel of surfels.slice(startIndex, endIndex)) {
      const { x, y, z } = surfel;
      if (isHorizontal(surfel))
        (y < cameraHeightY ? map.floor : map.ceiling).set(getMapKey(surfel), surfel);
      else if (isVertical(surfel) && y > cameraHeightY - WALL_BAND_M)
        map.walls.set(getMapKey(surfel), surfel);

      const markerKey = getVoxelKey(x, y, z, MARKER_SPACING_M);
      if (!markerKeys.has(markerKey)) map.markers.push(surfel);
      markerKeys.add(markerKey);
    }
  });
  const markers = map.markers
    .map((marker) => ({ marker, distanceM: getDistance(marker, cameraPosition) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MAX_MARKER_COUNT)
    .map(({ marker }) => marker);
  return { ...map, markers };
}
