/** The slowly changing state of an AR session, which screens render. */
import type { AimProblem } from '@/domain/ar/aim';
import type { TrackingState } from '@/domain/ar/arTypes';
import type { SurfaceShift } from '@/domain/ar/surfaceShift';

/** `searching` lasts until the first plane is found; points can be placed only while `tracking`. */
export type TrackingPhase = 'starting' | 'searching' | 'tracking' | 'lost';

export type ArStatus = {
  phase: TrackingPhase;
  problem: AimProblem | null;
  originId: number;
  hasDepthHit: boolean;
  surfaceShifts: SurfaceShift[];
};

const TRACKING_PROBLEMS: Partial<Record<TrackingState['reason'], AimProblem>> = {
  excessiveMotion: 'tooFast',
  insufficientLight: 'tooDark',
};

export function getTrackingProblem({ quality, reason }: TrackingState): AimProblem | null {
  return quality === 'normal' ? null : (TRACKING_PROBLEMS[reason] ?? null);
}

export function getTrackingPhase(
  tracking: TrackingState,
  hasStarted: boolean,
  hasFoundPlane: boolean,
): TrackingPhase {
  if (!hasStarted) return 'starting';
  if (!hasFoundPlane) return 'searching';
  return tracking.quality === 'normal' ? 'tracking' : 'lost';
}
