/** Field schemas shared by the stored records. */
import * as v from 'valibot';

// JSON writes NaN and Infinity as null, so they are rejected before a write.
export const finiteNumberSchema = v.pipe(v.number(), v.finite());
export const magnitudeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const MAX_DATE_MS = 8.64e15;
export const timestampSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_DATE_MS));

// Identifiers become storage keys and file names, so they cannot contain a path separator.
export const identifierSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,80}$/));

/** One directory and one file name, relative to the document directory. */
export const relativePathSchema = v.pipe(v.string(), v.regex(/^[a-z]+\/[\w-]+\.[a-z]+$/));
