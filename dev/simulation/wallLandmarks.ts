/** Points on the living room's walls, for Area and TV size. */
import { createLandmark, LANDMARKS } from './landmarks';

export const MAT_CORNERS = [
  LANDMARKS.matCorner1,
  LANDMARKS.matCorner2,
  LANDMARKS.matCorner3,
  LANDMARKS.matCorner4,
];

/** 3 m wide and 2 m high, on the tracked wall with the door. */
export const WALL_RECTANGLE_CORNERS = [
  createLandmark([0, 0.2, 0.8], [2.3, 2.3]),
  createLandmark([0, 0.2, 3.8], [2.3, 2.3]),
  createLandmark([0, 2.2, 3.8], [2.3, 2.3]),
  createLandmark([0, 2.2, 0.8], [2.3, 2.3]),
];

/** Where the wall that AR cannot track meets the floor. */
export const PLAIN_WALL_BASE = [
  createLandmark([2.5, 0, 4], [1.5, 1.5]),
  createLandmark([0.5, 0, 4], [1.5, 1.5]),
];

/** 2 m wide and 1.5 m high. */
export const PLAIN_WALL_CORNERS = [
  createLandmark([0.5, 0.5, 4], [1.5, 1.5]),
  createLandmark([2.5, 0.5, 4], [1.5, 1.5]),
  createLandmark([2.5, 2, 4], [1.5, 1.5]),
  createLandmark([0.5, 2, 4], [1.5, 1.5]),
];

/** The ends of the 2.5 m wall behind the sideboard. */
export const TV_WALL_ENDS = [
  createLandmark([5, 1.2, 0], [2, 1.25]),
  createLandmark([5, 1.2, 2.5], [2, 1.25]),
];
