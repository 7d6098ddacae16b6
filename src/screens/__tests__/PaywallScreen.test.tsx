import { fireEvent, screen } from '@testing-library/react-native';
import { SLOW_STORE_DELAY_MS, type FakePurchaseService } from '@dev/fakePurchaseService';
import { countLockedTools, isPaywallOpen } from '@dev/testing/proActions';
import { advanceTime, changeAppState, createTestServices, renderApp } from '@dev/testing/renderApp';
import { openTab, pressButton } from '@dev/testing/userActions';

async function openPaywall(configureStore?: (purchases: FakePurchaseService) => void) {
  const services = createTestServices();
  configureStore?.(services.purchases);
  const app = await renderApp(services);
  await pressButton(app, 'Room plan');
  return { ...app, purchases: services.purchases };
}

async function openPaywallFromSettings() {
  const app = await renderApp();
  await openTab(app, 'Settings');
  await pressButton(app, 'Upgrade to PRO');
  return { ...app, purchases: app.services.purchases };
}

function queryToolHeading() {
  return screen.queryByRole('heading', { name: 'Room plan' });
}

describe('plans', () => {
  test('a slow store shows a spinner, and Close still works', async () => {
    const app = await openPaywall(({ delayMs }) => delayMs.set(SLOW_STORE_DELAY_MS));
    expect(screen.getByRole('button', { name: 'Loading plans' })).toBeBusy();

    await pressButton(app, 'Close');

    expect(isPaywallOpen()).toBe(false);
  });

  test('an unreachable store shows no price until Retry succeeds', async () => {
    const app = await openPaywall(({ isReachable }) => isReachable.set(false));
    expect(screen.getByText('Could not load the plans')).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();

    app.purchases.isReachable.set(true);
    await pressButton(app, 'Retry');

    expect(screen.getByText('$24.99 / year')).toBeOnTheScreen();
  });

  test('load by themselves on reconnection', async () => {
    const app = await openPaywall(({ isReachable }) => isReachable.set(false));

    app.purchases.isReachable.set(true);
    app.services.network.connection.set(true);

    expect(await screen.findByText('$24.99 / year')).toBeOnTheScreen();
  });

  test('a store without products says so', async () => {
    await openPaywall((purchases) => (purchases.getPlans = async () => []));

    expect(screen.getByText('No plans are available')).toBeOnTheScreen();
  });

  test('a user who has used the trial is not offered one', async () => {
    await openPaywall(({ isTrialEligible }) => isTrialEligible.set(false));

    expect(screen.getByText(/^\$24\.99 a year\. Renews automatically/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('the offer banner disappears when the store ends the offer', async () => {
    const { purchases } = await openPaywall(({ hasOffer }) => hasOffer.set(true));
    expect(screen.getByText('Offer: $1.99 for your first month')).toBeOnTheScreen();

    purchases.hasOffer.set(false);
    await changeAppState('active');

    expect(screen.queryByText(/\$1\.99/)).toBeNull();
  });
});

describe('purchase', () => {
  test('buys the selected plan', async () => {
    const app = await openPaywall();

    await app.user.press(screen.getByRole('radio', { name: /^Monthly/ }));
    await pressButton(app, 'Subscribe');

    expect(app.purchases.requestedProductIds).toEqual(['truespan.pro.monthly']);
  });

  test('a double tap starts one purchase and shows a spinner', async () => {
    const { purchases } = await openPaywall();
    purchases.delayMs.set(SLOW_STORE_DELAY_MS);
    const button = screen.getByRole('button', { name: 'Start free trial' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(purchases.requestedProductIds).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeBusy();
  });

  test('one that completes after Close unlocks PRO without opening the tool', async () => {
    const app = await openPaywall();
    app.purchases.delayMs.set(SLOW_STORE_DELAY_MS);
    await pressButton(app, 'Start free trial');
    await pressButton(app, 'Close');

    await advanceTime(SLOW_STORE_DELAY_MS);

    expect(screen.getByText('Welcome to Truespan PRO')).toBeOnTheScreen();
    expect(queryToolHeading()).toBeNull();
    expect(countLockedTools()).toBe(0);
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase did not go through'],
    ['pending', 'Your purchase is pending'],
  ] as const)('a %s one shows "%s" and unlocks nothing', async (result, message) => {
    const app = await openPaywall(({ purchaseResult }) => purchaseResult.set(result));

    await pressButton(app, 'Start free trial');

    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressButton(app, 'Close');
    expect(countLockedTools()).toBe(4);
  });

  test('a pending one opens the tool once it is approved', async () => {
    const app = await openPaywall(({ purchaseResult }) => purchaseResult.set('pending'));
    await pressButton(app, 'Start free trial');

    app.purchases.state.set('trial');
    await advanceTime(0);

    expect(queryToolHeading()).toBeOnTheScreen();
  });

  test('a pending one offers no second purchase until the user asks for the plans', async () => {
    const app = await openPaywall(({ purchaseResult }) => purchaseResult.set('pending'));
    await pressButton(app, 'Start free trial');
    expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();

    await pressButton(app, 'Back to the plans');

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });

  test('a lost connection is named', async () => {
    const app = await openPaywall();
    app.purchases.isReachable.set(false);

    await pressButton(app, 'Start free trial');

    expect(screen.getByText('Could not reach the store')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('continues to the tool', async () => {
    const app = await openPaywall(({ hasRestorablePurchase }) => hasRestorablePurchase.set(true));

    await pressButton(app, 'Restore');

    expect(queryToolHeading()).toBeOnTheScreen();
  });

  test.each([
    [true, 'No subscription to restore'],
    [false, 'Could not restore'],
  ])('with isReachable %s and no subscription shows "%s"', async (isReachable, message) => {
    const app = await openPaywall((purchases) => purchases.isReachable.set(isReachable));

    await pressButton(app, 'Restore');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  test('sees the subscription in place of the plans', async () => {
    const app = await openPaywallFromSettings();

    await pressButton(app, 'Start free trial');

    expect(screen.getByText('PRO free trial')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('in the grace period is sent to the store to update the payment method', async () => {
    const app = await openPaywallFromSettings();
    app.purchases.state.set('grace');

    await pressButton(app, 'Update payment method');

    expect(app.purchases.managementOpenCount.get()).toBe(1);
  });
});

test.each([
  ['Terms of Use', 'Terms of use'],
  ['Privacy Policy', 'Privacy statement'],
])('the link "%s" opens "%s"', async (name, title) => {
  const { user } = await openPaywall();

  await user.press(screen.getByRole('link', { name }));

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
