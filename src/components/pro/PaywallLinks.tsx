/** The account actions and legal links that both stores require beside a price. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ArticleId } from '@/config/routes';
import type { BillingActions } from '@/hooks/entitlement/useBillingActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';

const LEGAL_LINKS: { label: string; articleId: ArticleId }[] = [
  { label: 'Terms of Use', articleId: 'terms' },
  { label: 'Privacy Policy', articleId: 'privacy' },
];

export function PaywallLinks({ actions }: { actions: BillingActions }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View>
      <View style={styles.row}>
        <ActionButton
          label="Restore"
          variant="plain"
          isCompact
          isBusy={actions.isRestoring}
          onPress={actions.restore}
        />
        <ActionButton
          label="Manage subscription"
          variant="plain"
          isCompact
          onPress={actions.openManagement}
        />
      </View>
      <View style={styles.row}>
        {LEGAL_LINKS.map(({ label, articleId }) => (
          <PressableScale
            key={articleId}
            role="link"
            aria-label={label}
            onPress={() => navigation.navigate('Article', { articleId })}
            style={styles.link}
          >
            <ThemedText variant="caption" color="textMuted">
              {label}
            </ThemedText>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING_SCALE.md,
  },
});
