import { strFromU8, unzipSync } from 'fflate';
import { validateBytes } from 'gltf-validator';
import { Box3, Vector3 } from 'three';
import { OBJLoader } from 'three/examples/jsm/loaders/OBJLoader.js';
import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import { decodeGlb, encodeGlb } from '@/domain/model/glb';
import { encodeObj } from '@/domain/model/obj';
import { buildRoomModel } from '@/domain/model/roomModel';
import { encodeUsdz } from '@/domain/model/usdz';
import { LIVING_ROOM_PLAN } from '@dev/testing/sampleRooms';

const task = createCooperativeTask();
let parts;

beforeAll(async () => {
  parts = await buildRoomModel(LIVING_ROOM_PLAN, task);
});

test('a GLB file passes the Khronos validator without a message', async () => {
  const { issues } = await validateBytes(await encodeGlb(parts, task));
  expect(issues.messages).toEqual([]);
});

test('a GLB file reads back as the same parts', async () => {
  expect(decodeGlb(await encodeGlb(parts, task))).toEqual(parts);
});

test('a truncated GLB file is rejected', async () => {
  const bytes = await encodeGlb(parts, task);
  expect(() => decodeGlb(bytes.subarray(0, bytes.length - 4))).toThrow(RangeError);
});

test('another program reads an OBJ file as named objects in metres', async () => {
  const model = new OBJLoader().parse(strFromU8(await encodeObj(parts, task)));
  const windows = model.getObjectByName('Windows');
  expect(new Box3().setFromObject(model).getSize(new Vector3()).toArray()).toEqual(
    [5, 2.4, 4].map((sizeM) => expect.closeTo(sizeM)),
  );
  expect(new Box3().setFromObject(windows).min.y).toBeCloseTo(1.05);
});

test('a USDZ file stores its layer uncompressed at a multiple of 64 bytes', async () => {
  expect(strFromU8((await encodeUsdz(parts, task)).subarray(64, 73))).toBe('#usda 1.0');
});

test('a USDZ layer lists every index of a mesh that spans several chunks', async () => {
  const part = { ...parts[0], indices: new Uint32Array(7500).map((_, offset) => offset % 3) };
  const layer = strFromU8(unzipSync(await encodeUsdz([part], task))['model.usda']);
  const readArray = (name) => JSON.parse(layer.match(`${name} = (\\[.*\\])`)[1]);
  expect(readArray('faceVertexIndices')).toEqual([...part.indices]);
  expect(readArray('faceVertexCounts')).toHaveLength(2500);
});
