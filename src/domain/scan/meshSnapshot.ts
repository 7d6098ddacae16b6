/** Parses Viro's mesh snapshot: a header, positions, confidences and indices, all little-endian. */
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import type { TriangleMesh } from '@/domain/model/triangleMesh';

export const SNAPSHOT_SIGNATURE = [...'RVWM'].map((character) => character.charCodeAt(0));
export const SNAPSHOT_VERSION = 1;
export const SNAPSHOT_HEADER_SIZE = 13;
/** About two million triangles. */
export const MAX_SNAPSHOT_SIZE_BYTES = 40_000_000;
export const MAX_COORDINATE_M = 100;

const VALUES_PER_CHUNK = 30_000;

export type SnapshotError = 'empty' | 'truncated' | 'oversized' | 'corrupt';
export type SnapshotResult = { mesh: TriangleMesh } | { error: SnapshotError };

export function getSnapshotSize(vertexCount: number, triangleCount: number): number {
  return SNAPSHOT_HEADER_SIZE + vertexCount * 16 + triangleCount * 12;
}

/** The arrays in the file are unaligned, so each one is copied. Phones are little-endian. */
function copyWords(bytes: Uint8Array, offset: number, wordCount: number): ArrayBuffer {
  return new Uint8Array(bytes.subarray(offset, offset + wordCount * 4)).buffer;
}

/** NaN is not below any limit. */
async function areAllBelow(
  values: Float32Array | Uint32Array,
  limit: number,
  task: CooperativeTask,
): Promise<boolean> {
  let isValid = true;
  await task.runChunks(
    values.length,
    (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        const value = values[index];
        if (!(value < limit && value > -limit)) isValid = false;
      }
    },
    VALUES_PER_CHUNK,
  );
  return isValid;
}

export async function parseMeshSnapshot(
  bytes: Uint8Array,
  task: CooperativeTask,
): Promise<SnapshotResult> {
  if (bytes.length === 0) return { error: 'empty' };
  if (bytes.length < SNAPSHOT_HEADER_SIZE) return { error: 'truncated' };
  if ([...SNAPSHOT_SIGNATURE, SNAPSHOT_VERSION].some((byte, index) => bytes[index] !== byte))
    return { error: 'corrupt' };

  const header = new DataView(bytes.buffer, bytes.byteOffset, SNAPSHOT_HEADER_SIZE);
  const vertexCount = header.getUint32(5, true);
  const triangleCount = header.getUint32(9, true);
  const expectedSize = getSnapshotSize(vertexCount, triangleCount);
  if (triangleCount === 0) return { error: 'empty' };
  if (expectedSize > MAX_SNAPSHOT_SIZE_BYTES) return { error: 'oversized' };
  if (bytes.length < expectedSize) return { error: 'truncated' };

  const positions = new Float32Array(copyWords(bytes, SNAPSHOT_HEADER_SIZE, vertexCount * 3));
  // A negative int32 index reads as a large unsigned one, which fails the range check.
  const indices = new Uint32Array(
    copyWords(bytes, getSnapshotSize(vertexCount, 0), triangleCount * 3),
  );
  const isValid =
    (await areAllBelow(positions, MAX_COORDINATE_M, task.getStage(0, 0.3))) &&
    (await areAllBelow(indices, vertexCount, task.getStage(0.3, 1)));
  return isValid ? { mesh: { positions, indices } } : { error: 'corrupt' };
}
