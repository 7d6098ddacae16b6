/** One bar for each deletion whose Undo window is still open. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Measurement } from '@/domain/measurement/measurement';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { undoDeletion } from '@/store/library/measurementDeletion';
import { selectUndoableMeasurements } from '@/store/library/librarySelectors';
import { FIXED_COLORS } from '@/theme/palettes';
import { BOX_SHADOWS, CORNER_RADIUS, MOTION, SPACING_SCALE } from '@/theme/tokens';

function DeletionNotice({ measurement }: { measurement: Measurement }): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const message = `Deleted “${measurement.name}”`;
  useAnnouncement(`${message}. Undo is at the bottom of the screen.`);
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION.entranceMs)}
      exiting={FadeOut.duration(MOTION.pressOutMs)}
      style={[styles.notice, { backgroundColor: palette.inverse }]}
    >
      <ThemedText variant="label" color="onInverse" numberOfLines={2} style={styles.message}>
        {message}
      </ThemedText>
      <PressableScale
        aria-label="Undo"
        accessibilityHint={`Restores ${measurement.name}`}
        onPress={() => dispatch(undoDeletion(measurement.id))}
        style={styles.button}
      >
        <ThemedText variant="subheading" style={styles.buttonLabel}>
          Undo
        </ThemedText>
      </PressableScale>
    </Animated.View>
  );
}

export function UndoBar(): ReactElement {
  const measurements = useAppSelector(selectUndoableMeasurements);
  return (
    <View style={styles.stack}>
      {measurements.map((measurement) => (
        <DeletionNotice key={measurement.id} measurement={measurement} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACING_SCALE.lg,
    right: SPACING_SCALE.lg,
    bottom: SPACING_SCALE.md,
    gap: SPACING_SCALE.sm,
    pointerEvents: 'box-none',
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING_SCALE.lg,
    borderRadius: CORNER_RADIUS.md,
    boxShadow: BOX_SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: SPACING_SCALE.xs },
  button: { minHeight: 52, justifyContent: 'center', paddingHorizontal: SPACING_SCALE.lg },
  buttonLabel: { color: FIXED_COLORS.tape },
});
