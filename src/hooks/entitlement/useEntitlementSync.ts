import { useEffect } from 'react';
import { getVerificationDeadlineMs, hasProAccess } from '@/domain/entitlement/access';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import { selectCachedEntitlement } from '@/store/entitlement/entitlementSlice';
import { receiveEntitlement, verifyEntitlement } from '@/store/entitlement/verifyEntitlement';
import { useReconnectionEffect } from './useReconnectionEffect';

/** Verifies the entitlement at launch, on foreground, on reconnection and when the cache lapses. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { purchases } = useServices();
  const cached = useAppSelector(selectCachedEntitlement);
  const nowMs = useAppSelector((state) => state.entitlement.nowMs);

  useEffect(() => {
    void dispatch(verifyEntitlement());
    return purchases.onEntitlementChange(
      (entitlement) => void dispatch(receiveEntitlement(entitlement)),
    );
  }, [dispatch, purchases]);

  useForegroundEffect(() => void dispatch(verifyEntitlement()));
  useReconnectionEffect(() => void dispatch(verifyEntitlement()));

  useEffect(() => {
    if (!cached || !hasProAccess(cached, nowMs)) return;
    const timer = setTimeout(
      () => void dispatch(verifyEntitlement()),
      getVerificationDeadlineMs(cached) - nowMs,
    );
    return () => clearTimeout(timer);
  }, [dispatch, cached, nowMs]);
}
