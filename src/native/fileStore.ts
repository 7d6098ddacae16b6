import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '@/services/storage/fileStore';

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  resolveDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  resolveCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  resolveImageSource: (uri) => uri,
  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  async listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      async read(offset, byteCount) {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      close: () => handle.close(),
    };
  },
  writeFile: async (uri, content) => createEmptyFile(uri).write(content),
  async openWriter(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return { append: async (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },
  async copyFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
  },
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (directoryUri) => deleteIfPresent(new Directory(directoryUri)),
};
