/** Store billing. A call rejects when the store is unreachable. */
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { SubscriptionOffer, SubscriptionPlan } from '@/domain/entitlement/subscriptionPlan';
import type { Unsubscribe } from './deviceServices';

/** A `pending` purchase awaits approval or payment, and completes through `onEntitlementChange`. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface PurchaseService {
  getPlans(): Promise<SubscriptionPlan[]>;
  getActiveOffer(): Promise<SubscriptionOffer | null>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves with the entitlements that grant PRO. It can prompt for store credentials. */
  restore(): Promise<Entitlement[]>;
  getEntitlement(): Promise<Entitlement>;
  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
  openManagement(): Promise<void>;
}
