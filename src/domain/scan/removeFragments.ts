/** Removes the small floating pieces that reflections and passers-by leave in a scan. */
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getTriangleCount, readAreaVector, type TriangleMesh } from '@/domain/model/triangleMesh';
import { DisjointSets } from './disjointSets';
import { clusterVertices } from './voxelGrid';

// The mesh arrives in tiles that share no vertices, so pieces connect through grid cells instead.
const CONNECTION_CELL_SIZE_M = 0.1;
const MAX_FRAGMENT_AREA_M2 = 0.2;
// Keeps the parts of a small scan, which can all be below the absolute limit.
const MAX_FRAGMENT_AREA_FRACTION = 0.02;

async function removeUnusedVertices(
  mesh: TriangleMesh,
  task: CooperativeTask,
): Promise<TriangleMesh> {
  const newIndexes = new Int32Array(mesh.positions.length / 3).fill(-1);
  const positions = new Float32Array(mesh.positions.length);
  const indices = new Uint32Array(mesh.indices.length);
  let vertexCount = 0;
  await task.runChunks(indices.length, (startIndex, endIndex) => {
    for (let offset = startIndex; offset < endIndex; offset++) {
      const oldIndex = mesh.indices[offset];
      if (newIndexes[oldIndex] === -1) {
        for (let axis = 0; axis < 3; axis++)
          positions[vertexCount * 3 + axis] = mesh.positions[oldIndex * 3 + axis];
        newIndexes[oldIndex] = vertexCount++;
      }
      indices[offset] = newIndexes[oldIndex];
    }
  });
  return { positions: positions.slice(0, vertexCount * 3), indices };
}

/** The result has no unused vertices. */
export async function removeFragments(
  mesh: TriangleMesh,
  task: CooperativeTask,
): Promise<TriangleMesh> {
  const { positions, indices } = mesh;
  const triangleCount = getTriangleCount(mesh);
  const { clusterIndexes, clusterCount } = await clusterVertices(
    positions,
    CONNECTION_CELL_SIZE_M,
    task.getStage(0, 0.2),
  );
  const pieces = new DisjointSets(clusterCount);
  const areasM2 = new Float64Array(clusterCount);
  const areaVector = { x: 0, y: 0, z: 0 };
  await task.getStage(0.2, 0.8).runChunks(triangleCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const clusterIndex = clusterIndexes[indices[index * 3]];
      pieces.joinSets(clusterIndex, clusterIndexes[indices[index * 3 + 1]]);
      pieces.joinSets(clusterIndex, clusterIndexes[indices[index * 3 + 2]]);
      readAreaVector(mesh, index, areaVector);
      const { x, y, z } = areaVector;
      areasM2[clusterIndex] += Math.sqrt(x * x + y * y + z * z);
    }
  });

  const roots = new Uint32Array(clusterCount);
  const pieceAreasM2 = new Float64Array(clusterCount);
  let totalAreaM2 = 0;
  await task.getStage(0.8, 0.82).runChunks(clusterCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      roots[index] = pieces.findRoot(index);
      pieceAreasM2[roots[index]] += areasM2[index];
      totalAreaM2 += areasM2[index];
    }
  });

  const limitM2 = Math.min(MAX_FRAGMENT_AREA_M2, totalAreaM2 * MAX_FRAGMENT_AREA_FRACTION);
  const keptIndices = new Uint32Array(indices.length);
  let keptLength = 0;
  await task.getStage(0.82, 0.9).runChunks(triangleCount, (startIndex, endIndex) => {
    for (let offset = startIndex * 3; offset < endIndex * 3; offset += 3) {
      if (pieceAreasM2[roots[clusterIndexes[indices[offset]]]] <= limitM2) continue;
      keptIndices[keptLength++] = indices[offset];
      keptIndices[keptLength++] = indices[offset + 1];
      keptIndices[keptLength++] = indices[offset + 2];
    }
  });
  const keptMesh = { positions, indices: keptIndices.subarray(0, keptLength) };
  return removeUnusedVertices(keptMesh, task.getStage(0.9, 1));
}
