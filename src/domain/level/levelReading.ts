/** Turns gravity samples into a tilt. Gravity is (0, 0, −1) face up and (0, −1, 0) in portrait. */
import { toDegrees, toRadians } from '@/domain/geometry/scalar';
import { getMeanVector, type Vec3 } from '@/domain/geometry/vec3';

export const SMOOTHING_SAMPLE_COUNT = 10;
/** Every magnitude below this is displayed as at most 0.5°. */
export const LEVEL_LIMIT_DEG = 0.55;

const POSE_BOUNDARY_DEG = 45;
const POSE_HYSTERESIS_DEG = 5;

/** The edge that points down: bottom, left, top or right. */
export type EdgeIndex = 0 | 1 | 2 | 3;

export type LevelOffsets = {
  pitchDeg: number;
  rollDeg: number;
  edgesDeg: [number, number, number, number];
};

export const ZERO_OFFSETS: LevelOffsets = { pitchDeg: 0, rollDeg: 0, edgesDeg: [0, 0, 0, 0] };

/** `pitchDeg` is positive when the top is high, and `rollDeg` when the right side is high. */
type FlatTilt = { pose: 'flat'; pitchDeg: number; rollDeg: number };
/** `angleDeg` is positive when the viewer's right side is high. */
type UprightTilt = { pose: 'upright'; edgeIndex: EdgeIndex };

export type LevelReading = (FlatTilt | UprightTilt) & { angleDeg: number; isLevel: boolean };
type Pose = LevelReading['pose'];

type ReadingOptions = {
  /** The sensor's own error, which is removed before `offsets`. */
  bias?: LevelOffsets;
  previousPose?: Pose;
};

export function isValidGravity({ x, y, z }: Vec3): boolean {
  const squaredMagnitude = x * x + y * y + z * z;
  return squaredMagnitude > 0 && squaredMagnitude < Infinity;
}

export function createFlatReading(pitchDeg: number, rollDeg: number): LevelReading {
  const sine = Math.hypot(Math.sin(toRadians(pitchDeg)), Math.sin(toRadians(rollDeg)));
  const angleDeg = toDegrees(Math.asin(Math.min(1, sine)));
  return { pose: 'flat', pitchDeg, rollDeg, angleDeg, isLevel: angleDeg < LEVEL_LIMIT_DEG };
}

export function createUprightReading(edgeIndex: EdgeIndex, angleDeg: number): LevelReading {
  return { pose: 'upright', edgeIndex, angleDeg, isLevel: Math.abs(angleDeg) < LEVEL_LIMIT_DEG };
}

export function hasSamePose(a: LevelReading, b: LevelReading): boolean {
  if (a.pose === 'upright' && b.pose === 'upright') return a.edgeIndex === b.edgeIndex;
  return a.pose === b.pose;
}

function detectPose({ x, y, z }: Vec3, previousPose: Pose | undefined): Pose {
  const inclinationDeg = toDegrees(Math.atan2(Math.hypot(x, y), Math.abs(z)));
  let boundaryDeg = POSE_BOUNDARY_DEG;
  if (previousPose === 'flat') boundaryDeg += POSE_HYSTERESIS_DEG;
  if (previousPose === 'upright') boundaryDeg -= POSE_HYSTERESIS_DEG;
  return inclinationDeg < boundaryDeg ? 'flat' : 'upright';
}

function measureFlat({ x, y, z }: Vec3, offsets: LevelOffsets, bias: LevelOffsets): LevelReading {
  // The flat bias includes the camera bump, which does not tilt a phone that lies face down.
  const { pitchDeg, rollDeg } = z < 0 ? bias : ZERO_OFFSETS;
  return createFlatReading(
    toDegrees(Math.atan2(-y, Math.hypot(x, z))) - pitchDeg - offsets.pitchDeg,
    toDegrees(Math.atan2(-x, Math.hypot(y, z))) - rollDeg - offsets.rollDeg,
  );
}

function measureUpright({ x, y }: Vec3, offsets: LevelOffsets, bias: LevelOffsets): LevelReading {
  const rotationDeg = toDegrees(Math.atan2(-x, -y));
  const quarterTurnCount = Math.round(rotationDeg / 90);
  const edgeIndex = ((quarterTurnCount + 4) % 4) as EdgeIndex;
  return createUprightReading(
    edgeIndex,
    rotationDeg - quarterTurnCount * 90 - bias.edgesDeg[edgeIndex] - offsets.edgesDeg[edgeIndex],
  );
}

/** `gravitySamples` runs oldest first. */
export function computeLevelReading(
  gravitySamples: Vec3[],
  offsets: LevelOffsets,
  { bias = ZERO_OFFSETS, previousPose }: ReadingOptions = {},
): LevelReading | { error: 'no_reading' } {
  const recentSamples = gravitySamples.filter(isValidGravity).slice(-SMOOTHING_SAMPLE_COUNT);
  // Vectors are averaged, not angles: deviations of 43° and −44° would average to a false −0.5°.
  const gravity = recentSamples.length > 0 ? getMeanVector(recentSamples) : null;
  if (!gravity || !isValidGravity(gravity)) return { error: 'no_reading' };
  return detectPose(gravity, previousPose) === 'flat'
    ? measureFlat(gravity, offsets, bias)
    : measureUpright(gravity, offsets, bias);
}
