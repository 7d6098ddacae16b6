import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/config/icons';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';
import { AppIcon } from './AppIcon';
import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function ChoiceChip({ label, isSelected, onPress, icon, style }: Props): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'card' : 'text';
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? palette.text : palette.fill }, style]}
    >
      {icon && <AppIcon name={icon} color={palette[color]} size={16} />}
      <ThemedText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </ThemedText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING_SCALE.md,
    borderRadius: CORNER_RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.xs,
  },
  label: { flexShrink: 1 },
});
