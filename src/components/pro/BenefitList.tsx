import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ProBenefit } from '@/domain/entitlement/paywallContent';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';

// The longest title is last, and needs the wider column on a 320 pt screen.
const COLUMN_WIDTHS = ['48%', '52%'] as const;

export function BenefitList({ benefits }: { benefits: ProBenefit[] }): ReactElement {
  const palette = usePalette();
  const isSingleColumn = useIsTextLarge();
  return (
    <View role="list" aria-label="Included in PRO" style={styles.list}>
      {benefits.map(({ icon, title }, index) => (
        <View
          key={title}
          role="listitem"
          style={[styles.benefit, { width: isSingleColumn ? '100%' : COLUMN_WIDTHS[index % 2] }]}
        >
          <AppIcon name={icon} color={palette.plan} size={18} />
          <ThemedText variant="label" style={styles.title}>
            {title}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING_SCALE.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
