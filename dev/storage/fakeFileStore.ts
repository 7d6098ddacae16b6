/** A `FileStore` in memory. */
import { strFromU8, strToU8 } from 'fflate';
import type { FileStore } from '@/services/storage/fileStore';
import { createControl, type Control } from '@dev/control';
import type { StorageFaults } from './storageFaults';

export type FakeFileStore = FileStore & {
  /** Contents by path, such as "documents/screenshots/1.jpg". */
  files: Map<string, Uint8Array>;
  /** The start of every URI. Changing it moves the container, as an iOS update does. */
  containerUri: Control<string>;
};

function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileStore(
  faults: StorageFaults,
  files = new Map<string, Uint8Array>(),
): FakeFileStore {
  const containerUri = createControl('file:///container/');

  function toPath(uri: string): string {
    return uri.startsWith(containerUri.get()) ? uri.slice(containerUri.get().length) : uri;
  }

  function getBytes(uri: string, operationName: string): Uint8Array {
    faults.checkOperation('read', `${operationName} ${uri}`);
    const bytes = files.get(toPath(uri));
    if (!bytes) throw new Error(`No file at uri ${uri}`);
    return bytes;
  }

  function setBytes(uri: string, bytes: Uint8Array, operationName: string): void {
    faults.checkOperation('write', `${operationName} ${uri}`);
    files.set(toPath(uri), bytes);
  }

  function listPaths(directoryUri: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${toPath(directoryUri)}/`));
  }

  return {
    files,
    containerUri,
    resolveDocumentUri: (relativePath) => `${containerUri.get()}documents/${relativePath}`,
    resolveCacheUri: (relativePath) => `${containerUri.get()}cache/${relativePath}`,
    resolveImageSource(uri) {
      const mimeType = uri.endsWith('.png') ? 'image/png' : 'image/jpeg';
      return `data:${mimeType};base64,${encodeBase64(files.get(toPath(uri)) ?? new Uint8Array())}`;
    },
    async getFileSize(uri) {
      faults.checkOperation('read', `getFileSize ${uri}`);
      return files.get(toPath(uri))?.length ?? null;
    },
    async listNames(directoryUri) {
      faults.checkOperation('read', `listNames ${directoryUri}`);
      const names = listPaths(directoryUri).map(
        (path) => path.slice(toPath(directoryUri).length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    readBytes: async (uri) => getBytes(uri, 'readBytes'),
    readBase64: async (uri) => encodeBase64(getBytes(uri, 'readBase64')),
    async openReader(uri) {
      getBytes(uri, 'openReader');
      return {
        read: async (offset, byteCount) => getBytes(uri, 'read').slice(offset, offset + byteCount),
        close: () => undefined,
      };
    },
    writeFile: async (uri, content) =>
      setBytes(uri, typeof content === 'string' ? strToU8(content) : content, 'writeFile'),
    async openWriter(uri) {
      const chunks: Uint8Array[] = [];
      setBytes(uri, new Uint8Array(), 'openWriter');
      return {
        async append(bytes) {
          faults.checkOperation('write', `append ${uri}`);
          chunks.push(bytes.slice());
        },
        close: () => void files.set(toPath(uri), concatenateChunks(chunks)),
      };
    },
    copyFile: async (sourceUri, destinationUri) =>
      setBytes(destinationUri, getBytes(sourceUri, 'copyFile'), 'copyFile'),
    async deleteFile(uri) {
      faults.checkOperation('write', `deleteFile ${uri}`);
      files.delete(toPath(uri));
    },
    async deleteDirectory(directoryUri) {
      faults.checkOperation('write', `deleteDirectory ${directoryUri}`);
      listPaths(directoryUri).forEach((path) => files.delete(path));
    },
  };
}
