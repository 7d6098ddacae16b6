import { useSyncExternalStore } from 'react';
import type { ArFrame } from '@/domain/ar/arTypes';
import type { ArTracker } from '@/services/ar/arTracker';

/**
 * Derives a primitive from each camera frame, and re-renders the caller only when it changes.
 * Call it in the leaf component that shows the value, never in a screen.
 */
export function useFrameValue<Value extends string | number | boolean | null>(
  tracker: ArTracker,
  selectValue: (frame: ArFrame) => Value,
): Value | null {
  return useSyncExternalStore(tracker.subscribeToFrames, () => {
    const frame = tracker.getFrame();
    return frame && selectValue(frame);
  });
}
