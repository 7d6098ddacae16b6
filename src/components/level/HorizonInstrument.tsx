/** Level's instrument: a horizon that stays level as the phone turns, with the reading upright on it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ThemedText } from '@/components/ui/ThemedText';
import { describeReference } from '@/domain/level/levelIndication';
import type { LevelSource } from '@/hooks/level/useLevel';
import { useReadingValue } from '@/hooks/level/useReadingValue';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import { INSTRUMENT_COLORS } from '@/theme/levelColors';
import { MAX_FONT_SCALE } from '@/theme/tokens';
import { createCircleStyle } from './circleStyle';
import { DIAL_TICK_LENGTH, DialTicks } from './DialTicks';
import { AdjustmentReadout, AngleReadout } from './LevelReadouts';

// Space around the dial for the adjustment, which circles it as the phone turns.
const DIAL_MARGIN = 40;
const MAX_DIAL_DIAMETER = 440;
const FLAT_TRAVEL = 44;

type Props = LevelSource & { isLevel: boolean };

export function HorizonInstrument({ tracker, indication, isLevel }: Props): ReactElement {
  const palette = usePalette();
  const frame = useSafeAreaFrame();
  const { width, height, isMeasured, onLayout } = useLayoutSize();
  const edgeIndex = useReadingValue(tracker, (reading) =>
    reading.pose === 'upright' ? reading.edgeIndex : null,
  );
  const isFlat = edgeIndex === null;
  const reference = useReadingValue(tracker, describeReference);
  const dialDiameter = Math.min(Math.min(width, height) - 2 * DIAL_MARGIN, MAX_DIAL_DIAMETER);
  const discDiameter = dialDiameter - 2 * (DIAL_TICK_LENGTH + 8);
  const screenDiagonal = Math.hypot(frame.width, frame.height);
  const groundColor = isLevel ? INSTRUMENT_COLORS.levelGround : palette.accentFill;

  const horizonStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${indication.get().horizonRotationDeg}deg` }],
  }));
  const highSideStyle = useAnimatedStyle(() => {
    const { x, y } = indication.get().bubbleOffset;
    return { transform: [{ translateX: x * FLAT_TRAVEL }, { translateY: y * FLAT_TRAVEL }] };
  });

  return (
    <View onLayout={onLayout} style={[styles.stage, !isMeasured && styles.unmeasured]}>
      {isFlat ? (
        <Animated.View
          key="highSide"
          style={[
            createCircleStyle(discDiameter + 8),
            { backgroundColor: palette.accentFill },
            highSideStyle,
          ]}
        />
      ) : (
        <Animated.View key="ground" style={[createCircleStyle(2 * screenDiagonal), horizonStyle]}>
          <View style={[styles.ground, { backgroundColor: groundColor }]} />
        </Animated.View>
      )}
      <View style={createCircleStyle(dialDiameter)}>
        <DialTicks diameter={dialDiameter} color={palette.text} />
      </View>
      <Animated.View
        style={[createCircleStyle(discDiameter), { backgroundColor: palette.page }, horizonStyle]}
      >
        <ThemedText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          {reference}
        </ThemedText>
        <AngleReadout tracker={tracker} fontSize={discDiameter * 0.25} />
      </Animated.View>
      {/* Turned in quarter steps, because the adjustment would leave the screen on a diagonal. */}
      <View
        style={[
          createCircleStyle(dialDiameter + 2 * DIAL_MARGIN),
          { transform: [{ rotate: `${(edgeIndex ?? 0) * 90}deg` }] },
        ]}
      >
        <View style={styles.adjustment}>
          <AdjustmentReadout tracker={tracker} groundColor={isFlat ? undefined : groundColor} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
  ground: { position: 'absolute', top: '50%', right: 0, bottom: 0, left: 0 },
  adjustment: { position: 'absolute', right: 0, bottom: 4, left: 0 },
});
