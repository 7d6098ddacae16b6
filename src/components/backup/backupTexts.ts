/** What the Back up and Restore sheets say about each outcome. */
import { formatCount } from '@/domain/export/formatCount';
import { formatDecimal } from '@/domain/units/formatting';
import type { TransferProblem } from '@/hooks/backup/useTransfer';
import { MAX_BACKUP_BYTE_COUNT } from '@/services/backup/backupFormat';
import type { CreatedBackup } from '@/store/backup/createBackup';
import type { RestoreSummary } from '@/store/backup/restoreBackup';
import type { OutcomeText } from './TransferOutcome';

const SIZE_LIMIT_TEXT = `${MAX_BACKUP_BYTE_COUNT / 1e9} GB`;

export const RESTORE_PROBLEM_TEXTS: Record<TransferProblem, OutcomeText> = {
  notBackup: {
    title: 'This is not a Truespan backup',
    message: 'Choose a .zip file whose name starts with “Truespan_backup”. Nothing was changed.',
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'Its end is missing. Download or copy it again. Nothing was changed.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Part of it is missing or was altered. Try another copy. Nothing was changed.',
  },
  newerVersion: {
    title: 'This backup is from a newer Truespan',
    message: 'Update the app, then restore it again. Nothing was changed.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: `It holds more than a backup can, such as over ${SIZE_LIMIT_TEXT}. Nothing was changed.`,
  },
  unsafePath: {
    title: 'This backup is not safe to open',
    message: 'It points to files outside its own folder. Nothing was changed.',
  },
  storage: {
    title: 'Could not finish restoring',
    message:
      'Check that your phone has free storage, then choose the file again to restore the rest. Nothing was lost.',
  },
};

export function describeBackupProblem(problem: TransferProblem): OutcomeText {
  return {
    title: 'Could not back up',
    message:
      problem === 'tooLarge'
        ? `A backup holds up to ${SIZE_LIMIT_TEXT}. Delete some scans or measurements, then try again.`
        : 'Check that your phone has free storage, then try again.',
  };
}

export function describeBackup(backup: CreatedBackup): OutcomeText {
  const sizeText = `${formatDecimal(Math.max(0.1, backup.byteCount / 1e6), 1)}\u00a0MB`;
  const lines = [
    formatCount(backup.measurementCount, 'measurement'),
    `${formatCount(backup.projectCount, 'project')} · ${sizeText}`,
  ];
  return { title: 'Your backup is ready', message: lines.join('\n') };
}

export function describeRestore(summary: RestoreSummary): OutcomeText {
  const { addedCount, updatedCount, keptCount, projectCount } = summary;
  if (addedCount + updatedCount + projectCount === 0)
    return { title: 'Already up to date', message: 'Everything in this backup is on this phone.' };
  const lines = [
    addedCount > 0 && `${formatCount(addedCount, 'measurement')} added`,
    updatedCount > 0 && `${formatCount(updatedCount, 'measurement')} updated`,
    projectCount > 0 && `${formatCount(projectCount, 'project')} restored`,
    keptCount > 0 && `${formatCount(keptCount, 'measurement')} already here`,
  ];
  return { title: 'Backup restored', message: lines.filter(Boolean).join('\n') };
}
