import { screen } from '@testing-library/react-native';
import { countLockedTools, renderAppWithSubscription } from '@dev/testing/proActions';
import { restartApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';

test('check 12, offline entitlement: PRO tools stay unlocked after a restart in airplane mode', async () => {
  const onlineApp = await renderAppWithSubscription('active');
  onlineApp.services.network.connection.set(false);
  onlineApp.services.purchases.isReachable.set(false);

  const app = await restartApp(onlineApp);

  expect(countLockedTools()).toBe(0);
  await pressButton(app, 'Room plan');
  expect(screen.getByRole('heading', { name: 'Room plan' })).toBeOnTheScreen();
});
