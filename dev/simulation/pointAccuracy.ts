/** Seeded accuracy trials of placed points and lengths, for the tests and the benchmark. */
import { estimatePoint, type PointEstimate } from '@/domain/ar/estimatePoint';
import { getDistanceMm, getPathUncertaintyMm } from '@/domain/ar/uncertainty';
import { getMean, getRootMeanSquare } from '@/domain/geometry/scalar';
import { scaleVector, type Vec3 } from '@/domain/geometry/vec3';
import { simulateAimTrial } from './aimTrial';
import { NOISE_PROFILES, type NoiseProfile, type NoiseProfileName } from './noiseProfiles';
import { createSeededRandom, type SeededRandom } from './random';

export type AccuracyResult = {
  rawRmsMm: number;
  estimatedRmsMm: number;
  /** The fraction of trials whose reported uncertainty contains the truth. */
  coverage: number;
};

type TrialErrors = { rawErrorMm: number; estimatedErrorMm: number; uncertaintyMm: number };

const ORIGIN: Vec3 = { x: 0, y: 0, z: 0 };

function placePoint(
  random: SeededRandom,
  profile: NoiseProfile,
  target: Vec3,
): PointEstimate & { rawPosition: Vec3 } {
  const { samples, pressTimeMs, rawPosition } = simulateAimTrial(random, profile, target);
  const estimate = estimatePoint(samples, pressTimeMs);
  if (!estimate) throw new Error(`estimatePoint returned null for ${samples.length} samples`);
  return { ...estimate, rawPosition };
}

function summarizeTrials(trials: TrialErrors[]): AccuracyResult {
  return {
    rawRmsMm: getRootMeanSquare(trials.map(({ rawErrorMm }) => rawErrorMm)),
    estimatedRmsMm: getRootMeanSquare(trials.map(({ estimatedErrorMm }) => estimatedErrorMm)),
    coverage: getMean(
      trials.map(({ estimatedErrorMm, uncertaintyMm }) =>
        Number(Math.abs(estimatedErrorMm) <= uncertaintyMm),
      ),
    ),
  };
}

export function measurePointAccuracy(
  profileName: NoiseProfileName,
  seed: number,
  trialCount: number,
): AccuracyResult {
  const random = createSeededRandom(seed);
  return summarizeTrials(
    Array.from({ length: trialCount }, () => {
      const { position, rawPosition, uncertaintyMm } = placePoint(
        random,
        NOISE_PROFILES[profileName],
        ORIGIN,
      );
      return {
        rawErrorMm: getDistanceMm(rawPosition, ORIGIN),
        estimatedErrorMm: getDistanceMm(position, ORIGIN),
        uncertaintyMm,
      };
    }),
  );
}

/** Lengths of 0.2–4 m, each in its own session with its own scale error. */
export function measureLengthAccuracy(
  profileName: NoiseProfileName,
  seed: number,
  trialCount: number,
): AccuracyResult {
  const random = createSeededRandom(seed);
  const profile = NOISE_PROFILES[profileName];
  return summarizeTrials(
    Array.from({ length: trialCount }, () => {
      const trueEnd = { ...ORIGIN, x: random.nextUniform(0.2, 4) };
      const trueLengthMm = getDistanceMm(ORIGIN, trueEnd);
      const start = placePoint(random, profile, ORIGIN);
      const end = placePoint(
        random,
        profile,
        scaleVector(trueEnd, 1 + random.nextGaussian(profile.scaleError)),
      );
      return {
        rawErrorMm: getDistanceMm(start.rawPosition, end.rawPosition) - trueLengthMm,
        estimatedErrorMm: getDistanceMm(start.position, end.position) - trueLengthMm,
        uncertaintyMm: getPathUncertaintyMm([start, end], profileName === 'lidar'),
      };
    }),
  );
}
