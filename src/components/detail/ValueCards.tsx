/** Every value of a measurement in the current unit, above its ± and the other unit. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { RowGroup } from '@/components/ui/RowGroup';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatHeadlineDetail } from '@/domain/export/headlineDetail';
import { describeMeasurement, getRoundingNote } from '@/domain/measurement/describeMeasurement';
import type { ValueRow } from '@/domain/measurement/description';
import type { Measurement } from '@/domain/measurement/measurement';
import { formatQuantity } from '@/domain/units/quantity';
import { useUnitFormat } from '@/hooks/storeHooks';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';
import { CopyableValue } from './CopyableValue';

function useValueTexts(row: ValueRow): Record<'valueText' | 'detailText' | 'description', string> {
  const format = useUnitFormat();
  const valueText = formatQuantity(row.quantity, format);
  const detailText = formatHeadlineDetail(row, format);
  const description = [row.label, valueText, detailText].filter(Boolean).join(', ');
  return { valueText, detailText, description };
}

function HeadlineValue({ row }: { row: ValueRow }): ReactElement {
  const palette = usePalette();
  const { valueText, detailText, description } = useValueTexts(row);
  return (
    <CopyableValue
      description={description}
      valueText={valueText}
      style={[styles.headline, { backgroundColor: palette.card }]}
    >
      <View style={styles.headlineLabel}>
        <ThemedText variant="label" color="textMuted" style={styles.fill}>
          {row.label}
        </ThemedText>
        <AppIcon name="copy-outline" color={palette.textMuted} size={20} />
      </View>
      <ThemedText variant="reading">{valueText}</ThemedText>
      {detailText !== '' && <ThemedText color="textMuted">{detailText}</ThemedText>}
    </CopyableValue>
  );
}

function SecondaryValue({ row }: { row: ValueRow }): ReactElement {
  const { valueText, detailText, description } = useValueTexts(row);
  return (
    <CopyableValue description={description} valueText={valueText} style={styles.row}>
      <ThemedText style={styles.rowLabel}>{row.label}</ThemedText>
      <View style={styles.rowValues}>
        <ThemedText variant="value" style={styles.rowValue}>
          {valueText}
        </ThemedText>
        {detailText !== '' && (
          <ThemedText variant="caption" color="textMuted" style={styles.rowValue}>
            {detailText}
          </ThemedText>
        )}
      </View>
    </CopyableValue>
  );
}

export function ValueCards({ measurement }: { measurement: Measurement }): ReactElement {
  const { headline, rows } = describeMeasurement(measurement);
  const roundingNote = getRoundingNote(measurement, useUnitFormat());
  return (
    <>
      <HeadlineValue row={headline} />
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row, index) => (
            <SecondaryValue key={index} row={row} />
          ))}
        </RowGroup>
      )}
      {roundingNote !== null && (
        <ThemedText variant="caption" color="textMuted" isCentered>
          {roundingNote}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headlineLabel: { flexDirection: 'row', gap: SPACING_SCALE.md },
  headline: { padding: SPACING_SCALE.lg, borderRadius: CORNER_RADIUS.lg },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
  },
  rowLabel: { flexGrow: 1, flexBasis: '45%' },
  rowValues: { flexShrink: 1, marginLeft: 'auto' },
  rowValue: { textAlign: 'right' },
});
