/** An in-memory store. */
import type { Entitlement, SubscriptionState } from '@/domain/entitlement/entitlement';
import type { PurchaseService } from '@/services/purchaseService';
import { createControl, type Control } from './control';

export type FakePurchaseService = PurchaseService & { state: Control<SubscriptionState> };

export function createFakePurchaseService(): FakePurchaseService {
  const state = createControl<SubscriptionState>('none');
  function getEntitlement(): Entitlement {
    const isPro = !['none', 'expired'].includes(state.get());
    return {
      state: state.get(),
      isPro,
      productId: null,
      expiresAt: null,
      inTrial: state.get() === 'trial',
      source: 'ios_store',
    };
  }
  return {
    state,
    getPlans: async () => [],
    getActiveOffer: async () => null,
    purchase: async () => 'failed',
    restore: async () => [getEntitlement()],
    getEntitlement: async () => getEntitlement(),
    onEntitlementChange: (listener) => state.subscribe(() => listener(getEntitlement())),
    openManagement: async () => undefined,
  };
}
