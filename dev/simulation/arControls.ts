/** The state of the simulated room and of the phone inside it. */
import { createControl, type Control } from '@dev/control';
import type { Landmark } from './landmarks';
import { LIVING_ROOM } from './livingRoom';
import type { NoiseProfile } from './noiseProfiles';
import type { SimulatedRoom } from './roomGeometry';
import { createViewpointAimedAt, type Viewpoint } from './viewpoint';

/** `androidDepth` and `androidNoDepth` both report unknown depth until a session has run. */
export type ArHardware = 'lidar' | 'noLidar' | 'androidDepth' | 'androidNoDepth' | 'noAr';

export type TrackingCondition = 'normal' | 'lost' | 'tooDark' | 'tooFast' | 'unresponsive';

export type ArControls = {
  hardware: Control<ArHardware>;
  condition: Control<TrackingCondition>;
  /** The room, the seed and the scale and drift errors apply from the next session. */
  room: Control<SimulatedRoom>;
  seed: Control<number>;
  noise: Control<NoiseProfile>;
  viewpoint: Control<Viewpoint>;
  /** Raises the reported floor, as a tracking correction does. */
  floorOffsetM: Control<number>;
  /** Each change restarts the running session with a new origin. */
  originResetCount: Control<number>;
  rejectsScreenshots: Control<boolean>;
  aimAt(landmark: Landmark): void;
};

export function createArControls(noise: Control<NoiseProfile>): ArControls {
  const viewpoint = createControl(LIVING_ROOM.startViewpoint);
  return {
    hardware: createControl<ArHardware>('lidar'),
    condition: createControl<TrackingCondition>('normal'),
    room: createControl(LIVING_ROOM),
    seed: createControl(1),
    noise,
    viewpoint,
    floorOffsetM: createControl(0),
    originResetCount: createControl(0),
    rejectsScreenshots: createControl(false),
    aimAt: ({ cameraPosition, target }) =>
      viewpoint.set(createViewpointAimedAt(cameraPosition, target)),
  };
}
