import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { TOOL_CATALOGUE } from '@/config/tools';
import {
  describeMeasurement,
  getMeasurementToolId,
} from '@/domain/measurement/describeMeasurement';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { formatQuantity, formatUncertainty } from '@/domain/units/quantity';
import { useUnitFormat } from '@/hooks/storeHooks';
import { SPACING_SCALE } from '@/theme/tokens';

/** The value that is about to be saved. */
export function DraftSummary({ values }: { values: MeasurementValues }): ReactElement {
  const format = useUnitFormat();
  const tool = TOOL_CATALOGUE[getMeasurementToolId(values)];
  const { label, quantity, uncertainty } = describeMeasurement(values).headline;
  const caption = uncertainty
    ? `${label} · ${formatUncertainty(uncertainty, quantity, format)}`
    : label;
  return (
    <View accessible style={styles.summary}>
      <TintedIcon icon={tool.icon} tone={tool.tone} size={52} />
      <View style={styles.text}>
        <ThemedText variant="title">{formatQuantity(quantity, format)}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {caption}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.md },
  text: { flex: 1 },
});
