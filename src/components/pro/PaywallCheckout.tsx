/** The main button, under the selected plan's terms and the outcome of the last action. */
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { describePlan } from '@/domain/entitlement/describePlan';
import type { Paywall } from '@/hooks/entitlement/usePaywallScreen';
import { SPACING_SCALE } from '@/theme/tokens';
import { BillingFailureBanner } from './BillingFailureBanner';

function getMainAction(paywall: Paywall): ComponentProps<typeof ActionButton> {
  const { subscription, status, selectedPlan, isPurchasing, isPending } = paywall;
  if (subscription.status === 'grace')
    return { label: 'Update payment method', onPress: paywall.openManagement };
  if (subscription.isPro || isPending) return { label: 'Done', onPress: paywall.close };
  if (status === 'loading') return { label: 'Loading plans', isBusy: true, onPress: paywall.retry };
  if (!selectedPlan) return { label: 'Retry', icon: 'refresh', onPress: paywall.retry };

  const purchaseLabel = selectedPlan.trialPeriod ? 'Start free trial' : 'Subscribe';
  return {
    label: isPurchasing ? 'Waiting for the store' : purchaseLabel,
    isBusy: isPurchasing,
    onPress: () => void paywall.purchase(selectedPlan.id),
  };
}

export function PaywallCheckout({ paywall }: { paywall: Paywall }): ReactElement {
  const { subscription, selectedPlan, failure, isPending } = paywall;
  return (
    <View style={styles.checkout}>
      {failure && <BillingFailureBanner failure={failure} />}
      {!subscription.isPro && !isPending && selectedPlan && (
        <ThemedText variant="caption" color="textMuted" isCentered>
          {describePlan(selectedPlan).terms}
        </ThemedText>
      )}
      <ActionButton {...getMainAction(paywall)} />
    </View>
  );
}

const styles = StyleSheet.create({ checkout: { gap: SPACING_SCALE.sm } });
