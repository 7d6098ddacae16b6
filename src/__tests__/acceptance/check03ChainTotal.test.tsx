import { screen } from '@testing-library/react-native';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { readStoredMeasurements } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { addPointsAt, openArTool, pressButton, submitSaveSheet } from '@dev/testing/userActions';

async function chainDeskCorners() {
  const app = await renderApp();
  await openArTool(app, 'Tape');
  await app.user.press(screen.getByRole('switch', { name: 'Chain' }));
  await addPointsAt(app, [
    LANDMARKS.deskBackLeft,
    LANDMARKS.deskFrontLeft,
    LANDMARKS.deskFrontRight,
    LANDMARKS.deskBackRight,
  ]);
  return app;
}

describe('check 3, chain total', () => {
  test('four points list three segments and their total', async () => {
    await chainDeskCorners();

    const segmentLabels = screen
      .getAllByLabelText(/^Segment/)
      .map(({ props }) => props['aria-label']);
    expect(segmentLabels).toEqual([
      'Segment 1: 60.0 cm',
      'Segment 2: 1.00 m',
      'Segment 3: 60.0 cm',
    ]);
    expect(screen.getByText('2.20 m')).toBeOnTheScreen();
  });

  test('the stored total is the exact sum of the stored segments', async () => {
    const app = await chainDeskCorners();

    await pressButton(app, 'Save');
    await submitSaveSheet(app, { name: 'Desk edge' });

    const [{ valuesMm, totalMm }] = await readStoredMeasurements(app.services);
    expect(totalMm).toBe(valuesMm[0] + valuesMm[1] + valuesMm[2]);
  });
});
