import { getDistance } from '@/domain/geometry/vec3';
import { createControl } from '@dev/control';
import { createArControls } from '@dev/simulation/arControls';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { startTracker } from '@dev/testing/trackerSession';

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
