/** Brings the cached entitlement in step with the store. These thunks never reject. */
import { mergeStoreResponse, type Entitlement } from '@/domain/entitlement/entitlement';
import type { AppThunk } from '@/store/storeTypes';
import { toastShown } from '@/store/toastSlice';
import { clockRead, entitlementVerified, storeAnswered, storeRequested } from './entitlementSlice';

function applyStoreResponse(pendingResponse: Promise<Entitlement>): AppThunk {
  return async (dispatch, getState, { network }) => {
    dispatch(storeRequested());
    const requestNumber = getState().entitlement.requestCount;
    // The connection can change during a request, and then the response can come from a cache.
    const result = await Promise.all([
      pendingResponse,
      network.isConnected(),
      pendingResponse.then(() => network.isConnected()),
    ]).catch(() => null);

    const { cached, answeredRequestNumber, purchaseStatus } = getState().entitlement;
    if (!result || requestNumber < answeredRequestNumber) return;
    const [response, wasOnline, isOnline] = result;
    const merged = mergeStoreResponse(cached, response, {
      isOnline: wasOnline && isOnline,
      nowMs: Date.now(),
    });
    if (!merged || merged === cached) return;

    dispatch(storeAnswered(requestNumber));
    dispatch(entitlementVerified(merged));
    if (merged.isPro && purchaseStatus !== 'idle')
      dispatch(toastShown({ message: 'Welcome to Truespan PRO' }));
  };
}

/** Applies an entitlement that the store has just sent. It supersedes every earlier request. */
export function receiveEntitlement(entitlement: Entitlement): AppThunk {
  return applyStoreResponse(Promise.resolve(entitlement));
}

/** Locks a lapsed cache at once, then asks the store. An unreachable store changes nothing. */
export function verifyEntitlement(): AppThunk {
  return (dispatch, _getState, { purchases }) => {
    dispatch(clockRead(Date.now()));
    return dispatch(applyStoreResponse(purchases.getEntitlement()));
  };
}
