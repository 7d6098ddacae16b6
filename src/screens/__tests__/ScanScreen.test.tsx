import { screen } from '@testing-library/react-native';
import { createShellSurfaces } from '@dev/simulation/roomGeometry';
import { readStoredMeasurements } from '@dev/testing/records';
import { advanceTime, changeAppState } from '@dev/testing/renderApp';
import { parseCorners } from '@dev/testing/sampleRooms';
import { renderProApp, sweepRoom } from '@dev/testing/scanActions';
import { openArTool, pressButton, resetOrigin, submitSaveSheet } from '@dev/testing/userActions';

// A small, empty room keeps the simulation quick. The phone stands at its centre.
const CORNERS = parseCorners('0,0 2.4,0 2.4,2 0,2');
const POSITION = { x: 1.2, y: 1.45, z: 1 };
const BOX_ROOM = { corners: CORNERS, ceilingM: 2.4, surfaces: createShellSurfaces(CORNERS, 2.4) };

function listViewpoints(yawsDeg) {
  return yawsDeg.flatMap((yawDeg) =>
    [-50, 35].map((pitchDeg) => ({ position: POSITION, yawDeg, pitchDeg })),
  );
}

async function openScan(title) {
  const app = await renderProApp();
  app.services.ar.controls.room.set(BOX_ROOM);
  app.services.ar.controls.viewpoint.set(listViewpoints([0])[0]);
  await openArTool(app, title);
  return app;
}

function getCoveragePercent() {
  return screen.getByRole('progressbar', { name: 'Coverage' }).props['aria-valuenow'];
}

async function scanFirstWall(title = '3D scanner') {
  const app = await openScan(title);
  await sweepRoom(app, listViewpoints([0]));
  return app;
}

async function finishWithGaps(app) {
  await pressButton(app, 'Finish');
  await pressButton(app, 'Finish anyway');
}

test('3D room saves the scanned room as a plan with its model file', async () => {
  const app = await openScan('3D room');
  await sweepRoom(app, listViewpoints([0, 45, 90, 135, 180, 225, 270, 315]));
  await pressButton(app, 'Finish');
  await pressButton(app, 'Save');
  await submitSaveSheet(app, { name: 'Lounge' });

  const [{ type, roomPlan, scan }] = await readStoredMeasurements(app.services);
  const { fileStore } = app.services;
  expect([type, roomPlan.corners.length]).toEqual(['scan', 4]);
  expect(roomPlan.floorAreaMm2 / 1e6).toBeCloseTo(4.8, 1);
  expect(await fileStore.getFileSize(fileStore.resolveDocumentUri(scan.modelPath))).toBe(
    scan.sizeBytes,
  );
});

test('asks before finishing with low coverage', async () => {
  const app = await scanFirstWall();
  await pressButton(app, 'Finish');
  expect(screen.getByText('Finish with gaps?')).toBeOnTheScreen();
});

test('says what to scan again, and keeps the scan, when a wall is missing', async () => {
  const app = await scanFirstWall('3D room');
  await sweepRoom(app, listViewpoints([45, 90]));
  const coveragePercent = getCoveragePercent();
  await finishWithGaps(app);
  expect(screen.getByText('A wall is missing')).toBeOnTheScreen();

  await pressButton(app, 'Keep scanning');
  expect(getCoveragePercent()).toBe(coveragePercent);
});

test('keeps the coverage through tracking loss and backgrounding', async () => {
  const app = await scanFirstWall();
  const coveragePercent = getCoveragePercent();
  app.services.ar.controls.condition.set('lost');
  await changeAppState('background');
  await advanceTime(3000);
  await changeAppState('active');

  expect(coveragePercent).toBeGreaterThan(0);
  expect(getCoveragePercent()).toBe(coveragePercent);
});

test('finishes with what was scanned before the camera restarted, and nothing after', async () => {
  const app = await scanFirstWall();
  await resetOrigin(app);
  await sweepRoom(app, listViewpoints([180]));
  expect(screen.getByText(/^The camera restarted/)).toBeOnTheScreen();

  await pressButton(app, 'Finish');
  // With the opposite wall as well, the scan would be 2 m long.
  expect(await screen.findByLabelText(/^Width: (\d+\.\d cm|1\.\d+ m)$/)).toBeOnTheScreen();
});

test('starts from nothing when asked after the camera restarted', async () => {
  const app = await scanFirstWall();
  await resetOrigin(app);
  await pressButton(app, 'Start again');
  await pressButton(app, 'Discard');
  expect(getCoveragePercent()).toBe(0);
});

test('offers the last good scan when the snapshot is truncated', async () => {
  const app = await scanFirstWall();
  await pressButton(app, 'Finish');
  const { fileStore } = app.services;
  const { readBytes } = fileStore;
  jest.spyOn(fileStore, 'readBytes').mockImplementation(async (uri) => {
    const bytes = await readBytes(uri);
    return uri.endsWith('.rvwm') ? bytes.subarray(0, 100) : bytes;
  });
  await pressButton(app, 'Finish anyway');
  expect(screen.getByText('The scan was cut short')).toBeOnTheScreen();

  await pressButton(app, 'Use the last good scan');
  expect(await screen.findByRole('heading', { name: 'New scan' })).toBeOnTheScreen();
});

test('keeps the scan when its model cannot be written', async () => {
  const app = await scanFirstWall();
  const { fileStore } = app.services;
  const { writeFile } = fileStore;
  const spy = jest
    .spyOn(fileStore, 'writeFile')
    .mockImplementation((uri, content) =>
      uri.endsWith('.glb')
        ? Promise.reject(new Error('The disk is full'))
        : writeFile(uri, content),
    );
  await finishWithGaps(app);
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  spy.mockRestore();
  await pressButton(app, 'Keep scanning');
  await finishWithGaps(app);
  expect(await screen.findByRole('heading', { name: 'New scan' })).toBeOnTheScreen();
});

test('returns to scanning when processing is stopped', async () => {
  const app = await scanFirstWall();
  const { fileStore } = app.services;
  const { readBytes } = fileStore;
  jest.spyOn(fileStore, 'readBytes').mockImplementation(async (uri) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return readBytes(uri);
  });
  await finishWithGaps(app);
  await pressButton(app, 'Stop');
  await advanceTime(3000);

  expect(getCoveragePercent()).toBeGreaterThan(0);
  expect(screen.queryByRole('heading', { name: 'New scan' })).toBeNull();
});

test('asks before Cancel discards a scan', async () => {
  const app = await scanFirstWall();
  await pressButton(app, 'Cancel');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test.each(['3D room', '3D scanner'])('%s explains that it needs depth', async (title) => {
  const app = await renderProApp('noLidar');
  expect(screen.getAllByText('Not supported')).toHaveLength(2);
  await pressButton(app, title);
  expect(screen.getByText('Not supported on this device')).toBeOnTheScreen();
});
