import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { TV_WALL_ENDS } from '@dev/simulation/wallLandmarks';
import {
  renderArTool,
  setPlainWall,
  typeTvLengths,
  typeWallWidth,
} from '@dev/testing/measureActions';
import { addPointsAt, pressButton } from '@dev/testing/userActions';

async function renderWithLengths(wallWidth = '4 m', viewingDistance = '3 m') {
  const app = await renderArTool('TV size');
  await typeTvLengths(app, { wallWidth, viewingDistance });
  return app;
}

async function renderWithMeasuredWall() {
  const app = await renderArTool('TV size');
  await pressButton(app, 'Measure');
  await addPointsAt(app, TV_WALL_ENDS);
  return app;
}

async function renderWithPlacedTv() {
  const app = await renderWithLengths('2.6 m', '2 m');
  await addPointsAt(app, [LANDMARKS.tvWall], 'Place TV');
  return app;
}

// From 4 m, the simulated camera shows about 119 points per metre.
async function dragUpByHalfAMetre() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('tv-drag'), [
      { state: State.BEGAN, x: 160, y: 320 },
      { state: State.ACTIVE, x: 160, y: 320 },
      { state: State.ACTIVE, x: 160, y: 260 },
      { state: State.END, x: 160, y: 260 },
    ]),
  );
}

describe('the recommendation', () => {
  test('shows the true viewing angle', async () => {
    await renderWithLengths();

    expect(
      screen.getByText('Recommended 99″ · this size fills 40° of your view'),
    ).toBeOnTheScreen();
  });

  test('says when the wall caps it', async () => {
    await renderWithLengths('150');

    expect(screen.getByText(/^Recommended 60″, limited by the wall/)).toBeOnTheScreen();
  });

  test('has the 30° size one tap away', async () => {
    const { user } = await renderWithLengths();

    await user.press(screen.getByRole('radio', { name: '30° · 73″' }));

    expect(screen.getByText(/fills 30° of your view/)).toBeOnTheScreen();
  });

  test('can be exceeded by an inch, with a warning', async () => {
    const app = await renderWithLengths('150');

    await pressButton(app, '1 inch larger');

    expect(screen.getByLabelText('61 inch screen')).toBeOnTheScreen();
    expect(screen.getByText('Tight fit: over 90% of the wall’s width')).toBeOnTheScreen();
  });

  test('is replaced by a message when no TV fits', async () => {
    await renderWithLengths('2');

    expect(screen.getByText('Too short for any TV. Check both lengths')).toBeOnTheScreen();
  });
});

describe('a typed length', () => {
  test('names the cause of a refusal', async () => {
    await typeWallWidth(await renderArTool('TV size'), `5' 14"`);

    expect(screen.getByText('Inches after feet must be less than 12')).toBeOnTheScreen();
  });

  test('takes the chosen reading of an ambiguous number', async () => {
    const app = await renderArTool('TV size');
    await typeWallWidth(app, '2,600 mm');

    await pressButton(app, '2600 mm');
    await pressButton(app, 'Done');

    expect(screen.getByRole('button', { name: 'Wall width: 2.60 m' })).toBeOnTheScreen();
  });

  test('is not dropped without a question when its sheet closes', async () => {
    const app = await renderArTool('TV size');
    await typeWallWidth(app, '2 yd');

    await pressButton(app, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is not dropped without a question when the tool closes', async () => {
    const app = await renderArTool('TV size');
    await typeWallWidth(app, '260');

    await pressButton(app, 'Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('a measured length', () => {
  test('gives the wall width from its two ends', async () => {
    await renderWithMeasuredWall();

    expect(screen.getByRole('button', { name: 'Wall width: 2.50 m' })).toBeOnTheScreen();
  });

  test('keeps its ± when its field is submitted unedited', async () => {
    const app = await renderWithMeasuredWall();

    await pressButton(app, /^Wall width/);
    await pressButton(app, 'Done');

    expect(screen.getByText(/^± /)).toBeOnTheScreen();
  });

  test('gives the level distance from the phone to the wall', async () => {
    const app = await renderArTool('TV size');
    await pressButton(app, /^Viewing distance/);
    await pressButton(app, 'Measure with the camera');

    await addPointsAt(app, [LANDMARKS.tvWall], 'Set distance');

    expect(screen.getByRole('button', { name: 'Viewing distance: 4.00 m' })).toBeOnTheScreen();
  });
});

describe('the TV on the wall', () => {
  test('shows its clearance and the height of its centre', async () => {
    await renderWithPlacedTv();

    expect(screen.getByText('Fits with 56.9 cm on each side')).toBeOnTheScreen();
    expect(screen.getByText(/centre 1\.20 m high/)).toBeOnTheScreen();
  });

  test('follows a drag', async () => {
    await renderWithPlacedTv();

    await dragUpByHalfAMetre();

    expect(screen.getByText(/centre 1\.7\d m high/)).toBeOnTheScreen();
  });

  test('returns from a drag on Undo', async () => {
    const app = await renderWithPlacedTv();
    await dragUpByHalfAMetre();

    await pressButton(app, 'Undo');

    expect(screen.getByText(/centre 1\.20 m high/)).toBeOnTheScreen();
  });

  test('needs a plain wall to be set first', async () => {
    const app = await renderWithLengths();

    await addPointsAt(app, [LANDMARKS.plainWall], 'Place TV');

    expect(screen.getByText('No surface here. Try Plain wall')).toBeOnTheScreen();
  });

  test('hangs on a plain wall that was set from its base', async () => {
    const app = await renderWithLengths();
    await setPlainWall(app);

    await addPointsAt(app, [LANDMARKS.plainWall], 'Place TV');

    expect(screen.getByText(/centre 1\.20 m high/)).toBeOnTheScreen();
  });
});
