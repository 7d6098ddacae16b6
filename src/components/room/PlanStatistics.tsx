import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { formatAreaMm2, formatLengthMm, formatUncertaintyMm2 } from '@/domain/units/formatting';
import { useUnitFormat } from '@/hooks/storeHooks';
import { SPACING_SCALE } from '@/theme/tokens';

type StatisticProps = { label: string; valueText: string; detail?: string };

function Statistic({ label, valueText, detail }: StatisticProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${valueText}`}
      accessibilityHint={detail}
      style={styles.statistic}
    >
      <ThemedText variant="caption" color="textMuted">
        {detail === undefined ? label : `${label} ${detail}`}
      </ThemedText>
      <ThemedText variant="heading">{valueText}</ThemedText>
    </View>
  );
}

/** The floor area and the perimeter, side by side. */
export function PlanStatistics({ values }: { values: MeasurementValues }): ReactElement {
  const format = useUnitFormat();
  const { areaMm2, areaUncertaintyMm2, totalMm } = values;
  const uncertaintyText =
    areaUncertaintyMm2 === null
      ? undefined
      : formatUncertaintyMm2(areaUncertaintyMm2, areaMm2 ?? 0, format);
  return (
    <View style={styles.row}>
      <Statistic
        label="Floor area"
        valueText={formatAreaMm2(areaMm2 ?? 0, format)}
        detail={uncertaintyText}
      />
      <Statistic label="Perimeter" valueText={formatLengthMm(totalMm ?? 0, format)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.md,
  },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
