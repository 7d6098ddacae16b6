/** The subscription rows of Settings. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useBillingActions } from '@/hooks/entitlement/useBillingActions';
import { useSubscription } from '@/hooks/entitlement/useSubscription';
import { usePalette } from '@/hooks/usePalette';
import { usePaywall } from '@/hooks/usePaywall';
import { SPACING_SCALE } from '@/theme/tokens';
import { BillingFailureBanner } from './BillingFailureBanner';
import { SubscriptionStatusRow } from './SubscriptionStatus';

export function SubscriptionSection(): ReactElement {
  const palette = usePalette();
  const subscription = useSubscription();
  const { failure, isRestoring, restore, openManagement } = useBillingActions();
  const openPaywall = usePaywall();
  return (
    <View style={styles.section}>
      <RowGroup title="Subscription">
        <SubscriptionStatusRow {...subscription} />
        {!subscription.isPro && (
          <ListRow
            icon="sparkles"
            tone="plan"
            title="Upgrade to PRO"
            caption="More tools and unlimited saves"
            onPress={() => openPaywall({ kind: 'upgrade' })}
          />
        )}
        <ListRow
          icon="card-outline"
          title="Manage subscription"
          caption="Change or cancel at any time"
          onPress={openManagement}
        />
        <ListRow
          icon="refresh"
          title="Restore purchases"
          accessory={
            isRestoring ? (
              <ActivityIndicator aria-label="Restoring" color={palette.accent} />
            ) : undefined
          }
          onPress={restore}
        />
      </RowGroup>
      {failure && <BillingFailureBanner failure={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING_SCALE.md } });
