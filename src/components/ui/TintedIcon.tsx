import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/config/icons';
import { usePalette } from '@/hooks/usePalette';
import { getToneColors, type Tone } from '@/theme/palettes';
import { AppIcon } from './AppIcon';

type Props = { icon: IconName; tone: Tone | 'muted'; size?: number };

export function TintedIcon({ icon, tone, size = 44 }: Props): ReactElement {
  const palette = usePalette();
  const { foreground, background } =
    tone === 'muted'
      ? { foreground: palette.textMuted, background: palette.fill }
      : getToneColors(palette, tone);
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background },
      ]}
    >
      <AppIcon name={icon} color={foreground} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
