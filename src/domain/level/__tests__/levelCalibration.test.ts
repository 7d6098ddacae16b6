import * as v from 'valibot';
import {
  assignBias,
  assignPoseAngles,
  describeCorrectedPoses,
  readLevelCalibration,
} from '@/domain/level/levelCalibration';
import {
  createFlatReading,
  createUprightReading,
  ZERO_OFFSETS,
  type LevelOffsets,
} from '@/domain/level/levelReading';
import { settingsSchema } from '@/domain/settings/settings';

const OFFSETS: LevelOffsets = { pitchDeg: 1, rollDeg: 2, edgesDeg: [3, 4, 5, 6] };

test('an edge reading replaces only the angle of that edge', () => {
  expect(assignPoseAngles(OFFSETS, createUprightReading(2, -1))).toEqual({
    ...OFFSETS,
    edgesDeg: [3, 4, -1, 6],
  });
});

test('a new bias clears the offset of its own pose only', () => {
  const { offsets } = assignBias({ offsets: OFFSETS, bias: ZERO_OFFSETS }, createFlatReading(1, 0));

  expect(offsets).toEqual({ ...OFFSETS, pitchDeg: 0, rollDeg: 0 });
});

test('an invalid stored field takes its default and leaves the others', () => {
  const settings = v.parse(settingsSchema, { levelOffsetPitch: 1.2, levelOffsetEdges: [1, null] });

  expect(readLevelCalibration(settings).offsets).toEqual({ ...ZERO_OFFSETS, pitchDeg: 1.2 });
});

test.each<[Partial<LevelOffsets>, string | null]>([
  [{}, null],
  [{ rollDeg: 1 }, 'flat'],
  [{ edgesDeg: [0, 1, 0, 0] }, 'left edge'],
  [{ pitchDeg: 1, edgesDeg: [1, 1, 0, 1] }, 'flat and 3 edges'],
])('describes %j as %j', (offsets, expectedText) => {
  expect(describeCorrectedPoses({ ...ZERO_OFFSETS, ...offsets })).toBe(expectedText);
});
