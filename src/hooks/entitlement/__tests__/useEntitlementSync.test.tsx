import { screen } from '@testing-library/react-native';
import { SLOW_STORE_DELAY_MS } from '@dev/fakePurchaseService';
import { countLockedTools, renderAppWithSubscription } from '@dev/testing/proActions';
import { buildMeasurements, storeRecords } from '@dev/testing/records';
import {
  advanceTime,
  changeAppState,
  createTestServices,
  renderApp,
  restartApp,
} from '@dev/testing/renderApp';
import { openTab, pressButton } from '@dev/testing/userActions';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function renderSubscriberWithoutStore() {
  const app = await renderAppWithSubscription('active');
  app.services.purchases.isReachable.set(false);
  return app;
}

test('a slow store does not delay the first screen', async () => {
  const services = createTestServices();
  services.purchases.delayMs.set(SLOW_STORE_DELAY_MS);

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Tape' })).toBeOnTheScreen();
});

test('locks the tools on screen after exactly 7 days without the store', async () => {
  await renderSubscriberWithoutStore();

  await advanceTime(WEEK_MS - 1);
  expect(countLockedTools()).toBe(0);
  await advanceTime(1);
  expect(countLockedTools()).toBe(4);
});

test('locks on foreground after 7 days in the background, where timers do not run', async () => {
  await renderSubscriberWithoutStore();
  jest.setSystemTime(Date.now() + WEEK_MS);

  await changeAppState('active');

  expect(countLockedTools()).toBe(4);
});

test('stays unlocked beyond 7 days while the store is reachable', async () => {
  await renderAppWithSubscription('active');

  await advanceTime(WEEK_MS + 1);

  expect(countLockedTools()).toBe(0);
});

test('unlocks a lapsed subscription on reconnection', async () => {
  const { services } = await renderSubscriberWithoutStore();
  await advanceTime(WEEK_MS);

  services.purchases.isReachable.set(true);
  services.network.connection.set(true);
  await advanceTime(0);

  expect(countLockedTools()).toBe(0);
});

test('tells a subscriber whose cache has lapsed to go online', async () => {
  const app = await renderSubscriberWithoutStore();
  await advanceTime(WEEK_MS);

  await pressButton(app, 'Room plan');

  expect(screen.getByText(/Go online/)).toBeOnTheScreen();
});

test('finds on foreground an expiry for which no event arrived', async () => {
  const { services } = await renderSubscriberWithoutStore();
  services.purchases.state.set('expired');
  services.purchases.isReachable.set(true);

  await changeAppState('active');

  expect(countLockedTools()).toBe(4);
});

test('treats an unreadable cache as free', async () => {
  const app = await renderSubscriberWithoutStore();
  await app.services.keyValueStore.setItem('truespan/entitlement', '{"isPro":tr');

  await restartApp(app);

  expect(countLockedTools()).toBe(4);
});

test('expiry leaves measurements beyond the free limit readable', async () => {
  const app = await renderAppWithSubscription('active');
  await storeRecords(app.services, buildMeasurements(22));

  app.services.purchases.state.set('expired');
  await openTab(app, 'Saved');

  expect(screen.getByText('Item 22')).toBeOnTheScreen();
  expect(screen.getByText('22 saved, over the free limit of 20')).toBeOnTheScreen();
});
