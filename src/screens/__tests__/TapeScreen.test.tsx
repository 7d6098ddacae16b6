import { act, fireEvent, screen } from '@testing-library/react-native';
import { createLandmark, LANDMARKS } from '@dev/simulation/landmarks';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { readStoredMeasurements } from '@dev/testing/records';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import {
  addPointsAt,
  aimAt,
  measureDesk,
  openTape,
  pressButton,
  submitSaveSheet,
} from '@dev/testing/userActions';

const NEAR_DESK_CORNER = createLandmark([1.99, 0.74, 0.64], [1.5, 1.6]);

function createFloorLandmark(x, z) {
  return createLandmark([x, 0, z], [1.5, 2.6]);
}

async function renderMeasuredDesk() {
  const app = await renderApp();
  await measureDesk(app);
  return app;
}

test('shows the live length before the second point is placed', async () => {
  const app = await openTape();
  await addPointsAt(app, [createFloorLandmark(1, 1.5)]);

  await aimAt(app, createFloorLandmark(1.75, 1.5));

  expect(screen.getByText('75.0 cm')).toBeOnTheScreen();
});

test('shows a ± beside the length', async () => {
  await renderMeasuredDesk();

  expect(screen.getByText(/^± \d\.\d cm$/)).toBeOnTheScreen();
});

test('says that the desk edge is level', async () => {
  await renderMeasuredDesk();

  expect(screen.getByText('Length · Level')).toBeOnTheScreen();
});

test('snaps to a corner 14 mm away, with one haptic tick', async () => {
  const app = await openTape();
  await aimAt(app, createLandmark([1.8, 0.74, 0.4], [1.5, 1.6]));
  app.services.haptics.playedEffects.length = 0;

  await aimAt(app, NEAR_DESK_CORNER);

  expect(screen.getByText('Snapped to corner')).toBeOnTheScreen();
  expect(app.services.haptics.playedEffects).toEqual(['tick']);
});

test('places the point where it is aimed when Snap is off', async () => {
  const app = await openTape();
  await app.user.press(screen.getByRole('switch', { name: 'Snap' }));

  await addPointsAt(app, [LANDMARKS.deskFrontLeft, NEAR_DESK_CORNER]);

  expect(screen.getByText('99.0 cm')).toBeOnTheScreen();
});

test('measures the desk within its ± under LiDAR noise', async () => {
  const app = await renderApp();
  app.services.noise.set(NOISE_PROFILES.lidar);
  await measureDesk(app);

  await pressButton(app, 'Save');
  await submitSaveSheet(app, { name: 'Desk' });

  const [{ totalMm, uncertaintyMm }] = await readStoredMeasurements(app.services);
  expect(Math.abs(totalMm - 1000)).toBeLessThan(uncertaintyMm);
});

test('warns of low accuracy under 1 cm and still offers Save', async () => {
  const app = await openTape();

  await addPointsAt(app, [createFloorLandmark(1, 1.5), createFloorLandmark(1.005, 1.5)]);

  expect(screen.getByText('Low accuracy')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('Undo removes the last point', async () => {
  const app = await renderMeasuredDesk();

  await pressButton(app, 'Undo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each(['New', 'Clear'])('Undo brings the measurement back after %s', async (buttonName) => {
  const app = await renderMeasuredDesk();
  await advanceTime(500);
  await pressButton(app, buttonName);
  expect(screen.queryByText('1.00 m')).not.toBeOnTheScreen();

  await pressButton(app, 'Undo');

  expect(screen.getByText('1.00 m')).toBeOnTheScreen();
});

test('a double tap on Add point places one point', async () => {
  const app = await openTape();
  await addPointsAt(app, [LANDMARKS.deskFrontLeft]);

  await pressButton(app, 'Add point');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a chain ends at 50 points', async () => {
  const app = await openTape();
  await app.user.press(screen.getByRole('switch', { name: 'Chain' }));

  await addPointsAt(
    app,
    Array.from({ length: 50 }, (_, index) => createFloorLandmark(0.5 + index * 0.04, 1.5)),
  );

  expect(screen.getByText('That is the limit of 50 points')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add point' })).not.toBeOnTheScreen();
});

test('says so when there is no surface to place a point on', async () => {
  const app = await openTape();
  app.services.ar.controls.hardware.set('noLidar');

  await addPointsAt(app, [LANDMARKS.plainWall]);

  expect(screen.getByText(/^No surface here/)).toBeOnTheScreen();
});

test('asks before leaving, and keeps the points on request', async () => {
  const app = await renderMeasuredDesk();
  await pressButton(app, 'Back');

  await pressButton(app, 'Keep measuring');

  expect(screen.getByText('1.00 m')).toBeOnTheScreen();
});

test('leaves no draft behind after Discard', async () => {
  const app = await renderMeasuredDesk();
  await pressButton(app, 'Back');

  await pressButton(app, 'Discard');

  expect(screen.getByRole('heading', { name: 'Truespan' })).toBeOnTheScreen();
  expect(screen.queryByText('Unsaved measurement')).not.toBeOnTheScreen();
});

test('offers the measurement on Tools home after Keep for later', async () => {
  const app = await renderMeasuredDesk();
  await pressButton(app, 'Back');

  await pressButton(app, 'Keep for later');

  expect(screen.getByText('Tape · 1.00 m')).toBeOnTheScreen();
});

test('does not bring back points that were cleared while a hit test was pending', async () => {
  const app = await openTape();
  await addPointsAt(app, [LANDMARKS.deskFrontLeft]);
  await aimAt(app, LANDMARKS.deskFrontRight);
  const buttons = ['Add point', 'Clear'].map((name) => screen.getByRole('button', { name }));

  await act(async () => buttons.forEach((button) => fireEvent.press(button)));

  expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled();
});
