/** Field schemas shared by the stored records. */
import * as v from 'valibot';

// JSON writes NaN and Infinity as null, so they are rejected before a write.
// Each is one step rather than a pipe, because these checks dominate the load of a large library.
export const finiteNumberSchema = v.custom<number>(Number.isFinite, 'Expected a finite number');
export const magnitudeSchema = v.custom<number>(
  (value) => typeof value === 'number' && value >= 0 && value < Infinity,
  'Expected a finite number of 0 or more',
);
export const countSchema = v.custom<number>(
  (value) => typeof value === 'number' && value >= 0 && Number.isInteger(value),
  'Expected an integer of 0 or more',
);

const MAX_DATE_MS = 8.64e15;
export const timestampSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_DATE_MS));

// Identifiers become storage keys and file names, so they cannot contain a path separator.
export const identifierSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,80}$/));

/** One directory and one file name, relative to the document directory. */
export const relativePathSchema = v.pipe(v.string(), v.regex(/^[a-z]+\/[\w-]+\.[a-z]+$/));
