/** Reads one entry of a ZIP file in chunks. */
import { Inflate } from 'fflate';
import type { FileReader } from '@/services/storage/fileStore';
import { BackupError } from './backupFormat';
import { updateCrc32 } from './crc32';
import { LOCAL_HEADER, readView, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const STORED_CHUNK_BYTE_COUNT = 256 * 1024;
// Deflate expands up to a thousandfold, so small chunks bound the memory that one can take.
const DEFLATED_CHUNK_BYTE_COUNT = 16 * 1024;

type HandleChunk = (bytes: Uint8Array) => Promise<void>;

function createDamageError({ path }: ZipEntry, reason: string): BackupError {
  return new BackupError('damaged', `Entry ${path} ${reason}`);
}

async function findDataOffset(reader: FileReader, entry: ZipEntry): Promise<number> {
  const header = await readView(reader, entry.headerOffset, LOCAL_HEADER.byteCount);
  const isValid =
    header.byteLength === LOCAL_HEADER.byteCount &&
    header.getUint32(0, true) === LOCAL_HEADER.signature;
  if (!isValid) throw createDamageError(entry, 'has no local header');
  const variableByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.byteCount + variableByteCount;
}

/** The app stores entries uncompressed, but a backup that was unpacked and zipped again is deflated. */
function createInflater(entry: ZipEntry): (bytes: Uint8Array, isLast: boolean) => Uint8Array[] {
  const chunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => chunks.push(chunk));
  return (bytes, isLast) => {
    try {
      inflate.push(bytes, isLast);
    } catch {
      throw createDamageError(entry, 'is not valid deflate data');
    }
    return chunks.splice(0);
  };
}

/** Checks the size of the content, but not its checksum. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  handleChunk: HandleChunk,
): Promise<void> {
  const inflateChunk = entry.compressionMethod === STORED_METHOD ? null : createInflater(entry);
  const chunkByteCount = inflateChunk ? DEFLATED_CHUNK_BYTE_COUNT : STORED_CHUNK_BYTE_COUNT;
  const startOffset = await findDataOffset(reader, entry);
  const endOffset = startOffset + entry.compressedByteCount;
  let byteCount = 0;
  for (let offset = startOffset; offset < endOffset; offset += chunkByteCount) {
    const bytes = await reader.read(offset, Math.min(chunkByteCount, endOffset - offset));
    for (const chunk of inflateChunk?.(bytes, offset + chunkByteCount >= endOffset) ?? [bytes]) {
      byteCount += chunk.length;
      if (byteCount > entry.byteCount) throw createDamageError(entry, 'exceeds its declared size');
      await handleChunk(chunk);
    }
  }
  if (byteCount < entry.byteCount) throw createDamageError(entry, 'is below its declared size');
}

/** Like `readZipEntry`, and rejects after the last chunk when the CRC-32 does not match. */
export async function verifyZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  handleChunk: HandleChunk,
): Promise<void> {
  let checksum = 0;
  await readZipEntry(reader, entry, (chunk) => {
    checksum = updateCrc32(checksum, chunk);
    return handleChunk(chunk);
  });
  if (checksum !== entry.checksum) throw createDamageError(entry, 'does not match its checksum');
}
