import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { renderLevelTool, restPhone } from '@dev/testing/levelActions';
import {
  advanceTime,
  changeAppState,
  renderApp,
  restartApp,
  type RenderedApp,
} from '@dev/testing/renderApp';
import { openTab, pressButton, submitSaveSheet } from '@dev/testing/userActions';

let mockWakeLockCount = 0;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount++;
      return () => void mockWakeLockCount--;
    }, []),
}));

describe('the reading', () => {
  test('shows the angle, the slope and the side to lower', async () => {
    await renderLevelTool('Level', { support: 1, rollDeg: 1.146 });

    expect(screen.getByText('1.1°')).toBeOnTheScreen();
    expect(screen.getByText('2.0% slope')).toBeOnTheScreen();
    expect(screen.getByText('Lower the right side')).toBeOnTheScreen();
  });

  test('shows pitch and roll in Bubble', async () => {
    await renderLevelTool('Bubble', { pitchDeg: 2.4, rollDeg: -1.6 });

    expect(screen.getByLabelText('Pitch 2.4°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Roll -1.6°')).toBeOnTheScreen();
  });

  test('ticks once in Surface while it hovers at the limit', async () => {
    const app = await renderLevelTool('Surface', { pitchDeg: 0.7 });

    for (const pitchDeg of [0.5, 0.6, 0.5]) await restPhone(app, { pitchDeg });

    expect(app.services.haptics.playedEffects.filter((effect) => effect === 'tick')).toHaveLength(
      1,
    );
  });

  test('works with the camera denied', async () => {
    const app = await renderApp();
    app.services.permissions.cameraStatus.set('denied');

    await pressButton(app, 'Level');
    await restPhone(app, { pitchDeg: 3 });

    expect(screen.getByText('3.0°')).toBeOnTheScreen();
  });

  test('holds while it is locked', async () => {
    const app = await renderLevelTool('Level', { pitchDeg: 3 });

    await pressButton(app, 'Lock reading');
    await restPhone(app, { support: 0, rollDeg: 8 });

    expect(screen.getByText('3.0°')).toBeOnTheScreen();
  });

  test('is saved as it was when Save was tapped', async () => {
    const app = await renderLevelTool('Surface', { pitchDeg: 3 });

    await pressButton(app, 'Save');
    await restPhone(app, { pitchDeg: 30 });
    await submitSaveSheet(app, { name: 'Washer' });
    await pressButton(app, 'Back');
    await openTab(app, 'Saved');

    expect(await screen.findByText('3.0°')).toBeOnTheScreen();
  });
});

describe('Calibrate', () => {
  test('does not carry a camera bump over to an edge', async () => {
    const app = await renderLevelTool('Level', { pitchDeg: 1.5, rollDeg: 1.5 });

    await pressButton(app, 'Calibrate');
    await restPhone(app, { support: 0 });

    expect(screen.getByText('0.0°')).toBeOnTheScreen();
  });

  test('releases the lock and zeroes the current tilt', async () => {
    const app = await renderLevelTool('Level', { pitchDeg: 3 });
    await pressButton(app, 'Lock reading');
    await restPhone(app, { pitchDeg: 5 });

    await pressButton(app, 'Calibrate');
    await restPhone(app, { pitchDeg: 6 });

    expect(screen.getByText('1.0°')).toBeOnTheScreen();
  });

  test('is still applied and labelled after a restart', async () => {
    const firstLaunch = await renderLevelTool('Level', { pitchDeg: 1.2 });
    await pressButton(firstLaunch, 'Calibrate');

    const app = await restartApp(firstLaunch);
    await pressButton(app, 'Level');
    await restPhone(app, { pitchDeg: -1.2 });

    expect(screen.getByText('2.4°')).toBeOnTheScreen();
    expect(screen.getByText('Calibrated')).toBeOnTheScreen();
  });

  test('is undone by Reset', async () => {
    const app = await renderLevelTool('Level', { pitchDeg: 1.2 });
    await pressButton(app, 'Calibrate');

    await pressButton(app, 'Reset');

    expect(screen.getByText('1.2°')).toBeOnTheScreen();
  });
});

describe('without a usable reading', () => {
  test('Bubble offers Level to an upright phone', async () => {
    const app = await renderLevelTool('Bubble', { support: 0, rollDeg: 2 });
    expect(screen.getByText('Lay the phone flat')).toBeOnTheScreen();

    await pressButton(app, 'Use Level');

    expect(screen.getByText('2.0°')).toBeOnTheScreen();
  });

  test('a missing sensor is explained', async () => {
    const app = await renderApp();
    app.services.motion.condition.set('missing');

    await pressButton(app, 'Level');

    expect(await screen.findByText('No motion sensor')).toBeOnTheScreen();
  });

  test('a stalled sensor replaces its last reading with a message', async () => {
    const app = await renderLevelTool('Level', { pitchDeg: 3 });

    app.services.motion.condition.set('unresponsive');
    await advanceTime(4000);

    expect(screen.getByText('The motion sensor stopped')).toBeOnTheScreen();
    expect(screen.queryByText('3.0°')).not.toBeOnTheScreen();
  });
});

describe('power', () => {
  test('the sensor stops when the screen is closed', async () => {
    const app = await renderLevelTool('Level', {});

    await pressButton(app, 'Back');

    expect(app.services.motion.subscriberCount.get()).toBe(0);
  });

  test('the sensor pauses in the background', async () => {
    const { services } = await renderLevelTool('Level', {});

    await changeAppState('background');
    expect(services.motion.subscriberCount.get()).toBe(0);

    await changeAppState('active');
    expect(services.motion.subscriberCount.get()).toBe(1);
  });

  test('the display stays awake until the screen is closed', async () => {
    const app = await renderLevelTool('Level', {});
    expect(mockWakeLockCount).toBe(1);

    await pressButton(app, 'Back');

    expect(mockWakeLockCount).toBe(0);
  });
});

describe.each(['Level', 'Bubble', 'Surface'] as const)(
  'the samples of a tilting phone in %s',
  (title) => {
    async function tiltPhone(app: RenderedApp) {
      app.services.noise.set(NOISE_PROFILES.lidar);
      for (const pitchDeg of [4, 6, 9]) await restPhone(app, { pitchDeg });
    }

    // A component that renders again gives new props objects to the elements that it returns.
    function listPropsOutsideReadouts() {
      const readoutNodes = new Set(
        screen
          .getAllByTestId('level-readout')
          .flatMap((readout) => [readout.parent, ...readout.findAll(() => true)]),
      );
      return screen.UNSAFE_root.findAll((node) => !readoutNodes.has(node)).map(
        (node) => node.props,
      );
    }

    test('dispatch no Redux action', async () => {
      const app = await renderLevelTool(title, { pitchDeg: 3 });
      const actionListener = jest.fn();
      screen.UNSAFE_getByType(Provider).props.store.subscribe(actionListener);

      await tiltPhone(app);

      expect(actionListener).not.toHaveBeenCalled();
    });

    test('render nothing outside the readouts', async () => {
      const app = await renderLevelTool(title, { pitchDeg: 3 });
      const initialProps = new Set(listPropsOutsideReadouts());

      await tiltPhone(app);

      expect(screen.getAllByText(/^9\.\d°$/)).not.toHaveLength(0);
      expect(listPropsOutsideReadouts().filter((props) => !initialProps.has(props))).toHaveLength(
        0,
      );
    });
  },
);
