import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { computeLevelReading, ZERO_OFFSETS } from '@/domain/level/levelReading';
import { motionService } from '../motionService';

jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

const removeListener = jest.fn();

function deliverSample(samplesByPlatform) {
  const listener = jest.fn();
  motionService.subscribeToGravity(listener);
  const [x, y, z] = samplesByPlatform[Platform.OS];
  Accelerometer.addListener.mock.lastCall[0]({ x, y, z, timestamp: 12.5 });
  return listener.mock.lastCall[0];
}

beforeEach(() => Accelerometer.addListener.mockReturnValue({ remove: removeListener }));

test('reports gravity along −y in portrait', () => {
  const gravity = deliverSample({ ios: [0.01, -1, 0.02], android: [-0.01, 1, -0.02] });

  expect(gravity).toEqual({ x: 0.01, y: -1, z: 0.02 });
});

test("reads the same 2.0° and bubble side from an iOS sample and Android's negation", () => {
  const gravity = deliverSample({ ios: [0.035, 0, -0.999], android: [-0.035, 0, 0.999] });

  expect(computeLevelReading([gravity], ZERO_OFFSETS)).toMatchObject({
    pose: 'flat',
    angleDeg: expect.closeTo(2.0, 1),
    rollDeg: expect.closeTo(-2.0, 1),
    pitchDeg: expect.closeTo(0, 6),
  });
});

test('samples at about 60 Hz instead of the default 10 Hz', () => {
  motionService.subscribeToGravity(jest.fn());

  expect(Accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(16);
});

test('releases the sensor on unsubscribe', () => {
  motionService.subscribeToGravity(jest.fn())();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
