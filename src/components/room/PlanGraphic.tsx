/** Paints a plan drawing. Screen readers get its values from the rows beside it. */
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { ScreenSize } from '@/domain/overlay/screenOverlay';
import type { PlanDrawing } from '@/domain/room/drawing/planDrawing';
import { stylePlanLabels, stylePlanPaths, type StyledLabel } from '@/domain/room/drawing/planStyle';
import {
  getCanvasOrigin,
  getPlanViewport,
  type PlanViewport,
} from '@/domain/room/drawing/planViewport';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS } from '@/theme/tokens';

function PlanLabelView({ label }: { label: StyledLabel }): ReactElement {
  const { text, center, angleDeg, width, height, backgroundColor, ...textStyle } = label;
  const frame = { left: center.x - width / 2, top: center.y - height / 2, width, height };
  return (
    <View
      style={[
        styles.label,
        frame,
        {
          backgroundColor: backgroundColor ?? undefined,
          transform: [{ rotate: `${angleDeg.toFixed(2)}deg` }],
        },
      ]}
    >
      {/* The layout reserved this exact size, so the text does not follow the system text scale. */}
      <Text allowFontScaling={false} numberOfLines={1} style={textStyle}>
        {text}
      </Text>
    </View>
  );
}

type Props = { drawing: PlanDrawing; size: ScreenSize; viewport?: PlanViewport };

export function PlanGraphic({
  drawing,
  size,
  viewport = getPlanViewport(drawing),
}: Props): ReactElement {
  const palette = usePalette();
  // A pan or a pinch changes only the two transforms below.
  const paths = useMemo(
    () =>
      stylePlanPaths(drawing, palette).map((path, index) => (
        <Path key={index} {...path} strokeLinejoin="round" />
      )),
    [drawing, palette],
  );
  const labels = useMemo(
    () =>
      stylePlanLabels(drawing, palette).map((label, index) => (
        <PlanLabelView key={index} label={label} />
      )),
    [drawing, palette],
  );
  const { x, y } = getCanvasOrigin(viewport, size);
  const scale = drawing.mmPerPoint / viewport.mmPerPoint;

  return (
    <View aria-hidden style={[styles.graphic, size]}>
      <Svg {...size}>
        <G transform={`translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${scale})`}>{paths}</G>
      </Svg>
      <View
        style={[
          styles.labelLayer,
          { transform: [{ translateX: x }, { translateY: y }, { scale }] },
        ]}
      >
        {labels}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  graphic: { overflow: 'hidden', pointerEvents: 'none' },
  labelLayer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
  },
});
