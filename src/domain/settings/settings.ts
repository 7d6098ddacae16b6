/** The user's preferences. An invalid or missing field takes its default. */
import * as v from 'valibot';
import { levelCalibrationEntries } from '@/domain/level/levelCalibration';
import { magnitudeSchema } from '@/domain/schemas';

export const settingsSchema = v.object({
  unit: v.fallback(v.picklist(['metric', 'imperial']), 'metric'),
  precision: v.fallback(v.picklist([0, 1, 2, 3]), 2),
  snapDefault: v.fallback(v.boolean(), true),
  appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  ...levelCalibrationEntries,
  /** The calibrated physical length of the display. Unlike a scale, it survives a zoom change. */
  rulerScreenLengthMm: v.fallback(v.nullable(v.pipe(magnitudeSchema, v.gtValue(0))), null),
  /** Android reports depth support only by producing a depth hit during an AR session. */
  hasProducedDepthHit: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
