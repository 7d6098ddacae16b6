import { getDistance, UP } from '@/domain/geometry/vec3';
import { createControl } from '@dev/control';
import { createArControls } from '@dev/simulation/arControls';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { startTracker } from '@dev/testing/trackerSession';
import { ArTracker } from '../arTracker';

test('places the point that was aimed at when the hit test of the press times out', async () => {
  jest.useFakeTimers();
  const controls = createArControls(createControl(NOISE_PROFILES.typical));
  controls.aimAt(LANDMARKS.deskFrontLeft);
  const { tracker, handle } = startTracker(controls);
  await jest.advanceTimersByTimeAsync(2500);
  const aimedPoint = (await tracker.measureSurfacePoint())!;
  jest
    .spyOn(handle, 'hitTest')
    .mockImplementationOnce(() => new Promise((_resolve, reject) => setTimeout(reject, 1000)));

  const pendingPoint = tracker.measureSurfacePoint();
  controls.aimAt(LANDMARKS.deskFrontRight);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getDistance((await pendingPoint)!.position, aimedPoint.position)).toBeLessThan(0.03);
});

test('keeps only the latest 100 shifts of a plane that never settles', () => {
  const tracker = new ArTracker({ width: 390, height: 844 });

  for (let index = 0; index < 300; index++) {
    const origin = { x: 0, y: index % 2, z: 0 };
    tracker.onPlaneChange({
      id: 'floor',
      alignment: 'horizontal',
      origin,
      normal: UP,
      boundary: [],
    });
  }

  expect(tracker.getStatus().surfaceShifts).toHaveLength(100);
});
