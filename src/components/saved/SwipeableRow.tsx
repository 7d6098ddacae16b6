/** A measurement row that reveals Delete when it is swiped left. */
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppIcon } from '@/components/ui/AppIcon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Measurement } from '@/domain/measurement/measurement';
import { useAppDispatch } from '@/hooks/storeHooks';
import { usePalette } from '@/hooks/usePalette';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { scheduleMeasurementDeletion } from '@/store/library/measurementDeletion';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';
import { MeasurementRow } from './MeasurementRow';

type Props = {
  measurement: Measurement;
  nowMs: number;
  /** The list holds this state, because it reuses rows and keeps only one of them open. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
};

export function SwipeableRow({ measurement, nowMs, isOpen, onOpen, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  function openDetail(): void {
    // The release that ends a swipe is not a tap.
    if (isOpen) return;
    Keyboard.dismiss();
    navigation.navigate('MeasurementDetail', { measurementId: measurement.id });
  }

  function deleteRow(): void {
    // The keyboard would cover Undo.
    Keyboard.dismiss();
    onClose();
    void dispatch(scheduleMeasurementDeletion(measurement.id));
  }

  function renderDeleteButton(): ReactElement {
    return (
      <PressableScale
        aria-label={`Delete ${measurement.name}`}
        aria-hidden={!isOpen}
        focusable={isOpen}
        onPress={deleteRow}
        style={[styles.deleteButton, { backgroundColor: palette.dangerFill }]}
      >
        <AppIcon name="trash" color={palette.onAccentFill} />
        <ThemedText
          variant="label"
          color="onAccentFill"
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          Delete
        </ThemedText>
      </PressableScale>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={onOpen}
      onSwipeableWillOpen={onOpen}
      onSwipeableWillClose={onClose}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      <MeasurementRow
        measurement={measurement}
        nowMs={nowMs}
        onPress={openDetail}
        onDelete={deleteRow}
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING_SCALE.sm },
  content: { marginHorizontal: SPACING_SCALE.lg },
  deleteButton: {
    width: 80,
    marginRight: SPACING_SCALE.lg,
    // Takes back half of the row's gutter, which leaves the same gap as between rows.
    marginLeft: -SPACING_SCALE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.xs,
    borderRadius: CORNER_RADIUS.lg,
  },
});
