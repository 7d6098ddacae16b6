/** The plan on a card, with its gestures, zoom buttons, Undo and the switch to 3D. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import { findPlanTarget } from '@/domain/room/drawing/planTarget';
import { MAX_ZOOM, toPlanPoint } from '@/domain/room/drawing/planViewport';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { useCanvasSize } from '@/hooks/room/useCanvasSize';
import { usePlanViewport } from '@/hooks/room/usePlanViewport';
import type { RoomPlanState } from '@/hooks/room/useRoomPlan';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';
import { PlanGraphic } from './PlanGraphic';

const SCREEN_HEIGHT_FRACTION = 0.37;
const MIN_CANVAS_HEIGHT = 250;
const BUTTON_ZOOM_FACTOR = 1.5;
// Above 1, because zooming in and out again leaves a rounding error.
const MIN_PANNABLE_ZOOM = 1.01;
const MAX_TAP_DISTANCE = 10;

const VIEW_OPTIONS = [
  { value: '2d', label: '2D' },
  { value: '3d', label: '3D' },
];

type Props = { plan: RoomPlan; state: RoomPlanState };

export function PlanCard({ plan, state }: Props): ReactElement {
  const { fill } = usePalette();
  const height = Math.max(
    MIN_CANVAS_HEIGHT,
    Math.round(useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION),
  );
  const { size, onLayout } = useCanvasSize(height);
  const { drawing, viewport, zoom, changePan, changeZoom } = usePlanViewport(plan, size);
  const isZoomed = zoom > MIN_PANNABLE_ZOOM;
  const labelledWallCount = drawing.labels.filter(({ role }) => role === 'length').length;

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => {
      const target = findPlanTarget(drawing, plan.openings, toPlanPoint(point, viewport, size));
      if (target) state.editTarget(target);
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      changeZoom(scaleChange, { x: focalX, y: focalY }),
    );
  // While the whole plan is visible, a drag scrolls the page.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => changePan({ x: changeX, y: changeY }));

  return (
    <SurfaceCard style={styles.card}>
      <GestureDetector gesture={Gesture.Race(tap, Gesture.Simultaneous(pinch, pan))}>
        <View
          accessible
          role="img"
          aria-label="Floor plan"
          collapsable={false}
          onLayout={onLayout}
          style={styles.canvas}
        >
          <PlanGraphic drawing={drawing} size={size} viewport={viewport} />
        </View>
      </GestureDetector>
      <ThemedText variant="caption" color="textMuted" isCentered style={styles.hint}>
        {labelledWallCount < plan.corners.length
          ? 'Zoom in to see every length'
          : 'Tap a wall to type its length'}
      </ThemedText>
      <View style={styles.toolbar}>
        <IconButton
          icon="remove"
          label="Zoom out"
          backgroundColor={fill}
          isDisabled={!isZoomed}
          onPress={() => changeZoom(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          backgroundColor={fill}
          isDisabled={zoom === MAX_ZOOM}
          onPress={() => changeZoom(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="arrow-undo"
          label="Undo"
          backgroundColor={fill}
          isDisabled={!state.canUndo}
          onPress={state.undo}
        />
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          selectedValue="2d"
          onChange={(value) => value === '3d' && state.requestViewer()}
          style={styles.viewSwitch}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  canvas: { alignItems: 'center', overflow: 'hidden' },
  hint: { paddingTop: SPACING_SCALE.xs, paddingHorizontal: SPACING_SCALE.md },
  toolbar: {
    flexDirection: 'row',
    gap: SPACING_SCALE.xs,
    padding: SPACING_SCALE.md,
    paddingTop: SPACING_SCALE.xs,
  },
  viewSwitch: { marginLeft: 'auto' },
});
