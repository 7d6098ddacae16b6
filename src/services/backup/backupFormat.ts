/** The layout and limits of a backup file. See docs/data-formats.md. */
import * as v from 'valibot';
import { timestampSchema } from '@/domain/schemas';

export const MANIFEST_PATH = 'truespan-backup.json';
export const BACKUP_VERSION = 1;
export const RECORD_DIRECTORIES = { projects: 'projects', measurements: 'measurements' } as const;

// Both stay inside the limits of a ZIP file without the ZIP64 extension.
export const MAX_BACKUP_BYTE_COUNT = 4_000_000_000;
export const MAX_ENTRY_COUNT = 60_000;
// Android cannot read a stored value above 2 MB, and the whole database holds 64 MB.
export const MAX_RECORD_BYTE_COUNT = 1_000_000;
export const MAX_TOTAL_RECORD_BYTE_COUNT = 60_000_000;
/** Applies to the manifest and to the ZIP central directory, which are each read whole. */
export const MAX_INDEX_BYTE_COUNT = 16_000_000;

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = v.object({
  format: v.literal('truespan-backup'),
  version: v.number(),
});

export const manifestSchema = v.object({
  ...manifestHeaderSchema.entries,
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  /** Every other entry of the archive. */
  paths: v.array(v.string()),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export type BackupProblem =
  'notBackup' | 'truncated' | 'damaged' | 'newerVersion' | 'tooLarge' | 'unsafePath';

/** A backup that cannot be written or read because of its content, as opposed to an I/O failure. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    message: string,
  ) {
    super(message);
  }
}

export function checkLimit(quantityName: string, value: number, limit: number): void {
  if (value > limit)
    throw new BackupError('tooLarge', `${quantityName} ${value} exceeds the limit ${limit}`);
}

const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export function checkPathsStayInside(paths: string[]): void {
  const escapingPath = paths.find((path) => ESCAPING_PATH.test(path));
  if (escapingPath !== undefined)
    throw new BackupError('unsafePath', `Path ${escapingPath} is outside the archive`);
}
