import { formatIsoDate } from '@/domain/export/exportDate';
import type { TransferOptions } from '@/services/backup/byteProgress';
import { writeBackup } from '@/services/backup/writeBackup';
import { allocateExportFile, deleteOldExports } from '@/services/export/exportFiles';
import type { SharedFile } from '@/services/exportServices';
import { selectMeasurements, selectProjects } from '@/store/library/librarySelectors';
import { runLibraryTask } from '@/store/library/loadLibrary';
import type { AppThunk } from '@/store/storeTypes';

export type CreatedBackup = {
  file: SharedFile;
  byteCount: number;
  measurementCount: number;
  projectCount: number;
  /** Stored records that this version cannot read, and that the backup therefore lacks. */
  unreadableCount: number;
};

/** Resolves with null when there is nothing to back up. The write queue keeps the library unchanged. */
export function createBackup(
  options: TransferOptions = {},
): AppThunk<Promise<CreatedBackup | null>> {
  return runLibraryTask(async (_dispatch, getState, { fileStore }) => {
    const measurements = selectMeasurements(getState());
    const projects = selectProjects(getState());
    if (measurements.length === 0 && projects.length === 0) return null;

    // An earlier backup can be as large as this one, so it does not wait for its retention period.
    await deleteOldExports(fileStore, 0);
    const name = `Truespan backup ${formatIsoDate(Date.now())}`;
    const file = allocateExportFile(fileStore, name, 'zip');
    try {
      await writeBackup(fileStore, file.uri, { projects, measurements }, options);
    } catch (error) {
      await fileStore.deleteFile(file.uri).catch(() => undefined);
      throw error;
    }
    return {
      file,
      byteCount: (await fileStore.getFileSize(file.uri)) ?? 0,
      measurementCount: measurements.length,
      projectCount: projects.length,
      unreadableCount: getState().library.unreadableIds.length,
    };
  });
}
