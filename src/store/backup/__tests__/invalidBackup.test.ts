import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { BackupError } from '@/services/backup/backupFormat';
import { createSampleBackup, restoreBytes } from '@dev/testing/backupFiles';
import { createTestStorage, readLibrarySnapshot } from '@dev/testing/storageHarness';

const MANIFEST_PATH = 'truespan-backup.json';
const DESK_PATH = 'measurements/desk.json';

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createSampleBackup();
});

function changeEntries(change: (entries: Unzipped) => void) {
  const entries = unzipSync(backupBytes);
  change(entries);
  return zipSync(entries);
}

function replaceText(path: string, text: string, replacement: string) {
  return changeEntries((entries) => {
    entries[path] = strToU8(strFromU8(entries[path]).replace(text, replacement));
  });
}

function addEntry(path: string) {
  return changeEntries((entries) => void (entries[path] = strToU8('x')));
}

function replaceRawText(text: string, replacement: string) {
  return strToU8(strFromU8(backupBytes, true).replace(text, replacement), true);
}

/** The problem that restoring `bytes` reports, and the writes that it attempts. */
async function attemptRestore(bytes: Uint8Array, storage = createTestStorage()) {
  const writes: string[] = [];
  storage.storageFaults.interceptor.set((kind, name) => kind === 'write' && writes.push(name));
  const problem = await restoreBytes(storage, bytes).then(
    () => null,
    (error) => (error instanceof BackupError ? error.problem : error),
  );
  return { problem, writes };
}

test.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'notBackup', () => new Uint8Array()],
  ['a text file', 'notBackup', () => strToU8('Name,Value\r\nDesk,1 m\r\n')],
  ['another ZIP file', 'notBackup', () => zipSync({ 'report.txt': strToU8('x') })],
  ['half a backup', 'truncated', () => backupBytes.slice(0, backupBytes.length / 2)],
  [
    'a newer backup',
    'newerVersion',
    () => replaceText(MANIFEST_PATH, '"version":1', '"version":2'),
  ],
  ['a newer record', 'newerVersion', () => replaceText(DESK_PATH, '"version":1', '"version":2')],
  ['an invalid manifest', 'damaged', () => replaceText(MANIFEST_PATH, '{', '')],
  ['a missing entry', 'damaged', () => changeEntries((entries) => delete entries[DESK_PATH])],
  ['a changed digit', 'damaged', () => replaceRawText('"totalMm":1000,', '"totalMm":7000,')],
  ['a negative length', 'damaged', () => replaceText(DESK_PATH, '"totalMm":', '"totalMm":-')],
  ['an empty name', 'damaged', () => replaceText(DESK_PATH, '"Desk"', '" "')],
  ['a record under another id', 'damaged', () => replaceText(DESK_PATH, '"desk"', '"rug"')],
  ['a TV without its sizes', 'damaged', () => replaceText(DESK_PATH, '"tape"', '"tv"')],
  ['a huge record', 'tooLarge', () => replaceText(DESK_PATH, '{', `{${' '.repeat(1e6)}`)],
  ['an entry in the parent directory', 'unsafePath', () => addEntry('../x.jpg')],
  ['an entry with backslashes that escape', 'unsafePath', () => addEntry('a\\..\\..\\x.jpg')],
  ['an entry with an absolute path', 'unsafePath', () => addEntry('/x.jpg')],
  ['a listed path that escapes', 'unsafePath', () => replaceText(MANIFEST_PATH, '["', '["../')],
  ['a screenshot that escapes', 'unsafePath', () => replaceText(DESK_PATH, 'screenshots/', '../')],
])('%s is refused as %s, and nothing is written', async (_description, problem, createBytes) => {
  expect(await attemptRestore(createBytes())).toEqual({ problem, writes: [] });
});

test('a file above the size limit is refused as tooLarge', async () => {
  const storage = createTestStorage();
  jest.spyOn(storage.fileStore, 'getFileSize').mockResolvedValue(4_000_000_001);

  expect(await attemptRestore(backupBytes, storage)).toEqual({ problem: 'tooLarge', writes: [] });
});

test('a backup that is cut off anywhere is refused as truncated', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: backupBytes.length - 1 }), async (byteCount) => {
      const result = await attemptRestore(backupBytes.slice(0, byteCount));

      expect(result).toEqual({ problem: 'truncated', writes: [] });
    }),
  );
});

test('a backup with any one byte changed is refused or restores the same data', async () => {
  const reference = createTestStorage();
  await restoreBytes(reference, backupBytes);
  const outcomes = [
    { problem: null, library: await readLibrarySnapshot(reference) },
    { problem: expect.any(String), library: await readLibrarySnapshot(createTestStorage()) },
  ];
  const indexArbitrary = fc.noBias(fc.nat(backupBytes.length - 1));

  await fc.assert(
    fc.asyncProperty(indexArbitrary, fc.integer({ min: 1, max: 255 }), async (index, mask) => {
      const storage = createTestStorage();
      const bytes = backupBytes.slice();
      bytes[index] ^= mask;

      const { problem } = await attemptRestore(bytes, storage);

      expect(outcomes).toContainEqual({ problem, library: await readLibrarySnapshot(storage) });
    }),
    { numRuns: 200 },
  );
});
