/** The questions before restarting or finishing early, and the reason that a scan failed. */
import type { ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { ScanState } from '@/hooks/scan/useScan';
import { SCAN_ERROR_MESSAGES } from './scanMessages';

export function ScanSheets({ scan }: { scan: ScanState }): ReactElement | null {
  const { survey, processing, isInterrupted } = scan;
  if (scan.pendingAction === 'restart') {
    return (
      <ConfirmationSheet
        title="Start again?"
        message="What you scanned before the camera restarted will be lost."
        actions={[{ label: 'Discard', variant: 'destructive', onPress: scan.restartScan }]}
        cancelLabel="Keep this scan"
        onCancel={scan.resumeScan}
      />
    );
  }
  if (scan.pendingAction === 'finish') {
    return (
      <ConfirmationSheet
        title="Finish with gaps?"
        message={`Only ${Math.round((survey?.coverage.total ?? 0) * 100)}% of the space is covered, so parts of the model will be missing.`}
        actions={[{ label: 'Finish anyway', variant: 'tinted', onPress: scan.finishScan }]}
        cancelLabel="Keep scanning"
        onCancel={scan.resumeScan}
      />
    );
  }
  if (processing.kind !== 'failed') return null;

  const { title, message, isSnapshotFault } = SCAN_ERROR_MESSAGES[processing.error];
  if (isInterrupted && processing.error !== 'write_failed') {
    return (
      <ConfirmationSheet
        title={title}
        message="The camera restarted, so nothing more can be added to this scan."
        actions={[{ label: 'Start again', onPress: scan.restartScan }]}
        onCancel={scan.resumeScan}
      />
    );
  }
  const checkpointAction = { label: 'Use the last good scan', onPress: scan.finishFromCheckpoint };
  return (
    <ConfirmationSheet
      title={title}
      message={message}
      actions={isSnapshotFault && survey ? [checkpointAction] : []}
      cancelLabel={isInterrupted ? 'OK' : 'Keep scanning'}
      onCancel={scan.resumeScan}
    />
  );
}
