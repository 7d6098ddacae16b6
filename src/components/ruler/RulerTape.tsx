/** The yellow scale, drawn at its physical size. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { listRulerTicks } from '@/domain/ruler/rulerTicks';
import type { UnitSystem } from '@/domain/units/units';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE, TEXT_STYLES } from '@/theme/tokens';

const LABEL_COLUMN_WIDTH = 44;
const LABEL_HEIGHT = TEXT_STYLES.value.lineHeight;

type Props = { width: number; height: number; zeroY: number; mmPerPoint: number; unit: UnitSystem };

export const RulerTape = memo(function RulerTape({
  width,
  height,
  zeroY,
  mmPerPoint,
  unit,
}: Props): ReactElement {
  const tickLength = width - LABEL_COLUMN_WIDTH;
  const labelLeft = tickLength + SPACING_SCALE.xs;
  const ticks = listRulerTicks((height - zeroY) * mmPerPoint, unit).map((tick) => ({
    ...tick,
    y: zeroY + tick.positionMm / mmPerPoint,
  }));
  const labelledTicks = ticks.filter(({ label }) => label !== null);
  const createPath = (pathTicks: typeof ticks): string =>
    pathTicks.map(({ y, lengthFraction }) => `M0 ${y}h${lengthFraction * tickLength}`).join('');

  return (
    <>
      <View style={[styles.tape, { width }]}>
        <Svg width={width} height={height}>
          <Path d={createPath(ticks)} stroke={FIXED_COLORS.ink} strokeWidth={1} />
          <Path d={createPath(labelledTicks)} stroke={FIXED_COLORS.ink} strokeWidth={2} />
        </Svg>
      </View>
      <View aria-hidden style={styles.labels}>
        <Text allowFontScaling={false} style={[styles.label, styles.unitLabel]}>
          {unit === 'metric' ? 'cm' : 'in'}
        </Text>
        {labelledTicks.map(({ label, y }) => (
          <Text
            key={label}
            allowFontScaling={false}
            style={[styles.label, { left: labelLeft, top: y - LABEL_HEIGHT / 2 }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  tape: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderTopRightRadius: CORNER_RADIUS.md,
    backgroundColor: FIXED_COLORS.tape,
  },
  // Above the markers, so that a line never strikes through a number.
  labels: { position: 'absolute', inset: 0, zIndex: 1, overflow: 'hidden', pointerEvents: 'none' },
  label: {
    ...TEXT_STYLES.value,
    position: 'absolute',
    paddingHorizontal: SPACING_SCALE.xs,
    color: FIXED_COLORS.ink,
    backgroundColor: FIXED_COLORS.tape,
  },
  unitLabel: { top: SPACING_SCALE.sm, left: SPACING_SCALE.xs },
});
