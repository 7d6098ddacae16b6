import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, createTestServices, renderApp, restartApp } from '@dev/testing/renderApp';
import { measureDesk, openArTool, pressButton } from '@dev/testing/userActions';

function renderWithHardware(hardware) {
  const services = createTestServices();
  services.ar.controls.hardware.set(hardware);
  return renderApp(services);
}

/** The titles of the tiles that show `badgeText`. */
function listTilesWithBadge(badgeText) {
  return screen
    .getAllByRole('button')
    .filter((tile) => within(tile).queryByText(badgeText))
    .map(({ props }) => props.accessibilityLabel);
}

test('locks the four PRO tools for a free user', async () => {
  await renderApp();

  expect(listTilesWithBadge('PRO')).toEqual(['Room plan', 'TV size', '3D room', '3D scanner']);
});

test('shows “Not supported” in place of the lock without a depth sensor', async () => {
  await renderWithHardware('noLidar');

  expect(listTilesWithBadge('Not supported')).toEqual(['3D room', '3D scanner']);
  expect(listTilesWithBadge('PRO')).toEqual(['Room plan', 'TV size']);
});

test('labels every AR tool on a phone without AR', async () => {
  await renderWithHardware('noAr');

  expect(listTilesWithBadge('Not supported')).toEqual([
    'Tape',
    'Height',
    'Area',
    'Room plan',
    'TV size',
    '3D room',
    '3D scanner',
  ]);
});

test('explains an unsupported tool in place of opening it', async () => {
  const app = await renderWithHardware('noLidar');

  await pressButton(app, '3D scanner');

  expect(screen.getByText('Not supported on this device')).toBeOnTheScreen();
});

test('enables 3D room on Android once any AR tool has produced a depth hit', async () => {
  const app = await renderWithHardware('androidDepth');
  await openArTool(app, 'Tape');

  await restartApp(app);

  expect(listTilesWithBadge('Not supported')).toEqual(['3D scanner']);
});

test('keeps the chosen unit after a restart', async () => {
  const app = await renderApp();
  await app.user.press(screen.getByRole('radio', { name: 'in/ft' }));
  await advanceTime(0);

  await restartApp(app);

  expect(screen.getByRole('radio', { name: 'in/ft' })).toBeChecked();
});

test('says so when the chosen unit cannot be stored', async () => {
  const app = await renderApp();
  app.services.storageFaults.failingKind.set('write');

  await app.user.press(screen.getByRole('radio', { name: 'in/ft' }));

  expect(await screen.findByText('Could not save your settings')).toBeOnTheScreen();
});

test('opens one tool when two tiles are pressed together', async () => {
  await renderApp();
  const tiles = ['Tape', 'Height'].map((name) => screen.getByRole('button', { name }));

  await act(async () => tiles.forEach((tile) => fireEvent.press(tile)));

  expect(screen.getByRole('heading', { name: 'Tape' })).toBeOnTheScreen();
});

test('asks before it discards a measurement that was kept for later', async () => {
  const app = await renderApp();
  await measureDesk(app);
  await pressButton(app, 'Back');
  await pressButton(app, 'Keep for later');

  await pressButton(app, 'Discard');
  await pressButton(app, 'Keep it');

  expect(screen.getByText('Unsaved measurement')).toBeOnTheScreen();
});
