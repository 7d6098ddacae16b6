import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import { TOOL_CATALOGUE } from '@/config/tools';
import { formatDay } from '@/domain/library/formatDate';
import {
  describeMeasurement,
  getMeasurementToolId,
} from '@/domain/measurement/describeMeasurement';
import type { Measurement } from '@/domain/measurement/measurement';
import { formatQuantity } from '@/domain/units/quantity';
import { useUnitFormat } from '@/hooks/storeHooks';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';
import { MeasurementThumbnail } from './MeasurementThumbnail';

// Below this window width, divided by the text scale, the value moves under the name.
const MIN_SINGLE_LINE_WIDTH = 350;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type Props = { measurement: Measurement; nowMs: number; onPress: () => void; onDelete: () => void };

export function MeasurementRow({ measurement, nowMs, onPress, onDelete }: Props): ReactElement {
  const palette = usePalette();
  const format = useUnitFormat();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;

  const toolTitle = TOOL_CATALOGUE[getMeasurementToolId(measurement)].title;
  const dayText = formatDay(measurement.createdAt, nowMs);
  const valueText = formatQuantity(describeMeasurement(measurement).headline.quantity, format);
  const value = (
    <ThemedText variant="value" color="accent">
      {valueText}
    </ThemedText>
  );

  return (
    <PressableScale
      aria-label={`${measurement.name}, ${valueText}, ${toolTitle}, ${dayText}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.row, { backgroundColor: palette.card }]}
    >
      <MeasurementThumbnail measurement={measurement} />
      <View style={styles.text}>
        <ThemedText variant="subheading" numberOfLines={2} style={styles.name}>
          {measurement.name}
        </ThemedText>
        {isStacked && value}
        <ThemedText variant="caption" color="textMuted">
          {toolTitle} · {dayText}
        </ThemedText>
      </View>
      {!isStacked && value}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.md,
    paddingRight: SPACING_SCALE.lg,
    borderRadius: CORNER_RADIUS.lg,
  },
  text: { flex: 1 },
  // Keeps a right-to-left name in line with the other rows.
  name: { textAlign: 'left', lineHeight: 22 },
});
