/** The scale with its two markers, and the panel beside them. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { RulerScale } from '@/domain/ruler/displayScale';
import { getSpanMm, type MarkerId } from '@/domain/ruler/rulerMarkers';
import { formatQuantity } from '@/domain/units/quantity';
import { useRulerMarkers } from '@/hooks/ruler/useRulerMarkers';
import { useVerticalDrag } from '@/hooks/ruler/useVerticalDrag';
import { useUnitFormat } from '@/hooks/storeHooks';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { INSTRUMENT_COLORS } from '@/theme/levelColors';
import { SPACING_SCALE } from '@/theme/tokens';
import { HANDLE_SIZE, MarkerLine } from './MarkerLine';
import { RulerPanel } from './RulerPanel';
import { RulerTape } from './RulerTape';
import { SIDE_PANEL_PADDING, SidePanel } from './SidePanel';

const ZERO_Y = HANDLE_SIZE;
const TAPE_WIDTH_RATIO = 0.25;
const MAX_TAPE_WIDTH = 112;

const MARKERS = [
  { markerId: 'start', label: 'Top marker', handleSide: 'above' },
  { markerId: 'end', label: 'Bottom marker', handleSide: 'below' },
] as const;

type Props = { scale: RulerScale; onSave: (lengthMm: number) => void };

export function RulerWorkspace({ scale: { mmPerPoint, source }, onSave }: Props): ReactElement {
  const format = useUnitFormat();
  const { width, height, onLayout } = useLayoutSize();
  const toMillimetres = (y: number): number => (y - ZERO_Y) * mmPerPoint;
  const toY = (positionMm: number): number => ZERO_Y + positionMm / mmPerPoint;
  const controls = useRulerMarkers(Math.max(0, toMillimetres(height - HANDLE_SIZE)));
  const { markers, activeMarkerId } = controls;
  const drag = useVerticalDrag({
    testId: 'ruler-drag',
    onBegin: (touchY) => toY(controls.selectNearestMarker(toMillimetres(touchY))),
    onMove: (y) => controls.moveActiveMarker(toMillimetres(y)),
  });
  const lengthMm = getSpanMm(markers);
  const tapeWidth = Math.min(width * TAPE_WIDTH_RATIO, MAX_TAPE_WIDTH);
  const panelLeft = tapeWidth + HANDLE_SIZE;
  const createStepHandler = (markerId: MarkerId) => (stepCount: number) =>
    controls.stepMarker(markerId, stepCount);

  return (
    <View onLayout={onLayout} style={styles.workspace}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={[styles.span, { top: toY(markers.start), height: lengthMm / mmPerPoint }]} />
          <RulerTape
            width={tapeWidth}
            height={height}
            zeroY={ZERO_Y}
            mmPerPoint={mmPerPoint}
            unit={format.unit}
          />
          {MARKERS.map(({ markerId, ...markerProps }) => (
            <MarkerLine
              key={markerId}
              {...markerProps}
              valueText={`${formatQuantity({ kind: 'fineLength', lengthMm }, format)} apart`}
              y={toY(markers[markerId])}
              handleLeft={tapeWidth}
              isActive={markerId === activeMarkerId}
              onStep={createStepHandler(markerId)}
            />
          ))}
        </View>
      </GestureDetector>
      <SidePanel left={panelLeft} topPadding={ZERO_Y + SPACING_SCALE.md}>
        <RulerPanel
          width={width - panelLeft - 2 * SIDE_PANEL_PADDING}
          lengthMm={lengthMm}
          scaleSource={source}
          onStep={createStepHandler(activeMarkerId)}
          onSave={() => onSave(lengthMm)}
        />
      </SidePanel>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  span: { position: 'absolute', right: 0, left: 0, backgroundColor: INSTRUMENT_COLORS.rulerSpan },
});
