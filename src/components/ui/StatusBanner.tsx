import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/config/icons';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { getToneColors, type Tone } from '@/theme/palettes';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';
import { AppIcon } from './AppIcon';
import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  plan: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

type Props = {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** An inline notice. */
export function StatusBanner({
  message,
  detail,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
}: Props): ReactElement {
  const { foreground, background } = getToneColors(usePalette(), tone);
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <AppIcon name={icon} color={foreground} size={20} />
      <View style={styles.text}>
        <ThemedText variant="label" style={{ color: foreground }}>
          {message}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="caption" style={{ color: foreground }}>
            {detail}
          </ThemedText>
        )}
      </View>
      {action && (
        <PressableScale aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <ThemedText variant="label" style={[styles.actionLabel, { color: foreground }]}>
            {action.label}
          </ThemedText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.md,
    borderRadius: CORNER_RADIUS.md,
  },
  text: { flex: 1, paddingVertical: SPACING_SCALE.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
