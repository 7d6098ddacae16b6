import { Camera } from 'expo-camera';
import { createPermissionService } from '../permissionService';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

test.each([
  ['a grant', 'granted', GRANTED],
  ['a fresh install', 'undetermined', UNDETERMINED],
  ["Android's expired one-time grant", 'undetermined', DENIED_ONCE],
  ['a refusal that the system remembers', 'denied', BLOCKED],
])('reports %s as %s', async (_name, expectedStatus, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await createPermissionService().getCameraStatus()).toBe(expectedStatus);
});

test.each([
  ['granted', GRANTED],
  ['denied', DENIED_ONCE],
])('resolves a request with %s', async (expectedStatus, response) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await createPermissionService().requestCamera()).toBe(expectedStatus);
});

test.each([
  ["stays denied when the app returns from Android's prompt", DENIED_ONCE, 'denied'],
  ['becomes granted when the user allows the camera in Settings', GRANTED, 'granted'],
])('after a refusal, %s', async (_name, laterResponse, expectedStatus) => {
  const permissions = createPermissionService();
  Camera.requestCameraPermissionsAsync.mockResolvedValue(DENIED_ONCE);
  await permissions.requestCamera();

  Camera.getCameraPermissionsAsync.mockResolvedValue(laterResponse);

  expect(await permissions.getCameraStatus()).toBe(expectedStatus);
});
