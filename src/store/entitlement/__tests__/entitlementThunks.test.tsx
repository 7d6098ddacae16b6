import { createEntitlement, type SubscriptionState } from '@/domain/entitlement/entitlement';
import { createMeasurementValues } from '@/domain/measurement/measurement';
import { createAppStore } from '@/store/createAppStore';
import { updateDraft } from '@/store/drafts/draftThunks';
import { saveDraft } from '@/store/drafts/saveDraft';
import { SLOW_STORE_DELAY_MS } from '@dev/fakePurchaseService';
import { buildMeasurements, readStoredMeasurements, storeRecords } from '@dev/testing/records';
import { createTestServices } from '@dev/testing/renderApp';
import { selectIsPro, selectPurchaseStatus } from '../entitlementSlice';
import { purchasePlan, restorePurchases } from '../purchaseThunks';
import { receiveEntitlement, verifyEntitlement } from '../verifyEntitlement';

const PRODUCT_ID = 'truespan.pro.monthly';
const DAY_MS = 24 * 60 * 60 * 1000;

/** A bare store has no subscription to store events, as when the store sends none. */
async function createVerifiedStore(state: SubscriptionState) {
  jest.useFakeTimers();
  const services = createTestServices();
  services.purchases.state.set(state);
  const store = createAppStore(services);
  await store.dispatch(verifyEntitlement());
  return { ...services, store, isPro: () => selectIsPro(store.getState()) };
}

describe('verifyEntitlement', () => {
  test('discards a response that was requested before the latest event', async () => {
    const { purchases, store, isPro } = await createVerifiedStore('none');
    purchases.delayMs.set(SLOW_STORE_DELAY_MS);
    void store.dispatch(verifyEntitlement());

    await store.dispatch(receiveEntitlement(createEntitlement('ios_store', 'active')));
    await jest.advanceTimersByTimeAsync(SLOW_STORE_DELAY_MS);

    expect(isPro()).toBe(true);
  });

  test('keeps PRO on an empty response while offline', async () => {
    const { purchases, network, store, isPro } = await createVerifiedStore('active');
    network.connection.set(false);
    purchases.getEntitlement = async () => createEntitlement('play_store', 'none');

    await store.dispatch(verifyEntitlement());

    expect(isPro()).toBe(true);
  });

  test('keeps PRO on an empty response that was requested offline and arrives online', async () => {
    const { purchases, network, store, isPro } = await createVerifiedStore('active');
    network.connection.set(false);
    purchases.getEntitlement = async () => createEntitlement('play_store', 'none');

    const verification = store.dispatch(verifyEntitlement());
    network.connection.set(true);
    await verification;

    expect(isPro()).toBe(true);
  });

  test('unlocks again when a wrong clock is corrected, without the store', async () => {
    const { purchases, store, isPro } = await createVerifiedStore('active');
    const correctTimeMs = Date.now();
    purchases.isReachable.set(false);
    jest.setSystemTime(correctTimeMs - 2 * DAY_MS);
    await store.dispatch(verifyEntitlement());
    expect(isPro()).toBe(false);

    jest.setSystemTime(correctTimeMs);
    await store.dispatch(verifyEntitlement());

    expect(isPro()).toBe(true);
  });
});

describe('purchasePlan', () => {
  test('unlocks PRO when the store sends no event', async () => {
    const { store, isPro } = await createVerifiedStore('none');

    await store.dispatch(purchasePlan(PRODUCT_ID));

    expect(isPro()).toBe(true);
  });

  test('starts one purchase for two concurrent requests', async () => {
    const { purchases, store } = await createVerifiedStore('none');

    await Promise.all([1, 2].map(() => store.dispatch(purchasePlan(PRODUCT_ID))));

    expect(purchases.requestedProductIds).toEqual([PRODUCT_ID]);
  });

  test('reports a paid purchase as pending when its verification fails', async () => {
    const { purchases, store } = await createVerifiedStore('none');
    purchases.getEntitlement = () => Promise.reject(new Error('SERVICE_DISCONNECTED'));

    await store.dispatch(purchasePlan(PRODUCT_ID));

    expect(selectPurchaseStatus(store.getState())).toBe('pending');
  });
});

test('an empty restore while offline is a failure, not proof of no subscription', async () => {
  const { purchases, network, store } = await createVerifiedStore('none');
  network.connection.set(false);
  purchases.restore = async () => [];

  expect(await store.dispatch(restorePurchases())).toBe('restoreFailed');
});

test('of two saves racing at 19 measurements, only the first is stored', async () => {
  const { store, ...services } = await createVerifiedStore('none');
  await storeRecords(services, buildMeasurements(19));
  const values = createMeasurementValues('tape', { valuesMm: [1000], totalMm: 1000 });
  const draftIds = ['first', 'second'];
  for (const name of draftIds)
    await store.dispatch(
      updateDraft(name, { values, details: { name, note: '', projectId: null } }),
    );

  const outcomes = await Promise.all(draftIds.map((id) => store.dispatch(saveDraft(id, false))));

  expect(outcomes).toEqual(['saved', 'limitReached']);
  expect(await readStoredMeasurements(services)).toHaveLength(20);
});
