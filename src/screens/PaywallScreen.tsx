import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BenefitList } from '@/components/pro/BenefitList';
import { PaywallCheckout } from '@/components/pro/PaywallCheckout';
import { PaywallHeader } from '@/components/pro/PaywallHeader';
import { PaywallLinks } from '@/components/pro/PaywallLinks';
import { PlanList } from '@/components/pro/PlanList';
import {
  SubscriptionStatusMessage,
  SubscriptionStatusRow,
} from '@/components/pro/SubscriptionStatus';
import { RowGroup } from '@/components/ui/RowGroup';
import type { RootScreenProps } from '@/config/routes';
import { describePaywallReason } from '@/domain/entitlement/paywallContent';
import { usePaywallScreen } from '@/hooks/entitlement/usePaywallScreen';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';

// Window heights, in units of the text scale, below which the fixed parts would crowd out the plans.
const MIN_FULL_LAYOUT_HEIGHT = 760;
const MIN_PINNED_CHECKOUT_HEIGHT = 520;

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>): ReactElement {
  const { reason } = route.params;
  const paywall = usePaywallScreen(reason);
  const { subscription } = paywall;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const isCheckoutPinned = height / fontScale >= MIN_PINNED_CHECKOUT_HEIGHT;

  return (
    <View style={[styles.screen, { backgroundColor: palette.page, paddingBottom: insets.bottom }]}>
      <PaywallHeader
        message={subscription.isPro ? 'Thank you for subscribing.' : describePaywallReason(reason)}
        isCompact={isCompact}
        onClose={paywall.close}
      />
      {/* The key returns to the top when the pending message replaces the plans. */}
      <ScrollView
        key={String(paywall.isPending)}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <BenefitList benefits={paywall.benefits} />
        {!subscription.isPro && subscription.status !== 'none' && (
          <RowGroup>
            <SubscriptionStatusRow {...subscription} />
          </RowGroup>
        )}
        {subscription.isPro ? (
          <SubscriptionStatusMessage {...subscription} />
        ) : (
          <PlanList paywall={paywall} />
        )}
        {!isCheckoutPinned && <PaywallCheckout paywall={paywall} />}
        {isCompact && <PaywallLinks actions={paywall} />}
      </ScrollView>
      {isCheckoutPinned && (
        <View
          style={[
            styles.footer,
            isCompact && styles.compactFooter,
            { borderColor: palette.border },
          ]}
        >
          <PaywallCheckout paywall={paywall} />
          {!isCompact && <PaywallLinks actions={paywall} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING_SCALE.md, padding: SPACING_SCALE.lg },
  footer: { paddingHorizontal: SPACING_SCALE.lg, paddingTop: SPACING_SCALE.md, borderTopWidth: 1 },
  compactFooter: { paddingBottom: SPACING_SCALE.md },
});
