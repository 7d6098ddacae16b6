import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import { buildRoomModel } from '@/domain/model/roomModel';
import { getTriangleCount, readAreaVector } from '@/domain/model/triangleMesh';
import { createRoomPlan } from '@/domain/room/createRoom';
import { buildOpening, LIVING_ROOM_PLAN, OUTLINES, parseCorners } from '@dev/testing/sampleRooms';

function buildParts(plan) {
  return buildRoomModel(plan, createCooperativeTask());
}

async function getAreasM2(plan) {
  const entries = (await buildParts(plan)).map((part) => {
    const vector = { x: 0, y: 0, z: 0 };
    let areaM2 = 0;
    for (let index = 0; index < getTriangleCount(part); index++) {
      readAreaVector(part, index, vector);
      areaM2 += Math.hypot(vector.x, vector.y, vector.z);
    }
    return [part.name, Number(areaM2.toFixed(2))];
  });
  return Object.fromEntries(entries);
}

test('cuts the doors and windows out of the walls', async () => {
  expect(await getAreasM2(LIVING_ROOM_PLAN)).toEqual({
    Floor: 17,
    Walls: 39,
    Doors: 1.8,
    Windows: 2.4,
  });
});

test.each([
  ...Object.entries(OUTLINES),
  ['a corner within a straight wall', parseCorners('0,0 2000,0 4000,0 4000,3000 0,3000')],
])('covers the floor of %s exactly once', async (_name, corners) => {
  const plan = createRoomPlan(corners, 2400);
  expect((await getAreasM2(plan)).Floor).toBeCloseTo(plan.floorAreaMm2 / 1e6, 1);
});

test('ends an opening at the ceiling', async () => {
  const plan = { ...createRoomPlan(OUTLINES.rectangle, 1500), openings: [buildOpening()] };
  expect((await getAreasM2(plan)).Doors).toBe(1.35);
});

test.each([
  ['clockwise', OUTLINES.rectangle],
  ['counter-clockwise', [...OUTLINES.rectangle].reverse()],
])('turns every surface of a %s outline into the room', async (_name, corners) => {
  for (const { positions, normals } of await buildParts(createRoomPlan(corners, 2400))) {
    for (let offset = 0; offset < positions.length; offset += 3) {
      const [x, y, z] = positions.subarray(offset, offset + 3);
      const [normalX, normalY, normalZ] = normals.subarray(offset, offset + 3);
      expect(-x * normalX + (1 - y) * normalY - z * normalZ).toBeGreaterThan(0);
    }
  }
});
