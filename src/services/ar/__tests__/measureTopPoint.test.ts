import { createControl } from '@dev/control';
import { createArControls } from '@dev/simulation/arControls';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { FIGURE_HEIGHT_M } from '@dev/simulation/livingRoom';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { startTracker } from '@dev/testing/trackerSession';
import { measureTopPoint } from '../measureTopPoint';

const TRIAL_COUNT = 50;

async function measureFigureM(seed: number) {
  const controls = createArControls(createControl({ ...NOISE_PROFILES.typical, scaleError: 0 }));
  controls.seed.set(seed);
  controls.aimAt(LANDMARKS.figureFeet);
  const { tracker } = startTracker(controls);

  await jest.advanceTimersByTimeAsync(1500);
  const base = (await tracker.measureSurfacePoint())!;
  controls.aimAt(LANDMARKS.figureHead);
  await jest.advanceTimersByTimeAsync(1000);
  const top = measureTopPoint(tracker, base)!;
  jest.clearAllTimers();
  return top.position.y - base.position.y;
}

test('in a noisy session, a figure before a wall is within 15 mm in 9 of 10 trials', async () => {
  jest.useFakeTimers();
  let accurateCount = 0;
  for (let seed = 1; seed <= TRIAL_COUNT; seed++)
    if (Math.abs((await measureFigureM(seed)) - FIGURE_HEIGHT_M) <= 0.015) accurateCount++;

  expect(accurateCount / TRIAL_COUNT).toBeGreaterThanOrEqual(0.9);
});
