import { screen } from '@testing-library/react-native';
import { createLandmark, LANDMARKS } from '@dev/simulation/landmarks';
import { measureFigure, renderArTool } from '@dev/testing/measureActions';
import { addPointsAt, aimAt, pressButton } from '@dev/testing/userActions';

async function renderWithFloorPoint() {
  const app = await renderArTool('Height');
  await addPointsAt(app, [LANDMARKS.figureFeet]);
  return app;
}

test('the live height follows the vertical, not the wall behind it', async () => {
  const app = await renderWithFloorPoint();

  await aimAt(app, createLandmark([3.5, 1.9, 0.45], [3.5, 2.4]));

  expect(screen.getByText('1.90 m')).toBeOnTheScreen();
});

test('the placed height stays while the phone moves', async () => {
  const app = await renderArTool('Height');
  await measureFigure(app);

  await aimAt(app, LANDMARKS.deskCenter);

  expect(screen.getByText('1.75 m')).toBeOnTheScreen();
});

test('a steep aim asks the user to step back', async () => {
  const app = await renderWithFloorPoint();

  await aimAt(app, createLandmark([3.5, 2.3, 0.45], [3.5, 1.1]));

  expect(screen.getByText('Too steep. Step back')).toBeOnTheScreen();
});

test('a top below the floor point is refused', async () => {
  const app = await renderWithFloorPoint();

  await addPointsAt(app, [createLandmark([3.5, 0, 1], [3.5, 2.4])]);

  expect(screen.getByText('Aim above the floor point')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Undo removes the top and keeps the floor point', async () => {
  const app = await renderArTool('Height');
  await measureFigure(app);

  await pressButton(app, 'Undo');

  expect(screen.getByText('Aim at the top and add a point')).toBeOnTheScreen();
});
