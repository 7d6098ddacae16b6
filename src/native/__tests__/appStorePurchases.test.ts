import { Platform } from 'react-native';
import {
  requireStoreBilling,
  type AppStoreProduct,
  type AppStoreTransaction,
} from '@modules/store-billing';
import { createStorePurchaseService } from '../storePurchaseService';

jest.mock('@modules/store-billing', () => ({ requireStoreBilling: jest.fn() }));

const YEARLY: AppStoreProduct = {
  id: 'truespan.pro.yearly',
  displayPrice: '£22.99',
  price: 22.99,
  subscriptionPeriod: { unit: 'year', value: 1 },
  isEligibleForIntroOffer: true,
  introductoryOffer: {
    isFreeTrial: true,
    displayPrice: '£0.00',
    period: { unit: 'week', value: 1 },
    periodCount: 1,
  },
};
const MONTHLY: AppStoreProduct = {
  id: 'truespan.pro.monthly',
  displayPrice: '£4.49',
  price: 4.49,
  subscriptionPeriod: { unit: 'month', value: 1 },
  isEligibleForIntroOffer: true,
  introductoryOffer: {
    isFreeTrial: false,
    displayPrice: '£1.99',
    period: { unit: 'month', value: 1 },
    periodCount: 3,
  },
};
const TRANSACTION: AppStoreTransaction = {
  productId: YEARLY.id,
  expirationMs: 1_830_000_000_000,
  isFreeTrial: false,
  renewalState: 'subscribed',
  willAutoRenew: true,
};

function setUpStore({ products = [MONTHLY, YEARLY], transactions = [TRANSACTION] } = {}) {
  const billing = {
    getProducts: jest.fn(async () => products),
    purchase: jest.fn(),
    getCurrentEntitlements: jest.fn(async () => transactions),
    sync: jest.fn(),
    showManageSubscriptions: jest.fn(),
    addListener: jest.fn((_eventName: string, _listener: () => void) => ({ remove: jest.fn() })),
  };
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(requireStoreBilling).mockReturnValue(billing);
  const emitChange = () => billing.addListener.mock.calls[0]?.[1]();
  return { billing, emitChange, service: createStorePurchaseService() };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

describe('plans', () => {
  test('carry the store’s price, period and trial', async () => {
    expect(await setUpStore({ products: [YEARLY] }).service.getPlans()).toEqual([
      {
        id: YEARLY.id,
        localizedPrice: '£22.99',
        priceAmount: 22.99,
        period: { unit: 'year', count: 1 },
        trialPeriod: { unit: 'week', count: 1 },
        introductoryPrice: null,
      },
    ]);
  });

  test('follow the configured order, not the store’s', async () => {
    const plans = await setUpStore().service.getPlans();

    expect(plans.map(({ id }) => id)).toEqual([YEARLY.id, MONTHLY.id]);
  });

  test('a paid introductory offer is the active offer', async () => {
    expect(await setUpStore().service.getActiveOffer()).toEqual({
      productId: MONTHLY.id,
      localizedPrice: '£1.99',
      period: { unit: 'month', count: 1 },
      paymentCount: 3,
    });
  });

  test.each([YEARLY, MONTHLY])('$id promises an ineligible user nothing', async (product) => {
    const { service } = setUpStore({ products: [{ ...product, isEligibleForIntroOffer: false }] });

    expect(await service.getPlans()).toMatchObject([
      { trialPeriod: null, introductoryPrice: null },
    ]);
  });
});

describe('purchase', () => {
  test.each([
    ['verified', 'purchased'],
    ['unverified', 'failed'],
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['failed', 'failed'],
  ])('maps %s to %s', async (outcome, expected) => {
    const { billing, service } = setUpStore();
    billing.purchase.mockResolvedValue(outcome);

    expect(await service.purchase(YEARLY.id)).toBe(expected);
  });

  test('rejects on a network error', async () => {
    const { billing, service } = setUpStore();
    billing.purchase.mockResolvedValue('networkError');

    await expect(service.purchase(YEARLY.id)).rejects.toThrow('networkError');
  });
});

describe('entitlement', () => {
  test.each([
    [{}, { state: 'active', isPro: true, expiresAt: 1_830_000_000_000, willRenew: true }],
    [{ isFreeTrial: true }, { state: 'trial', isPro: true, inTrial: true }],
    [{ renewalState: null }, { state: 'active', isPro: true }],
    [
      { renewalState: 'inGracePeriod', gracePeriodExpirationMs: 1_831_000_000_000 },
      { state: 'grace', isPro: true, expiresAt: 1_831_000_000_000 },
    ],
    [{ renewalState: 'inBillingRetryPeriod' }, { state: 'expired', isPro: false }],
    [{ renewalState: 'expired' }, { state: 'expired', isPro: false }],
    [{ renewalState: 'revoked' }, { state: 'expired', isPro: false }],
    [{ productId: 'another.product' }, { state: 'none', isPro: false }],
  ] as const)('a transaction with %j gives %j', async (fields, expected) => {
    const { service } = setUpStore({ transactions: [{ ...TRANSACTION, ...fields }] });

    expect(await service.getEntitlement()).toMatchObject({ ...expected, source: 'ios_store' });
  });

  test('a current subscription outranks a revoked one', async () => {
    const revoked = { ...TRANSACTION, renewalState: 'revoked' } as const;
    const { service } = setUpStore({ transactions: [revoked, TRANSACTION] });

    expect((await service.getEntitlement()).state).toBe('active');
  });

  test('a query never prompts for credentials', async () => {
    const { billing, service } = setUpStore();

    await service.getEntitlement();

    expect(billing.sync).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('returns what the sync downloaded', async () => {
    const { billing, service } = setUpStore({ transactions: [] });
    billing.sync.mockImplementation(async () => {
      billing.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
    });

    expect(await service.restore()).toMatchObject([{ productId: YEARLY.id }]);
  });

  test('is empty without a subscription', async () => {
    expect(await setUpStore({ transactions: [] }).service.restore()).toEqual([]);
  });
});

describe('events', () => {
  test('deliver the current entitlement', async () => {
    const { service, emitChange } = setUpStore();
    const listener = jest.fn();
    service.onEntitlementChange(listener);

    emitChange();
    await flushPromises();

    expect(listener.mock.calls).toMatchObject([[{ state: 'active' }]]);
  });

  test('drop the query of an event that a later one superseded', async () => {
    const { billing, service, emitChange } = setUpStore();
    const listener = jest.fn();
    service.onEntitlementChange(listener);
    billing.getCurrentEntitlements.mockResolvedValueOnce([]);

    emitChange();
    emitChange();
    await flushPromises();

    expect(listener.mock.calls).toMatchObject([[{ state: 'active' }]]);
  });
});

test('management opens StoreKit’s sheet', async () => {
  const { billing, service } = setUpStore();

  await service.openManagement();

  expect(billing.showManageSubscriptions).toHaveBeenCalledTimes(1);
});
