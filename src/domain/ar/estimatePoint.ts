/** Estimates the point that the user aimed at from the hits before a button press. */
import { getMean, getMedian, getRootMeanSquare, toRadians } from '@/domain/geometry/scalar';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  getMagnitude,
  getMeanVector,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import { MM_PER_METRE } from '@/domain/units/units';
import type { HitSample } from './arTypes';

export type PointEstimate = { position: Vec3; uncertaintyMm: number };

/** Hits older than this are never part of an estimate. */
export const MAX_SAMPLE_AGE_MS = 2000;

// The finger rotates the phone during this time before the press registers.
const PRESS_DURATION_MS = 150;
// A press cannot rotate the phone this far, so the user was still aiming.
const MAX_PRESS_ROTATION_RAD = toRadians(3);
// Without a hit this recent, the reticle was not on a surface.
const MAX_HIT_GAP_MS = 450;

const DWELL_SEED_COUNT = 5;
// About three standard deviations of hand tremor.
const DWELL_TOLERANCE_RAD = toRadians(0.65);

const OUTLIER_DEVIATION_COUNT = 3;
const MIN_OUTLIER_DISTANCE_M = 0.015;
const MAD_TO_SIGMA = 1.4826;

// Consecutive hits are correlated: about this many hold as much information as one independent hit.
const CORRELATED_SAMPLE_COUNT = 4;
// The scatter that is assumed until the hits show their own, as a fraction of the distance.
const PRIOR_RELATIVE_SCATTER = 0.009;
const PRIOR_WEIGHT = 3;
const COVERAGE_FACTOR = 2.05;

function getRayDirection(sample: HitSample): Vec3 {
  return normalizeVector(subtractVectors(sample.position, sample.cameraPosition));
}

/** The sine of the angle between `sample`'s ray and the direction from its camera to `target`. */
function getAimError(sample: HitSample, target: Vec3): number {
  const targetDirection = normalizeVector(subtractVectors(target, sample.cameraPosition));
  return getMagnitude(getCrossProduct(getRayDirection(sample), targetDirection));
}

/** The most recent run of samples that aim at one point. `samples` run newest first. */
function selectDwell(samples: HitSample[]): HitSample[] {
  const seeds = samples.slice(0, DWELL_SEED_COUNT);
  const seedCenter = getMeanVector(seeds.map(({ position }) => position));
  const isSeedSteady = seeds.every(
    (seed) => getAimError(seed, seedCenter) <= 2 * DWELL_TOLERANCE_RAD,
  );
  const dwell = isSeedSteady ? seeds : samples.slice(0, 1);

  for (const sample of samples.slice(dwell.length)) {
    const center = getMeanVector(dwell.map(({ position }) => position));
    if (getAimError(sample, center) > DWELL_TOLERANCE_RAD) break;
    dwell.push(sample);
  }
  return dwell;
}

/** Drops hits whose depth along the ray is far from the median depth. */
function removeDepthOutliers(samples: HitSample[]): HitSample[] {
  const direction = getRayDirection(samples[0]);
  const depths = samples.map(({ position }) => getDotProduct(position, direction));
  // With an even count the median can lie between two surfaces, so the nearest real depth is used.
  const medianDepth = [...depths].sort((a, b) => a - b)[Math.floor((depths.length - 1) / 2)];
  const deviations = depths.map((depth) => Math.abs(depth - medianDepth));
  const limit = Math.max(
    MIN_OUTLIER_DISTANCE_M,
    OUTLIER_DEVIATION_COUNT * MAD_TO_SIGMA * getMedian(deviations),
  );
  return samples.filter((_, index) => deviations[index] <= limit);
}

function averageSamples(samples: HitSample[]): PointEstimate {
  const position = getMeanVector(samples.map((sample) => sample.position));
  const scatterM = getRootMeanSquare(
    samples.map((sample) => getDistance(sample.position, position)),
  );
  const priorScatterM =
    PRIOR_RELATIVE_SCATTER *
    getMean(samples.map((sample) => getDistance(sample.cameraPosition, position)));
  const variance =
    (samples.length * scatterM ** 2 + PRIOR_WEIGHT * priorScatterM ** 2) /
    (samples.length - 1 + PRIOR_WEIGHT);
  const independentCount = Math.max(1, samples.length / CORRELATED_SAMPLE_COUNT);
  return {
    position,
    uncertaintyMm: COVERAGE_FACTOR * Math.sqrt(variance / independentCount) * MM_PER_METRE,
  };
}

/**
 * Averages the hits of the dwell that precedes `pressTimeMs`, without the press itself and without
 * depth outliers. `samples` run oldest first. Returns null when there is no recent hit.
 */
export function estimatePoint(samples: HitSample[], pressTimeMs: number): PointEstimate | null {
  const recentSamples = samples
    .filter(
      ({ timeMs }) =>
        timeMs >= pressTimeMs - MAX_SAMPLE_AGE_MS && timeMs <= pressTimeMs + MAX_HIT_GAP_MS,
    )
    .reverse();
  const latestSample = recentSamples.at(0);
  if (!latestSample || latestSample.timeMs < pressTimeMs - MAX_HIT_GAP_MS) return null;

  const samplesBeforePress = recentSamples.filter(
    ({ timeMs }) => timeMs <= pressTimeMs - PRESS_DURATION_MS,
  );
  if (samplesBeforePress.length === 0)
    return averageSamples(removeDepthOutliers(selectDwell(recentSamples)));

  const estimate = averageSamples(removeDepthOutliers(selectDwell(samplesBeforePress)));
  return getAimError(latestSample, estimate.position) > MAX_PRESS_ROTATION_RAD
    ? averageSamples([latestSample])
    : estimate;
}
