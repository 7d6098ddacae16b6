/** What moves a TV that is already on the wall. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppIcon } from '@/components/ui/AppIcon';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import type { PlacementControls } from '@/hooks/ar/usePlacement';
import type { TvMountControls } from '@/hooks/tv/useTvMount';
import { usePalette } from '@/hooks/usePalette';
import { MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

/** Without a drag, Clear and placing it again move the TV too. */
export function TvDragLayer({ controls }: { controls: TvMountControls }): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('tv-drag')
    .maxPointers(1)
    .onStart(controls.startDrag)
    .onUpdate(controls.moveDrag)
    .onEnd(controls.finishDrag);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** A slim replacement for the control bar. */
export function TvMoveBar({ placement }: { placement: PlacementControls }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.bar}>
      <AppIcon name="move" color={palette.textMuted} size={16} />
      <ThemedText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        style={styles.hint}
      >
        Drag the TV to move it
      </ThemedText>
      <IconButton
        icon="arrow-undo"
        label="Undo"
        backgroundColor={palette.fill}
        onPress={placement.undo}
      />
      <IconButton
        icon="trash-outline"
        label="Clear"
        backgroundColor={palette.fill}
        onPress={placement.clear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.lg,
  },
  hint: { flex: 1 },
});
