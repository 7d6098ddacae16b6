/** One simulated reversal calibration, on a random surface with a random sensor bias. */
import type { Vec3 } from '@/domain/geometry/vec3';
import { assignBias, NO_LEVEL_CALIBRATION } from '@/domain/level/levelCalibration';
import { computeLevelReading, ZERO_OFFSETS, type LevelOffsets } from '@/domain/level/levelReading';
import {
  computeReversal,
  measureStillReading,
  STILL_READING_DURATION_MS,
} from '@/domain/level/reversal';
import {
  reverseAttitude,
  SAMPLE_INTERVAL_MS,
  sampleAccelerometer,
  type AccelerometerErrors,
  type PhoneAttitude,
} from './accelerometer';
import type { NoiseProfile } from './noiseProfiles';
import type { SeededRandom } from './random';

const MAX_SURFACE_SLOPE_DEG = 2;

/** Each error is what a noiseless sample then reads on a level surface. */
export type ReversalTrial = { uncorrectedDeg: number; zeroedDeg: number; reversedDeg: number };

export function recordStillSamples(
  attitude: PhoneAttitude,
  errors: AccelerometerErrors,
  random: SeededRandom,
): Vec3[] {
  const length = Math.round(STILL_READING_DURATION_MS / SAMPLE_INTERVAL_MS);
  return Array.from({ length }, () => sampleAccelerometer(attitude, errors, random));
}

/** Returns null when the calibration refuses a reading. */
export function runReversalTrial(
  support: PhoneAttitude['support'],
  profile: NoiseProfile,
  random: SeededRandom,
): ReversalTrial | null {
  const drawSlope = (): number => random.nextUniform(-MAX_SURFACE_SLOPE_DEG, MAX_SURFACE_SLOPE_DEG);
  const drawBias = (): number => random.nextGaussian(profile.accelerometerBiasDeg);
  const attitude = { support, pitchDeg: drawSlope(), rollDeg: drawSlope() };
  const errors = { noiseMs2: profile.accelerometerMs2, biasDeg: { x: drawBias(), y: drawBias() } };

  const first = measureStillReading(recordStillSamples(attitude, errors, random));
  const second = measureStillReading(recordStillSamples(reverseAttitude(attitude), errors, random));
  if ('error' in first || 'error' in second) return null;
  const reversal = computeReversal(first, second);
  if ('error' in reversal) return null;

  const levelAttitude = { support, pitchDeg: 0, rollDeg: 0 };
  const levelSample = sampleAccelerometer(levelAttitude, { ...errors, noiseMs2: 0 }, random);
  function measureErrorDeg(bias: LevelOffsets): number {
    const reading = computeLevelReading([levelSample], ZERO_OFFSETS, { bias });
    return 'error' in reading ? NaN : Math.abs(reading.angleDeg);
  }
  return {
    uncorrectedDeg: measureErrorDeg(ZERO_OFFSETS),
    zeroedDeg: measureErrorDeg(assignBias(NO_LEVEL_CALIBRATION, first).bias),
    reversedDeg: measureErrorDeg(assignBias(NO_LEVEL_CALIBRATION, reversal.bias).bias),
  };
}
