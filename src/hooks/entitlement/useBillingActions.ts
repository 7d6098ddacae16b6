import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';
import {
  manageSubscription,
  purchasePlan,
  restorePurchases,
  type BillingFailure,
  type BillingThunk,
} from '@/store/entitlement/purchaseThunks';

export type BillingActions = {
  /** Why the last action did not succeed. The next action, or a change of access, clears it. */
  failure: BillingFailure | null;
  isRestoring: boolean;
  purchase: (productId: string) => Promise<void>;
  restore: () => Promise<void>;
  openManagement: () => Promise<void>;
};

export function useBillingActions(): BillingActions {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const [outcome, setOutcome] = useState<{ failure: BillingFailure | null; isPro: boolean }>();
  const failure = outcome?.isPro === isPro ? outcome.failure : null;

  async function runThunk(thunk: BillingThunk): Promise<void> {
    setOutcome(undefined);
    setOutcome({ failure: await dispatch(thunk), isPro });
  }

  const [purchase] = useExclusiveAction((productId: string) => runThunk(purchasePlan(productId)));
  const [restore, isRestoring] = useExclusiveAction(() => runThunk(restorePurchases()));
  const [openManagement] = useExclusiveAction(() => runThunk(manageSubscription()));
  return { failure, isRestoring, purchase, restore, openManagement };
}
