import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { LabelShape, OverlayShapes } from '@/domain/overlay/overlayShapes';
import type { ScreenSize } from '@/domain/overlay/screenOverlay';
import { BOX_SHADOWS, CORNER_RADIUS } from '@/theme/tokens';

function LabelPill({ label }: { label: LabelShape }): ReactElement {
  const { x, y, width, height, backgroundColor, color, fontSize, text } = label;
  return (
    <View
      style={[
        styles.pill,
        { width, height, backgroundColor, transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      {/* The layout reserved this exact size, so the text does not follow the system text scale. */}
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, { color, fontSize }]}>
        {text}
      </Text>
    </View>
  );
}

type Props = { shapes: OverlayShapes; size: ScreenSize };

/** Draws overlay shapes over its parent. Screen readers get the values from the readout instead. */
export function OverlayDrawing({ shapes, size }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={size.width} height={size.height}>
        {shapes.paths.map((path, index) => (
          <Path key={index} {...path} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
      {shapes.labels.map((label, index) => (
        <LabelPill key={index} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none', overflow: 'hidden' },
  pill: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
    boxShadow: BOX_SHADOWS.control,
  },
  text: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
