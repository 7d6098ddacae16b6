import { Platform } from 'react-native';
import { deviceHardware } from '@dev/testing/deviceHardwareMock';
import { viroArService } from '../viroArService';

jest.mock('@modules/device-hardware', () => jest.requireActual('@dev/testing/deviceHardwareMock'));
// Each test here fails if importing the service or checking support evaluates the camera view.
jest.mock('../ViroCameraView', () => {
  throw new Error('ViroCameraView was evaluated before a screen mounted it');
});

beforeEach(() => {
  jest.useFakeTimers();
  deviceHardware.getArAvailability.mockResolvedValue('supported');
});

test('reports neither AR nor depth on an unsupported phone', async () => {
  deviceHardware.getArAvailability.mockResolvedValue('unsupported');

  expect(await viroArService.checkSupport()).toEqual({ hasAr: false, depth: 'none' });
});

test.each([
  [true, { ios: 'mesh', android: 'unknown' }],
  [false, { ios: 'none', android: 'unknown' }],
])(
  'takes depth from LiDAR (%s) on iOS, and leaves it unknown on Android',
  async (hasLidar, depth) => {
    deviceHardware.hasLidar.mockResolvedValue(hasLidar);

    expect(await viroArService.checkSupport()).toEqual({ hasAr: true, depth: depth[Platform.OS] });
  },
);

test('asks again while the availability is unknown', async () => {
  deviceHardware.getArAvailability.mockResolvedValueOnce('unknown');

  const support = viroArService.checkSupport();
  await jest.runAllTimersAsync();

  expect(await support).toMatchObject({ hasAr: true });
});

test('rejects, instead of reporting no AR, when the availability stays unknown', async () => {
  deviceHardware.getArAvailability.mockResolvedValue('unknown');

  const assertion = expect(viroArService.checkSupport()).rejects.toThrow('unknown');
  await jest.runAllTimersAsync();

  await assertion;
});
