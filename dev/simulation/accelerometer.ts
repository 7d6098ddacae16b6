/** What the accelerometer of a resting phone reports. */
import { toRadians } from '@/domain/geometry/scalar';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { EdgeIndex } from '@/domain/level/levelReading';
import type { SeededRandom } from './random';

export const SAMPLE_INTERVAL_MS = 1000 / 60;

const STANDARD_GRAVITY_MS2 = 9.80665;

/** `rollDeg` raises the viewer's right side. `pitchDeg` raises the top, and applies only when flat. */
export type PhoneAttitude = { support: 'flat' | EdgeIndex; pitchDeg: number; rollDeg: number };

/** `biasDeg` is the tilt that the constant offset of the x and y axes adds to a flat phone. */
export type AccelerometerErrors = { noiseMs2: number; biasDeg: { x: number; y: number } };

export function computeGravity({ support, pitchDeg, rollDeg }: PhoneAttitude): Vec3 {
  if (support !== 'flat') {
    const rotationRad = toRadians(support * 90 + rollDeg);
    return { x: -Math.sin(rotationRad), y: -Math.cos(rotationRad), z: 0 };
  }
  const x = -Math.sin(toRadians(rollDeg));
  const y = -Math.sin(toRadians(pitchDeg));
  return { x, y, z: -Math.sqrt(Math.max(0, 1 - x * x - y * y)) };
}

/** The attitude on the same surface after a half turn about the vertical. */
export function reverseAttitude({ support, pitchDeg, rollDeg }: PhoneAttitude): PhoneAttitude {
  return { support, pitchDeg: -pitchDeg, rollDeg: -rollDeg };
}

export function sampleAccelerometer(
  attitude: PhoneAttitude,
  { noiseMs2, biasDeg }: AccelerometerErrors,
  random: SeededRandom,
): Vec3 {
  const { x, y, z } = computeGravity(attitude);
  const noiseG = noiseMs2 / STANDARD_GRAVITY_MS2;
  return {
    x: x - Math.sin(toRadians(biasDeg.x)) + random.nextGaussian(noiseG),
    y: y - Math.sin(toRadians(biasDeg.y)) + random.nextGaussian(noiseG),
    z: z + random.nextGaussian(noiseG),
  };
}
