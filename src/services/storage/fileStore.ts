/** Files addressed by URI. Records store relative paths, because the iOS container moves. */

export interface FileReader {
  /** Reads up to `byteCount` bytes at `offset`. */
  read(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): void;
}

/** A write creates missing directories and replaces an existing file. It is not atomic. */
export interface FileStore {
  resolveDocumentUri(relativePath: string): string;
  resolveCacheUri(relativePath: string): string;
  /** A URI that an image component can load for the file at `uri`. */
  resolveImageSource(uri: string): string;
  /** Resolves with null when there is no file at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  /** Names of the entries in a directory; empty when the directory is missing. */
  listNames(directoryUri: string): Promise<string[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  openReader(uri: string): Promise<FileReader>;
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  openWriter(uri: string): Promise<FileWriter>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively, and does nothing when the directory is missing. */
  deleteDirectory(directoryUri: string): Promise<void>;
}
