import { screen } from '@testing-library/react-native';
import { createLandmark, LANDMARKS } from '@dev/simulation/landmarks';
import { readStoredMeasurements } from '@dev/testing/records';
import { advanceTime, changeAppState, createTestServices, renderApp } from '@dev/testing/renderApp';
import {
  addPointsAt,
  aimAt,
  measureDesk,
  openTape,
  pressButton,
  resetOrigin,
  submitSaveSheet,
} from '@dev/testing/userActions';

const FLOOR_LANDMARKS = [
  createLandmark([1, 0, 1.5], [1.5, 2.6]),
  createLandmark([2, 0, 1.5], [1.5, 2.6]),
];
const SHALLOW_DESK_LANDMARKS = [
  createLandmark([1.4, 0.74, 0.3], [1.5, 3.9]),
  createLandmark([1.9, 0.74, 0.3], [1.5, 3.9]),
];

async function setTrackingCondition({ services }, condition) {
  services.ar.controls.condition.set(condition);
  await advanceTime(200);
}

test('explains the camera before the system asks for it', async () => {
  const services = createTestServices();
  services.permissions.cameraStatus.set('undetermined');
  const app = await renderApp(services);
  await pressButton(app, 'Tape');

  await pressButton(app, 'Continue');

  expect(screen.getByText('Move device slowly')).toBeOnTheScreen();
});

test('does not place points until a plane is found', async () => {
  const app = await renderApp();

  await pressButton(app, 'Tape');

  expect(screen.getByText('Move device slowly')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add point' })).toBeDisabled();
});

test('recovers from a start-up timeout with Retry', async () => {
  const app = await renderApp();
  app.services.ar.controls.condition.set('unresponsive');
  await pressButton(app, 'Tape');
  await advanceTime(20_000);
  app.services.ar.controls.condition.set('normal');

  await pressButton(app, 'Retry');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Add point' })).toBeEnabled();
});

test('pauses placement while tracking is lost', async () => {
  const app = await openTape();

  await setTrackingCondition(app, 'lost');

  expect(screen.getByText('Tracking lost — move slowly')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add point' })).toBeDisabled();
});

test('warns when the app was in the background between two points', async () => {
  const app = await openTape();
  await addPointsAt(app, [LANDMARKS.deskFrontLeft]);
  await changeAppState('background');
  await advanceTime(1000);
  await changeAppState('active');

  await addPointsAt(app, [LANDMARKS.deskFrontRight]);

  expect(screen.getByText('The camera was paused')).toBeOnTheScreen();
});

test('continues a measurement after time in the background', async () => {
  const app = await openTape();
  await addPointsAt(app, [LANDMARKS.deskFrontLeft]);
  await changeAppState('background');
  await setTrackingCondition(app, 'unresponsive');
  await changeAppState('active');
  await setTrackingCondition(app, 'normal');

  await addPointsAt(app, [LANDMARKS.deskFrontRight]);

  expect(screen.getByText('1.00 m')).toBeOnTheScreen();
});

test.each([
  ['tooDark', 'Too dark. Turn on a light'],
  ['tooFast', 'Too fast. Slow down'],
])('names the cause %s of limited tracking', async (condition, expectedHint) => {
  const app = await openTape();

  await setTrackingCondition(app, condition);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('asks to move closer to a surface over 5 m away', async () => {
  const app = await openTape();

  await aimAt(app, createLandmark([5, 1.2, 0.4], [0.2, 3.6]));

  expect(screen.getByText('Too far away. Move closer')).toBeOnTheScreen();
});

test('asks to move closer at a shallow angle', async () => {
  const app = await openTape();

  await aimAt(app, SHALLOW_DESK_LANDMARKS[0]);

  expect(screen.getByText('Shallow angle. Move closer')).toBeOnTheScreen();
});

test('widens the ± at a shallow angle', async () => {
  const app = await openTape();
  const readUncertaintyCm = () => parseFloat(screen.getByText(/^±/).props.children.slice(2));
  await addPointsAt(
    app,
    SHALLOW_DESK_LANDMARKS.map(({ target }) => ({
      target,
      cameraPosition: { x: 1.5, y: 1.45, z: 1.2 },
    })),
  );
  const steepUncertaintyCm = readUncertaintyCm();
  await pressButton(app, 'Clear');

  await addPointsAt(app, SHALLOW_DESK_LANDMARKS);

  expect(readUncertaintyCm()).toBeGreaterThan(3 * steepUncertaintyCm);
});

test('warns when the floor jumps under a placed point', async () => {
  const app = await openTape();
  await addPointsAt(app, FLOOR_LANDMARKS.slice(0, 1));

  app.services.ar.controls.floorOffsetM.set(0.1);
  await aimAt(app, FLOOR_LANDMARKS[1]);

  expect(screen.getByText('The surface shifted')).toBeOnTheScreen();
});

test('does not extend points after the origin is reset', async () => {
  const app = await openTape();
  await addPointsAt(app, [LANDMARKS.deskFrontLeft]);

  await resetOrigin(app);

  expect(screen.getByText('The camera restarted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add point' })).toBeDisabled();
});

test('still saves points after the origin is reset', async () => {
  const app = await renderApp();
  await measureDesk(app);
  await resetOrigin(app);

  await pressButton(app, 'Save');
  await submitSaveSheet(app, { name: 'Desk' });

  expect(await readStoredMeasurements(app.services)).toMatchObject([
    { totalMm: expect.closeTo(1000) },
  ]);
});
