/** Finds the manifest of a backup, and the entries that it lists. */
import * as v from 'valibot';
import type { FileReader } from '@/services/storage/fileStore';
import {
  BACKUP_VERSION,
  BackupError,
  checkLimit,
  checkPathsStayInside,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_BACKUP_BYTE_COUNT,
  MAX_INDEX_BYTE_COUNT,
} from './backupFormat';
import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { verifyZipEntry } from './zipEntryReader';

export async function readEntryText(
  reader: FileReader,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<string> {
  checkLimit(`${entry.path} byteCount`, entry.byteCount, maxByteCount);
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await verifyZipEntry(reader, entry, async (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return new TextDecoder().decode(bytes);
}

function parseManifestPaths(text: string): string[] {
  const header = v.safeParse(v.pipe(v.string(), v.parseJson(), manifestHeaderSchema), text);
  if (header.success && header.output.version > BACKUP_VERSION)
    throw new BackupError('newerVersion', `Backup version ${header.output.version} is unknown`);
  const manifest = v.safeParse(v.pipe(v.string(), v.parseJson(), manifestSchema), text);
  if (!manifest.success) throw new BackupError('damaged', 'The manifest is invalid');
  checkPathsStayInside(manifest.output.paths);
  return manifest.output.paths;
}

/**
 * Returns the listed entries, with paths relative to the manifest. Zipping an unpacked backup again
 * puts it in a directory and adds files such as .DS_Store, which are ignored.
 */
export async function readBackupIndex(
  reader: FileReader,
  fileByteCount: number,
): Promise<ZipEntry[]> {
  checkLimit('fileByteCount', fileByteCount, MAX_BACKUP_BYTE_COUNT);
  const entries = await readZipDirectory(reader, fileByteCount);
  const manifestEntries = entries.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestEntries.length !== 1)
    throw new BackupError('notBackup', `Expected 1 manifest, found ${manifestEntries.length}`);
  checkPathsStayInside(entries.map(({ path }) => path));

  const [manifestEntry] = manifestEntries;
  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const text = await readEntryText(reader, manifestEntry, MAX_INDEX_BYTE_COUNT);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  return [...new Set(parseManifestPaths(text))].map((path) => {
    const entry = entriesByPath.get(rootPath + path);
    if (!entry) throw new BackupError('damaged', `Entry ${path} is listed but missing`);
    return { ...entry, path };
  });
}
