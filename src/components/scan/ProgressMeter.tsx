import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ThemedText } from '@/components/ui/ThemedText';
import { usePalette } from '@/hooks/usePalette';
import { FIXED_COLORS } from '@/theme/palettes';
import { MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

type Props = { label: string; fraction: number; isPrimary?: boolean };

/** A labelled bar with its percentage. */
export function ProgressMeter({ label, fraction, isPrimary = false }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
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
      <ProgressBar
        fraction={fraction}
        color={isPrimary ? FIXED_COLORS.tape : palette.text}
        height={isPrimary ? 8 : 4}
      />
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
});
