import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { deviceHardware, torchUnavailableEvents } from '@dev/testing/deviceHardwareMock';
import { torchService } from '../torchService';

jest.mock('@modules/device-hardware', () => jest.requireActual('@dev/testing/deviceHardwareMock'));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const { TorchView } = torchService;
const IS_IOS = Platform.OS === 'ios';
const EXPECTED_FAILURE = IS_IOS ? 'overheated' : 'busy';

function queryCamera() {
  return screen.UNSAFE_queryByType('CameraView');
}

async function renderTorch({ hasBrightnessLevels = true, isArSessionActive = false } = {}) {
  deviceHardware.getTorchInfo.mockResolvedValue({ hasTorch: true, hasBrightnessLevels });
  const props = { brightness: 0.4, isArSessionActive, onFailure: jest.fn() };
  render(<TorchView {...props} />);
  await act(async () => undefined);
  if (queryCamera()) await act(async () => fireEvent(queryCamera(), 'cameraReady'));
  return props;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('is available during AR, and needs the camera for a dimmable torch, only on iOS', async () => {
  deviceHardware.getTorchInfo.mockResolvedValue({ hasTorch: true, hasBrightnessLevels: true });

  expect(await torchService.getCapabilities()).toEqual({
    hasTorch: true,
    hasBrightnessLevels: true,
    isAvailableDuringAr: IS_IOS,
    needsCameraPermission: IS_IOS,
  });
});

test('needs the camera permission for a single-level torch', async () => {
  deviceHardware.getTorchInfo.mockResolvedValue({ hasTorch: true, hasBrightnessLevels: false });

  expect(await torchService.getCapabilities()).toMatchObject({ needsCameraPermission: true });
});

test('switches a single-level torch through expo-camera', async () => {
  await renderTorch({ hasBrightnessLevels: false });

  expect(queryCamera().props.enableTorch).toBe(true);
});

test('opens no camera for a dimmable torch on Android, where that blocks the levels', async () => {
  await renderTorch();

  expect(queryCamera() !== null).toBe(IS_IOS);
});

test('opens no second camera during AR', async () => {
  await renderTorch({ hasBrightnessLevels: false, isArSessionActive: true });

  expect(queryCamera()).toBeNull();
});

test('changes the brightness without switching off in between', async () => {
  const props = await renderTorch();

  screen.rerender(<TorchView {...props} brightness={0.8} />);

  expect(deviceHardware.turnOnTorch.mock.calls).toEqual([[0.4], [0.8]]);
  expect(deviceHardware.turnOffTorch).not.toHaveBeenCalled();
});

test('applies the brightness again on iOS after the capture session has started', async () => {
  await renderTorch();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(deviceHardware.turnOnTorch).toHaveBeenCalledTimes(IS_IOS ? 2 : 1);
});

test('switches off for good when unmounted', async () => {
  await renderTorch();

  screen.unmount();
  await jest.advanceTimersByTimeAsync(1000);

  expect(deviceHardware.turnOffTorch).toHaveBeenCalledTimes(1);
  expect(deviceHardware.turnOnTorch).toHaveBeenCalledTimes(1);
});

test('reports a torch that refuses to light', async () => {
  deviceHardware.turnOnTorch.mockRejectedValueOnce(new Error('Torch unavailable'));

  const { onFailure } = await renderTorch({ isArSessionActive: true });

  expect(onFailure).toHaveBeenCalledWith(EXPECTED_FAILURE);
});

test('reports a torch that the system withdraws', async () => {
  const { onFailure } = await renderTorch();

  torchUnavailableEvents.emit();

  expect(onFailure).toHaveBeenCalledWith(EXPECTED_FAILURE);
});

test('does not mistake leaving the app for overheating', async () => {
  const { onFailure } = await renderTorch();

  AppState.currentState = 'inactive';
  torchUnavailableEvents.emit();

  expect(onFailure).not.toHaveBeenCalledWith('overheated');
});

test('reports a camera that cannot open as busy', async () => {
  const { onFailure } = await renderTorch({ hasBrightnessLevels: false });

  fireEvent(queryCamera(), 'mountError', { message: 'Camera in use' });

  expect(onFailure).toHaveBeenCalledWith('busy');
});
