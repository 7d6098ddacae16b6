import { getDistance } from '@/domain/geometry/vec3';
import { buildPlacedPoint } from '@dev/testing/placedPoints';
import { defineWall, findNearPlaneHit } from '../definedWall';

const CAMERA_POSITION = { x: 1, y: 1.4, z: 3 };
const LEFT = buildPlacedPoint([0, 0, 0]);
const RIGHT = buildPlacedPoint([2, 0.1, 0]);

test.each([
  ['left to right', LEFT, RIGHT],
  ['right to left', RIGHT, LEFT],
])('a wall set from %s is upright and faces the camera', (_, start, end) => {
  const { normal } = defineWall(start, end, CAMERA_POSITION)!;
  expect(getDistance(normal, { x: 0, y: 0, z: 1 })).toBeCloseTo(0, 9);
});

test('two points one above the other define no wall', () => {
  expect(defineWall(LEFT, buildPlacedPoint([0.1, 2, 0]), CAMERA_POSITION)).toBeNull();
});

test('a ray that grazes the wall does not hit it', () => {
  const ray = { origin: CAMERA_POSITION, direction: { x: 0.995, y: 0, z: -0.1 } };
  expect(findNearPlaneHit(ray, defineWall(LEFT, RIGHT, CAMERA_POSITION)!)).toBeNull();
});
