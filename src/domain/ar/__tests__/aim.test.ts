import { selectSurfaceHit } from '../aim';

const CAMERA_POSITION = { x: 0, y: 0, z: 0 };

function createHit(source, distanceM) {
  return { source, position: { x: 0, y: 0, z: -distanceM }, normal: null };
}

test.each([
  ['the nearer of two planes', createHit('plane', 1), createHit('plane', 2)],
  ['a plane over a nearer feature point', createHit('plane', 2), createHit('feature', 1)],
  ['a plane over a depth hit on the same surface', createHit('plane', 1.01), createHit('depth', 1)],
  ['a depth hit on an object in front of a plane', createHit('depth', 1), createHit('plane', 1.5)],
])('selectSurfaceHit prefers %s', (_description, expectedHit, otherHit) => {
  expect(selectSurfaceHit([otherHit, expectedHit], CAMERA_POSITION)).toBe(expectedHit);
});
