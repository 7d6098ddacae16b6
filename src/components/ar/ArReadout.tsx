/** The reading in an AR tool's panel, beside its Save button. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ArSave } from '@/hooks/ar/useArSave';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

type Props = {
  label: string;
  /** Null until there is something to read. */
  valueText: string | null;
  uncertaintyText?: string | null;
  save?: ArSave;
};

export function ArReadout({ label, valueText, uncertaintyText, save }: Props): ReactElement {
  useAnnouncement(valueText && `${label}: ${valueText}`);
  return (
    <View style={styles.row}>
      <View accessible style={styles.reading}>
        <ThemedText variant="caption" color="textMuted">
          {label}
        </ThemedText>
        <View style={styles.valueRow}>
          <ThemedText variant="reading" color={valueText === null ? 'outline' : 'text'}>
            {valueText ?? '—'}
          </ThemedText>
          {uncertaintyText ? (
            <ThemedText variant="caption" color="textMuted">
              {uncertaintyText}
            </ThemedText>
          ) : null}
        </View>
      </View>
      {save && (
        <ActionButton
          label="Save"
          isCompact
          isDisabled={!save.canSave}
          isBusy={save.flow.isOpening}
          onPress={save.openSheet}
          style={styles.save}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm },
  reading: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING_SCALE.sm,
  },
  save: { paddingHorizontal: SPACING_SCALE.xl, borderRadius: CORNER_RADIUS.full },
});
