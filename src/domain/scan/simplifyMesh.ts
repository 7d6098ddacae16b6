/** Reduces a mesh by vertex clustering, which takes linear time. */
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getTriangleCount, type TriangleMesh } from '@/domain/model/triangleMesh';
import { clusterVertices, type VertexClusters } from './voxelGrid';

// Joins the duplicate vertices along the borders of the mesh's tiles.
const WELD_CELL_SIZE_M = 0.005;
// A flat surface gives two triangles per cell, and noise and slant give more.
const EXPECTED_TRIANGLES_PER_CELL = 3.5;
const MIN_CELL_GROWTH = 1.15;

/** The triangles whose corners lie in three different clusters, as cluster indexes. */
async function collapseTriangles(
  indices: Uint32Array,
  { clusterIndexes }: VertexClusters,
  task: CooperativeTask,
): Promise<Uint32Array> {
  const keptIndices = new Uint32Array(indices.length);
  let keptLength = 0;
  await task.runChunks(indices.length / 3, (startIndex, endIndex) => {
    for (let offset = startIndex * 3; offset < endIndex * 3; offset += 3) {
      const a = clusterIndexes[indices[offset]];
      const b = clusterIndexes[indices[offset + 1]];
      const c = clusterIndexes[indices[offset + 2]];
      if (a === b || b === c || c === a) continue;
      keptIndices[keptLength++] = a;
      keptIndices[keptLength++] = b;
      keptIndices[keptLength++] = c;
    }
  });
  return keptIndices.slice(0, keptLength);
}

/** Creates one vertex, at the mean position, for each cluster that `clusterTriangles` uses. */
async function mergeClusters(
  positions: Float32Array,
  { clusterIndexes, clusterCount }: VertexClusters,
  clusterTriangles: Uint32Array,
  task: CooperativeTask,
): Promise<TriangleMesh> {
  const vertexIndexes = new Int32Array(clusterCount).fill(-1);
  const indices = new Uint32Array(clusterTriangles.length);
  let vertexCount = 0;
  await task.getStage(0, 0.4).runChunks(indices.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const clusterIndex = clusterTriangles[index];
      if (vertexIndexes[clusterIndex] === -1) vertexIndexes[clusterIndex] = vertexCount++;
      indices[index] = vertexIndexes[clusterIndex];
    }
  });

  const means = new Float32Array(vertexCount * 3);
  const memberCounts = new Uint32Array(vertexCount);
  await task.getStage(0.4, 1).runChunks(clusterIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const vertexIndex = vertexIndexes[clusterIndexes[index]];
      if (vertexIndex === -1) continue;
      const memberCount = ++memberCounts[vertexIndex];
      for (let axis = 0; axis < 3; axis++) {
        const offset = vertexIndex * 3 + axis;
        means[offset] += (positions[index * 3 + axis] - means[offset]) / memberCount;
      }
    }
  });
  return { positions: means, indices };
}

/** The result has no unused vertices. `areaM2`, the mesh's surface area, sets the first cell size. */
export async function simplifyMesh(
  mesh: TriangleMesh,
  { areaM2, maxTriangleCount }: { areaM2: number; maxTriangleCount: number },
  task: CooperativeTask,
): Promise<TriangleMesh> {
  const estimatedSizeM = Math.sqrt((EXPECTED_TRIANGLES_PER_CELL * areaM2) / maxTriangleCount);
  let cellSizeM =
    getTriangleCount(mesh) > maxTriangleCount
      ? Math.max(WELD_CELL_SIZE_M, estimatedSizeM)
      : WELD_CELL_SIZE_M;
  for (;;) {
    const clusters = await clusterVertices(mesh.positions, cellSizeM, task.getStage(0, 0.4));
    const triangles = await collapseTriangles(mesh.indices, clusters, task.getStage(0.4, 0.7));
    const excessRatio = triangles.length / 3 / maxTriangleCount;
    if (excessRatio <= 1)
      return mergeClusters(mesh.positions, clusters, triangles, task.getStage(0.7, 1));
    cellSizeM *= Math.max(MIN_CELL_GROWTH, Math.sqrt(excessRatio));
  }
}
