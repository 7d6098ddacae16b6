/** The coverage of the scan, or the progress of building its model. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ScanState } from '@/hooks/scan/useScan';
import { SPACING_SCALE } from '@/theme/tokens';
import { ProgressMeter } from './ProgressMeter';

const SURFACES = [
  { key: 'walls', label: 'Walls' },
  { key: 'floor', label: 'Floor' },
  { key: 'ceiling', label: 'Ceiling' },
] as const;

export function ScanPanel({ scan: { survey, processing } }: { scan: ScanState }): ReactElement {
  if (processing.kind === 'running' || processing.kind === 'done') {
    const fraction = processing.kind === 'running' ? processing.fraction : 1;
    return (
      <>
        <ProgressMeter label="Building your model" fraction={fraction} isPrimary />
        <ThemedText variant="caption" color="textMuted" style={styles.details}>
          If you stop, you can carry on scanning.
        </ThemedText>
      </>
    );
  }
  return (
    <>
      <ProgressMeter label="Coverage" fraction={survey?.coverage.total ?? 0} isPrimary />
      <View style={styles.details}>
        {SURFACES.map(({ key, label }) => (
          <View key={key} style={styles.surface}>
            <ProgressMeter label={label} fraction={survey?.coverage[key] ?? 0} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', gap: SPACING_SCALE.md, paddingVertical: SPACING_SCALE.xs },
  surface: { flex: 1 },
});
