/** An `ArTracker` on the simulated room without React. It needs fake timers. */
import type { ArSessionHandle } from '@/services/ar/arService';
import { ArTracker } from '@/services/ar/arTracker';
import type { ArControls } from '@dev/simulation/arControls';
import { FRAME_INTERVAL_MS, SimulatedSession } from '@dev/simulation/simulatedSession';

const VIEWPORT = { width: 390, height: 844 };

export function startTracker(controls: ArControls): {
  tracker: ArTracker;
  handle: ArSessionHandle;
} {
  const tracker = new ArTracker(VIEWPORT);
  const session = new SimulatedSession(controls, tracker);
  const queries: Partial<ArSessionHandle> = {
    hitTest: async (point) => session.hitTest(point, VIEWPORT),
    measureFocalLength: async () => 600,
  };
  const handle = queries as ArSessionHandle;
  tracker.setHandle(handle);
  setInterval(() => session.advanceFrame(), FRAME_INTERVAL_MS);
  return { tracker, handle };
}
