/** Fills the free space with a drawing of the torch, or with the screen light itself. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { AppIcon } from '@/components/ui/AppIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import type { LightSource } from '@/hooks/flashlight/useFlashlight';
import { INSTRUMENT_COLORS } from '@/theme/levelColors';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, MOTION, SPACING_SCALE } from '@/theme/tokens';

const SVG_PROPS = {
  width: '100%',
  height: '100%',
  viewBox: '-150 0 300 400',
  preserveAspectRatio: 'xMidYMax meet',
} as const;

function TorchBody(): ReactElement {
  return (
    <Svg {...SVG_PROPS}>
      <Path d="M-44 258H44V276L26 308H-26L-44 276Z" fill={CAMERA_PALETTE.raisedFill} />
      <Path d="M-26 308H26V380Q26 396 10 396H-10Q-26 396 -26 380Z" fill={CAMERA_PALETTE.fill} />
      <Rect x={-46} y={246} width={92} height={12} rx={4} fill={CAMERA_PALETTE.outline} />
      <Rect x={-8} y={324} width={16} height={30} rx={8} fill={CAMERA_PALETTE.page} />
    </Svg>
  );
}

function TorchBeam(): ReactElement {
  return (
    <Svg {...SVG_PROPS}>
      <Defs>
        <LinearGradient id="torchBeam" x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0} stopColor={INSTRUMENT_COLORS.beam} stopOpacity={0.9} />
          <Stop offset={1} stopColor={INSTRUMENT_COLORS.beam} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d="M-42 246L-150 0H150L42 246Z" fill="url(#torchBeam)" opacity={0.6} />
      <Path d="M-32 246L-84 0H84L32 246Z" fill="url(#torchBeam)" />
      <Rect x={-46} y={246} width={92} height={12} rx={4} fill={FIXED_COLORS.tape} />
      <Rect x={-6} y={326} width={12} height={14} rx={6} fill={FIXED_COLORS.tape} />
    </Svg>
  );
}

/** `intensity` is 0 while the light is off. */
type Props = { source: LightSource; intensity: number };

export function LightStage({ source, intensity }: Props): ReactElement {
  const lightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(intensity, { duration: MOTION.pressOutMs }),
  }));
  if (source === 'torch') {
    return (
      <View key={source} aria-hidden style={styles.stage}>
        <View style={StyleSheet.absoluteFill}>
          <TorchBody />
        </View>
        <Animated.View style={[StyleSheet.absoluteFill, lightStyle]}>
          <TorchBeam />
        </Animated.View>
      </View>
    );
  }
  return (
    <View key={source} style={[styles.stage, styles.screenLight]}>
      {intensity === 0 && (
        <>
          <AppIcon name="sunny-outline" color={CAMERA_PALETTE.textMuted} size={48} />
          <ThemedText color="textMuted" isCentered>
            A soft light from the screen. Turn up your phone’s brightness for more.
          </ThemedText>
        </>
      )}
      <Animated.View testID="screen-light" style={[styles.white, lightStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  screenLight: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.xl,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS.xl,
    backgroundColor: CAMERA_PALETTE.card,
  },
  white: { position: 'absolute', inset: 0, backgroundColor: FIXED_COLORS.white },
});
