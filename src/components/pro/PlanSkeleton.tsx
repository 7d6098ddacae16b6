/** Stands in for the plans while they load. Reanimated stops the pulse under reduced motion. */
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { PRO_PRODUCT_IDS } from '@/config/products';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';
import { PLAN_OPTION_HEIGHT } from './PlanOption';

const PULSE_DURATION_MS = 1000;
const DIMMED_OPACITY = 0.5;

export function PlanSkeleton(): ReactElement {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const fill = { backgroundColor: palette.fill };
  return (
    <Animated.View aria-hidden style={[styles.list, pulseStyle]}>
      {PRO_PRODUCT_IDS.map((productId) => (
        <View key={productId} style={[styles.card, { backgroundColor: palette.card }]}>
          <View style={[styles.radio, fill]} />
          <View style={[styles.bar, styles.name, fill]} />
          <View style={[styles.bar, fill]} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING_SCALE.sm },
  card: {
    height: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    borderRadius: CORNER_RADIUS.lg,
  },
  radio: { width: 24, height: 24, borderRadius: CORNER_RADIUS.full },
  bar: { width: '28%', height: 14, borderRadius: CORNER_RADIUS.full },
  name: { marginRight: 'auto' },
});
