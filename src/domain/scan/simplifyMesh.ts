/** Reduces a mesh by vertex clustering, which takes linear time. */
import { getMagnitude } from '@/domain/geometry/vec3';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getTriangleCount, readAreaVector, type TriangleMesh } from '@/domain/model/triangleMesh';
import { clusterVertices, type VertexClusters } from './voxelGrid';

// Joins the duplicate vertices along the borders of the mesh's tiles.
const WELD_CELL_SIZE_M = 0.005;
// A flat surface gives two triangles per cell, and a slanted one gives more.
const EXPECTED_TRIANGLES_PER_CELL = 3;
const AREA_SAMPLE_COUNT = 1000;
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

async function computeClusterMeans(
  positions: Float32Array,
  { clusterIndexes, clusterCount }: VertexClusters,
  task: CooperativeTask,
): Promise<Float32Array> {
  const means = new Float32Array(clusterCount * 3);
  const memberCounts = new Uint32Array(clusterCount);
  await task.runChunks(clusterIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const memberCount = ++memberCounts[clusterIndexes[index]];
      for (let axis = 0; axis < 3; axis++) {
        const offset = clusterIndexes[index] * 3 + axis;
        means[offset] += (positions[index * 3 + axis] - means[offset]) / memberCount;
      }
    }
  });
  return means;
}

function estimateCellSize(mesh: TriangleMesh, maxTriangleCount: number): number {
  const triangleCount = getTriangleCount(mesh);
  if (triangleCount <= maxTriangleCount) return WELD_CELL_SIZE_M;
  const areaVector = { x: 0, y: 0, z: 0 };
  let areaM2 = 0;
  for (let index = 0; index < AREA_SAMPLE_COUNT; index++) {
    readAreaVector(mesh, Math.floor((index * triangleCount) / AREA_SAMPLE_COUNT), areaVector);
    areaM2 += (getMagnitude(areaVector) * triangleCount) / AREA_SAMPLE_COUNT;
  }
  const cellAreaM2 = (EXPECTED_TRIANGLES_PER_CELL * areaM2) / maxTriangleCount;
  return Math.max(WELD_CELL_SIZE_M, Math.sqrt(cellAreaM2));
}

/** The result can have unused vertices. */
export async function simplifyMesh(
  mesh: TriangleMesh,
  maxTriangleCount: number,
  task: CooperativeTask,
): Promise<TriangleMesh> {
  let cellSizeM = estimateCellSize(mesh, maxTriangleCount);
  for (;;) {
    const clusters = await clusterVertices(mesh.positions, cellSizeM, task.getStage(0, 0.4));
    const indices = await collapseTriangles(mesh.indices, clusters, task.getStage(0.4, 0.7));
    const excessRatio = indices.length / 3 / maxTriangleCount;
    if (excessRatio <= 1) {
      const positions = await computeClusterMeans(mesh.positions, clusters, task.getStage(0.7, 1));
      return { positions, indices };
    }
    cellSizeM *= Math.max(MIN_CELL_GROWTH, Math.sqrt(excessRatio));
  }
}
