/** The instructions and progress of one of the two readings. */
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ui/ActionButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import { getPoseName } from '@/domain/level/levelCalibration';
import type { ReversalError } from '@/domain/level/reversal';
import { PHASE_DURATIONS_MS, type ReversalCalibration } from '@/hooks/level/useReversalCalibration';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';
import { ReversalIllustration } from './ReversalIllustration';

const ILLUSTRATION_HEIGHT_RATIO = 0.24;

const REVERSAL_ERROR_MESSAGES: Record<ReversalError, { message: string; detail: string }> = {
  no_reading: { message: 'Too few readings arrived', detail: 'Take the reading again.' },
  moving: {
    message: 'The phone moved',
    detail: 'Rest it on something steady, let go, and take the reading again.',
  },
  face_down: { message: 'The phone was face down', detail: 'Lay it on its back and try again.' },
  pose_changed: {
    message: 'The position changed',
    detail: 'Rest the phone on the same side for both readings.',
  },
  mismatch: {
    message: 'The two readings do not fit',
    detail: 'Turn the phone halfway round, on the same spot, and try again.',
  },
};

function getInstruction({
  phase,
  firstReading,
}: ReversalCalibration): [title: string, body: string] {
  if (phase === 'turning')
    return ['Turn it round now', 'Then let go. The phone vibrates when it has finished.'];
  if (phase !== 'idle')
    return ['Keep it still', 'Do not touch the phone or the surface until it vibrates.'];
  if (!firstReading) {
    return [
      'Rest the phone on something steady',
      'Lay it on its back, or stand it on the edge you measure with. The surface does not have to be level: two readings cancel its slope.',
    ];
  }
  const turn = `Keep the phone ${getPoseName(firstReading)}, on the same spot`;
  return [
    'Turn it halfway round',
    firstReading.pose === 'flat'
      ? `${turn}, with its ends swapped. Then take the second reading.`
      : `Tap the button first. You then have ${PHASE_DURATIONS_MS.turning / 1000} seconds to turn the screen away from you. ${turn}.`,
  ];
}

function TimerBar({ durationMs }: { durationMs: number }): ReactElement {
  const palette = usePalette();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  useEffect(() => {
    // The bar shows the time that is left, so reduced motion must not skip to its end.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(withTiming(1, timing));
  }, [progress, durationMs]);
  return (
    <View style={[styles.track, { backgroundColor: palette.fill }]}>
      <Animated.View style={[styles.fill, { backgroundColor: palette.accent }, fillStyle]} />
    </View>
  );
}

export function ReversalStep({ reversal }: { reversal: ReversalCalibration }): ReactElement {
  const { phase, firstReading, error } = reversal;
  const frame = useSafeAreaFrame();
  const [title, body] = getInstruction(reversal);
  useAnnouncement(error ? null : title);
  return (
    <ScrollContent>
      {error && <StatusBanner {...REVERSAL_ERROR_MESSAGES[error]} />}
      <SurfaceCard>
        <ReversalIllustration
          firstPose={firstReading?.pose}
          height={frame.height * ILLUSTRATION_HEIGHT_RATIO}
        />
      </SurfaceCard>
      <View style={styles.text}>
        <ThemedText variant="label" color="accent">
          {`Reading ${firstReading ? 2 : 1} of 2`}
        </ThemedText>
        <ThemedText role="heading" variant="heading">
          {title}
        </ThemedText>
        <ThemedText color="textMuted">{body}</ThemedText>
      </View>
      {(phase === 'turning' || phase === 'sampling') && (
        <TimerBar key={phase} durationMs={PHASE_DURATIONS_MS[phase]} />
      )}
      {firstReading && (
        <ActionButton label="Start again" variant="plain" isCompact onPress={reversal.startOver} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING_SCALE.xs },
  track: { height: SPACING_SCALE.sm, borderRadius: CORNER_RADIUS.full, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
