import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { ScanState } from '@/hooks/scan/useScan';
import { useGoBack } from '@/hooks/useGoBack';
import { SPACING_SCALE } from '@/theme/tokens';

export function ScanActionBar({ scan }: { scan: ScanState }): ReactElement {
  const goBack = useGoBack();
  const isRunning = scan.processing.kind === 'running';

  function getSecondaryAction(): { label: string; onPress: () => void } {
    if (isRunning) return { label: 'Stop', onPress: scan.resumeScan };
    if (scan.isInterrupted) return { label: 'Start again', onPress: scan.requestRestart };
    return { label: 'Cancel', onPress: goBack };
  }

  return (
    <ButtonRow style={styles.row}>
      <ActionButton {...getSecondaryAction()} variant="neutral" />
      <ActionButton
        label="Finish"
        icon="checkmark"
        isDisabled={scan.survey === null && !scan.isFull}
        isBusy={isRunning}
        onPress={scan.requestFinish}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING_SCALE.lg },
});
