import { findScanRegions, SCAN_REGIONS } from '@/domain/viewer/scanRegions';

const FACING_UP = [0, 1, 0];
const UPRIGHT = [1, 0, 0];

function listRegions(vertices) {
  const part = {
    positions: Float32Array.from(vertices.flatMap(([position]) => position)),
    normals: Float32Array.from(vertices.flatMap(([, normal]) => normal)),
  };
  return [...findScanRegions(part, { heightMm: 2400 })].map((index) => SCAN_REGIONS[index]);
}

test('a surface that reaches the top is a wall at every height', () => {
  const vertices = [
    [[1, 2.3, 1], UPRIGHT],
    [[1, 0.5, 1], UPRIGHT],
  ];
  expect(listRegions(vertices)).toEqual(['wall', 'wall']);
});

test('a table between floor and ceiling is furniture', () => {
  const vertices = [0, 0.74, 2.4].map((y) => [[1, y, 1], FACING_UP]);
  expect(listRegions(vertices)).toEqual(['floor', 'furniture', 'wall']);
});
