/**
 * The level's two stored corrections, in degrees. The offsets are the zero that Calibrate sets on a
 * surface of the user's choice. The bias is the phone's own error, measured by reversal.
 */
import * as v from 'valibot';
import {
  createFlatReading,
  createUprightReading,
  ZERO_OFFSETS,
  type LevelOffsets,
  type LevelReading,
} from './levelReading';

const angleSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
const edgeAnglesSchema = v.tuple([angleSchema, angleSchema, angleSchema, angleSchema]);

export const levelCalibrationEntries = {
  levelOffsetPitch: v.fallback(angleSchema, 0),
  levelOffsetRoll: v.fallback(angleSchema, 0),
  levelOffsetEdges: v.fallback(edgeAnglesSchema, ZERO_OFFSETS.edgesDeg),
  levelBias: v.fallback(
    v.object({ pitchDeg: angleSchema, rollDeg: angleSchema, edgesDeg: edgeAnglesSchema }),
    ZERO_OFFSETS,
  ),
};

type LevelCalibrationFields = v.InferOutput<
  v.ObjectSchema<typeof levelCalibrationEntries, undefined>
>;

export type LevelCalibration = { offsets: LevelOffsets; bias: LevelOffsets };

export const NO_LEVEL_CALIBRATION: LevelCalibration = { offsets: ZERO_OFFSETS, bias: ZERO_OFFSETS };

const EDGE_NAMES = ['bottom edge', 'left edge', 'top edge', 'right edge'];

export function readLevelCalibration(fields: LevelCalibrationFields): LevelCalibration {
  return {
    offsets: {
      pitchDeg: fields.levelOffsetPitch,
      rollDeg: fields.levelOffsetRoll,
      edgesDeg: fields.levelOffsetEdges,
    },
    bias: fields.levelBias,
  };
}

export function createLevelCalibrationFields({
  offsets,
  bias,
}: LevelCalibration): LevelCalibrationFields {
  return {
    levelOffsetPitch: offsets.pitchDeg,
    levelOffsetRoll: offsets.rollDeg,
    levelOffsetEdges: offsets.edgesDeg,
    levelBias: bias,
  };
}

/** Replaces the angles of the pose of `reading`, and keeps those of the other poses. */
export function assignPoseAngles(offsets: LevelOffsets, reading: LevelReading): LevelOffsets {
  if (reading.pose === 'flat')
    return { ...offsets, pitchDeg: reading.pitchDeg, rollDeg: reading.rollDeg };
  const edgesDeg: LevelOffsets['edgesDeg'] = [...offsets.edgesDeg];
  edgesDeg[reading.edgeIndex] = reading.angleDeg;
  return { ...offsets, edgesDeg };
}

/** Also clears the pose's offset, which contains the previous bias and would correct it twice. */
export function assignBias(calibration: LevelCalibration, bias: LevelReading): LevelCalibration {
  const zeroReading =
    bias.pose === 'flat' ? createFlatReading(0, 0) : createUprightReading(bias.edgeIndex, 0);
  return {
    offsets: assignPoseAngles(calibration.offsets, zeroReading),
    bias: assignPoseAngles(calibration.bias, bias),
  };
}

export function getPoseName(reading: LevelReading): string {
  return reading.pose === 'flat' ? 'lying flat' : `on its ${EDGE_NAMES[reading.edgeIndex]}`;
}

/** Names the poses that `offsets` corrects, or returns null when it corrects none. */
export function describeCorrectedPoses({
  pitchDeg,
  rollDeg,
  edgesDeg,
}: LevelOffsets): string | null {
  const edgeNames = EDGE_NAMES.filter((_name, edgeIndex) => edgesDeg[edgeIndex] !== 0);
  const poseNames = [
    ...(pitchDeg !== 0 || rollDeg !== 0 ? ['flat'] : []),
    ...(edgeNames.length > 1 ? [`${edgeNames.length} edges`] : edgeNames),
  ];
  return poseNames.length > 0 ? poseNames.join(' and ') : null;
}
