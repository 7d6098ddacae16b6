/** An in-memory store, which can be slow or unreachable, and can refuse or defer a purchase. */
import { PRO_PRODUCT_IDS } from '@/config/products';
import {
  createEntitlement,
  type Entitlement,
  type SubscriptionState,
} from '@/domain/entitlement/entitlement';
import { findActiveOffer, type SubscriptionPlan } from '@/domain/entitlement/subscriptionPlan';
import type { PurchaseResult, PurchaseService } from '@/services/purchaseService';
import { createControl, type Control } from './control';

export const SLOW_STORE_DELAY_MS = 3000;

const DAY_MS = 24 * 60 * 60 * 1000;
const REMAINING_DAYS = { trial: 7, active: 30, grace: 16 };
const [YEARLY_ID = '', MONTHLY_ID = ''] = PRO_PRODUCT_IDS;

export type FakePurchaseService = PurchaseService & {
  /** Setting it sends a store event, as a renewal, an expiry or an approved purchase does. */
  state: Control<SubscriptionState>;
  delayMs: Control<number>;
  isReachable: Control<boolean>;
  purchaseResult: Control<PurchaseResult>;
  isTrialEligible: Control<boolean>;
  hasOffer: Control<boolean>;
  /** Whether the account has a subscription that only Restore finds. */
  hasRestorablePurchase: Control<boolean>;
  managementOpenCount: Control<number>;
  requestedProductIds: string[];
};

function createPlans(hasTrial: boolean, hasOffer: boolean): SubscriptionPlan[] {
  const month = { unit: 'month', count: 1 } as const;
  return [
    {
      id: YEARLY_ID,
      localizedPrice: '$24.99',
      priceAmount: 24.99,
      period: { unit: 'year', count: 1 },
      trialPeriod: hasTrial ? { unit: 'day', count: REMAINING_DAYS.trial } : null,
      introductoryPrice: null,
    },
    {
      id: MONTHLY_ID,
      localizedPrice: '$4.99',
      priceAmount: 4.99,
      period: month,
      trialPeriod: null,
      introductoryPrice: hasOffer
        ? { localizedPrice: '$1.99', period: month, paymentCount: 1 }
        : null,
    },
  ];
}

/** The store is also unreachable while `connection` is false. */
export function createFakePurchaseService(connection = createControl(true)): FakePurchaseService {
  const controls = {
    state: createControl<SubscriptionState>('none'),
    delayMs: createControl(0),
    isReachable: createControl(true),
    purchaseResult: createControl<PurchaseResult>('purchased'),
    isTrialEligible: createControl(true),
    hasOffer: createControl(false),
    hasRestorablePurchase: createControl(false),
    managementOpenCount: createControl(0),
  };
  const { state, delayMs, isTrialEligible, managementOpenCount } = controls;
  const requestedProductIds: string[] = [];

  function canConnect(): boolean {
    return controls.isReachable.get() && connection.get();
  }

  async function waitForStore(): Promise<void> {
    if (delayMs.get() > 0) await new Promise((resolve) => setTimeout(resolve, delayMs.get()));
    if (!canConnect()) throw new Error('Network request to the store failed');
  }

  function readEntitlement(): Entitlement {
    const currentState = state.get();
    if (currentState === 'none' || currentState === 'expired')
      return createEntitlement('ios_store', currentState);
    return createEntitlement('ios_store', currentState, {
      productId: requestedProductIds.at(-1) ?? MONTHLY_ID,
      expiresAt: Date.now() + REMAINING_DAYS[currentState] * DAY_MS,
      willRenew: true,
    });
  }

  async function getPlans(): Promise<SubscriptionPlan[]> {
    await waitForStore();
    return createPlans(isTrialEligible.get(), controls.hasOffer.get());
  }

  return {
    ...controls,
    requestedProductIds,
    getPlans,
    getActiveOffer: async () => findActiveOffer(await getPlans()),
    async purchase(productId) {
      requestedProductIds.push(productId);
      const plan = (await getPlans()).find(({ id }) => id === productId);
      const result = plan ? controls.purchaseResult.get() : 'failed';
      if (result === 'purchased') {
        isTrialEligible.set(false);
        state.set(plan?.trialPeriod ? 'trial' : 'active');
      }
      return result;
    },
    async restore() {
      await waitForStore();
      if (controls.hasRestorablePurchase.get()) state.set('active');
      return [readEntitlement()].filter(({ isPro }) => isPro);
    },
    async getEntitlement() {
      // Read before the delay, so that a slow response can be out of date when it arrives.
      const entitlement = readEntitlement();
      await waitForStore();
      return entitlement;
    },
    onEntitlementChange: (listener) =>
      state.subscribe(() => canConnect() && listener(readEntitlement())),
    async openManagement() {
      await waitForStore();
      managementOpenCount.set(managementOpenCount.get() + 1);
    },
  };
}
