import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { ToolDefinition } from '@/config/tools';
import type { ToolAccess } from '@/domain/entitlement/access';
import { usePalette } from '@/hooks/usePalette';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

const ACCESS_DESCRIPTIONS: Partial<Record<ToolAccess, string>> = {
  locked: 'Requires PRO',
  unsupported: 'Not supported',
};

type Props = { tool: ToolDefinition; access: ToolAccess; onPress: () => void };

export function ToolTile({ tool, access, onPress }: Props): ReactElement {
  const palette = usePalette();
  const isUnsupported = access === 'unsupported';
  return (
    <PressableScale
      aria-label={tool.title}
      aria-valuetext={ACCESS_DESCRIPTIONS[access]}
      accessibilityHint={tool.caption}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: palette.card }]}
    >
      <View style={styles.topRow}>
        <TintedIcon icon={tool.icon} tone={isUnsupported ? 'muted' : tool.tone} size={48} />
        {access === 'locked' && (
          <View style={[styles.badge, { backgroundColor: palette.inverse }]}>
            <AppIcon name="lock-closed" color={FIXED_COLORS.tape} size={11} />
            <ThemedText variant="micro" style={styles.proLabel}>
              PRO
            </ThemedText>
          </View>
        )}
      </View>
      <ThemedText variant="subheading">{tool.title}</ThemedText>
      {isUnsupported ? (
        <View style={[styles.badge, { backgroundColor: palette.fill }]}>
          <ThemedText variant="micro" color="textMuted" style={styles.badgeLabel}>
            Not supported
          </ThemedText>
        </View>
      ) : (
        <ThemedText variant="caption" color="textMuted">
          {tool.caption}
        </ThemedText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 128, padding: SPACING_SCALE.lg, borderRadius: CORNER_RADIUS.lg },
  topRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING_SCALE.sm },
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.xs,
    borderRadius: CORNER_RADIUS.full,
  },
  badgeLabel: { flexShrink: 1 },
  proLabel: { color: FIXED_COLORS.tape, fontWeight: '800' },
});
