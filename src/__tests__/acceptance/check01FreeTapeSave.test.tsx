import { screen } from '@testing-library/react-native';
import { renderApp } from '@dev/testing/renderApp';
import { measureDesk, openTab, pressButton, submitSaveSheet } from '@dev/testing/userActions';

test('check 1, free tape save: a 1 m desk saved from Tape appears in Saved', async () => {
  const app = await renderApp();
  await measureDesk(app);

  await pressButton(app, 'Save');
  await submitSaveSheet(app, { name: 'Desk' });
  await pressButton(app, 'Back');
  await openTab(app, 'Saved');

  expect(screen.getByText('Desk')).toBeOnTheScreen();
  expect(screen.getByText('1.00 m')).toBeOnTheScreen();
});
