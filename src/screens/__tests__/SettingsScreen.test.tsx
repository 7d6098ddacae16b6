import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DARK_PALETTE } from '@/theme/palettes';
import { renderApp, restartApp } from '@dev/testing/renderApp';
import { openArTool, openTab, pressButton } from '@dev/testing/userActions';
import { version } from '../../../package.json';

async function renderSettings() {
  const app = await renderApp();
  await openTab(app, 'Settings');
  return app;
}

async function selectOption({ user }, name) {
  await user.press(screen.getByRole('radio', { name }));
}

test('the example follows the precision', async () => {
  const app = await renderSettings();

  await selectOption(app, '3');

  expect(screen.getByText('Example: 2.438 m · 12.374 m²')).toBeOnTheScreen();
});

test('the imperial example says that lengths ignore the precision', async () => {
  const app = await renderSettings();

  await selectOption(app, 'Imperial');

  expect(
    screen.getByText('Example: 133.19 ft². Lengths are always shown to 1/16″.'),
  ).toBeOnTheScreen();
});

test('the unit is shared with the toggle on Tools home', async () => {
  const app = await renderSettings();

  await selectOption(app, 'Imperial');
  await openTab(app, 'Tools');

  expect(screen.getByRole('radio', { name: 'in/ft' })).toBeChecked();
});

test('Tape starts without Snap when the default is off', async () => {
  const app = await renderSettings();

  await app.user.press(screen.getByRole('switch', { name: 'Snap by default' }));
  await openTab(app, 'Tools');
  await openArTool(app, 'Tape');

  expect(screen.getByRole('switch', { name: 'Snap' })).not.toBeChecked();
});

test('the dark appearance is still applied after a restart', async () => {
  const app = await renderSettings();
  await selectOption(app, 'Dark');

  await restartApp(app);

  expect(screen.getByRole('heading', { name: 'Truespan' })).toHaveStyle({
    color: DARK_PALETTE.text,
  });
});

test('the version is the one in package.json', async () => {
  await renderSettings();

  expect(screen.getByText(version)).toBeOnTheScreen();
});

test.each([
  ['Measuring tips', 'Light the room'],
  ['Privacy statement', 'Uninstalling deletes everything'],
  ['Terms of use', 'Readings are estimates'],
])('%s opens its article', async (title, heading) => {
  const app = await renderSettings();

  await pressButton(app, title);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('the privacy statement has the ARCore notice on Android only', async () => {
  const app = await renderSettings();

  await pressButton(app, 'Privacy statement');

  const notices = screen.queryAllByText(/runs on Google Play Services for AR \(ARCore\)/);
  expect(notices).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
