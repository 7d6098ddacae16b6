/** The plans, or why there are none to show. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { describeOffer } from '@/domain/entitlement/describePlan';
import { getSavingPercent } from '@/domain/entitlement/subscriptionPlan';
import type { Paywall } from '@/hooks/entitlement/usePaywallScreen';
import { SPACING_SCALE } from '@/theme/tokens';
import { PlanOption } from './PlanOption';
import { PlanSkeleton } from './PlanSkeleton';

export function PlanList({ paywall }: { paywall: Paywall }): ReactElement {
  const { status, plans, offer, selectedPlan, isPurchasing, selectPlan } = paywall;
  if (status === 'loading') return <PlanSkeleton />;
  if (status === 'unreachable') {
    return (
      <StatusBanner
        icon="cloud-offline"
        message="Could not load the plans"
        detail="The store cannot be reached. Check your connection, then try again."
      />
    );
  }
  if (plans.length === 0) {
    return (
      <StatusBanner
        icon="storefront"
        message="No plans are available"
        detail="Check that you are signed in to your store account, then try again."
      />
    );
  }
  return (
    <View style={styles.list}>
      {offer && <StatusBanner icon="pricetag" message={describeOffer(offer)} />}
      <View role="radiogroup" aria-label="Plans" style={styles.list}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            isDisabled={isPurchasing}
            onSelect={() => selectPlan(plan.id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING_SCALE.sm } });
