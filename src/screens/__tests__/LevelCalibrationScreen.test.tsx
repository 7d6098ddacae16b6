import { screen } from '@testing-library/react-native';
import type { PhoneAttitude } from '@dev/simulation/accelerometer';
import { renderLevelTool, restPhone } from '@dev/testing/levelActions';
import { advanceTime, changeAppState, type RenderedApp } from '@dev/testing/renderApp';
import { openTab, pressButton } from '@dev/testing/userActions';

async function finishReading(delayMs = 1000) {
  await advanceTime(delayMs);
  await advanceTime(2500);
}

async function takeFirstReading(attitude: Partial<PhoneAttitude>) {
  const app = await renderLevelTool('Level', attitude);
  await pressButton(app, 'Improve accuracy');
  await pressButton(app, 'Take first reading');
  await finishReading();
  return app;
}

async function takeSecondReading(app: RenderedApp, attitude: Partial<PhoneAttitude>) {
  await restPhone(app, attitude);
  await pressButton(app, 'Take second reading');
  await finishReading();
}

/** Ends in Level, with a bias of 1.2°, on a surface that slopes by 0.8°. */
async function completeReversal() {
  const app = await takeFirstReading({ pitchDeg: 2 });
  await takeSecondReading(app, { pitchDeg: 0.4 });
  await pressButton(app, 'Done');
  await restPhone(app, { pitchDeg: 2 });
  return app;
}

test('Level reads the true slope after a reversal', async () => {
  await completeReversal();

  expect(screen.getByText('0.8°')).toBeOnTheScreen();
});

test('the correction survives Calibrate and its Reset', async () => {
  const app = await completeReversal();

  await pressButton(app, 'Calibrate');
  await pressButton(app, 'Reset');

  expect(screen.getByText('0.8°')).toBeOnTheScreen();
});

test('Reset in Settings clears the correction and the zero', async () => {
  const app = await completeReversal();
  await pressButton(app, 'Calibrate');
  await pressButton(app, 'Back');
  await openTab(app, 'Settings');

  await pressButton(app, 'Reset level calibration');
  await pressButton(app, 'Reset');
  await openTab(app, 'Tools');
  await pressButton(app, 'Level');
  await restPhone(app, { pitchDeg: 2 });

  expect(screen.getByText('2.0°')).toBeOnTheScreen();
});

test('an upright phone is turned after the tap', async () => {
  const app = await takeFirstReading({ support: 1, rollDeg: 2 });

  await pressButton(app, 'Take second reading');
  await advanceTime(3000);
  await restPhone(app, { support: 1, rollDeg: 0.4 });
  await finishReading(2400);

  expect(screen.getByText('Corrected by 1.2°')).toBeOnTheScreen();
});

test.each([
  ['upright', 0, 'resting', 'The position changed'],
  ['while walking', 'flat', 'walking', 'The phone moved'],
] as const)(
  'a second reading taken %s changes nothing',
  async (_name, support, condition, message) => {
    const app = await takeFirstReading({ pitchDeg: 2 });

    app.services.motion.condition.set(condition);
    await takeSecondReading(app, { support, pitchDeg: 0.4 });
    expect(screen.getByText(message)).toBeOnTheScreen();

    app.services.motion.condition.set('resting');
    await pressButton(app, 'Back');
    await restPhone(app, { pitchDeg: 2 });
    expect(screen.getByText('2.0°')).toBeOnTheScreen();
  },
);

test('a reading that the background interrupts is abandoned', async () => {
  const app = await takeFirstReading({ pitchDeg: 2 });
  await pressButton(app, 'Take second reading');

  await changeAppState('background');
  await finishReading();
  await changeAppState('active');
  await finishReading();

  expect(screen.getByRole('button', { name: 'Take second reading' })).toBeOnTheScreen();
});
