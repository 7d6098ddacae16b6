/** Maps room coordinates to the coordinates that one AR session reports, with its errors. */
import { toRadians } from '@/domain/geometry/scalar';
import {
  addScaledVector,
  getDistance,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { NoiseProfile } from './noiseProfiles';
import type { SeededRandom } from './random';

// Like a real session's, the origin is the first camera position and the axes ignore the walls.
const HEADING_RAD = toRadians(25);

export type SessionSpace = {
  /** Accumulates drift over the distance walked. */
  moveCamera(position: Vec3): void;
  toSessionDirection(direction: Vec3): Vec3;
  toSessionPoint(point: Vec3): Vec3;
};

export function createSessionSpace(
  origin: Vec3,
  profile: NoiseProfile,
  random: SeededRandom,
): SessionSpace {
  const scale = 1 + random.nextGaussian(profile.scaleError);
  const driftPerMetre = scaleVector(
    { x: random.nextGaussian(), y: random.nextGaussian(), z: random.nextGaussian() },
    profile.driftRate,
  );
  let cameraPosition = origin;
  let walkedM = 0;

  function toSessionDirection({ x, y, z }: Vec3): Vec3 {
    return {
      x: x * Math.cos(HEADING_RAD) + z * Math.sin(HEADING_RAD),
      y,
      z: z * Math.cos(HEADING_RAD) - x * Math.sin(HEADING_RAD),
    };
  }

  return {
    moveCamera(position) {
      walkedM += getDistance(cameraPosition, position);
      cameraPosition = position;
    },
    toSessionDirection,
    toSessionPoint: (point) =>
      addScaledVector(
        scaleVector(toSessionDirection(subtractVectors(point, origin)), scale),
        driftPerMetre,
        walkedM,
      ),
  };
}
