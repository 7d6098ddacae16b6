import { screen } from '@testing-library/react-native';
import type { SubscriptionState } from '@/domain/entitlement/entitlement';
import { renderAppWithSubscription } from '@dev/testing/proActions';
import { buildMeasurements, storeRecords } from '@dev/testing/records';
import { advanceTime } from '@dev/testing/renderApp';
import { openTab, pressButton } from '@dev/testing/userActions';

async function openSettings(state: SubscriptionState) {
  const app = await renderAppWithSubscription(state);
  await openTab(app, 'Settings');
  return app;
}

async function openSavedWithThreeItems(state: SubscriptionState) {
  const app = await renderAppWithSubscription(state);
  await storeRecords(app.services, buildMeasurements(3));
  await openTab(app, 'Saved');
}

describe('Settings', () => {
  test('shows a subscriber the status and no upgrade', async () => {
    await openSettings('active');

    expect(screen.getByText('PRO is active')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade to PRO' })).toBeNull();
  });

  test('opens the store’s subscription page', async () => {
    const app = await openSettings('active');

    await pressButton(app, 'Manage subscription');

    expect(app.services.purchases.managementOpenCount.get()).toBe(1);
  });

  test('says so when that page does not open', async () => {
    const app = await openSettings('active');
    app.services.purchases.isReachable.set(false);

    await pressButton(app, 'Manage subscription');

    expect(screen.getByText('Could not open your subscriptions')).toBeOnTheScreen();
  });

  test('clears "No subscription to restore" once the user has subscribed', async () => {
    const app = await openSettings('none');
    await pressButton(app, 'Restore purchases');
    expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();

    app.services.purchases.state.set('active');
    await advanceTime(0);

    expect(screen.queryByText('No subscription to restore')).toBeNull();
  });

  test('restores a subscription', async () => {
    const app = await openSettings('none');
    app.services.purchases.hasRestorablePurchase.set(true);

    await pressButton(app, 'Restore purchases');

    expect(screen.getByText('PRO is active')).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  test('shows a free user how many saves are used', async () => {
    await openSavedWithThreeItems('none');

    expect(screen.getByText('3 of 20 free saves used')).toBeOnTheScreen();
  });

  test('shows a subscriber no limit', async () => {
    await openSavedWithThreeItems('active');

    expect(screen.getByText('Item 3')).toBeOnTheScreen();
    expect(screen.queryByText(/free saves/)).toBeNull();
  });
});
