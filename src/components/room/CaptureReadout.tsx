/** The reading while a room is walked, beside the button that leads to the next stage. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArReadout } from '@/components/ar/ArReadout';
import { ActionButton } from '@/components/ui/ActionButton';
import { MIN_POLYGON_CORNER_COUNT } from '@/domain/geometry/polygon';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { getWallLengthMm } from '@/domain/room/captureScene';
import { formatAreaMm2, formatLengthMm } from '@/domain/units/formatting';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import { usePlacementAction } from '@/hooks/ar/usePlacementAction';
import type { RoomCapture } from '@/hooks/room/useRoomCapture';
import { useUnitFormat } from '@/hooks/storeHooks';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

type Props = { capture: RoomCapture };

function WallReadout({ capture }: Props): ReactElement {
  const format = useUnitFormat();
  const { points, drawablePositions } = capture.placement;
  const start = drawablePositions.at(-1);
  const valueText = useFrameValue(capture.session.tracker, (frame) => {
    const end = capture.getAimedCorner(frame);
    return start && end ? formatLengthMm(getWallLengthMm(start, end), format) : null;
  });
  return <ArReadout label={`Wall ${Math.max(1, points.length)}`} valueText={valueText} />;
}

function AreaReadout({ values }: { values: MeasurementValues }): ReactElement {
  const format = useUnitFormat();
  const ceilingMm = values.roomPlan?.ceilingMm ?? null;
  return (
    <ArReadout
      label={
        ceilingMm === null ? 'Floor area' : `Floor area · ${formatLengthMm(ceilingMm, format)} high`
      }
      valueText={formatAreaMm2(values.areaMm2 ?? 0, format)}
    />
  );
}

export function CaptureReadout({ capture }: Props): ReactElement {
  const { stage, closedValues, placement } = capture;
  const nextAction = {
    placing: {
      label: 'Finish',
      isDisabled: placement.points.length < MIN_POLYGON_CORNER_COUNT,
      // After a camera restart, the first corner cannot be measured again.
      onPress: placement.isStale ? capture.closeWithoutMeasuring : capture.startClosing,
    },
    closing: { label: 'Skip', variant: 'neutral' as const, onPress: capture.closeWithoutMeasuring },
    closed: { label: 'View plan', onPress: capture.draft.openPlan },
  }[stage];
  // The button changes its meaning with each press, so a double tap would skip a stage.
  const pressNext = usePlacementAction(nextAction.onPress);

  return (
    <View style={styles.row}>
      <View style={styles.reading}>
        {closedValues ? <AreaReadout values={closedValues} /> : <WallReadout capture={capture} />}
      </View>
      <ActionButton {...nextAction} onPress={pressNext} isCompact style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm },
  reading: { flex: 1 },
  action: {
    maxWidth: '45%',
    paddingHorizontal: SPACING_SCALE.lg,
    borderRadius: CORNER_RADIUS.full,
  },
});
