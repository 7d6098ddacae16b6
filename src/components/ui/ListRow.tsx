/** A row with a tinted icon, for settings and menus. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { IconName } from '@/config/icons';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/palettes';
import { SPACING_SCALE } from '@/theme/tokens';
import { AppIcon } from './AppIcon';
import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';
import { TintedIcon } from './TintedIcon';

type Props = Pick<PressableProps, 'role' | 'aria-checked'> & {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  icon,
  tone = 'accent',
  title,
  caption,
  accessory,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      <TintedIcon icon={icon} tone={tone} size={40} />
      <View style={styles.text}>
        <ThemedText style={styles.title}>{title}</ThemedText>
        {caption !== undefined && (
          <ThemedText variant="caption" color="textMuted">
            {caption}
          </ThemedText>
        )}
      </View>
      {accessory ??
        (onPress && <AppIcon name="chevron-forward" color={palette.outline} size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      aria-label={title}
      accessibilityHint={caption}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.md,
  },
  text: { flex: 1 },
  title: { fontWeight: '500' },
});
