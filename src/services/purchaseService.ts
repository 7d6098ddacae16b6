/** Store billing. A call rejects when the store is unreachable. */
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { Unsubscribe } from './deviceServices';

export type BillingPeriod = { unit: 'day' | 'week' | 'month' | 'year'; count: number };

export type SubscriptionPlan = {
  id: string;
  localizedPrice: string;
  period: BillingPeriod;
  /** Null when there is no trial, or the user is not eligible for it. */
  trialPeriod: BillingPeriod | null;
};

export type SubscriptionOffer = {
  productId: string;
  localizedPrice: string;
  period: BillingPeriod;
};

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface PurchaseService {
  getPlans(): Promise<SubscriptionPlan[]>;
  getActiveOffer(): Promise<SubscriptionOffer | null>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement[]>;
  getEntitlement(): Promise<Entitlement>;
  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
  openManagement(): Promise<void>;
}
