/** What moves a TV that is already on the wall. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppIcon } from '@/components/ui/AppIcon';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import type { PlacementControls } from '@/hooks/ar/usePlacement';
import type { TvMountControls } from '@/hooks/tv/useTvMount';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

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

export function TvFloatingControls({ placement }: { placement: PlacementControls }): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon="arrow-undo" label="Undo" onPress={placement.undo} />
      <IconButton icon="trash-outline" label="Clear" onPress={placement.clear} />
      <View style={styles.dragHint}>
        <AppIcon name="move" color={FIXED_COLORS.white} size={14} />
        <ThemedText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
          Drag to move
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING_SCALE.sm,
    pointerEvents: 'box-none',
  },
  dragHint: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.xs,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: FIXED_COLORS.cameraControl,
    pointerEvents: 'none',
  },
});
