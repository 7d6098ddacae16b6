import type { TrackedPlane } from '@/domain/ar/arTypes';
import { createArCamera } from '@/domain/ar/camera';
import { getDistance, UP, type Vec3 } from '@/domain/geometry/vec3';
import { defineWall } from '@/domain/wall/definedWall';
import { buildPlacedPoint } from '@dev/testing/placedPoints';
import { constrainMount, findAimedWall, findFloorY, getSideClearances } from '../tvMount';
import { buildTvScene } from '../tvScene';
import { getTvSize } from '../tvSize';

const CAMERA_POSITION = { x: 1, y: 1.4, z: 3 };
const SIZE = { diagonalIn: 45, widthMm: 1000, heightMm: 560 };
// 3 m wide, along the x axis.
const WALL = defineWall(buildPlacedPoint([0, 0, 0]), buildPlacedPoint([3, 0, 0]), CAMERA_POSITION);

function createMount(x: number, y: number, z = 0) {
  return { origin: { x, y, z }, normal: { x: 0, y: 0, z: 1 }, floorY: 0 };
}

function createFrame(planes: TrackedPlane[]) {
  const pose = { position: CAMERA_POSITION, forward: { x: 0, y: 0, z: -1 }, up: UP };
  return { camera: createArCamera(pose, 600, { width: 390, height: 844 }), aim: null, planes };
}

function createLevelPlane(y: number): TrackedPlane {
  return {
    id: `level-${y}`,
    alignment: 'horizontal',
    origin: { x: 0, y, z: 0 },
    normal: UP,
    boundary: [],
  };
}

function createTrackedWall(normal: Vec3): TrackedPlane {
  const boundary = [
    [0, 0],
    [3, 0],
    [3, 2],
    [0, 2],
  ].map(([x, y]) => ({ x, y, z: 0 }));
  return { id: 'wall', alignment: 'vertical', origin: { x: 1, y: 1.4, z: 0 }, normal, boundary };
}

test('a tracked wall that leans or faces away is made upright and faces the camera', () => {
  const frame = createFrame([createTrackedWall({ x: 0, y: 0.1, z: -0.995 })]);
  expect(getDistance(findAimedWall(frame, null)!.normal, { x: 0, y: 0, z: 1 })).toBeCloseTo(0);
});

test('a wall from two points is found without any tracked plane', () => {
  expect(findAimedWall(createFrame([]), WALL)?.origin).toEqual({ x: 1, y: 1.4, z: 0 });
});

test('the floor is the lowest level plane', () => {
  expect(findFloorY(createFrame([createLevelPlane(0.45), createLevelPlane(0)]))).toBe(0);
});

test('a table is not taken for the floor', () => {
  expect(findFloorY(createFrame([createLevelPlane(0.74)]))).toBeNull();
});

test('clearances follow the position along a measured wall', () => {
  expect(getSideClearances(createMount(1, 1.2), SIZE, WALL)).toEqual({
    leftMm: 500,
    rightMm: 1500,
  });
});

test('the ends of another wall give no clearances', () => {
  expect(getSideClearances(createMount(1, 1.2, 0.5), SIZE, WALL)).toBeNull();
});

test('a TV near the middle of a measured wall snaps to it', () => {
  expect(constrainMount(createMount(1.54, 1.2), SIZE, WALL).origin.x).toBeCloseTo(1.5);
});

test('a TV cannot sink into the floor', () => {
  expect(constrainMount(createMount(1, 0.1), SIZE, null).origin.y).toBeCloseTo(0.28);
});

test('the screen is drawn level and at its true diagonal', () => {
  const mount = { ...createMount(1, 1.2), normal: { x: 0.6, y: 0, z: 0.8 } };
  const [topLeft, topRight, bottomRight] = buildTvScene(mount, getTvSize(65), null).polygons[0]
    .corners;

  expect(topLeft.y).toBeCloseTo(topRight.y, 9);
  expect(getDistance(topLeft, bottomRight)).toBeCloseTo(65 * 0.0254, 3);
});
