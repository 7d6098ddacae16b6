/** Buying, restoring and managing the subscription. These thunks never reject. */
import type { AppThunk } from '@/store/storeTypes';
import { toastShown } from '@/store/toastSlice';
import { purchaseStatusChanged, selectIsPro, selectPurchaseStatus } from './entitlementSlice';
import { receiveEntitlement, verifyEntitlement } from './verifyEntitlement';

export type BillingFailure =
  | 'cancelled'
  | 'failed'
  | 'unreachable'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'managementFailed';

/** Resolves with null unless there is a failure to show. */
export type BillingThunk = AppThunk<Promise<BillingFailure | null>>;

/** Does nothing while another purchase is running, as on a double tap. */
export function purchasePlan(productId: string): BillingThunk {
  return async (dispatch, getState, { purchases }) => {
    if (selectPurchaseStatus(getState()) === 'purchasing') return null;
    dispatch(purchaseStatusChanged('purchasing'));
    const result = await purchases.purchase(productId).catch(() => 'unreachable' as const);
    if (result === 'purchased' && !selectIsPro(getState())) await dispatch(verifyEntitlement());

    // A purchase that the store accepted stays pending until the store reports its entitlement.
    const isAccepted = result === 'purchased' || result === 'pending';
    dispatch(purchaseStatusChanged(isAccepted && !selectIsPro(getState()) ? 'pending' : 'idle'));
    return isAccepted ? null : result;
  };
}

export function restorePurchases(): BillingThunk {
  return async (dispatch, getState, { purchases, network }) => {
    try {
      const [entitlement] = await purchases.restore();
      if (!entitlement) return (await network.isConnected()) ? 'nothingToRestore' : 'restoreFailed';
      await dispatch(receiveEntitlement(entitlement));
    } catch {
      return 'restoreFailed';
    }
    if (!selectIsPro(getState())) return 'restoreFailed';
    dispatch(toastShown({ message: 'Subscription restored' }));
    return null;
  };
}

export function manageSubscription(): BillingThunk {
  return async (dispatch, _getState, { purchases }) => {
    try {
      await purchases.openManagement();
    } catch {
      return 'managementFailed';
    }
    void dispatch(verifyEntitlement());
    return null;
  };
}
