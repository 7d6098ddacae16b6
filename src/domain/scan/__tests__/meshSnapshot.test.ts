import * as fc from 'fast-check';
import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import { parseMeshSnapshot } from '@/domain/scan/meshSnapshot';

const POSITIONS = [0, 0, 0, 1, 0, 0, 0, 2.5, -1];

/** Writes the RVWM layout field by field, independently of the simulator's writer. */
function createSnapshot({ positions = POSITIONS, indices = [0, 1, 2] } = {}) {
  const vertexCount = positions.length / 3;
  const bytes = Buffer.alloc(13 + vertexCount * 16 + indices.length * 4);
  let offset = bytes.write('RVWM');
  offset = bytes.writeUInt8(1, offset);
  offset = bytes.writeUInt32LE(vertexCount, offset);
  offset = bytes.writeUInt32LE(indices.length / 3, offset);
  for (const value of [...positions, ...Array(vertexCount).fill(0.5)])
    offset = bytes.writeFloatLE(value, offset);
  for (const index of indices) offset = bytes.writeInt32LE(index, offset);
  return bytes;
}

function parseBytes(bytes) {
  return parseMeshSnapshot(bytes, createCooperativeTask());
}

test('reads the positions and the indices, and skips the confidences', async () => {
  const { mesh } = await parseBytes(createSnapshot());
  expect([[...mesh.positions], [...mesh.indices]]).toEqual([POSITIONS, [0, 1, 2]]);
});

test('reads a snapshot that is a view into a larger buffer', async () => {
  const bytes = Buffer.concat([Buffer.alloc(3), createSnapshot()]).subarray(3);
  expect([...(await parseBytes(bytes)).mesh.positions]).toEqual(POSITIONS);
});

test.each([
  ['no bytes', new Uint8Array(), 'empty'],
  ['no triangles', createSnapshot({ indices: [] }), 'empty'],
  ['another signature', createSnapshot().fill(0, 0, 1), 'corrupt'],
  ['another version', createSnapshot().fill(2, 4, 5), 'corrupt'],
  ['four billion triangles', createSnapshot().fill(255, 9, 13), 'oversized'],
  ['an index past the last vertex', createSnapshot({ indices: [0, 1, 3] }), 'corrupt'],
  ['a negative index', createSnapshot({ indices: [0, 1, -1] }), 'corrupt'],
  ['a NaN coordinate', createSnapshot({ positions: [NaN, ...POSITIONS.slice(1)] }), 'corrupt'],
  ['a vertex 1 km away', createSnapshot({ positions: [1000, ...POSITIONS.slice(1)] }), 'corrupt'],
])('rejects a snapshot with %s', async (_name, bytes, error) => {
  expect(await parseBytes(bytes)).toEqual({ error });
});

test('reports a snapshot that is cut at any byte as truncated', async () => {
  const bytes = createSnapshot();
  for (let length = 1; length < bytes.length; length++)
    expect(await parseBytes(bytes.subarray(0, length))).toEqual({ error: 'truncated' });
});

test('gives a valid mesh or a named error for any change to its bytes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(72), fc.nat(255)), { minLength: 1, maxLength: 6 }),
      fc.uint8Array({ maxLength: 40 }),
      async (changes, extraBytes) => {
        const bytes = Buffer.concat([createSnapshot(), extraBytes]);
        for (const [offset, value] of changes) bytes[offset] = value;
        const { mesh, error } = await parseBytes(bytes);
        return mesh
          ? mesh.positions.every(Number.isFinite) &&
              mesh.indices.every((index) => index < mesh.positions.length / 3)
          : ['empty', 'truncated', 'oversized', 'corrupt'].includes(error);
      },
    ),
    { numRuns: 2000 },
  ));
