import { act, screen } from '@testing-library/react-native';
import { createLandmark, LANDMARKS } from '@dev/simulation/landmarks';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { CEILING_LANDMARK, ROOM_CORNER_LANDMARKS } from '@dev/simulation/roomLandmarks';
import { readStoredMeasurements } from '@dev/testing/records';
import {
  advanceTime,
  createTestServices,
  restartApp,
  type RenderedApp,
} from '@dev/testing/renderApp';
import { openRoomCapture, submitFields } from '@dev/testing/roomActions';
import { addPointsAt, aimAt, pressButton, submitSaveSheet } from '@dev/testing/userActions';

const READING_TIME_MS = 1000;
const MAT_CORNERS = [LANDMARKS.matCorner1, LANDMARKS.matCorner2, LANDMARKS.matCorner3];

async function walkRoom(app: RenderedApp) {
  await addPointsAt(app, ROOM_CORNER_LANDMARKS, 'Add corner');
  await addPointsAt(app, [ROOM_CORNER_LANDMARKS[0]], 'Close room');
}

async function openWithThreeCorners() {
  const app = await openRoomCapture();
  await addPointsAt(app, MAT_CORNERS, 'Add corner');
  return app;
}

test('an L-shaped room is walked, edited, given openings, saved to a project and exported', async () => {
  const app = await openRoomCapture();
  await walkRoom(app);
  await addPointsAt(app, [CEILING_LANDMARK], 'Set ceiling');
  await pressButton(app, 'View plan');

  await pressButton(app, 'Wall 1: 5.00 m');
  await app.user.press(await screen.findByRole('radio', { name: 'Only this wall' }));
  await submitFields(app, { Length: '510' });
  await pressButton(app, 'Door');
  await submitFields(app, { 'From left corner': '0' }, 'Add door');
  await pressButton(app, 'Window');
  await pressButton(app, 'Add window');
  await pressButton(app, 'Save to project');
  await submitSaveSheet(app, { name: 'Lounge', newProjectName: 'Flat' });
  await pressButton(app, 'Export');
  await pressButton(app, 'CSV table');

  const [{ valuesMm, projectId, roomPlan }] = await readStoredMeasurements(app.services);
  const [{ name, bytes }] = app.services.exportControls.sharedFiles.get();
  expect(valuesMm.map(Math.round)).toEqual([5100, 2500, 2100, 1500, 3000, 4000]);
  expect(valuesMm[0]).toBe(5100);
  expect(roomPlan?.ceilingMm).toBeCloseTo(2400, 0);
  expect(projectId).not.toBeNull();
  expect(name).toBe('Lounge.csv');
  expect(new TextDecoder().decode(bytes)).toMatch(
    /"Door 1",1,900,2000,0,[^]*"Window 1",1,1200,1000,2400,/,
  );
});

test('returning to the first corner removes the drift of the walk', async () => {
  const services = createTestServices();
  services.noise.set({ ...NOISE_PROFILES.none, driftRate: 0.02 });
  const app = await openRoomCapture(services);
  await app.user.press(screen.getByRole('switch', { name: 'Snap' }));
  await addPointsAt(app, ROOM_CORNER_LANDMARKS, 'Add corner');

  await pressButton(app, 'Finish');
  await addPointsAt(app, [ROOM_CORNER_LANDMARKS[0]], 'Close room');

  expect(screen.getByText(/^(16\.9|17\.0)\d m²$/)).toBeOnTheScreen();
});

test('the wall length follows the reticle', async () => {
  const app = await openRoomCapture();
  await addPointsAt(app, [LANDMARKS.matCorner1], 'Add corner');

  await aimAt(app, LANDMARKS.matCorner2);

  expect(screen.getByText('2.00 m')).toBeOnTheScreen();
});

test('a corner whose wall would cross another is refused, and the earlier walls stay', async () => {
  const app = await openWithThreeCorners();

  await addPointsAt(app, [createLandmark([0.7, 0, 0.6], [0.7, 2])], 'Add corner');

  expect(screen.getByText('Shape lines cross')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Wall \d:/)).toHaveLength(2);
});

test('Skip closes the room without returning to the first corner', async () => {
  const app = await openWithThreeCorners();

  await pressButton(app, 'Finish');
  await advanceTime(READING_TIME_MS);
  await pressButton(app, 'Skip');

  expect(screen.getByText('3.00 m²')).toBeOnTheScreen();
});

test('a double tap on Finish does not skip the return to the first corner', async () => {
  const app = await openWithThreeCorners();

  await pressButton(app, 'Finish');
  await pressButton(app, 'Skip');

  expect(screen.getByRole('button', { name: 'Close room' })).toBeOnTheScreen();
});

test('Undo opens a closed room again and keeps its corners', async () => {
  const app = await openWithThreeCorners();
  await addPointsAt(app, [MAT_CORNERS[0]], 'Close room');

  await pressButton(app, 'Undo');

  expect(screen.getAllByLabelText(/^Wall \d:/)).toHaveLength(2);
});

test('undoing Clear brings back the closed room', async () => {
  const app = await openWithThreeCorners();
  await addPointsAt(app, [MAT_CORNERS[0]], 'Close room');

  await pressButton(app, 'Clear');
  await pressButton(app, 'Undo');

  expect(screen.getByText('3.00 m²')).toBeOnTheScreen();
});

test('with Square off, a corner that is 2° out stays as it was measured', async () => {
  const app = await openRoomCapture();
  const corners = [
    MAT_CORNERS[0],
    MAT_CORNERS[1],
    createLandmark([2.4, 0, 3.8], [1.5, 2.3]),
    LANDMARKS.matCorner4,
  ];
  await addPointsAt(app, corners, 'Add corner');
  await addPointsAt(app, [MAT_CORNERS[0]], 'Close room');
  expect(screen.getByLabelText('Wall 3: 1.95 m')).toBeOnTheScreen();

  await app.user.press(screen.getByRole('switch', { name: 'Square' }));

  expect(screen.getByLabelText('Wall 3: 1.90 m')).toBeOnTheScreen();
});

test('after a camera restart, the corners so far still become a plan', async () => {
  const app = await openWithThreeCorners();
  act(() => app.services.ar.controls.originResetCount.set(1));
  await advanceTime(1000);

  await pressButton(app, 'Finish');
  await advanceTime(READING_TIME_MS);
  await pressButton(app, 'View plan');

  expect(screen.getByLabelText('Floor area: 3.00 m²')).toBeOnTheScreen();
});

test('a room that was being walked is offered after the app is terminated', async () => {
  const app = await openWithThreeCorners();

  await restartApp(app);

  expect(await screen.findByText('Room plan · 3.00 m²')).toBeOnTheScreen();
});

test('leaving an unsaved plan asks first, and Discard removes its draft', async () => {
  const app = await openWithThreeCorners();
  await addPointsAt(app, [MAT_CORNERS[0]], 'Close room');
  await pressButton(app, 'View plan');

  await pressButton(app, 'Back');
  await pressButton(app, 'Discard');

  expect(screen.getByRole('button', { name: 'Tape' })).toBeOnTheScreen();
  expect(screen.queryByText('Unsaved measurement')).not.toBeOnTheScreen();
});
