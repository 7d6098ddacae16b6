/** Runs expo-file-system's own JavaScript on the in-memory native module that it ships for Jest. */
import { fileStore } from '../fileStore';

const DIRECTORY_URI = fileStore.resolveDocumentUri('tests');
const FILE_URI = fileStore.resolveDocumentUri('tests/nested/file.bin');

async function readByteList(uri) {
  return [...(await fileStore.readBytes(uri))];
}

afterEach(() => fileStore.deleteDirectory(DIRECTORY_URI));

test('percent-encodes a file name in its URI', () => {
  expect(fileStore.resolveCacheUri('exports/Küche 1.pdf')).toMatch(
    /\/cache\/exports\/K%C3%BCche%201\.pdf$/,
  );
});

test('creates missing directories when it writes', async () => {
  await fileStore.writeFile(FILE_URI, 'abc');

  expect(await fileStore.readBase64(FILE_URI)).toBe('YWJj');
});

test('replaces an existing file when it writes', async () => {
  await fileStore.writeFile(FILE_URI, Uint8Array.of(1, 2, 3));

  await fileStore.writeFile(FILE_URI, Uint8Array.of(9));

  expect(await fileStore.getFileSize(FILE_URI)).toBe(1);
});

test('reports the size of a missing file as null', async () => {
  expect(await fileStore.getFileSize(FILE_URI)).toBeNull();
});

test('rejects a read of a missing file', async () => {
  await expect(fileStore.readBytes(FILE_URI)).rejects.toThrow();
});

test('lists the names in a directory', async () => {
  await fileStore.writeFile(FILE_URI, '');

  expect(await fileStore.listNames(`${DIRECTORY_URI}/nested`)).toEqual(['file.bin']);
});

test('lists no names in a missing directory', async () => {
  expect(await fileStore.listNames(DIRECTORY_URI)).toEqual([]);
});

test('reads a range at an offset, and stops at the end of the file', async () => {
  await fileStore.writeFile(FILE_URI, Uint8Array.of(1, 2, 3, 4));
  const reader = await fileStore.openReader(FILE_URI);

  const bytes = await reader.read(2, 10);
  reader.close();

  expect([...bytes]).toEqual([3, 4]);
});

test('streams chunks over a longer existing file', async () => {
  await fileStore.writeFile(FILE_URI, Uint8Array.of(7, 7, 7, 7, 7));
  const writer = await fileStore.openWriter(FILE_URI);

  await writer.append(Uint8Array.of(1, 2));
  await writer.append(Uint8Array.of(3));
  writer.close();

  expect(await readByteList(FILE_URI)).toEqual([1, 2, 3]);
});

test('copies into a missing directory', async () => {
  await fileStore.writeFile(FILE_URI, Uint8Array.of(5));

  await fileStore.copyFile(FILE_URI, `${DIRECTORY_URI}/other/copy.bin`);

  expect(await readByteList(`${DIRECTORY_URI}/other/copy.bin`)).toEqual([5]);
});

test('copies over an existing file', async () => {
  await fileStore.writeFile(FILE_URI, Uint8Array.of(5));
  await fileStore.writeFile(`${DIRECTORY_URI}/copy.bin`, Uint8Array.of(6));

  await fileStore.copyFile(FILE_URI, `${DIRECTORY_URI}/copy.bin`);

  expect(await readByteList(`${DIRECTORY_URI}/copy.bin`)).toEqual([5]);
});

test('deletes a file, and does nothing the second time', async () => {
  await fileStore.writeFile(FILE_URI, 'abc');

  await fileStore.deleteFile(FILE_URI);
  await fileStore.deleteFile(FILE_URI);

  expect(await fileStore.getFileSize(FILE_URI)).toBeNull();
});
