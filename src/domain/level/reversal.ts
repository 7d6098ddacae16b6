/**
 * Reversal calibration. Turning the phone 180° about the vertical negates the surface's slope and
 * keeps the phone's bias, so the mean of the two readings is the bias.
 */
import { getRootMeanSquare, toRadians } from '@/domain/geometry/scalar';
import { getDistance, getMeanVector, type Vec3 } from '@/domain/geometry/vec3';
import {
  computeLevelReading,
  createFlatReading,
  createUprightReading,
  hasSamePose,
  isValidGravity,
  ZERO_OFFSETS,
  type LevelReading,
} from './levelReading';

export const STILL_READING_DURATION_MS = 2500;

const BLOCK_COUNT = 8;
const MIN_SAMPLE_COUNT = 40;
// About twice the noise of the worst sensors.
const MAX_VIBRATION_G = 0.02;
// A small change of gravity in g equals the change of tilt in radians.
const MAX_DRIFT_G = toRadians(0.1);
const NOISE_MARGIN_SIGMAS = 2.5;
const MAX_BIAS_DEG = 10;

export type ReversalError = 'no_reading' | 'moving' | 'face_down' | 'pose_changed' | 'mismatch';
export type Reversal = { bias: LevelReading; surface: LevelReading };

function splitIntoBlocks(samples: Vec3[]): Vec3[][] {
  const blockLength = samples.length / BLOCK_COUNT;
  return Array.from({ length: BLOCK_COUNT }, (_, index) =>
    samples.slice(Math.round(index * blockLength), Math.round((index + 1) * blockLength)),
  );
}

/** Whether `samples` vibrate, or drift from their mean by more than their own noise explains. */
function hasMovement(samples: Vec3[], meanGravity: Vec3): boolean {
  const getDeviation = (gravity: Vec3): number => getDistance(gravity, meanGravity);
  if (getRootMeanSquare(samples.map(getDeviation)) > MAX_VIBRATION_G) return true;

  // Differences between consecutive samples contain the noise and almost none of the drift.
  const differences = samples.slice(1).map((sample, index) => getDistance(sample, samples[index]));
  const sampleNoiseG = getRootMeanSquare(differences) / Math.SQRT2;
  const blockNoiseG = sampleNoiseG / Math.sqrt(samples.length / BLOCK_COUNT);
  const toleranceG = MAX_DRIFT_G + NOISE_MARGIN_SIGMAS * blockNoiseG;
  return splitIntoBlocks(samples).some((block) => getDeviation(getMeanVector(block)) > toleranceG);
}

/** The uncorrected tilt of a phone that rested throughout `gravitySamples`. */
export function measureStillReading(
  gravitySamples: Vec3[],
): LevelReading | { error: ReversalError } {
  const samples = gravitySamples.filter(isValidGravity);
  if (samples.length < MIN_SAMPLE_COUNT) return { error: 'no_reading' };
  const meanGravity = getMeanVector(samples);
  if (hasMovement(samples, meanGravity)) return { error: 'moving' };
  const reading = computeLevelReading([meanGravity], ZERO_OFFSETS);
  const isFaceDown = 'pose' in reading && reading.pose === 'flat' && meanGravity.z > 0;
  return isFaceDown ? { error: 'face_down' } : reading;
}

/** Half of `first` plus `sign` times half of `second`. Both must have the same pose. */
function combineReadings(first: LevelReading, second: LevelReading, sign: 1 | -1): LevelReading {
  const combine = (firstDeg: number, secondDeg: number): number =>
    (firstDeg + sign * secondDeg) / 2;
  if (first.pose === 'upright')
    return createUprightReading(first.edgeIndex, combine(first.angleDeg, second.angleDeg));
  if (second.pose !== 'flat') throw new RangeError(`second.pose ${second.pose} must be flat`);
  return createFlatReading(
    combine(first.pitchDeg, second.pitchDeg),
    combine(first.rollDeg, second.rollDeg),
  );
}

export function computeReversal(
  first: LevelReading,
  second: LevelReading,
): Reversal | { error: ReversalError } {
  if (!hasSamePose(first, second)) return { error: 'pose_changed' };
  const bias = combineReadings(first, second, 1);
  if (Math.abs(bias.angleDeg) > MAX_BIAS_DEG) return { error: 'mismatch' };
  return { bias, surface: combineReadings(first, second, -1) };
}
