/** Hand tremor and depth noise. */
import { createCorrelatedNoise, type SeededRandom } from './random';
import type { NoiseProfile } from './noiseProfiles';

const TREMOR_TIME_CONSTANT_MS = 350;
const DEPTH_CORRELATION = 0.5;
const OUTLIER_SIGMA_M = 0.1;

export type AimNoise = {
  nextTremor(profile: NoiseProfile, elapsedMs: number): { yawDeg: number; pitchDeg: number };
  nextDepthErrorM(profile: NoiseProfile): number;
};

export function createAimNoise(random: SeededRandom): AimNoise {
  const nextYaw = createCorrelatedNoise(random);
  const nextPitch = createCorrelatedNoise(random);
  const nextDepth = createCorrelatedNoise(random);
  return {
    nextTremor({ tremorDeg }, elapsedMs) {
      const correlation = Math.exp(-elapsedMs / TREMOR_TIME_CONSTANT_MS);
      return {
        yawDeg: tremorDeg * nextYaw(correlation),
        pitchDeg: tremorDeg * nextPitch(correlation),
      };
    },
    nextDepthErrorM({ depthM, outlierRate }) {
      const outlierErrorM =
        random.nextUniform() < outlierRate ? random.nextGaussian(OUTLIER_SIGMA_M) : 0;
      return depthM * nextDepth(DEPTH_CORRELATION) + outlierErrorM;
    },
  };
}
