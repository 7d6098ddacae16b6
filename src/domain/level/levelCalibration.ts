/** The level's stored calibration fields, in degrees. */
import * as v from 'valibot';
import { finiteNumberSchema } from '@/domain/schemas';

export const levelCalibrationEntries = {
  levelOffsetPitch: v.fallback(finiteNumberSchema, 0),
  levelOffsetRoll: v.fallback(finiteNumberSchema, 0),
};
