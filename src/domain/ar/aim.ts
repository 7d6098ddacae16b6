/** Chooses the hit under the reticle, and judges how well the user is aiming. */
import { toRadians } from '@/domain/geometry/scalar';
import { getDistance, getDotProduct, type Vec3 } from '@/domain/geometry/vec3';
import type { AimTarget, CameraPose, HitSource, SurfaceHit } from './arTypes';

export type AimProblem = 'tooDark' | 'tooFast' | 'tooFar' | 'tooShallow';

const MAX_RELIABLE_DISTANCE_M = 5;
const MIN_INCIDENCE_SINE = Math.sin(toRadians(15));
// At this incidence and steeper, the scatter of the hits already describes their error.
const REFERENCE_INCIDENCE_SINE = 0.5;
const MAX_INCIDENCE_PENALTY = 4;

// Added to a hit's distance: a depth hit must be clearly nearer to beat a plane, and a feature
// point counts only when there is nothing else.
const SOURCE_PENALTY_M: Record<HitSource, number> = { plane: 0, depth: 0.03, feature: 1000 };

export function selectSurfaceHit(hits: SurfaceHit[], cameraPosition: Vec3): SurfaceHit | null {
  const getCost = (hit: SurfaceHit): number =>
    getDistance(hit.position, cameraPosition) + SOURCE_PENALTY_M[hit.source];
  return [...hits].sort((a, b) => getCost(a) - getCost(b)).at(0) ?? null;
}

function getIncidenceSine(pose: CameraPose, normal: Vec3 | null): number {
  return normal ? Math.abs(getDotProduct(pose.forward, normal)) : 1;
}

export function findAimProblem(pose: CameraPose, aim: AimTarget): AimProblem | null {
  if (getDistance(pose.position, aim.position) > MAX_RELIABLE_DISTANCE_M) return 'tooFar';
  return getIncidenceSine(pose, aim.normal) < MIN_INCIDENCE_SINE ? 'tooShallow' : null;
}

/** At a shallow angle, a small error in the surface's height moves the hit a long way along it. */
export function getIncidencePenalty(pose: CameraPose, normal: Vec3 | null): number {
  return Math.min(
    MAX_INCIDENCE_PENALTY,
    Math.max(1, REFERENCE_INCIDENCE_SINE / getIncidenceSine(pose, normal)),
  );
}
