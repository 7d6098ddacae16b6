import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawPlanToFit } from '@/domain/room/drawing/drawPlan';
import type { PlanTarget } from '@/domain/room/drawing/planTarget';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { useCanvasSize } from '@/hooks/room/useCanvasSize';
import { useUnitFormat } from '@/hooks/storeHooks';
import { PlanGraphic } from './PlanGraphic';

const DEFAULT_HEIGHT = 280;

type Props = { plan: RoomPlan; height?: number; highlight?: PlanTarget };

/** The dimensioned plan without gestures. It fills the width of its parent, which is a card. */
export function RoomPlanPreview({ plan, height = DEFAULT_HEIGHT, highlight }: Props): ReactElement {
  const format = useUnitFormat();
  const { size, onLayout } = useCanvasSize(height);
  const drawing = useMemo(
    () =>
      drawPlanToFit(plan, size, {
        annotation: { format, medium: highlight ? 'inset' : 'screen' },
        highlight,
      }),
    [plan, size, format, highlight],
  );
  return (
    <View
      accessible
      role="img"
      aria-label="Floor plan"
      onLayout={onLayout}
      style={[styles.preview, { height }]}
    >
      <PlanGraphic drawing={drawing} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' },
});
