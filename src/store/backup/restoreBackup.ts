/**
 * Merges a backup into the library. Projects come first, and a measurement's files before its
 * record, so an interrupted restore leaves only whole measurements and can be repeated.
 */
import { planRestore, type LibraryRecords } from '@/domain/backup/planRestore';
import { listFilePaths } from '@/domain/measurement/measurement';
import type { TransferOptions } from '@/services/backup/byteProgress';
import { readBackup, type VerifiedBackup } from '@/services/backup/readBackup';
import type { RecordCollection } from '@/services/storage/recordCollection';
import { hasNewerVersion } from '@/services/storage/recordFormat';
import { deletionCancelled, libraryLoaded } from '@/store/library/librarySlice';
import { runLibraryTask } from '@/store/library/loadLibrary';
import type { AppThunk } from '@/store/storeTypes';

/** Counts of measurements, except for `projectCount`, the projects that were added or renamed. */
export type RestoreSummary = {
  addedCount: number;
  updatedCount: number;
  keptCount: number;
  projectCount: number;
};

function mergeBackup(backup: VerifiedBackup): AppThunk<Promise<RestoreSummary>> {
  return async (dispatch, getState, { repository }) => {
    const { library } = getState();
    const plan = planRestore(backup, library);
    const unreadableIds = new Set(library.unreadableIds);
    const written: LibraryRecords = { projects: [], measurements: [] };

    // A pending deletion is still in the library, so it would count as kept and then be removed.
    for (const { measurementId } of library.pendingDeletions)
      if (backup.measurements.some(({ id }) => id === measurementId))
        dispatch(deletionCancelled(measurementId));

    /** A corrupt record is replaced from the backup, but one from a later version is preserved. */
    async function writeRecord<Item extends { id: string }>(
      collection: RecordCollection<Item>,
      item: Item,
      writtenItems: Item[],
    ): Promise<void> {
      await backup.yieldIfDue();
      if (unreadableIds.has(item.id) && hasNewerVersion((await collection.readText(item.id)) ?? ''))
        return;
      await collection.write(item);
      unreadableIds.delete(item.id);
      writtenItems.push(item);
    }

    try {
      for (const project of plan.projects)
        await writeRecord(repository.projects, project, written.projects);
      for (const measurement of plan.measurements) {
        for (const path of listFilePaths(measurement)) await backup.restoreFile(path);
        await writeRecord(repository.measurements, measurement, written.measurements);
      }
    } finally {
      dispatch(libraryLoaded({ ...written, unreadableIds: [...unreadableIds] }));
    }
    // A measurement that was kept gets back a file that has gone missing.
    for (const path of Object.values(library.measurements).flatMap(listFilePaths))
      await backup.restoreFile(path);

    const updatedCount = written.measurements.filter(({ id }) => library.measurements[id]).length;
    return {
      addedCount: written.measurements.length - updatedCount,
      updatedCount,
      keptCount: backup.measurements.length - written.measurements.length,
      projectCount: written.projects.length,
    };
  };
}

/** Rejects with a `BackupError`, before any change, when the file at `uri` is not a valid backup. */
export function restoreBackup(
  uri: string,
  options: TransferOptions = {},
): AppThunk<Promise<RestoreSummary>> {
  return runLibraryTask(async (dispatch, _getState, { fileStore }) => {
    const byteCount = (await fileStore.getFileSize(uri)) ?? 0;
    const reader = await fileStore.openReader(uri);
    try {
      return await dispatch(mergeBackup(await readBackup(fileStore, reader, byteCount, options)));
    } finally {
      reader.close();
    }
  });
}
