import type { PurchaseService } from '@/services/purchaseService';

/** The calls that differ between the stores. */
export type StoreAdapter = Pick<
  PurchaseService,
  'getPlans' | 'purchase' | 'getEntitlement' | 'openManagement'
> & {
  /** Makes the store download the account's purchases, where it needs to be told. */
  syncPurchases?: () => Promise<void>;
};
