/** Validates the records of a backup against every rule that the app applies to its own. */
import * as v from 'valibot';
import { describeMeasurement } from '@/domain/measurement/describeMeasurement';
import { measurementSchema, type Measurement } from '@/domain/measurement/measurement';
import { projectSchema, type Project } from '@/domain/measurement/project';
import {
  validateMeasurementName,
  validateNote,
  validateProjectName,
} from '@/domain/measurement/textRules';
import { quantitySchema } from '@/domain/units/quantity';
import { hasNewerVersion, parseRecord } from '@/services/storage/recordFormat';
import { BackupError, checkPathsStayInside } from './backupFormat';

/** Accepts any values around the two file paths, so that an unsafe path is reported as such. */
const filePathsSchema = v.object({
  screenshotPath: v.nullish(v.string()),
  scan: v.nullish(v.object({ modelPath: v.string() })),
});

function getFileId(path: string): string {
  return path.slice(path.indexOf('/') + 1, path.lastIndexOf('.'));
}

function parseEntry<Item extends { id: string }>(
  schema: v.GenericSchema<unknown, Item>,
  path: string,
  text: string,
  isValid: (item: Item) => boolean,
): Item {
  const item = parseRecord(schema, text);
  // The library indexes records in plain objects, where an id such as "__proto__" is not a key.
  if (item?.id === getFileId(path) && !(item.id in {}) && isValid(item)) return item;
  const problem = hasNewerVersion(text) ? 'newerVersion' : 'damaged';
  throw new BackupError(problem, `Entry ${path} is not a valid record`);
}

/** The schema does not say how many values each type has, and a missing one cannot be shown. */
function hasCompleteValues(measurement: Measurement): boolean {
  try {
    const { headline, rows } = describeMeasurement(measurement);
    return [headline, ...rows].every(({ quantity }) => v.is(quantitySchema, quantity));
  } catch {
    return false;
  }
}

export function parseMeasurementEntry(path: string, text: string): Measurement {
  const filePaths = parseRecord(filePathsSchema, text);
  checkPathsStayInside([filePaths?.screenshotPath ?? '', filePaths?.scan?.modelPath ?? '']);
  return parseEntry(
    measurementSchema,
    path,
    text,
    (measurement) =>
      !validateMeasurementName(measurement.name) &&
      !validateNote(measurement.note) &&
      hasCompleteValues(measurement),
  );
}

export function parseProjectEntry(path: string, text: string): Project {
  return parseEntry(projectSchema, path, text, ({ name }) => !validateProjectName(name, []));
}
