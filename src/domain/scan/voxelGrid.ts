/** Keys for the cells of an unbounded grid of cubes. */
import type { CooperativeTask } from '@/domain/model/cooperativeTask';

// Keys are unique and exact within 65,536 cells of the origin on each axis.
const CELLS_PER_AXIS = 2 ** 17;

export function getVoxelKey(x: number, y: number, z: number, cellSizeM: number): number {
  return (
    (Math.floor(x / cellSizeM) * CELLS_PER_AXIS + Math.floor(y / cellSizeM)) * CELLS_PER_AXIS +
    Math.floor(z / cellSizeM)
  );
}

export type VertexClusters = { clusterIndexes: Uint32Array; clusterCount: number };

/** Gives the vertices that share a cell the same cluster index. */
export async function clusterVertices(
  positions: Float32Array,
  cellSizeM: number,
  task: CooperativeTask,
): Promise<VertexClusters> {
  const clusterIndexes = new Uint32Array(positions.length / 3);
  const indexesByKey = new Map<number, number>();
  await task.runChunks(clusterIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const offset = index * 3;
      const key = getVoxelKey(
        positions[offset],
        positions[offset + 1],
        positions[offset + 2],
        cellSizeM,
      );
      let clusterIndex = indexesByKey.get(key);
      if (clusterIndex === undefined) {
        clusterIndex = indexesByKey.size;
        indexesByKey.set(key, clusterIndex);
      }
      clusterIndexes[index] = clusterIndex;
    }
  });
  return { clusterIndexes, clusterCount: indexesByKey.size };
}
