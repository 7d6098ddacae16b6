import { useEffect } from 'react';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { entitlementVerified } from '@/store/entitlement/entitlementSlice';

/** Keeps the cached entitlement in step with the store. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { purchases } = useServices();

  useEffect(() => {
    function applyEntitlement(entitlement: Entitlement): void {
      dispatch(entitlementVerified({ ...entitlement, lastVerifiedAt: Date.now() }));
    }
    purchases.getEntitlement().then(applyEntitlement, () => undefined);
    return purchases.onEntitlementChange(applyEntitlement);
  }, [dispatch, purchases]);
}
