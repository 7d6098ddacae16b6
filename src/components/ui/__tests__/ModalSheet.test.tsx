import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderApp } from '@dev/testing/renderApp';
import { measureDesk, pressButton } from '@dev/testing/userActions';

/** Returns a function that delivers a back press as Android does: newest listener first. */
function installBackButton() {
  let listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
  return () => act(async () => listeners.some((listener) => listener()));
}

async function openSaveSheet() {
  const app = await renderApp();
  await measureDesk(app);
  await pressButton(app, 'Save');
}

test('the back button closes the sheet and not the screen', async () => {
  const pressBack = installBackButton();
  await openSaveSheet();

  await pressBack();

  expect(screen.queryByText('Save measurement')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tape' })).toBeOnTheScreen();
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openSaveSheet();

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
