/** The way that a careful user scans the living room: a full turn in each half of it. */
import type { ArControls } from './arControls';
import { FRAME_INTERVAL_MS } from './simulatedSession';
import type { Viewpoint } from './viewpoint';

export const SCAN_STEP_FRAME_COUNT = 5;

const YAW_STEP_DEG = 30;
const PITCHES_DEG = [-50, 0, 50];
const POSITIONS = [
  { x: 1.5, y: 1.45, z: 2.2 },
  { x: 3.7, y: 1.45, z: 1.5 },
];

export const SCAN_VIEWPOINTS: Viewpoint[] = POSITIONS.flatMap((position) =>
  Array.from({ length: 360 / YAW_STEP_DEG }, (_, index) =>
    PITCHES_DEG.map((pitchDeg) => ({ position, yawDeg: index * YAW_STEP_DEG, pitchDeg })),
  ).flat(),
);

/** Moves the simulated phone through `SCAN_VIEWPOINTS`, then back to where it was. */
export function startScanWalk({ viewpoint }: ArControls): void {
  [...SCAN_VIEWPOINTS, viewpoint.get()].forEach((next, index) =>
    setTimeout(() => viewpoint.set(next), index * SCAN_STEP_FRAME_COUNT * FRAME_INTERVAL_MS),
  );
}
