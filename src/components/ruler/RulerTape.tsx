/** The yellow scale, drawn at its physical size. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { listRulerTicks } from '@/domain/ruler/rulerTicks';
import type { UnitSystem } from '@/domain/units/units';
import { FIXED_COLORS } from '@/theme/palettes';
import { SPACING_SCALE, TEXT_STYLES } from '@/theme/tokens';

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
  const labelLeft = tickLength + SPACING_SCALE.sm;
  const ticks = listRulerTicks((height - zeroY) * mmPerPoint, unit).map((tick) => ({
    ...tick,
    y: zeroY + tick.positionMm / mmPerPoint,
  }));
  const labelledTicks = ticks.filter(({ label }) => label !== null);
  const createPath = (pathTicks: typeof ticks): string =>
    pathTicks.map(({ y, lengthFraction }) => `M0 ${y}h${lengthFraction * tickLength}`).join('');

  return (
    <View aria-hidden style={[styles.tape, { width }]}>
      <Svg width={width} height={height}>
        <Path d={createPath(ticks)} stroke={FIXED_COLORS.ink} strokeWidth={1} />
        <Path d={createPath(labelledTicks)} stroke={FIXED_COLORS.ink} strokeWidth={2} />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.label, { left: SPACING_SCALE.sm, top: zeroY - LABEL_HEIGHT - 8 }]}
      >
        {unit === 'metric' ? 'cm' : 'in'}
      </Text>
      {labelledTicks.map(({ label, y }, index) => (
        <Text
          key={label}
          allowFontScaling={false}
          // The zero sits below its tick, clear of the marker that starts there.
          style={[
            styles.label,
            { left: labelLeft, top: index === 0 ? y + 2 : y - LABEL_HEIGHT / 2 },
          ]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tape: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderTopRightRadius: SPACING_SCALE.lg,
    backgroundColor: FIXED_COLORS.tape,
  },
  label: { ...TEXT_STYLES.value, position: 'absolute', color: FIXED_COLORS.ink },
});
