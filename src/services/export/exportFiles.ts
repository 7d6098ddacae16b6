/** Files for the share sheet. Each has its own cache directory, so equal names never collide. */
import { nanoid } from '@reduxjs/toolkit';
import { createExportFileName } from '@/domain/export/fileName';
import type { SharedFile } from '@/services/exportServices';
import type { FileStore } from '@/services/storage/fileStore';

const MIME_TYPES = {
  csv: 'text/csv',
  dxf: 'image/vnd.dxf',
  glb: 'model/gltf-binary',
  obj: 'model/obj',
  pdf: 'application/pdf',
  png: 'image/png',
  svg: 'image/svg+xml',
  usdz: 'model/vnd.usdz+zip',
  zip: 'application/zip',
};

const EXPORTS_DIRECTORY = 'exports';
// On Android the receiving app can still be reading a file after the share sheet has closed.
const RETENTION_MS = 24 * 60 * 60 * 1000;

export type FileType = keyof typeof MIME_TYPES;

/** The file at `temporaryUri` is deleted once it has been copied. */
export type FileContent = string | Uint8Array | { temporaryUri: string };

/** Never rejects: the next cleanup deletes whatever is left. */
export async function deleteOldExports(
  fileStore: FileStore,
  minAgeMs = RETENTION_MS,
): Promise<void> {
  const directoryUri = fileStore.resolveCacheUri(EXPORTS_DIRECTORY);
  const names = await fileStore.listNames(directoryUri).catch(() => []);
  await Promise.allSettled(
    names
      .filter((name) => Math.abs(Date.now() - Number.parseInt(name, 10)) >= minAgeMs)
      .map((name) =>
        fileStore.deleteDirectory(fileStore.resolveCacheUri(`${EXPORTS_DIRECTORY}/${name}`)),
      ),
  );
}

/** Chooses the location of a new export. */
export function allocateExportFile(
  fileStore: FileStore,
  name: string,
  fileType: FileType,
): SharedFile {
  const directory = `${EXPORTS_DIRECTORY}/${Date.now()}-${nanoid(8)}`;
  return {
    uri: fileStore.resolveCacheUri(`${directory}/${createExportFileName(name, fileType)}`),
    mimeType: MIME_TYPES[fileType],
    title: name,
  };
}

export async function writeExportFile(
  fileStore: FileStore,
  name: string,
  fileType: FileType,
  content: FileContent,
): Promise<SharedFile> {
  await deleteOldExports(fileStore);
  const file = allocateExportFile(fileStore, name, fileType);
  if (typeof content === 'object' && 'temporaryUri' in content) {
    await fileStore.copyFile(content.temporaryUri, file.uri);
    await fileStore.deleteFile(content.temporaryUri).catch(() => undefined);
  } else {
    await fileStore.writeFile(file.uri, content);
  }
  return file;
}
