import { createDepthPatch } from '@/domain/scan/depthPatch';

function createCorners(depthsM) {
  return [
    [-0.2, -0.2],
    [0.2, -0.2],
    [0.2, 0.2],
    [-0.2, 0.2],
  ].map(([x, y], index) => ({ x, y, z: depthsM[index] }));
}

test('joins five hits on a wall into four triangles', () => {
  expect(createDepthPatch({ x: 0, y: 0, z: 2.01 }, createCorners([2, 2, 2, 2]))).toHaveLength(4);
});

test('rejects hits on both sides of a corner', () => {
  expect(createDepthPatch({ x: 0, y: 0, z: 2.2 }, createCorners([2, 2, 2, 2]))).toBeNull();
});

test('rejects hits of which one passed the edge of the surface', () => {
  expect(createDepthPatch({ x: 0, y: 0, z: 2 }, createCorners([2, 2, 3, 2]))).toBeNull();
});
