import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatCount } from '@/domain/export/formatCount';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

type Props = { name: string; rowCount: number; onOpenMenu: () => void };

export function ProjectHeader({ name, rowCount, onOpenMenu }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <ThemedText role="heading" variant="heading" numberOfLines={2} style={styles.name}>
            {name}
          </ThemedText>
          {rowCount > 0 && (
            <ThemedText
              aria-label={formatCount(rowCount, 'measurement')}
              variant="label"
              color="textMuted"
            >
              {rowCount}
            </ThemedText>
          )}
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${name}`}
          color={palette.textMuted}
          backgroundColor={palette.page}
          onPress={onOpenMenu}
        />
      </View>
      {rowCount === 0 && (
        <View style={[styles.emptyNote, { borderColor: palette.outline }]}>
          <ThemedText variant="caption" color="textMuted" isCentered>
            Nothing here yet. Choose this project when you save or edit a measurement.
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING_SCALE.lg, paddingVertical: SPACING_SCALE.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING_SCALE.sm },
  name: { flexShrink: 1, textAlign: 'left' },
  emptyNote: {
    marginVertical: SPACING_SCALE.xs,
    padding: SPACING_SCALE.lg,
    borderRadius: CORNER_RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
