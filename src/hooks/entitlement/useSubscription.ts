import {
  describeSubscription,
  type SubscriptionSummary,
} from '@/domain/entitlement/describeSubscription';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectCachedEntitlement, selectIsPro } from '@/store/entitlement/entitlementSlice';

export type Subscription = SubscriptionSummary & { isPro: boolean };

export function useSubscription(): Subscription {
  const isPro = useAppSelector(selectIsPro);
  return { ...describeSubscription(useAppSelector(selectCachedEntitlement), isPro), isPro };
}
