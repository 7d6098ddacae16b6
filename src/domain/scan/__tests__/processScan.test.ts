import { validateBytes } from 'gltf-validator';
import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import { decodeGlb } from '@/domain/model/glb';
import { computeBounds, createMesh, getTriangleCount } from '@/domain/model/triangleMesh';
import { processScan } from '@/domain/scan/processScan';
import { removeFragments } from '@/domain/scan/removeFragments';
import { simplifyMesh } from '@/domain/scan/simplifyMesh';
import { createScannedMesh } from '@dev/simulation/furnishedRooms';
import { createBoxSurfaces } from '@dev/simulation/roomGeometry';
import { parseCorners } from '@dev/testing/sampleRooms';

const ROOM = { corners: parseCorners('0,0 3,0 3,4 0,4'), ceilingM: 2.4, furniture: [] };
const task = createCooperativeTask();

function scanSpace(conditions = {}) {
  return processScan('mesh', createScannedMesh(ROOM, { spacingM: 0.15, ...conditions }), task);
}

function expectDimensions({ values }) {
  const errorsMm = [4000, 3000, 2400].map((expectedMm, index) =>
    Math.abs(values.valuesMm[index] - expectedMm),
  );
  expect(Math.max(...errorsMm)).toBeLessThan(10);
}

test.each([0, 25, 225])(
  'measures a space along its own axes at heading %d°',
  async (headingDeg) => {
    expectDimensions(await scanSpace({ headingDeg }));
  },
);

test.each([25, 100])('moves the model into the labelled box at heading %d°', async (headingDeg) => {
  const [{ positions }] = decodeGlb((await scanSpace({ headingDeg, vertexNoiseM: 0 })).modelBytes);
  const { min, max } = await computeBounds(positions, task);
  expect([...min, ...max]).toEqual([0, 0, 0, 4, 2.4, 3].map((value) => expect.closeTo(value, 1)));
});

test('does not measure to a fragment outside the space', async () => {
  const bounds = { x: [5, 5.15], y: [1, 1.15], z: [1, 1.15] };
  expectDimensions(await scanSpace({ extraSurfaces: createBoxSurfaces('fragment', bounds, '') }));
});

test('writes a scan as valid GLB', async () => {
  const { issues } = await validateBytes((await scanSpace()).modelBytes);
  expect(issues.messages).toEqual([]);
});

test('reports triangles without area as an empty scan', async () => {
  const point = { x: 1, y: 1, z: 1 };
  expect(await processScan('mesh', createMesh([[point, point, point]]), task)).toEqual({
    error: 'empty',
  });
});

test('makes a room an ordinary plan of type scan', async () => {
  const { values } = await processScan('room', createScannedMesh(ROOM, { spacingM: 0.1 }), task);
  expect(values).toMatchObject({ type: 'scan', roomPlan: { openings: [] } });
  expect(values.areaMm2 / 1e6).toBeCloseTo(12, 1);
});

test('keeps a surface whose triangles share no vertices', async () => {
  const { positions, indices } = createScannedMesh(ROOM, { spacingM: 0.2 });
  const mesh = {
    positions: Float32Array.from(
      [...indices].flatMap((index) => [...positions.subarray(index * 3, index * 3 + 3)]),
    ),
    indices: indices.map((_, offset) => offset),
  };
  expect((await removeFragments(mesh, task)).indices).toHaveLength(indices.length);
});

test.each([0, 0.01])(
  'simplifies to the triangle limit with vertex noise of %d m',
  async (vertexNoiseM) => {
    const mesh = createScannedMesh(ROOM, { spacingM: 0.1, headingDeg: 40, vertexNoiseM });
    const triangleCount = getTriangleCount(await simplifyMesh(mesh, 4000, task));
    expect(triangleCount).toBeLessThanOrEqual(4000);
    expect(triangleCount).toBeGreaterThan(2000);
  },
);

test('keeps every triangle of a mesh within the limit', async () => {
  const mesh = createScannedMesh(ROOM, { spacingM: 0.2 });
  const simplified = await simplifyMesh(mesh, 100_000, task);
  expect(getTriangleCount(simplified)).toBe(getTriangleCount(mesh));
});
