/** Writes an uncompressed ZIP file one chunk at a time. Screenshots are compressed already. */
import { Zip, type ZipInputFile } from 'fflate';
import type { FileWriter } from '@/services/storage/fileStore';
import { updateCrc32 } from './crc32';

type AppendChunk = (bytes: Uint8Array, isLast: boolean) => Promise<void>;

export type ZipWriter = {
  /** The last chunk of an entry must be appended before the next entry is added. */
  addEntry(path: string): AppendChunk;
  finish(): Promise<void>;
};

export function createZipWriter(fileWriter: FileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await fileWriter.append(chunk);
  }

  return {
    addEntry(path) {
      const entry: ZipInputFile = { filename: path, compression: 0, size: 0, crc: 0 };
      zip.add(entry);
      return (bytes, isLast) => {
        entry.size += bytes.length;
        entry.crc = updateCrc32(entry.crc, bytes);
        entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, isLast);
        return flushChunks();
      };
    },
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
