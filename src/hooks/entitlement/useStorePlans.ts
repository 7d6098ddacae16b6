import { useCallback, useEffect, useState } from 'react';
import type { SubscriptionOffer, SubscriptionPlan } from '@/domain/entitlement/subscriptionPlan';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import { useReconnectionEffect } from './useReconnectionEffect';

export type StorePlans = {
  status: 'loading' | 'unreachable' | 'ready';
  plans: SubscriptionPlan[];
  offer: SubscriptionOffer | null;
};

const LOADING: StorePlans = { status: 'loading', plans: [], offer: null };
const UNREACHABLE: StorePlans = { ...LOADING, status: 'unreachable' };

/** The stores report no end date for an offer, so the plans are reloaded on every foreground. */
export function useStorePlans(): StorePlans & { retry: () => void } {
  const { purchases } = useServices();
  const [storePlans, setStorePlans] = useState(LOADING);

  const loadPlans = useCallback(() => {
    Promise.all([purchases.getPlans(), purchases.getActiveOffer().catch(() => null)]).then(
      ([plans, offer]) => setStorePlans({ status: 'ready', plans, offer }),
      () => setStorePlans((current) => (current.status === 'ready' ? current : UNREACHABLE)),
    );
  }, [purchases]);

  useEffect(loadPlans, [loadPlans]);
  useForegroundEffect(loadPlans);
  useReconnectionEffect(loadPlans);

  function retryLoad(): void {
    setStorePlans(LOADING);
    loadPlans();
  }

  return { ...storePlans, retry: retryLoad };
}
