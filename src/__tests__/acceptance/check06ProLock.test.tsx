import { screen } from '@testing-library/react-native';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';

test('check 6, PRO lock: Room plan opens the Paywall with the price, period and trial', async () => {
  const app = await renderApp();

  await pressButton(app, 'Room plan');

  expect(screen.getByText('Room plan is part of PRO.')).toBeOnTheScreen();
  expect(screen.getByText('$24.99 / year')).toBeOnTheScreen();
  expect(screen.getByText('7 days free')).toBeOnTheScreen();
  expect(screen.getByText('$4.99 / month')).toBeOnTheScreen();
  expect(screen.getByText('No free trial')).toBeOnTheScreen();
});
