import { screen } from '@testing-library/react-native';
import { countLockedTools } from '@dev/testing/proActions';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';

test('check 7, entitlement after purchase: Room plan opens and the lock badges are gone', async () => {
  const app = await renderApp();
  expect(countLockedTools()).toBe(4);
  await pressButton(app, 'Room plan');

  await pressButton(app, 'Start free trial');

  expect(screen.getByRole('heading', { name: 'Room plan' })).toBeOnTheScreen();
  await pressButton(app, 'Back');
  expect(screen.getByRole('button', { name: 'Room plan' })).toBeOnTheScreen();
  expect(countLockedTools()).toBe(0);
});
