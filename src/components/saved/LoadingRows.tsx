import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MOTION, SPACING_SCALE } from '@/theme/tokens';
import { THUMBNAIL_SIZE } from './MeasurementThumbnail';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

/** A skeleton of the list. It fades in, so a quick load does not flash. */
export function LoadingRows(): ReactElement {
  const fill = { backgroundColor: usePalette().fill };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading your measurements"
      entering={FadeIn.duration(MOTION.entranceMs)}
      style={styles.list}
    >
      {ROW_OPACITIES.map((opacity) => (
        <SurfaceCard key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.thumbnail, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: '70%' }]} />
            <View style={[styles.line, fill, { width: '40%' }]} />
          </View>
        </SurfaceCard>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING_SCALE.lg, gap: SPACING_SCALE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.md,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: CORNER_RADIUS.md },
  lines: { flex: 1, gap: SPACING_SCALE.sm },
  line: { height: SPACING_SCALE.md, borderRadius: CORNER_RADIUS.full },
});
