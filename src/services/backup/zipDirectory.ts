/**
 * Reads the central directory of a ZIP file (APPNOTE 4.3.12 and 4.3.16). fflate's readers do not
 * fit: one needs the whole file in memory, and the other finds the end of an entry by searching
 * for a signature, which a screenshot can contain by chance.
 */
import { strFromU8 } from 'fflate';
import type { FileReader } from '@/services/storage/fileStore';
import { BackupError, checkLimit, MAX_ENTRY_COUNT, MAX_INDEX_BYTE_COUNT } from './backupFormat';

export const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTE_COUNT = 0xffff;

export type ZipEntry = {
  path: string;
  compressionMethod: number;
  checksum: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
};

export async function readView(
  reader: FileReader,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  const bytes = await reader.read(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function findEndRecord(reader: FileReader, fileByteCount: number): Promise<DataView | null> {
  const tailOffset = Math.max(0, fileByteCount - END_RECORD.byteCount - MAX_COMMENT_BYTE_COUNT);
  const tail = await readView(reader, tailOffset, fileByteCount - tailOffset);
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const record = new DataView(tail.buffer, tail.byteOffset + offset, END_RECORD.byteCount);
    const directoryEnd = record.getUint32(16, true) + record.getUint32(12, true);
    if (directoryEnd <= tailOffset + offset) return record;
  }
  return null;
}

function parseEntries(directory: DataView, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  const getUint16 = (fieldOffset: number): number =>
    directory.getUint16(offset + fieldOffset, true);
  const getUint32 = (fieldOffset: number): number =>
    directory.getUint32(offset + fieldOffset, true);

  while (entries.length < entryCount) {
    const pathOffset = offset + CENTRAL_HEADER.byteCount;
    const isValid =
      pathOffset <= directory.byteLength &&
      getUint32(0) === CENTRAL_HEADER.signature &&
      pathOffset + getUint16(28) <= directory.byteLength;
    if (!isValid) throw new BackupError('damaged', `No central header at offset ${offset}`);

    const path = new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, getUint16(28));
    entries.push({
      // Some Windows tools write backslashes.
      path: strFromU8(path).replaceAll('\\', '/'),
      compressionMethod: getUint16(10),
      checksum: getUint32(16),
      compressedByteCount: getUint32(20),
      byteCount: getUint32(24),
      headerOffset: getUint32(42),
    });
    offset = pathOffset + getUint16(28) + getUint16(30) + getUint16(32);
  }
  return entries;
}

export async function readZipDirectory(
  reader: FileReader,
  fileByteCount: number,
): Promise<ZipEntry[]> {
  const start = await readView(reader, 0, Math.min(4, fileByteCount));
  if (start.byteLength < 4 || start.getUint32(0, true) !== LOCAL_HEADER.signature)
    throw new BackupError('notBackup', 'The file does not start with a ZIP signature');
  const endRecord = await findEndRecord(reader, fileByteCount);
  if (!endRecord) throw new BackupError('truncated', 'The file has no end of central directory');

  const entryCount = endRecord.getUint16(10, true);
  const directoryByteCount = endRecord.getUint32(12, true);
  checkLimit('entryCount', entryCount, MAX_ENTRY_COUNT);
  checkLimit('directoryByteCount', directoryByteCount, MAX_INDEX_BYTE_COUNT);
  const directory = await readView(reader, endRecord.getUint32(16, true), directoryByteCount);
  const entries = parseEntries(directory, entryCount);
  for (const { path, headerOffset, compressedByteCount } of entries) {
    if (headerOffset + compressedByteCount > fileByteCount)
      throw new BackupError('damaged', `Entry ${path} extends past fileByteCount ${fileByteCount}`);
  }
  return entries;
}
