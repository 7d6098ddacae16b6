/** Subscriptions through the App Store or Google Play. */
import { Platform } from 'react-native';
import { PRO_PRODUCT_IDS } from '@/config/products';
import { findActiveOffer, type SubscriptionPlan } from '@/domain/entitlement/subscriptionPlan';
import type { PurchaseService } from '@/services/purchaseService';
import { requireStoreBilling, type PurchaseEvents } from '@modules/store-billing';
import { createAppStoreAdapter } from './billing/appStoreAdapter';
import { createPlayStoreAdapter } from './billing/playStoreAdapter';

export function createStorePurchaseService(): PurchaseService {
  const events: PurchaseEvents = requireStoreBilling();
  const store =
    Platform.OS === 'ios'
      ? createAppStoreAdapter(requireStoreBilling())
      : createPlayStoreAdapter(requireStoreBilling());

  /** Neither store returns products in the requested order. */
  async function getPlans(): Promise<SubscriptionPlan[]> {
    const plans = await store.getPlans();
    return plans.sort((a, b) => PRO_PRODUCT_IDS.indexOf(a.id) - PRO_PRODUCT_IDS.indexOf(b.id));
  }

  return {
    getPlans,
    getActiveOffer: async () => findActiveOffer(await getPlans()),
    purchase: store.purchase,
    getEntitlement: store.getEntitlement,
    openManagement: store.openManagement,
    async restore() {
      await store.syncPurchases?.();
      const entitlement = await store.getEntitlement();
      return entitlement.isPro ? [entitlement] : [];
    },
    onEntitlementChange(listener) {
      let latestEventNumber = 0;
      const subscription = events.addListener('onPurchasesChange', () => {
        const eventNumber = ++latestEventNumber;
        store.getEntitlement().then(
          (entitlement) => eventNumber === latestEventNumber && listener(entitlement),
          // The app queries again when it next enters the foreground.
          () => undefined,
        );
      });
      return () => subscription.remove();
    },
  };
}
