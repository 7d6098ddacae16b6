import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/config/icons';
import { usePalette } from '@/hooks/usePalette';
import type { ColorRole } from '@/theme/palettes';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';
import { AppIcon } from './AppIcon';
import { RowButtonStyleContext } from './ButtonRow';
import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';

const VARIANT_COLORS = {
  filled: { background: 'accentFill', foreground: 'onAccentFill' },
  tinted: { background: 'accentTint', foreground: 'onAccentTint' },
  neutral: { background: 'fill', foreground: 'text' },
  destructive: { background: 'dangerFill', foreground: 'onAccentFill' },
  plain: { background: null, foreground: 'accent' },
  plainDestructive: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

type ActionVariant = keyof typeof VARIANT_COLORS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ActionVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  hasHaptic,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const rowStyle = use(RowButtonStyleContext);
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      hasHaptic={hasHaptic}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        rowStyle,
        isCompact && styles.compact,
        background && { backgroundColor: palette[background] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[foreground]} />
      ) : (
        icon && <AppIcon name={icon} color={palette[foreground]} size={20} />
      )}
      <ThemedText
        variant={isCompact ? 'label' : 'subheading'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </ThemedText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: CORNER_RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING_SCALE.xs },
  label: { flexShrink: 1 },
});
