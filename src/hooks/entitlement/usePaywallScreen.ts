import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { PaywallReason } from '@/config/routes';
import { listProBenefits, type ProBenefit } from '@/domain/entitlement/paywallContent';
import type { SubscriptionPlan } from '@/domain/entitlement/subscriptionPlan';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useGoBack } from '@/hooks/useGoBack';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectCapabilities } from '@/store/capabilities';
import { purchaseStatusChanged, selectPurchaseStatus } from '@/store/entitlement/entitlementSlice';
import { verifyEntitlement } from '@/store/entitlement/verifyEntitlement';
import { useBillingActions, type BillingActions } from './useBillingActions';
import { useStorePlans } from './useStorePlans';
import { useSubscription, type Subscription } from './useSubscription';

export type Paywall = BillingActions &
  ReturnType<typeof useStorePlans> & {
    subscription: Subscription;
    benefits: ProBenefit[];
    selectedPlan: SubscriptionPlan | undefined;
    isPurchasing: boolean;
    isPending: boolean;
    selectPlan: (planId: string) => void;
    /** The stores send no event when a pending purchase is declined. */
    dismissPending: () => void;
    close: () => void;
  };

export function usePaywallScreen(reason: PaywallReason): Paywall {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const storePlans = useStorePlans();
  const actions = useBillingActions();
  const subscription = useSubscription();
  const capabilities = useAppSelector(selectCapabilities);
  const purchaseStatus = useAppSelector(selectPurchaseStatus);
  const [selectedPlanId, selectPlan] = useState<string | null>(null);

  // A subscriber whose cache has lapsed must not be asked to buy again.
  useEffect(() => void dispatch(verifyEntitlement()), [dispatch]);

  // Going back with PRO makes the caller's usePaywall continue to the requested tool or save.
  const shouldContinue = subscription.isPro && isFocused && reason.kind !== 'upgrade';
  useEffect(() => {
    if (shouldContinue && navigation.isFocused()) navigation.goBack();
  }, [navigation, shouldContinue]);

  return {
    ...storePlans,
    ...actions,
    subscription,
    benefits: listProBenefits(capabilities),
    selectedPlan: storePlans.plans.find(({ id }) => id === selectedPlanId) ?? storePlans.plans[0],
    isPurchasing: purchaseStatus === 'purchasing',
    isPending: purchaseStatus === 'pending',
    selectPlan,
    dismissPending: () => dispatch(purchaseStatusChanged('idle')),
    retry() {
      storePlans.retry();
      void dispatch(verifyEntitlement());
    },
    close: goBack,
  };
}
