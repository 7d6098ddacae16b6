import type { Measurement } from '@/domain/measurement/measurement';
import { getStoredFilePath, type FileDirectory } from '@/services/storage/repository';

/**
 * Names the files of `measurement` by its own identifier, whatever the backup calls them, so that
 * it can neither replace nor later delete another's file. Adds each new path to `archivePaths`,
 * which maps it to the path in the backup.
 */
export function relocateFiles(
  measurement: Measurement,
  archivePaths: Map<string, string>,
): Measurement {
  const { id, screenshotPath, scan } = measurement;

  function relocateFile(archivePath: string, directory: FileDirectory): string {
    const storedPath = getStoredFilePath(archivePath, directory, id);
    archivePaths.set(storedPath, archivePath);
    return storedPath;
  }

  return {
    ...measurement,
    screenshotPath: screenshotPath && relocateFile(screenshotPath, 'screenshots'),
    scan: scan && { ...scan, modelPath: relocateFile(scan.modelPath, 'models') },
  };
}
