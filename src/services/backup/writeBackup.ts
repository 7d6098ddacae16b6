/** Writes projects, measurements and their files to one ZIP file, a chunk at a time. */
import { strToU8 } from 'fflate';
import type { LibraryRecords } from '@/domain/backup/planRestore';
import {
  listFilePaths,
  measurementSchema,
  type Measurement,
} from '@/domain/measurement/measurement';
import { projectSchema } from '@/domain/measurement/project';
import type { FileStore } from '@/services/storage/fileStore';
import { serializeRecord } from '@/services/storage/recordFormat';
import {
  BACKUP_VERSION,
  checkLimit,
  MANIFEST_PATH,
  MAX_BACKUP_BYTE_COUNT,
  MAX_ENTRY_COUNT,
  MAX_RECORD_BYTE_COUNT,
  MAX_TOTAL_RECORD_BYTE_COUNT,
  RECORD_DIRECTORIES,
  type Manifest,
} from './backupFormat';
import { createByteProgress, type AdvanceProgress, type TransferOptions } from './byteProgress';
import { createZipWriter, type ZipWriter } from './zipWriter';

const CHUNK_BYTE_COUNT = 256 * 1024;
// An upper bound on the ZIP headers and the manifest line of one entry.
const ENTRY_OVERHEAD_BYTE_COUNT = 512;

type SourceFile = { path: string; byteCount: number };
type SourceRecord = { path: string; serialize: () => string };

/** A file that is already missing is left out. Its measurement shows a placeholder either way. */
async function listFiles(fileStore: FileStore, measurements: Measurement[]): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  for (const path of measurements.flatMap(listFilePaths)) {
    const byteCount = await fileStore.getFileSize(fileStore.resolveDocumentUri(path));
    if (byteCount) files.push({ path, byteCount });
  }
  return files;
}

function listRecords({ projects, measurements }: LibraryRecords): SourceRecord[] {
  return [
    ...projects.map((project) => ({
      path: `${RECORD_DIRECTORIES.projects}/${project.id}.json`,
      serialize: () => serializeRecord(projectSchema, project),
    })),
    ...measurements.map((measurement) => ({
      path: `${RECORD_DIRECTORIES.measurements}/${measurement.id}.json`,
      serialize: () => serializeRecord(measurementSchema, measurement),
    })),
  ];
}

async function addFile(
  zip: ZipWriter,
  fileStore: FileStore,
  { path, byteCount }: SourceFile,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const appendChunk = zip.addEntry(path);
  const reader = await fileStore.openReader(fileStore.resolveDocumentUri(path));
  try {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      const bytes = await reader.read(offset, Math.min(CHUNK_BYTE_COUNT, byteCount - offset));
      await appendChunk(bytes, offset + CHUNK_BYTE_COUNT >= byteCount);
      await advanceProgress(bytes.length);
    }
  } finally {
    reader.close();
  }
}

/** Applies the limits of `readBackup`, so that it never writes a file that cannot be restored. */
export async function writeBackup(
  fileStore: FileStore,
  uri: string,
  library: LibraryRecords,
  options: TransferOptions = {},
): Promise<void> {
  const records = listRecords(library);
  const files = await listFiles(fileStore, library.measurements);
  const paths = [...records, ...files].map(({ path }) => path);
  const estimatedByteCount = files.reduce(
    (total, { byteCount }) => total + byteCount,
    paths.length * ENTRY_OVERHEAD_BYTE_COUNT,
  );
  checkLimit('entryCount', paths.length + 1, MAX_ENTRY_COUNT);
  checkLimit('byteCount', estimatedByteCount, MAX_BACKUP_BYTE_COUNT - MAX_TOTAL_RECORD_BYTE_COUNT);
  const advanceProgress = createByteProgress(estimatedByteCount, options);

  const manifest: Manifest = {
    format: 'truespan-backup',
    version: BACKUP_VERSION,
    createdAt: Date.now(),
    paths,
  };
  const fileWriter = await fileStore.openWriter(uri);
  try {
    const zip = createZipWriter(fileWriter);
    await zip.addEntry(MANIFEST_PATH)(strToU8(JSON.stringify(manifest)), true);
    let totalRecordByteCount = 0;
    for (const { path, serialize } of records) {
      const bytes = strToU8(serialize());
      totalRecordByteCount += bytes.length;
      checkLimit(`${path} byteCount`, bytes.length, MAX_RECORD_BYTE_COUNT);
      checkLimit('totalRecordByteCount', totalRecordByteCount, MAX_TOTAL_RECORD_BYTE_COUNT);
      await zip.addEntry(path)(bytes, true);
      await advanceProgress(ENTRY_OVERHEAD_BYTE_COUNT);
    }
    for (const file of files) await addFile(zip, fileStore, file, advanceProgress);
    await zip.finish();
  } finally {
    fileWriter.close();
  }
}
