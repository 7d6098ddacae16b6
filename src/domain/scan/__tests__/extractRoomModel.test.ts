import * as fc from 'fast-check';
import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import { extractRoomModel } from '@/domain/scan/extractRoomModel';
import {
  createFurnishedRoom,
  createScannedMesh,
  ROOM_SHAPES,
} from '@dev/simulation/furnishedRooms';
import { createBoxSurfaces, createShellSurfaces } from '@dev/simulation/roomGeometry';
import { getWallErrorMm } from '@dev/testing/outlineError';
import { parseCorners } from '@dev/testing/sampleRooms';

const RECTANGLE = parseCorners('0,0 4,0 4,3 0,3');
const L_SHAPE = parseCorners('0,0 5,0 5,2.5 3,2.5 3,4 0,4');

function createRoom(corners, furniture = []) {
  return { corners, ceilingM: 2.4, furniture };
}

function scanRoom(room, conditions = {}) {
  return extractRoomModel(
    createScannedMesh(room, { headingDeg: 25, spacingM: 0.1, ...conditions }),
  );
}

function expectRoom(result, room) {
  expect(result.error).toBeUndefined();
  expect(result.corners).toHaveLength(room.corners.length);
  expect(getWallErrorMm(result.corners, room.corners)).toBeLessThan(20);
  expect(Math.abs(result.ceilingMm - room.ceilingM * 1000)).toBeLessThan(20);
}

test.each(ROOM_SHAPES)('measures a furnished %s room within 20 mm at any heading', (shape) =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 0, max: 359 }), async (seed, headingDeg) => {
      const room = createFurnishedRoom(shape, seed);
      expectRoom(await scanRoom(room, { seed, headingDeg, gapCount: 6 }), room);
    }),
    { numRuns: 3, endOnFailure: true },
  ),
);

test.each([
  ['a triangle', '0,0 4.2,0.9 1.3,3.4'],
  ['a narrow corridor', '0,0 0.9,0 0.9,9 0,9'],
  ['a U', '0,0 6,0 6,4 4,4 4,2 2,2 2,4 0,4'],
  ['a chimney breast', '0,0 1.5,0 1.5,0.35 2.8,0.35 2.8,0 4.5,0 4.5,3.5 0,3.5'],
  ['a bay window', '0,0 1,0 1.6,-0.7 3.2,-0.7 3.8,0 5,0 5,3.5 0,3.5'],
  ['a 15 cm step in a wall', '0,0 2,0 2,0.15 4,0.15 4,3 0,3'],
  ['a 10 cm step in a wall', '0,0 3,0 3,0.1 4,0.1 4,3 0,3'],
  ['a wall that bends by 10°', '0,0 2.5,0 5,0.44 5,3.5 0,3.5'],
])('finds the corners of a room with %s', async (_name, outline) => {
  const room = createRoom(parseCorners(outline));
  expectRoom(await scanRoom(room), room);
});

test('continues the walls behind a wide wardrobe that also hides the ceiling', async () => {
  const room = createRoom(RECTANGLE, [{ x: [0, 2.2], y: [0, 2.1], z: [0, 0.6] }]);
  const isMissed = ({ x, y, z }) => x < 2.2 && z < 0.3 && y > 2.15;
  expectRoom(await scanRoom(room, { isMissed }), room);
});

test('leaves out a hallway that was seen through an open door', async () => {
  const room = createRoom(RECTANGLE);
  const extraSurfaces = createShellSurfaces(parseCorners('0,3.1 4,3.1 4,4.3 0,4.3'), 2.4)
    .filter(({ id }) => id === 'floor' || id === 'wall-2')
    .map((surface) => ({ ...surface, id: 'hallway' }));
  const isMissed = ({ x, y }, { id }) =>
    id === 'hallway' ? x < 1 || x > 3 : id === 'wall-2' && x > 1.5 && x < 2.4 && y < 2;
  expectRoom(await scanRoom(room, { extraSurfaces, isMissed }), room);
});

test('does not divide a room at a ceiling beam', async () => {
  const room = createRoom(RECTANGLE);
  const extraSurfaces = createBoxSurfaces('beam', { x: [2, 2.2], y: [2.1, 2.4], z: [0, 3] }, '');
  expectRoom(await scanRoom(room, { extraSurfaces }), room);
});

test('ignores a free-standing pillar', async () => {
  const room = createRoom(RECTANGLE, [{ x: [1.8, 2.1], y: [0, 2.4], z: [1.2, 1.5] }]);
  expectRoom(await scanRoom(room), room);
});

test('measures a mesh of a few large triangles', async () => {
  const room = createRoom(RECTANGLE);
  expectRoom(await scanRoom(room, { spacingM: 10, vertexNoiseM: 0 }), room);
});

test('does not depend on the winding of the triangles', async () => {
  const room = createRoom(L_SHAPE);
  const mesh = createScannedMesh(room, { spacingM: 0.1 });
  for (let offset = 0; offset < mesh.indices.length; offset += 6)
    mesh.indices.subarray(offset, offset + 3).reverse();
  expectRoom(await extractRoomModel(mesh), room);
});

test.each([
  ['floor', 'missing_floor'],
  ['ceiling', 'missing_ceiling'],
  ['wall-0', 'missing_wall'],
  ['wall-3', 'missing_wall'],
])('reports an unscanned %s as %s', async (surfaceId, error) => {
  const isMissed = (_point, { id }) => id === surfaceId;
  expect(await scanRoom(createRoom(L_SHAPE), { isMissed })).toEqual({ error });
});

test('does not close the outline across a part of the room that was never seen', async () => {
  const isMissed = ({ z }) => z > 2.55;
  expect(await scanRoom(createRoom(L_SHAPE), { isMissed })).toEqual({ error: 'missing_wall' });
});

test('does not take the top of a bed for the floor', async () => {
  const room = createRoom(RECTANGLE, [{ x: [1, 3], y: [0, 0.5], z: [0, 2] }]);
  const isMissed = (_point, { id }) => id === 'floor';
  expect(await scanRoom(room, { isMissed })).toEqual({ error: 'missing_floor' });
});

test('reports a mesh without triangles as empty', async () => {
  const mesh = { positions: new Float32Array(), indices: new Uint32Array() };
  expect(await extractRoomModel(mesh)).toEqual({ error: 'empty' });
});

test('rejects when its task is aborted', async () => {
  const task = createCooperativeTask({ signal: AbortSignal.abort() });
  const mesh = createScannedMesh(createRoom(RECTANGLE), { spacingM: 0.5 });
  await expect(extractRoomModel(mesh, task)).rejects.toThrow('aborted');
});
