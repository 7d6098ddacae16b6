/** Summarises a mesh as surfels: small oriented pieces of surface, one per grid cell. */
import type { Vec3 } from '@/domain/geometry/vec3';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getTriangleCount, readAreaVector, type TriangleMesh } from '@/domain/model/triangleMesh';
import { getVoxelKey } from './voxelGrid';

/** A position in metres with a unit normal. The sign of the normal has no meaning. */
export type Surfel = Vec3 & { normal: Vec3; areaM2: number };

export const SURFEL_SIZE_M = 0.1;

const MIN_HORIZONTAL_NORMAL_Y = 0.9;
const MAX_VERTICAL_NORMAL_Y = 0.35;
const SAMPLES_PER_CELL = 3;
const MAX_SAMPLES_PER_TRIANGLE = 20_000;
const TRIANGLES_PER_CHUNK = 200;
// The R2 low-discrepancy sequence, which spreads samples evenly over a large triangle.
const R2_STEPS = [0.7548776662, 0.5698402909];

export function isHorizontal({ normal }: Surfel): boolean {
  return Math.abs(normal.y) >= MIN_HORIZONTAL_NORMAL_Y;
}

export function isVertical({ normal }: Surfel): boolean {
  return Math.abs(normal.y) <= MAX_VERTICAL_NORMAL_Y;
}

export function getTotalArea(surfels: Surfel[]): number {
  let areaM2 = 0;
  for (const surfel of surfels) areaM2 += surfel.areaM2;
  return areaM2;
}

/** Turns the sums in `cell` into a surfel. The noise of neighbouring triangles cancels in them. */
function normalizeCell(cell: Surfel, cellSizeM: number): void {
  const { normal } = cell;
  const flatAreaM2 = Math.hypot(normal.x, normal.y, normal.z);
  cell.x /= cell.areaM2;
  cell.y /= cell.areaM2;
  cell.z /= cell.areaM2;
  normal.x /= flatAreaM2;
  normal.y /= flatAreaM2;
  normal.z /= flatAreaM2;
  // A surface that was observed several times counts once.
  cell.areaM2 = Math.min(flatAreaM2, Math.SQRT2 * cellSizeM ** 2);
}

/** A `stride` above 1 reads only every nth triangle, for a quick estimate. */
export async function sampleSurfels(
  mesh: TriangleMesh,
  task: CooperativeTask,
  { cellSizeM = SURFEL_SIZE_M, stride = 1 } = {},
): Promise<Surfel[]> {
  const { positions, indices } = mesh;
  const cells: Surfel[] = [];
  const cellsByKey = new Map<number, Surfel>();
  const areaVector = { x: 0, y: 0, z: 0 };
  const sampleAreaM2 = cellSizeM ** 2 / SAMPLES_PER_CELL;

  function addSample(x: number, y: number, z: number, share: number, areaM2: number): void {
    const key = getVoxelKey(x, y, z, cellSizeM);
    let cell = cellsByKey.get(key);
    if (!cell) {
      cell = { x: 0, y: 0, z: 0, normal: { x: 0, y: 0, z: 0 }, areaM2: 0 };
      cellsByKey.set(key, cell);
      cells.push(cell);
    }
    const weight = areaM2 * share;
    cell.x += x * weight;
    cell.y += y * weight;
    cell.z += z * weight;
    cell.areaM2 += weight;
    const { normal } = cell;
    const agreement = normal.x * areaVector.x + normal.y * areaVector.y + normal.z * areaVector.z;
    const signedShare = agreement < 0 ? -share : share;
    normal.x += areaVector.x * signedShare;
    normal.y += areaVector.y * signedShare;
    normal.z += areaVector.z * signedShare;
  }

  function addTriangle(triangleIndex: number): void {
    readAreaVector(mesh, triangleIndex, areaVector);
    const { x, y, z } = areaVector;
    const areaM2 = Math.sqrt(x * x + y * y + z * z);
    if (!(areaM2 > 0 && areaM2 < Infinity)) return;
    const a = indices[triangleIndex * 3] * 3;
    const b = indices[triangleIndex * 3 + 1] * 3;
    const c = indices[triangleIndex * 3 + 2] * 3;
    const sampleCount =
      areaM2 <= sampleAreaM2
        ? 1
        : Math.min(MAX_SAMPLES_PER_TRIANGLE, Math.ceil(areaM2 / sampleAreaM2));
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      // The first sample is the centroid. One that falls outside the triangle is mirrored into it.
      let u = (1 / 3 + sampleIndex * R2_STEPS[0]) % 1;
      let v = (1 / 3 + sampleIndex * R2_STEPS[1]) % 1;
      if (u + v > 1) {
        u = 1 - u;
        v = 1 - v;
      }
      const w = 1 - u - v;
      addSample(
        w * positions[a] + u * positions[b] + v * positions[c],
        w * positions[a + 1] + u * positions[b + 1] + v * positions[c + 1],
        w * positions[a + 2] + u * positions[b + 2] + v * positions[c + 2],
        stride / sampleCount,
        areaM2,
      );
    }
  }

  await task.getStage(0, 0.95).runChunks(
    Math.ceil(getTriangleCount(mesh) / stride),
    (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) addTriangle(index * stride);
    },
    TRIANGLES_PER_CHUNK,
  );
  await task.getStage(0.95, 1).runChunks(cells.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) normalizeCell(cells[index], cellSizeM);
  });
  return cells;
}
