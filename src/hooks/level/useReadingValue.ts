import { useSyncExternalStore } from 'react';
import type { LevelReading } from '@/domain/level/levelReading';
import type { LevelTracker } from '@/services/level/levelTracker';

/** Derives a primitive from the displayed reading, and re-renders the caller only when it changes. */
export function useReadingValue<Value extends string | number | boolean | null>(
  tracker: LevelTracker,
  selectValue: (reading: LevelReading) => Value,
): Value | null {
  return useSyncExternalStore(tracker.subscribeToDisplayedReadings, () => {
    const reading = tracker.getDisplayedReading();
    return reading && selectValue(reading);
  });
}
