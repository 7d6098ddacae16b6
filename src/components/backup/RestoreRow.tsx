/** The Settings row that merges a backup file into the library, with its sheet. */
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useTransfer } from '@/hooks/backup/useTransfer';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { restoreBackup, type RestoreSummary } from '@/store/backup/restoreBackup';
import { toastShown } from '@/store/toastSlice';
import { describeRestore, RESTORE_PROBLEM_TEXTS } from './backupTexts';
import { TransferOutcome } from './TransferOutcome';
import { TransferProgress } from './TransferProgress';

export function RestoreRow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { documentPicker, fileStore } = useServices();
  const { status, runTransfer, closeTransfer } = useTransfer<RestoreSummary>();

  const [chooseBackup] = useExclusiveAction(async () => {
    const uri = await documentPicker.pickFile().catch(() => {
      dispatch(toastShown({ message: 'Could not open that file', isError: true }));
      return null;
    });
    if (uri === null) return;
    await runTransfer((options) => dispatch(restoreBackup(uri, options)));
    await fileStore.deleteFile(uri).catch(() => undefined);
  });

  function openSavedList(): void {
    closeTransfer();
    navigation.navigate('Tabs', { screen: 'Saved' });
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        tone="success"
        title="Restore backup"
        caption="Adds to what is on this phone"
        onPress={chooseBackup}
      />
      {status && (
        <ModalSheet
          title="Restore"
          closesOnGesture={status.kind !== 'running'}
          onClose={closeTransfer}
        >
          {status.kind === 'running' && (
            <TransferProgress
              label="Restoring"
              fraction={status.fraction}
              onCancel={closeTransfer}
            />
          )}
          {status.kind === 'failed' && (
            <>
              <TransferOutcome tone="danger" {...RESTORE_PROBLEM_TEXTS[status.problem]} />
              <ActionButton label="Choose a file" onPress={chooseBackup} />
            </>
          )}
          {status.kind === 'finished' && (
            <>
              <TransferOutcome tone="success" {...describeRestore(status.result)} />
              <ActionButton label="Open Saved" onPress={openSavedList} />
            </>
          )}
        </ModalSheet>
      )}
    </>
  );
}
