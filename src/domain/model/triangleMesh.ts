/** Indexed triangle meshes in metres. A triangle is counter-clockwise when seen from its front. */
import type { Vec3 } from '@/domain/geometry/vec3';
import type { CooperativeTask } from './cooperativeTask';

export type TriangleMesh = { positions: Float32Array; indices: Uint32Array };

/** One piece of a model, in one colour. `color` is `#RRGGBB` in sRGB. */
export type ModelPart = TriangleMesh & { name: string; color: string; normals: Float32Array };

export type Triangle = [Vec3, Vec3, Vec3];

export function getTriangleCount({ indices }: TriangleMesh): number {
  return indices.length / 3;
}

/** The triangles share no vertices. */
export function createMesh(triangles: Triangle[]): TriangleMesh {
  const positions = new Float32Array(triangles.length * 9);
  const indices = new Uint32Array(triangles.length * 3);
  for (let index = 0; index < indices.length; index++) {
    const { x, y, z } = triangles[Math.floor(index / 3)][index % 3];
    positions[index * 3] = x;
    positions[index * 3 + 1] = y;
    positions[index * 3 + 2] = z;
    indices[index] = index;
  }
  return { positions, indices };
}

/** Writes the triangle's normal, scaled to its area, into `result`, so that loops do not allocate. */
export function readAreaVector(
  { positions, indices }: TriangleMesh,
  triangleIndex: number,
  result: Vec3,
): void {
  const a = indices[triangleIndex * 3] * 3;
  const b = indices[triangleIndex * 3 + 1] * 3;
  const c = indices[triangleIndex * 3 + 2] * 3;
  const ax = positions[a];
  const ay = positions[a + 1];
  const az = positions[a + 2];
  const ux = positions[b] - ax;
  const uy = positions[b + 1] - ay;
  const uz = positions[b + 2] - az;
  const vx = positions[c] - ax;
  const vy = positions[c + 1] - ay;
  const vz = positions[c + 2] - az;
  result.x = (uy * vz - uz * vy) / 2;
  result.y = (uz * vx - ux * vz) / 2;
  result.z = (ux * vy - uy * vx) / 2;
}

/** Unit normals, weighted by triangle area. A vertex whose triangles cancel out points up. */
export async function computeVertexNormals(
  mesh: TriangleMesh,
  task: CooperativeTask,
): Promise<Float32Array> {
  const { positions, indices } = mesh;
  const normals = new Float32Array(positions.length);
  const areaVector = { x: 0, y: 0, z: 0 };
  await task.getStage(0, 0.8).runChunks(getTriangleCount(mesh), (startIndex, endIndex) => {
    for (let triangleIndex = startIndex; triangleIndex < endIndex; triangleIndex++) {
      readAreaVector(mesh, triangleIndex, areaVector);
      for (let corner = 0; corner < 3; corner++) {
        const offset = indices[triangleIndex * 3 + corner] * 3;
        normals[offset] += areaVector.x;
        normals[offset + 1] += areaVector.y;
        normals[offset + 2] += areaVector.z;
      }
    }
  });
  await task.getStage(0.8, 1).runChunks(positions.length / 3, (startIndex, endIndex) => {
    for (let offset = startIndex * 3; offset < endIndex * 3; offset += 3) {
      if (normals[offset] === 0 && normals[offset + 1] === 0 && normals[offset + 2] === 0)
        normals[offset + 1] = 1;
      const length = Math.hypot(normals[offset], normals[offset + 1], normals[offset + 2]);
      normals[offset] /= length;
      normals[offset + 1] /= length;
      normals[offset + 2] /= length;
    }
  });
  return normals;
}

/** The minimum and maximum of each axis, as `[x, y, z]`. */
export async function computeBounds(
  positions: Float32Array,
  task: CooperativeTask,
): Promise<{ min: number[]; max: number[] }> {
  const min = [Infinity, Infinity, Infinity];
  const max = [-Infinity, -Infinity, -Infinity];
  await task.runChunks(positions.length / 3, (startIndex, endIndex) => {
    for (let offset = startIndex * 3; offset < endIndex * 3; offset++) {
      const axis = offset % 3;
      const value = positions[offset];
      if (value < min[axis]) min[axis] = value;
      if (value > max[axis]) max[axis] = value;
    }
  });
  return { min, max };
}
