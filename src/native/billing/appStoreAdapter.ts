/** Maps StoreKit 2 products and transactions to plans and entitlements. */
import { PRO_PRODUCT_IDS } from '@/config/products';
import {
  createEntitlement,
  type Entitlement,
  type SubscriptionState,
} from '@/domain/entitlement/entitlement';
import {
  multiplyPeriod,
  type BillingPeriod,
  type SubscriptionPlan,
} from '@/domain/entitlement/subscriptionPlan';
import type { PurchaseResult } from '@/services/purchaseService';
import type {
  AppStoreBilling,
  AppStoreOutcome,
  AppStorePeriod,
  AppStoreProduct,
  AppStoreTransaction,
} from '@modules/store-billing';
import type { StoreAdapter } from './storeAdapter';

const PURCHASE_RESULTS: Record<Exclude<AppStoreOutcome, 'networkError'>, PurchaseResult> = {
  verified: 'purchased',
  unverified: 'failed',
  pending: 'pending',
  userCancelled: 'cancelled',
  failed: 'failed',
};

function mapPeriod({ unit, value }: AppStorePeriod): BillingPeriod {
  return { unit, count: value };
}

function mapProduct(product: AppStoreProduct): SubscriptionPlan {
  const plan: SubscriptionPlan = {
    id: product.id,
    localizedPrice: product.displayPrice,
    priceAmount: product.price,
    period: mapPeriod(product.subscriptionPeriod),
    trialPeriod: null,
    introductoryPrice: null,
  };
  // StoreKit returns introductoryOffer to users who have already used it, too.
  const offer = product.isEligibleForIntroOffer && product.introductoryOffer;
  if (!offer) return plan;

  const period = mapPeriod(offer.period);
  if (offer.isFreeTrial) return { ...plan, trialPeriod: multiplyPeriod(period, offer.periodCount) };
  return {
    ...plan,
    introductoryPrice: {
      localizedPrice: offer.displayPrice,
      period,
      paymentCount: offer.periodCount,
    },
  };
}

/** A current entitlement without a `renewalState` counts as subscribed. */
function getSubscriptionState({
  renewalState,
  isFreeTrial,
}: AppStoreTransaction): SubscriptionState {
  if (renewalState === 'inGracePeriod') return 'grace';
  if (renewalState && renewalState !== 'subscribed') return 'expired';
  return isFreeTrial ? 'trial' : 'active';
}

function mapTransaction(transaction: AppStoreTransaction): Entitlement {
  const state = getSubscriptionState(transaction);
  const endMs = state === 'grace' ? transaction.gracePeriodExpirationMs : transaction.expirationMs;
  return createEntitlement('ios_store', state, {
    productId: transaction.productId,
    expiresAt: endMs ?? null,
    willRenew: transaction.willAutoRenew ?? undefined,
  });
}

export function createAppStoreAdapter(billing: AppStoreBilling): StoreAdapter {
  return {
    getPlans: async () => (await billing.getProducts(PRO_PRODUCT_IDS)).map(mapProduct),
    async purchase(productId) {
      const outcome = await billing.purchase(productId);
      if (outcome === 'networkError')
        throw new Error(`StoreKit reported networkError for productId ${productId}`);
      return PURCHASE_RESULTS[outcome];
    },
    async getEntitlement() {
      const entitlements = (await billing.getCurrentEntitlements())
        .filter(({ productId }) => PRO_PRODUCT_IDS.includes(productId))
        .map(mapTransaction);
      return (
        entitlements.find(({ isPro }) => isPro) ??
        entitlements[0] ??
        createEntitlement('ios_store', 'none')
      );
    },
    syncPurchases: () => billing.sync(),
    openManagement: () => billing.showManageSubscriptions(),
  };
}
