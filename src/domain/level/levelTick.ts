import type { LevelReading } from './levelReading';

const REARM_ANGLE_DEG = 0.8;

/**
 * Returns a function that tells whether a reading has just reached level. It is re-armed only above
 * 0.8°, because the haptic tick itself disturbs the accelerometer.
 */
export function createTickDetector(): (reading: LevelReading) => boolean {
  let isArmed = true;
  return ({ angleDeg, isLevel }) => {
    if (Math.abs(angleDeg) > REARM_ANGLE_DEG) isArmed = true;
    if (!isArmed || !isLevel) return false;
    isArmed = false;
    return true;
  };
}
