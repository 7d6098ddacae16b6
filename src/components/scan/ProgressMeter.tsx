import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { usePalette } from '@/hooks/usePalette';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

type Props = { label: string; fraction: number; isPrimary?: boolean };

/** A labelled bar with its percentage. */
export function ProgressMeter({ label, fraction, isPrimary = false }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  const backgroundColor = isPrimary ? FIXED_COLORS.tape : palette.text;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      <View style={styles.header}>
        <ThemedText
          variant={isPrimary ? 'label' : 'caption'}
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          {label}
        </ThemedText>
        <ThemedText
          variant={isPrimary ? 'reading' : 'caption'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >{`${percent}%`}</ThemedText>
      </View>
      <View style={[styles.track, { height: isPrimary ? 8 : 4, backgroundColor: palette.fill }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING_SCALE.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  track: { borderRadius: CORNER_RADIUS.full, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: CORNER_RADIUS.full },
});
