/** Bubble's instrument: a round vial for both axes, with a tube for each. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { LevelSource } from '@/hooks/level/useLevel';
import { usePalette } from '@/hooks/usePalette';
import { INSTRUMENT_COLORS } from '@/theme/levelColors';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';
import { BubbleTarget, getMarkSpan } from './BubbleTarget';
import { createCircleStyle } from './circleStyle';
import { InstrumentStage } from './InstrumentStage';
import { AdjustmentReadout, AxisReadout } from './LevelReadouts';

const { vialCenter, vialRim } = INSTRUMENT_COLORS;

type VialProps = Pick<LevelSource, 'indication'> & { length: number };

function RoundVial({ indication, length }: VialProps): ReactElement {
  return (
    <View style={[styles.centered, { width: length, height: length }]}>
      <Svg width={length} height={length} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id="vialLiquid">
            <Stop offset={0.35} stopColor={vialCenter} />
            <Stop offset={1} stopColor={vialRim} />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill="url(#vialLiquid)" />
        <Circle r={33} fill="none" stroke={FIXED_COLORS.ink} strokeWidth={0.4} opacity={0.45} />
        <Path
          d="M-50 0H-19M19 0H50M0 -50V-19M0 19V50"
          stroke={FIXED_COLORS.ink}
          strokeWidth={0.4}
          opacity={0.45}
        />
      </Svg>
      <View style={createCircleStyle(length)}>
        <BubbleTarget
          indication={indication}
          vialDiameter={length}
          bubbleDiameter={length * 0.24}
          bubbleStyle={styles.bubble}
          ringColor={FIXED_COLORS.ink}
        />
      </View>
    </View>
  );
}

/** Drawn along x, and rotated a quarter turn for the y axis. */
function TubeVial({
  indication,
  length,
  thickness,
  axis,
}: VialProps & { thickness: number; axis: 'x' | 'y' }): ReactElement {
  const bubbleLength = length * 0.24;
  const travel = (length - bubbleLength) / 2;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: indication.get().tubeOffset[axis] * travel }],
  }));
  return (
    <LinearGradient
      colors={[vialRim, vialCenter, vialRim]}
      style={[styles.tube, { width: length, height: thickness }, axis === 'y' && styles.rotated]}
    >
      <Animated.View
        style={[styles.bubble, { width: bubbleLength, height: thickness * 0.66 }, positionStyle]}
      />
      <View style={[styles.marks, { width: getMarkSpan(length, bubbleLength) }]} />
    </LinearGradient>
  );
}

function VialHousing({
  indication,
  sideLength,
}: Pick<LevelSource, 'indication'> & { sideLength: number }): ReactElement {
  const palette = usePalette();
  const gap = sideLength * 0.06;
  const thickness = sideLength * 0.13;
  const length = sideLength - thickness - 3 * gap;
  const tubeProps = { indication, length, thickness };
  return (
    <View style={[styles.housing, { gap, padding: gap, backgroundColor: palette.card }]}>
      <View style={[styles.row, { gap }]}>
        <View style={[styles.centered, { width: thickness, height: length }]}>
          <TubeVial {...tubeProps} axis="y" />
        </View>
        <RoundVial indication={indication} length={length} />
      </View>
      <View style={[styles.centered, styles.trailing, { width: length, height: thickness }]}>
        <TubeVial {...tubeProps} axis="x" />
      </View>
    </View>
  );
}

export function BubbleInstrument({ tracker, indication }: LevelSource): ReactElement {
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <AxisReadout tracker={tracker} axis="pitchDeg" variant="reading" />
        <AxisReadout tracker={tracker} axis="rollDeg" variant="reading" />
      </View>
      <InstrumentStage>
        {(sideLength) => <VialHousing indication={indication} sideLength={sideLength} />}
      </InstrumentStage>
      <AdjustmentReadout tracker={tracker} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    justifyContent: 'space-evenly',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.lg,
  },
  row: { flexDirection: 'row' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  trailing: { alignSelf: 'flex-end' },
  housing: { borderRadius: CORNER_RADIUS.xl },
  tube: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
  },
  rotated: { transform: [{ rotate: '90deg' }] },
  bubble: {
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1.5,
    borderColor: INSTRUMENT_COLORS.bubbleRim,
    backgroundColor: INSTRUMENT_COLORS.bubble,
  },
  marks: {
    position: 'absolute',
    height: '100%',
    borderLeftWidth: 2.5,
    borderRightWidth: 2.5,
    borderColor: FIXED_COLORS.ink,
  },
});
