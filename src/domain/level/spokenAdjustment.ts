import { describeAdjustment } from './levelIndication';
import type { LevelReading } from './levelReading';

// Coarser than the display, so that sensor noise does not keep the text from settling.
const SPOKEN_STEP_DEG = 0.5;

/** The adjustment with its approximate size, for a screen reader. */
export function describeSpokenAdjustment(reading: LevelReading): string {
  const adjustment = describeAdjustment(reading);
  if (reading.isLevel) return adjustment;
  const stepCount = Math.max(1, Math.round(Math.abs(reading.angleDeg) / SPOKEN_STEP_DEG));
  return `${adjustment} by about ${stepCount * SPOKEN_STEP_DEG}°`;
}
