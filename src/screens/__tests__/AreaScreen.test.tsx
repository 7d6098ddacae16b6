import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createLandmark, LANDMARKS } from '@dev/simulation/landmarks';
import { MAT_CORNERS, PLAIN_WALL_BASE, PLAIN_WALL_CORNERS } from '@dev/simulation/wallLandmarks';
import { renderArTool, setPlainWall, traceShape } from '@dev/testing/measureActions';
import { advanceTime } from '@dev/testing/renderApp';
import { addPointsAt, aimAt, pressButton } from '@dev/testing/userActions';

const [corner1, corner2, corner3, corner4] = MAT_CORNERS;
// The centre of the 320 × 640 frame that the safe-area mock reports.
const SCREEN_CENTER = { x: 160, y: 320 };

async function renderWithCorners(corners = MAT_CORNERS) {
  const app = await renderArTool('Area');
  await addPointsAt(app, corners);
  return app;
}

async function tapCamera(point: { x: number; y: number }) {
  await act(async () => fireGestureHandler(getByGestureTestId('corner-tap'), [point]));
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save' });
}

test('tapping the first corner closes the shape', async () => {
  const app = await renderWithCorners();
  await aimAt(app, corner1);

  await tapCamera(SCREEN_CENTER);

  expect(screen.getByLabelText('Side 4: 3.00 m')).toBeOnTheScreen();
});

test('tapping elsewhere leaves the shape open', async () => {
  const app = await renderWithCorners();
  await aimAt(app, corner1);

  await tapCamera({ x: 40, y: 150 });

  expect(getSaveButton()).toBeDisabled();
});

test('an open shape shows its area with a corner under the reticle', async () => {
  const app = await renderWithCorners([corner1, corner2, corner3]);

  await aimAt(app, corner4);

  expect(screen.getByText('6.00 m²')).toBeOnTheScreen();
});

test('a crossing side is refused and the earlier corners stay', async () => {
  await renderWithCorners([corner1, corner3, corner2, corner4]);

  expect(screen.getByText('Shape lines cross')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Side \d/)).toHaveLength(2);
});

test('a crossing closing side leaves the shape open', async () => {
  const app = await renderWithCorners([corner1, corner2, corner4, corner3]);

  await pressButton(app, 'Finish');

  expect(screen.getByText('Shape lines cross')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test.each([
  ['That corner is not on the same surface', [corner1, corner2, LANDMARKS.deskCenter]],
  ['There is already a corner here', [corner1, corner2, corner2]],
  ['A shape needs at least 3 corners', [corner1, corner2, corner1]],
])('a refused corner says "%s"', async (message, corners) => {
  await renderWithCorners(corners);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('corners on one line do not close', async () => {
  const app = await renderWithCorners([
    corner1,
    createLandmark([1.5, 0, 0.8], [1.5, 2.3]),
    corner2,
  ]);

  await pressButton(app, 'Finish');

  expect(screen.getByText('Shape has no area')).toBeOnTheScreen();
});

test('Undo reopens a closed shape', async () => {
  const app = await renderWithCorners();
  await pressButton(app, 'Finish');

  await pressButton(app, 'Undo');

  expect(screen.getAllByLabelText(/^Side \d/)).toHaveLength(3);
});

test('corners placed before the camera restarted can still be finished', async () => {
  const app = await renderWithCorners();
  await act(async () => app.services.ar.controls.originResetCount.set(1));
  await advanceTime(1000);

  await pressButton(app, 'Finish');

  expect(screen.getByText('6.00 m²')).toBeOnTheScreen();
});

test('a point on a plain wall suggests setting the wall', async () => {
  await renderWithCorners([LANDMARKS.plainWall]);

  expect(screen.getByText('No surface here. Try Plain wall')).toBeOnTheScreen();
});

test('a plain wall is measured after two points along its base', async () => {
  const app = await renderArTool('Area');
  await setPlainWall(app);

  await traceShape(app, PLAIN_WALL_CORNERS);

  expect(screen.getByText('3.00 m²')).toBeOnTheScreen();
});

test('two base points at one spot do not set a wall', async () => {
  const app = await renderArTool('Area');
  await app.user.press(screen.getByRole('switch', { name: 'Plain wall' }));

  await addPointsAt(app, [PLAIN_WALL_BASE[0], PLAIN_WALL_BASE[0]]);

  expect(screen.getByText(/^Too close to the first point/)).toBeOnTheScreen();
});

test('a double tap on the second base point adds no corner', async () => {
  const app = await renderArTool('Area');
  await setPlainWall(app);

  await pressButton(app, 'Add point');

  expect(screen.getByText('Wall set. Add the first corner')).toBeOnTheScreen();
});
