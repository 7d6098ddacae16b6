import { screen } from '@testing-library/react-native';
import { buildMeasurement, readStoredMeasurements } from '@dev/testing/records';
import { advanceTime } from '@dev/testing/renderApp';
import { renderSavedTab, swipeRowLeft } from '@dev/testing/savedActions';
import { pressButton } from '@dev/testing/userActions';

test('check 11, delete with undo: Undo within 5 s restores a swiped measurement', async () => {
  const desk = buildMeasurement({ name: 'Desk' });
  const app = await renderSavedTab([desk]);
  await swipeRowLeft('Desk');
  await pressButton(app, 'Delete Desk');
  expect(screen.queryByText('Desk')).not.toBeOnTheScreen();

  await advanceTime(4000);
  await pressButton(app, 'Undo');
  await advanceTime(10_000);

  expect(screen.getByText('Desk')).toBeOnTheScreen();
  expect(await readStoredMeasurements(app.services)).toEqual([desk]);
});
