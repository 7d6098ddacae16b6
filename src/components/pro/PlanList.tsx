/** The plans, or why there are none to show. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StateMessage } from '@/components/ui/StateMessage';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { ThemedText } from '@/components/ui/ThemedText';
import { describeOffer } from '@/domain/entitlement/describePlan';
import { getSavingPercent } from '@/domain/entitlement/subscriptionPlan';
import type { Paywall } from '@/hooks/entitlement/usePaywallScreen';
import { SPACING_SCALE } from '@/theme/tokens';
import { PlanOption } from './PlanOption';
import { PlanSkeleton } from './PlanSkeleton';

export function PlanList({ paywall }: { paywall: Paywall }): ReactElement {
  const { status, plans, offer, selectedPlan, isPurchasing, selectPlan } = paywall;
  if (paywall.isPending) {
    return (
      <StateMessage
        icon="hourglass-outline"
        title="Your purchase is pending"
        message="PRO starts as soon as the payment is approved. You do not need to wait here."
        actions={[
          { label: 'Back to the plans', variant: 'plain', onPress: paywall.dismissPending },
        ]}
      />
    );
  }
  if (status === 'loading') return <PlanSkeleton />;
  if (status === 'unreachable') {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        tone="warning"
        title="Could not load the plans"
        message="The store cannot be reached. Check your connection, then try again."
      />
    );
  }
  if (plans.length === 0) {
    return (
      <StateMessage
        icon="storefront-outline"
        tone="warning"
        title="No plans are available"
        message="Check that you are signed in to your store account, then try again."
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
      <ThemedText variant="caption" color="textMuted" isCentered>
        Measuring and levelling stay free.
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING_SCALE.sm } });
