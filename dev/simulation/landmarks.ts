/** Points of known position in the living room, each with a position to view it from. */
import type { Vec3 } from '@/domain/geometry/vec3';
import { FIGURE_HEIGHT_M } from './livingRoom';

export type Landmark = { target: Vec3; cameraPosition: Vec3 };

const HAND_HEIGHT_M = 1.45;

export function createLandmark(
  [x, y, z]: [number, number, number],
  [cameraX, cameraZ]: [number, number],
): Landmark {
  return { target: { x, y, z }, cameraPosition: { x: cameraX, y: HAND_HEIGHT_M, z: cameraZ } };
}

export const LANDMARKS = {
  deskFrontLeft: createLandmark([1, 0.74, 0.65], [1.5, 2.6]),
  deskFrontRight: createLandmark([2, 0.74, 0.65], [1.5, 2.6]),
  deskBackRight: createLandmark([2, 0.74, 0.05], [1.5, 1.9]),
  deskBackLeft: createLandmark([1, 0.74, 0.05], [1.5, 1.9]),
  deskCenter: createLandmark([1.5, 0.74, 0.45], [1.5, 2.65]),
  matCorner1: createLandmark([0.5, 0, 0.8], [1.5, 2.3]),
  matCorner2: createLandmark([2.5, 0, 0.8], [1.5, 2.3]),
  matCorner3: createLandmark([2.5, 0, 3.8], [1.5, 2.3]),
  matCorner4: createLandmark([0.5, 0, 3.8], [1.5, 2.3]),
  figureFeet: createLandmark([3.5, 0, 0.45], [3.5, 2.4]),
  figureHead: createLandmark([3.5, FIGURE_HEIGHT_M, 0.45], [3.5, 2.4]),
  tvWall: createLandmark([5, 1.2, 1.25], [1, 1.25]),
  plainWall: createLandmark([1.5, 1.2, 4], [1.5, 1.5]),
} satisfies Record<string, Landmark>;
