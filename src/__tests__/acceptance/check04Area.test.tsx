import { screen } from '@testing-library/react-native';
import { MAT_CORNERS, WALL_RECTANGLE_CORNERS } from '@dev/simulation/wallLandmarks';
import { traceShape } from '@dev/testing/measureActions';
import { renderApp } from '@dev/testing/renderApp';
import { openArTool } from '@dev/testing/userActions';

test.each([
  ['the floor', MAT_CORNERS],
  ['a wall', WALL_RECTANGLE_CORNERS],
])('check 4, area: 2 × 3 m on %s reads 6.00 m² with a 10 m perimeter', async (_, corners) => {
  const app = await renderApp();
  await openArTool(app, 'Area');

  await traceShape(app, corners);

  expect(screen.getByText('6.00 m²')).toBeOnTheScreen();
  expect(screen.getByText(/^Perimeter 10\.00 m/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
