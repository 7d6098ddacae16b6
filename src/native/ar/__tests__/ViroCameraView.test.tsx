/** Runs Viro's own JavaScript components against the payloads of its native modules. */
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, PixelRatio, Platform, StyleSheet } from 'react-native';
import { viroArService } from '../viroArService';

jest.mock('@modules/device-hardware', () => jest.requireActual('@dev/testing/deviceHardwareMock'));

const VIEWPORT = { width: 390, height: 844 };
const FOCAL_LENGTH = 650;
const NORMAL_TRACKING = { state: 3, reason: 1 };
// Position, rotation, forward and up.
const CAMERA_TRANSFORM = [0.1, 1.4, 0.2, 0, 0, 0, 0, 0, -1, 0, 1, 0];
const FLOOR_ANCHOR = {
  anchorId: 'floor',
  type: 'plane',
  position: [0, -1, 0],
  rotation: [0, 0, 0],
  alignment: 'Horizontal',
  vertices: [
    [0, 0, 0],
    [1, 0, 0],
    [0, 0, 1],
  ],
};

const sceneModule = { performARHitTestWithPoint: jest.fn() };
const navigatorModule = {
  cleanup: jest.fn(),
  unproject: jest.fn(),
  takeScreenshot: jest.fn(),
  rvGetWorldMeshStats: jest.fn(),
  rvSnapshotWorldMeshToFile: jest.fn(),
};
Object.assign(NativeModules, {
  VRTARSceneModule: sceneModule,
  VRTARSceneNavigatorModule: navigatorModule,
});

function renderCamera({ isMeshEnabled = false } = {}) {
  const ref = createRef();
  const listener = {
    onOriginReset: jest.fn(),
    onTrackingChange: jest.fn(),
    onCameraPose: jest.fn(),
    onPlaneChange: jest.fn(),
    onPlaneRemove: jest.fn(),
  };
  render(<viroArService.CameraView ref={ref} listener={listener} isMeshEnabled={isMeshEnabled} />);
  return { handle: ref.current, listener };
}

function getNavigatorProps() {
  return screen.UNSAFE_getByType('VRTARSceneNavigator').props;
}

function emitSceneEvent(name, nativeEvent) {
  act(() => screen.UNSAFE_getByType('VRTARScene').props[`${name}Viro`]({ nativeEvent }));
}

/** A pinhole camera at (1, 1.4, 2) that looks along −z, with clip planes at 0.01 m and 50 m. */
async function unprojectPixel(_viewTag, [xPx, yPx, depth]) {
  const distanceM = depth === 0 ? 0.01 : 50;
  const right = (xPx / PixelRatio.get() - VIEWPORT.width / 2) / FOCAL_LENGTH;
  const up = (VIEWPORT.height / 2 - yPx / PixelRatio.get()) / FOCAL_LENGTH;
  return { position: [1 + right * distanceM, 1.4 + up * distanceM, 2 - distanceM] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  [...Object.values(sceneModule), ...Object.values(navigatorModule)].forEach((method) =>
    method.mockReset(),
  );
});

describe('configuration', () => {
  test('turns off both cloud providers', () => {
    renderCamera();

    expect(getNavigatorProps()).toMatchObject({
      cloudAnchorProvider: 'none',
      geospatialAnchorProvider: 'none',
    });
  });

  test('enables depth only on Android', () => {
    renderCamera();

    expect(getNavigatorProps().depthEnabled).toBe(Platform.OS === 'android');
  });

  test('enables the mesh only once the renderer is tracking', () => {
    renderCamera({ isMeshEnabled: true });
    expect(getNavigatorProps().worldMeshEnabled).toBe(false);

    emitSceneEvent('onTrackingUpdated', NORMAL_TRACKING);

    expect(getNavigatorProps().worldMeshEnabled).toBe(true);
  });

  test("keeps touches away from Viro's view", () => {
    renderCamera();

    expect(StyleSheet.flatten(screen.root.props.style).pointerEvents).toBe('none');
  });
});

describe('events', () => {
  test('reports the camera pose while tracking is normal', () => {
    const { listener } = renderCamera();

    emitSceneEvent('onTrackingUpdated', NORMAL_TRACKING);
    emitSceneEvent('onCameraTransformUpdate', { cameraTransform: CAMERA_TRANSFORM });

    expect(listener.onCameraPose).toHaveBeenCalledWith({
      position: { x: 0.1, y: 1.4, z: 0.2 },
      forward: { x: 0, y: 0, z: -1 },
      up: { x: 0, y: 1, z: 0 },
    });
  });

  test('ignores the camera pose after tracking is lost', () => {
    const { listener } = renderCamera();
    emitSceneEvent('onTrackingUpdated', NORMAL_TRACKING);

    emitSceneEvent('onTrackingUpdated', { state: 1, reason: 1 });
    emitSceneEvent('onCameraTransformUpdate', { cameraTransform: CAMERA_TRANSFORM });

    expect(listener.onCameraPose).not.toHaveBeenCalled();
  });

  test.each(['onAnchorFound', 'onAnchorUpdated'])('reports a plane from %s', (eventName) => {
    const { listener } = renderCamera();

    emitSceneEvent(eventName, { anchor: FLOOR_ANCHOR });

    expect(listener.onPlaneChange).toHaveBeenCalledWith(expect.objectContaining({ id: 'floor' }));
  });

  test('reports a removed plane', () => {
    const { listener } = renderCamera();

    emitSceneEvent('onAnchorRemoved', { anchor: FLOOR_ANCHOR });

    expect(listener.onPlaneRemove).toHaveBeenCalledWith('floor');
  });

  test('keeps the origin when tracking starts', () => {
    const { listener } = renderCamera({ isMeshEnabled: true });

    emitSceneEvent('onTrackingUpdated', NORMAL_TRACKING);

    expect(listener.onOriginReset).not.toHaveBeenCalled();
  });

  test('reports a new origin when the view is attached again, which only Android does', () => {
    const { listener } = renderCamera();

    act(() => getNavigatorProps().onTabSwitch());

    expect(listener.onOriginReset).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('hit tests', () => {
  test('passes the point in whole pixels', async () => {
    const { handle } = renderCamera();
    sceneModule.performARHitTestWithPoint.mockResolvedValue([]);

    await handle.hitTest({ x: 195.5, y: 422 });

    expect(sceneModule.performARHitTestWithPoint.mock.lastCall.slice(1)).toEqual([587, 1266]);
  });

  test('answers through the new scene after the view is attached again', async () => {
    const { handle } = renderCamera();
    const transform = { position: [0, 0, -2], rotation: [0, 0, 0] };
    sceneModule.performARHitTestWithPoint.mockResolvedValue([{ type: 'DepthPoint', transform }]);

    act(() => getNavigatorProps().onTabSwitch());

    expect(await handle.hitTest({ x: 0, y: 0 })).toMatchObject([{ position: { z: -2 } }]);
  });
});

describe('focal length', () => {
  test('is measured in layout points from the unprojected rays', async () => {
    const { handle } = renderCamera();
    navigatorModule.unproject.mockImplementation(unprojectPixel);

    expect(await handle.measureFocalLength(VIEWPORT)).toBeCloseTo(650, 3);
  });

  test('is unaffected by one sample during which the camera moved', async () => {
    const { handle } = renderCamera();
    navigatorModule.unproject
      .mockImplementation(unprojectPixel)
      .mockResolvedValueOnce({ position: [1, 9, 2] });

    expect(await handle.measureFocalLength(VIEWPORT)).toBeCloseTo(650, 3);
  });

  test('rejects while the renderer has no projection', async () => {
    const { handle } = renderCamera();
    navigatorModule.unproject.mockResolvedValue({ position: [0, 0, 0] });

    await expect(handle.measureFocalLength(VIEWPORT)).rejects.toThrow('invalid focalLength');
  });
});

describe('screenshots', () => {
  test('turns the returned path into a URI', async () => {
    const { handle } = renderCamera();
    navigatorModule.takeScreenshot.mockResolvedValue({
      success: true,
      url: '/tmp/AR media/1.png',
      errorCode: -1,
    });

    expect(await handle.captureScreenshot()).toBe('file:///tmp/AR%20media/1.png');
  });

  test('stays out of the camera roll, which needs a permission', async () => {
    const { handle } = renderCamera();
    navigatorModule.takeScreenshot.mockResolvedValue({ success: true, url: '/tmp/1.png' });

    await handle.captureScreenshot();

    expect(navigatorModule.takeScreenshot.mock.lastCall.at(-1)).toBe(false);
  });

  test('rejects when Viro resolves with a failure', async () => {
    const { handle } = renderCamera();
    navigatorModule.takeScreenshot.mockResolvedValue({ success: false, errorCode: 3 });

    await expect(handle.captureScreenshot()).rejects.toThrow('errorCode 3');
  });

  test('rejects without a native call after the view is gone', async () => {
    const { handle } = renderCamera();
    screen.unmount();

    await expect(handle.captureScreenshot()).rejects.toThrow('not mounted');
    expect(navigatorModule.takeScreenshot).not.toHaveBeenCalled();
  });
});

describe('the mesh', () => {
  test.each([
    ["iOS's dictionary", { available: true, enabled: true, triangleCount: 1200 }, 1200],
    ["Android's JSON", '{"available":true,"enabled":true,"triangleCount":80}', 80],
    ['an unavailable mesh', { available: false, reason: 'World mesh capture is off' }, 0],
  ])('reads the triangle count from %s', async (_name, stats, expectedCount) => {
    const { handle } = renderCamera({ isMeshEnabled: true });
    navigatorModule.rvGetWorldMeshStats.mockResolvedValue(stats);

    expect(await handle.getMeshTriangleCount()).toBe(expectedCount);
  });

  test("takes a snapshot that passes Viro's check for a hosted scan", async () => {
    const { handle } = renderCamera({ isMeshEnabled: true });
    navigatorModule.rvSnapshotWorldMeshToFile.mockResolvedValue({
      success: true,
      filePath: '/tmp/rvmesh_1.bin',
    });

    expect(await handle.captureMeshSnapshot()).toBe('file:///tmp/rvmesh_1.bin');
  });

  test("rejects with Viro's reason when the snapshot fails", async () => {
    const { handle } = renderCamera({ isMeshEnabled: true });
    navigatorModule.rvSnapshotWorldMeshToFile.mockResolvedValue({
      success: false,
      error: 'The world mesh is still empty',
    });

    await expect(handle.captureMeshSnapshot()).rejects.toThrow('still empty');
  });
});

test.each([
  ['hitTest', sceneModule.performARHitTestWithPoint, { x: 0, y: 0 }],
  ['measureFocalLength', navigatorModule.unproject, VIEWPORT],
  ['captureScreenshot', navigatorModule.takeScreenshot, undefined],
  ['getMeshTriangleCount', navigatorModule.rvGetWorldMeshStats, undefined],
  ['captureMeshSnapshot', navigatorModule.rvSnapshotWorldMeshToFile, undefined],
])('%s rejects when the native promise never settles', async (name, nativeMethod, argument) => {
  const { handle } = renderCamera();
  nativeMethod.mockReturnValue(new Promise(() => undefined));

  const assertion = expect(handle[name](argument)).rejects.toThrow('did not settle');
  await jest.runAllTimersAsync();

  await assertion;
});
