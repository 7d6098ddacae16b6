import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DISPLAY_PRESETS } from '@dev/simulation/displayPresets';
import { createTestServices, renderApp, restartApp } from '@dev/testing/renderApp';
import { openTab, pressButton, submitSaveSheet } from '@dev/testing/userActions';

// The simulated iPhone has 460 ppi and 3 pixels per point.
const POINTS_PER_MM = 460 / 3 / 25.4;
const TOP_MARKER_Y = 44;
const BOTTOM_MARKER_Y = 400;

async function renderRuler(services = createTestServices()) {
  const app = await renderApp(services);
  await pressButton(app, 'Ruler');
  return app;
}

// fireGestureHandler sends a whole gesture in one batch; a phone renders between its events.
async function dragVertically(testId: string, y: number, translationY: number) {
  for (const callbackName of ['onBegin', 'onUpdate', 'onFinalize']) {
    const { handlers } = getByGestureTestId(testId) as unknown as {
      handlers: Record<string, (event: object) => void>;
    };
    await act(async () => handlers[callbackName]({ y, translationY }));
  }
}

test.each([
  ['top', TOP_MARKER_Y, '3.0 cm'],
  ['bottom', BOTTOM_MARKER_Y, '7.0 cm'],
])('dragging the %s marker down by 20 mm changes the reading', async (_name, y, expectedText) => {
  await renderRuler();

  await dragVertically('ruler-drag', y, 20 * POINTS_PER_MM);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Longer adds a sixteenth of an inch in imperial units', async () => {
  const app = await renderRuler();
  await app.user.press(screen.getByRole('radio', { name: 'in/ft' }));

  await pressButton(app, 'Longer');

  expect(screen.getByText('2″')).toBeOnTheScreen();
});

test('a screen reader moves a marker by one millimetre', async () => {
  await renderRuler();

  fireEvent(screen.getByRole('slider', { name: 'Top marker' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('4.9 cm')).toBeOnTheScreen();
});

test('measures and saves with the camera denied', async () => {
  const services = createTestServices();
  services.permissions.cameraStatus.set('denied');
  const app = await renderRuler(services);

  await pressButton(app, 'Longer');
  await pressButton(app, 'Save');
  await submitSaveSheet(app, { name: 'Screw' });
  await pressButton(app, 'Back');
  await openTab(app, 'Saved');

  expect(await screen.findByText('5.1 cm')).toBeOnTheScreen();
});

test('a span of zero cannot be saved', async () => {
  await renderRuler();

  await dragVertically('ruler-drag', BOTTOM_MARKER_Y, -1000);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('asks for calibration when the firmware reports 4.031 dpi', async () => {
  const services = createTestServices();
  services.display.metrics.set(DISPLAY_PRESETS.androidWithWrongDpi);

  await renderRuler(services);

  expect(screen.getByText('Screen size unknown. Calibrate first.')).toBeOnTheScreen();
});

test('reads the display again after a failure', async () => {
  const services = createTestServices();
  services.display.metrics.set(null);
  const app = await renderRuler(services);

  services.display.metrics.set(DISPLAY_PRESETS.iPhone);
  await pressButton(app, 'Retry');

  expect(screen.getByText('5.0 cm')).toBeOnTheScreen();
});

describe('calibration', () => {
  /** Matches a card that spans 428 points, which makes one point 0.2 mm. */
  async function renderCalibratedRuler() {
    const app = await renderRuler();
    await pressButton(app, 'Calibrate');
    await dragVertically('card-drag', 0, 428 - 85.6 * POINTS_PER_MM);
    await pressButton(app, 'Done');
    return app;
  }

  test('removes the notice', async () => {
    await renderCalibratedRuler();

    expect(screen.queryByText('Uncalibrated')).not.toBeOnTheScreen();
  });

  test('holds after a restart with another display zoom', async () => {
    const firstLaunch = await renderCalibratedRuler();
    firstLaunch.services.display.metrics.set(DISPLAY_PRESETS.zoomedIPhone);
    await pressButton(await restartApp(firstLaunch), 'Ruler');

    await dragVertically('ruler-drag', BOTTOM_MARKER_Y, 100);

    expect(screen.getByText('7.5 cm')).toBeOnTheScreen();
  });

  test('is cleared by Reset in Settings', async () => {
    const app = await renderCalibratedRuler();
    await pressButton(app, 'Back');
    await openTab(app, 'Settings');

    await pressButton(app, 'Reset ruler calibration');
    await pressButton(app, 'Reset');
    await openTab(app, 'Tools');
    await pressButton(app, 'Ruler');

    expect(screen.getByText('Uncalibrated')).toBeOnTheScreen();
  });
});
