/** Writes models as binary glTF 2.0, and reads back the files that it wrote. */
import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import { countSchema } from '@/domain/schemas';
import type { CooperativeTask } from './cooperativeTask';
import { toLinearColor } from './linearColor';
import { computeBounds, type ModelPart } from './triangleMesh';

const GLB_MAGIC = 0x46546c67;
const GLB_VERSION = 2;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
const FILE_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const JSON_OFFSET = FILE_HEADER_SIZE + CHUNK_HEADER_SIZE;
const FLOAT = 5126;
const UNSIGNED_INT = 5125;
const ARRAY_BUFFER = 34962;
const ELEMENT_ARRAY_BUFFER = 34963;
// Positions, normals and indices, each with its own buffer view and accessor.
const ARRAYS_PER_PART = 3;

const documentSchema = v.object({
  materials: v.array(
    v.object({ name: v.string(), extras: v.object({ color: v.pipe(v.string(), v.hexColor()) }) }),
  ),
  bufferViews: v.array(v.object({ byteOffset: countSchema, byteLength: countSchema })),
});

function createMaterial({ name, color }: ModelPart): object {
  const baseColorFactor = [...toLinearColor(color), 1];
  return { name, pbrMetallicRoughness: { baseColorFactor, metallicFactor: 0 }, extras: { color } };
}

function createGltfMesh({ name }: ModelPart, partIndex: number): object {
  const firstIndex = partIndex * ARRAYS_PER_PART;
  const attributes = { POSITION: firstIndex, NORMAL: firstIndex + 1 };
  return { name, primitives: [{ attributes, indices: firstIndex + 2, material: partIndex }] };
}

export async function encodeGlb(parts: ModelPart[], task: CooperativeTask): Promise<Uint8Array> {
  const arrays = parts.flatMap(({ positions, normals, indices }) => [positions, normals, indices]);
  const bufferViews = [];
  const accessors = [];
  let binaryLength = 0;
  for (const [index, array] of arrays.entries()) {
    const isIndexArray = array instanceof Uint32Array;
    const hasPositions = !isIndexArray && index % ARRAYS_PER_PART === 0;
    bufferViews.push({
      buffer: 0,
      byteOffset: binaryLength,
      byteLength: array.byteLength,
      target: isIndexArray ? ELEMENT_ARRAY_BUFFER : ARRAY_BUFFER,
    });
    accessors.push({
      bufferView: index,
      ...(isIndexArray
        ? { componentType: UNSIGNED_INT, type: 'SCALAR', count: array.length }
        : { componentType: FLOAT, type: 'VEC3', count: array.length / 3 }),
      ...(hasPositions && (await computeBounds(array, task))),
    });
    binaryLength += array.byteLength;
  }

  const json = strToU8(
    JSON.stringify({
      asset: { version: '2.0', generator: 'Truespan' },
      scene: 0,
      scenes: [{ nodes: parts.map((_, index) => index) }],
      nodes: parts.map(({ name }, index) => ({ name, mesh: index })),
      meshes: parts.map(createGltfMesh),
      materials: parts.map(createMaterial),
      accessors,
      bufferViews,
      buffers: [{ byteLength: binaryLength }],
    }),
  );
  const jsonLength = Math.ceil(json.length / 4) * 4;
  const binaryOffset = JSON_OFFSET + jsonLength + CHUNK_HEADER_SIZE;
  const bytes = new Uint8Array(binaryOffset + binaryLength);
  const words = new Uint32Array(bytes.buffer);
  words.set([GLB_MAGIC, GLB_VERSION, bytes.length, jsonLength, JSON_CHUNK_TYPE]);
  bytes.fill(' '.charCodeAt(0), JSON_OFFSET, JSON_OFFSET + jsonLength).set(json, JSON_OFFSET);
  words.set([binaryLength, BINARY_CHUNK_TYPE], (JSON_OFFSET + jsonLength) / 4);
  bufferViews.forEach(({ byteOffset, byteLength }, index) => {
    const source = new Uint8Array(arrays[index].buffer, arrays[index].byteOffset, byteLength);
    bytes.set(source, binaryOffset + byteOffset);
  });
  return bytes;
}

/** Throws unless `bytes` is a complete file from `encodeGlb`. */
export function decodeGlb(bytes: Uint8Array): ModelPart[] {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (header.getUint32(0, true) !== GLB_MAGIC || header.getUint32(8, true) !== bytes.length)
    throw new RangeError(`The GLB header does not match byteLength ${bytes.length}`);
  const jsonEnd = JSON_OFFSET + header.getUint32(FILE_HEADER_SIZE, true);
  const { materials, bufferViews } = v.parse(
    documentSchema,
    JSON.parse(strFromU8(bytes.subarray(JSON_OFFSET, jsonEnd))),
  );

  function copyBufferView(index: number): ArrayBuffer {
    const { byteOffset, byteLength } = bufferViews[index];
    const start = jsonEnd + CHUNK_HEADER_SIZE + byteOffset;
    return new Uint8Array(bytes.subarray(start, start + byteLength)).buffer;
  }

  return materials.map(({ name, extras }, partIndex) => ({
    name,
    color: extras.color,
    positions: new Float32Array(copyBufferView(partIndex * ARRAYS_PER_PART)),
    normals: new Float32Array(copyBufferView(partIndex * ARRAYS_PER_PART + 1)),
    indices: new Uint32Array(copyBufferView(partIndex * ARRAYS_PER_PART + 2)),
  }));
}
