/** Verifies a whole backup file without changing anything, then extracts its files on request. */
import type { LibraryRecords } from '@/domain/backup/planRestore';
import type { FileReader, FileStore } from '@/services/storage/fileStore';
import {
  checkLimit,
  MAX_BACKUP_BYTE_COUNT,
  MAX_RECORD_BYTE_COUNT,
  MAX_TOTAL_RECORD_BYTE_COUNT,
  RECORD_DIRECTORIES,
} from './backupFormat';
import { createByteProgress, type TransferOptions } from './byteProgress';
import { parseMeasurementEntry, parseProjectEntry } from './parseBackupRecords';
import { readBackupIndex, readEntryText } from './readBackupIndex';
import { relocateFiles } from './relocateFiles';
import type { ZipEntry } from './zipDirectory';
import { readZipEntry, verifyZipEntry } from './zipEntryReader';

// The time to extract a byte relative to verifying it, which also computes a checksum.
const EXTRACTION_WEIGHT = 0.25;

export type VerifiedBackup = LibraryRecords & {
  /** Writes the file at `relativePath`, unless the backup lacks it or this phone has all of it. */
  restoreFile(relativePath: string): Promise<void>;
  /** Call after each record. Yields to the event loop, and rejects once the restore is aborted. */
  yieldIfDue(): Promise<void>;
};

function sumByteCounts(entries: ZipEntry[]): number {
  return entries.reduce((total, { byteCount }) => total + byteCount, 0);
}

function isInDirectory({ path }: ZipEntry, directory: string): boolean {
  return path.startsWith(`${directory}/`);
}

/** Rejects with a `BackupError` when the content is at fault. `reader` must outlive the result. */
export async function readBackup(
  fileStore: FileStore,
  reader: FileReader,
  fileByteCount: number,
  options: TransferOptions,
): Promise<VerifiedBackup> {
  const entries = await readBackupIndex(reader, fileByteCount);
  const recordEntries = entries.filter((entry) =>
    Object.values(RECORD_DIRECTORIES).some((directory) => isInDirectory(entry, directory)),
  );
  checkLimit('totalByteCount', sumByteCounts(entries), MAX_BACKUP_BYTE_COUNT);
  checkLimit('totalRecordByteCount', sumByteCounts(recordEntries), MAX_TOTAL_RECORD_BYTE_COUNT);
  const advanceProgress = createByteProgress(
    sumByteCounts(entries) * (1 + EXTRACTION_WEIGHT),
    options,
  );

  const records: LibraryRecords = { projects: [], measurements: [] };
  const fileEntries = new Map<string, ZipEntry>();
  const archivePaths = new Map<string, string>();
  for (const entry of entries) {
    const readText = async (): Promise<string> => {
      await advanceProgress(entry.byteCount);
      return readEntryText(reader, entry, MAX_RECORD_BYTE_COUNT);
    };
    if (isInDirectory(entry, RECORD_DIRECTORIES.projects)) {
      records.projects.push(parseProjectEntry(entry.path, await readText()));
    } else if (isInDirectory(entry, RECORD_DIRECTORIES.measurements)) {
      const measurement = parseMeasurementEntry(entry.path, await readText());
      records.measurements.push(relocateFiles(measurement, archivePaths));
    } else {
      await verifyZipEntry(reader, entry, (chunk) => advanceProgress(chunk.length));
      fileEntries.set(entry.path, entry);
    }
  }

  async function restoreFile(relativePath: string): Promise<void> {
    const entry = fileEntries.get(archivePaths.get(relativePath) ?? '');
    if (!entry) return;
    const uri = fileStore.resolveDocumentUri(relativePath);
    // A measurement's files never change, so a shorter one is what an interruption left behind.
    if (((await fileStore.getFileSize(uri)) ?? 0) >= entry.byteCount)
      return advanceProgress(entry.byteCount * EXTRACTION_WEIGHT);

    const writer = await fileStore.openWriter(uri);
    try {
      await readZipEntry(reader, entry, async (chunk) => {
        await writer.append(chunk);
        await advanceProgress(chunk.length * EXTRACTION_WEIGHT);
      });
    } finally {
      writer.close();
    }
  }

  return { ...records, restoreFile, yieldIfDue: () => advanceProgress(0) };
}
