import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatCount } from '@/domain/export/formatCount';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import type { CreatedBackup } from '@/store/backup/createBackup';
import { describeBackup } from './backupTexts';
import { TransferOutcome } from './TransferOutcome';

/** A finished backup, which exists only in the cache until the user saves it somewhere. */
export function BackupResult({ backup }: { backup: CreatedBackup }): ReactElement {
  const { share } = useServices();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const [shareBackup, isSharing] = useExclusiveAction(async () => {
    setHasShareFailed(false);
    await share.shareFile(backup.file).catch(() => setHasShareFailed(true));
  });

  return (
    <>
      <TransferOutcome tone="success" {...describeBackup(backup)} />
      {backup.unreadableCount > 0 && (
        <StatusBanner
          message={`${formatCount(backup.unreadableCount, 'item')} could not be read`}
          detail="What cannot be read stays on this phone and is not in the backup."
        />
      )}
      {hasShareFailed && <StatusBanner tone="danger" message="Could not open the share sheet" />}
      <ThemedText variant="caption" color="textMuted">
        Keep the file outside this phone, such as in a cloud drive or on a computer. Anyone who has
        it can see your measurements and screenshots.
      </ThemedText>
      <ActionButton
        label="Save backup file"
        icon="share-outline"
        isBusy={isSharing}
        onPress={shareBackup}
      />
    </>
  );
}
