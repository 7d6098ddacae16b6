import { Linking, Platform } from 'react-native';
import {
  requireStoreBilling,
  type PlayOffer,
  type PlayPricingPhase,
  type PlayPurchase,
} from '@modules/store-billing';
import { createStorePurchaseService } from '../storePurchaseService';

jest.mock('@modules/store-billing', () => ({ requireStoreBilling: jest.fn() }));

const PRODUCT_ID = 'truespan.pro.monthly';
const REGULAR: PlayPricingPhase = {
  formattedPrice: '4,99 €',
  priceAmountMicros: 4_990_000,
  billingPeriod: 'P1M',
  billingCycleCount: 0,
  recurrenceMode: 1,
};
const DISCOUNT: PlayPricingPhase = {
  formattedPrice: '1,99 €',
  priceAmountMicros: 1_990_000,
  billingPeriod: 'P1M',
  billingCycleCount: 2,
  recurrenceMode: 2,
};
const PURCHASE: PlayPurchase = {
  productIds: [PRODUCT_ID],
  purchaseToken: 'token',
  purchaseState: 1,
  isAcknowledged: false,
  isAutoRenewing: true,
  isSuspended: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 };

function buildTrial(billingPeriod: string): PlayPricingPhase {
  return {
    formattedPrice: 'Free',
    priceAmountMicros: 0,
    billingPeriod,
    billingCycleCount: 1,
    recurrenceMode: 2,
  };
}

function buildOffer(offerId: string | null, ...initialPhases: PlayPricingPhase[]): PlayOffer {
  return { basePlanId: 'monthly', offerId, pricingPhases: [...initialPhases, REGULAR] };
}

function setUpStore({ offers = [buildOffer(null)], purchases = [] as PlayPurchase[] } = {}) {
  const billing = {
    packageName: 'app.truespan',
    getProducts: jest.fn(async () => [{ productId: PRODUCT_ID, offers }]),
    purchase: jest.fn(async () => ({ responseCode: 0, purchases: [PURCHASE] })),
    getPurchases: jest.fn(async () => purchases),
    acknowledgePurchase: jest.fn(async () => undefined),
    addListener: jest.fn(),
  };
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(requireStoreBilling).mockReturnValue(billing);
  return { billing, service: createStorePurchaseService() };
}

describe('plans', () => {
  test('carry every phase of the offer', async () => {
    const { service } = setUpStore({ offers: [buildOffer('intro', buildTrial('P1W'), DISCOUNT)] });

    expect(await service.getPlans()).toEqual([
      {
        id: PRODUCT_ID,
        localizedPrice: '4,99 €',
        priceAmount: 4.99,
        period: { unit: 'month', count: 1 },
        trialPeriod: { unit: 'week', count: 1 },
        introductoryPrice: {
          localizedPrice: '1,99 €',
          period: { unit: 'month', count: 1 },
          paymentCount: 2,
        },
      },
    ]);
  });

  test.each([
    ['P3D', { unit: 'day', count: 3 }],
    ['P2W', { unit: 'week', count: 2 }],
    ['P4W2D', { unit: 'day', count: 30 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('read a trial of %s', async (billingPeriod, trialPeriod) => {
    const { service } = setUpStore({ offers: [buildOffer('trial', buildTrial(billingPeriod))] });

    expect(await service.getPlans()).toMatchObject([{ trialPeriod }]);
  });

  test('the base plan alone has no offer', async () => {
    expect(await setUpStore().service.getActiveOffer()).toBeNull();
  });

  test('a discount is preferred to the base plan', async () => {
    const { service } = setUpStore({ offers: [buildOffer(null), buildOffer('sale', DISCOUNT)] });

    expect(await service.getActiveOffer()).toMatchObject({ localizedPrice: '1,99 €' });
  });

  test('omit a prepaid plan', async () => {
    const prepaid = { ...buildOffer(null), pricingPhases: [{ ...REGULAR, recurrenceMode: 3 }] };

    expect(await setUpStore({ offers: [prepaid] }).service.getPlans()).toEqual([]);
  });
});

describe('purchase', () => {
  test('buys the offer with the longest trial', async () => {
    const { billing, service } = setUpStore({
      offers: [
        buildOffer(null),
        buildOffer('short', buildTrial('P10D')),
        buildOffer('long', buildTrial('P2W')),
        buildOffer('sale', DISCOUNT),
      ],
    });

    await service.purchase(PRODUCT_ID);

    expect(billing.purchase).toHaveBeenCalledWith(PRODUCT_ID, 'monthly', 'long');
  });

  test.each([
    ['OK', 'purchased', 0, [PURCHASE]],
    ['OK with a pending payment', 'pending', 0, [PENDING_PURCHASE]],
    ['USER_CANCELED', 'cancelled', 1, []],
    ['BILLING_UNAVAILABLE', 'failed', 3, []],
  ])('maps %s to %s', async (_codeName, expected, responseCode, purchases) => {
    const { billing, service } = setUpStore();
    billing.purchase.mockResolvedValue({ responseCode, purchases });

    expect(await service.purchase(PRODUCT_ID)).toBe(expected);
  });

  test('queries again after ITEM_ALREADY_OWNED', async () => {
    const { billing, service } = setUpStore({ purchases: [PURCHASE] });
    billing.getPurchases.mockResolvedValueOnce([]);
    billing.purchase.mockResolvedValue({ responseCode: 7, purchases: [] });

    expect(await service.purchase(PRODUCT_ID)).toBe('purchased');
  });

  test.each([
    ['purchased', PURCHASE],
    ['pending', PENDING_PURCHASE],
  ])('sells no second subscription beside a %s one', async (expected, purchase) => {
    const { billing, service } = setUpStore({ purchases: [purchase] });

    expect(await service.purchase('truespan.pro.yearly')).toBe(expected);
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test.each([-1, 2, 12])('rejects on the connection error %d', async (responseCode) => {
    const { billing, service } = setUpStore();
    billing.purchase.mockResolvedValue({ responseCode, purchases: [] });

    await expect(service.purchase(PRODUCT_ID)).rejects.toThrow(`responseCode ${responseCode}`);
  });

  test('fails for a product that is no longer sold', async () => {
    expect(await setUpStore({ offers: [] }).service.purchase(PRODUCT_ID)).toBe('failed');
  });
});

describe('acknowledgement', () => {
  test('follows a purchase', async () => {
    const { billing, service } = setUpStore();

    await service.purchase(PRODUCT_ID);

    expect(billing.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('is retried by the next query after a failure', async () => {
    const { billing, service } = setUpStore({ purchases: [PURCHASE] });
    billing.acknowledgePurchase.mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));

    await service.getEntitlement();
    await service.getEntitlement();

    expect(billing.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test('skips pending and acknowledged purchases', async () => {
    const purchases = [PENDING_PURCHASE, { ...PURCHASE, isAcknowledged: true }];
    const { billing, service } = setUpStore({ purchases });

    await service.getEntitlement();

    expect(billing.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe('entitlement', () => {
  test('is active, without an expiry date or a trial', async () => {
    expect(await setUpStore({ purchases: [PURCHASE] }).service.getEntitlement()).toEqual({
      state: 'active',
      isPro: true,
      productId: PRODUCT_ID,
      expiresAt: null,
      inTrial: false,
      willRenew: true,
      source: 'play_store',
    });
  });

  test.each([{ purchaseState: 2 }, { isSuspended: true }, { productIds: ['another.product'] }])(
    'is not granted by a purchase with %j',
    async (fields) => {
      const { service } = setUpStore({ purchases: [{ ...PURCHASE, ...fields }] });

      expect((await service.getEntitlement()).isPro).toBe(false);
    },
  );

  test('is restored by repeating the query', async () => {
    expect(await setUpStore({ purchases: [PURCHASE] }).service.restore()).toMatchObject([
      { productId: PRODUCT_ID },
    ]);
  });
});

test.each([
  ['the subscription', [PURCHASE], `?sku=${PRODUCT_ID}&package=app.truespan`],
  ['the list of subscriptions', [], ''],
])('management opens %s', async (_description, purchases, query) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { service } = setUpStore({ purchases });
  await service.getEntitlement();

  await service.openManagement();

  expect(openUrl).toHaveBeenLastCalledWith(
    `https://play.google.com/store/account/subscriptions${query}`,
  );
});
