/** Launches index.ts, with only the native side of each library replaced. */
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { deviceHardware } from '@dev/testing/deviceHardwareMock';
import { advanceTime } from '@dev/testing/renderApp';
import '../../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('@modules/device-hardware', () => jest.requireActual('@dev/testing/deviceHardwareMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('../storePurchaseService', () => ({
  createStorePurchaseService: jest.requireActual('@dev/fakePurchaseService')
    .createFakePurchaseService,
}));
jest.mock('three/src/constants.js', () => {
  throw new Error('three was evaluated at launch');
});
jest.mock('@reactvision/react-viro/dist/components/AR/ViroARSceneNavigator', () => {
  throw new Error('Viro was evaluated at launch');
});

async function launchApp() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());

test('shows the tools without evaluating three or Viro', async () => {
  await launchApp();

  expect(screen.getByText('Flashlight')).toBeOnTheScreen();
});

test('holds the splash screen, and hides it once the app is ready', async () => {
  await launchApp();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).toHaveBeenCalled();
});

test('configures netinfo once, before anything listens to it', async () => {
  await launchApp();

  const [firstListenerOrder] = NetInfo.addEventListener.mock.invocationCallOrder;
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(firstListenerOrder);
});

test('excludes the documents from iCloud backup on iOS', () => {
  expect(deviceHardware.excludeDocumentsFromBackup).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
