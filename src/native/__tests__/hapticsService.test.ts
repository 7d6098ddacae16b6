import { impactAsync, notificationAsync } from 'expo-haptics';
import { hapticsService } from '../hapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each([
  ['press', 'light', impactAsync],
  ['tick', 'rigid', impactAsync],
  ['success', 'success', notificationAsync],
  ['warning', 'warning', notificationAsync],
])('plays %s as the %s feedback', (effect, expectedStyle, playFeedback) => {
  hapticsService.play(effect);

  expect(playFeedback).toHaveBeenLastCalledWith(expectedStyle);
});
