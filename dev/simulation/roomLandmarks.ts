/** A walk around the living room. */
import { createLandmark } from './landmarks';

/** In the order of its walls. A cabinet hides the first corner, so the aim is on the wall above it. */
export const ROOM_CORNER_LANDMARKS = [
  createLandmark([0, 1.4, 0], [1.3, 1.5]),
  createLandmark([5, 0, 0], [4.1, 0.6]),
  createLandmark([5, 0, 2.5], [3.9, 1.9]),
  createLandmark([3, 0, 2.5], [2.2, 1.6]),
  createLandmark([3, 0, 4], [2, 3]),
  createLandmark([0, 0, 4], [1.2, 2.9]),
];

/** Above the first corner. */
export const CEILING_LANDMARK = createLandmark([0, 2.4, 0], [1.6, 1.8]);
