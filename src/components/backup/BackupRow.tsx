/** The Settings row that writes a backup file, with its sheet. */
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useTransfer } from '@/hooks/backup/useTransfer';
import { useAppDispatch } from '@/hooks/storeHooks';
import { createBackup, type CreatedBackup } from '@/store/backup/createBackup';
import { BackupResult } from './BackupResult';
import { describeBackupProblem } from './backupTexts';
import { TransferOutcome } from './TransferOutcome';
import { TransferProgress } from './TransferProgress';

export function BackupRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { status, runTransfer, closeTransfer } = useTransfer<CreatedBackup | null>();
  const startBackup = (): void => void runTransfer((options) => dispatch(createBackup(options)));

  return (
    <>
      <ListRow
        icon="archive-outline"
        tone="success"
        title="Back up"
        caption="Everything you saved, in one file"
        onPress={startBackup}
      />
      {status && (
        <ModalSheet
          title="Back up"
          closesOnGesture={status.kind !== 'running'}
          onClose={closeTransfer}
        >
          {status.kind === 'running' && (
            <TransferProgress
              label="Backing up"
              fraction={status.fraction}
              onCancel={closeTransfer}
            />
          )}
          {status.kind === 'failed' && (
            <>
              <TransferOutcome tone="danger" {...describeBackupProblem(status.problem)} />
              <ActionButton label="Retry" onPress={startBackup} />
            </>
          )}
          {status.kind === 'finished' && status.result && <BackupResult backup={status.result} />}
          {status.kind === 'finished' && !status.result && (
            <>
              <TransferOutcome
                tone="accent"
                title="Nothing to back up yet"
                message="Save a measurement first, then come back here."
              />
              <ActionButton label="Done" onPress={closeTransfer} />
            </>
          )}
        </ModalSheet>
      )}
    </>
  );
}
