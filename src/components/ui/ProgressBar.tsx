import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS } from '@/theme/tokens';

type Props = { fraction: number; color: string; height?: number };

/** Decorative: the view that contains it carries the role and the value. */
export function ProgressBar({ fraction, color, height = 8 }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.track, { height, backgroundColor: palette.fill }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: CORNER_RADIUS.full, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: CORNER_RADIUS.full },
});
