import { useState } from 'react';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import {
  manageSubscription,
  purchasePlan,
  restorePurchases,
  type BillingFailure,
  type BillingThunk,
} from '@/store/entitlement/purchaseThunks';

export type BillingActions = {
  /** Why the last action did not succeed. The next action clears it. */
  failure: BillingFailure | null;
  isRestoring: boolean;
  purchase: (productId: string) => Promise<void>;
  restore: () => Promise<void>;
  openManagement: () => Promise<void>;
};

export function useBillingActions(): BillingActions {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<BillingFailure | null>(null);

  async function runThunk(thunk: BillingThunk): Promise<void> {
    setFailure(null);
    setFailure(await dispatch(thunk));
  }

  const [purchase] = useExclusiveAction((productId: string) => runThunk(purchasePlan(productId)));
  const [restore, isRestoring] = useExclusiveAction(() => runThunk(restorePurchases()));
  const [openManagement] = useExclusiveAction(() => runThunk(manageSubscription()));
  return { failure, isRestoring, purchase, restore, openManagement };
}
