import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

export function SurfaceCard({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.card }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS.lg, padding: SPACING_SCALE.lg },
});
