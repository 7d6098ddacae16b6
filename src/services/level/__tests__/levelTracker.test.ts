import { LevelTracker } from '@/services/level/levelTracker';
import { computeGravity } from '@dev/simulation/accelerometer';

function addSamples(tracker: LevelTracker, pitchDeg: number, sampleCount: number) {
  for (let index = 0; index < sampleCount; index++)
    tracker.addSample(computeGravity({ support: 'flat', pitchDeg, rollDeg: 0 }));
}

function createSettledTracker(pitchDeg: number) {
  const tracker = new LevelTracker();
  addSamples(tracker, pitchDeg, 25);
  return tracker;
}

test('displays the first sample at once', () => {
  const tracker = new LevelTracker();

  addSamples(tracker, 1.2, 1);

  expect(tracker.getDisplayedReading()?.angleDeg).toBeCloseTo(1.2);
});

test('emits a live reading for every sample', () => {
  const tracker = new LevelTracker();
  const listener = jest.fn();
  tracker.subscribeToLiveReadings(listener);

  addSamples(tracker, 1.2, 60);

  expect(listener).toHaveBeenCalledTimes(60);
});

test('displays a movement within six samples', () => {
  const tracker = createSettledTracker(0);

  addSamples(tracker, 5, 6);

  expect(tracker.getDisplayedReading()?.angleDeg).toBeCloseTo(3, 1);
});

test('displays a small change exactly once it has settled', () => {
  const tracker = createSettledTracker(1.1);

  addSamples(tracker, 1.146, 24);

  expect(tracker.getDisplayedReading()?.angleDeg).toBeCloseTo(1.146, 4);
});

test('changes the display at most three times a second while the tilt wavers at the limit', () => {
  const tracker = createSettledTracker(0.55);
  const listener = jest.fn();
  tracker.subscribeToDisplayedReadings(listener);

  [0.45, 0.65, 0.45, 0.65, 0.45, 0.65].forEach((pitchDeg) => addSamples(tracker, pitchDeg, 10));

  expect(listener.mock.calls.length).toBeLessThanOrEqual(3);
});

test('keeps measuring the raw tilt while the display is locked', () => {
  const tracker = createSettledTracker(1);
  tracker.setLocked(true);

  addSamples(tracker, 4, 30);

  expect(tracker.getDisplayedReading()?.angleDeg).toBeCloseTo(1);
  expect(tracker.measureRawReading()?.angleDeg).toBeCloseTo(4);
});

test('does not average samples from before a restart', () => {
  const tracker = createSettledTracker(10);
  tracker.clearSamples();

  addSamples(tracker, 2, 1);

  expect(tracker.getDisplayedReading()?.angleDeg).toBeCloseTo(2);
});
