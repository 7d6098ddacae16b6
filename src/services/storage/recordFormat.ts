/** The versioned JSON envelope around every stored value. */
import * as v from 'valibot';

const RECORD_VERSION = 1;

const envelopeSchema = v.object({ version: v.literal(RECORD_VERSION), data: v.unknown() });
const newerEnvelopeSchema = v.object({ version: v.pipe(v.number(), v.gtValue(RECORD_VERSION)) });

/** Throws when `data` does not satisfy `schema`, so nothing unreadable is ever written. */
export function serializeRecord<Data>(schema: v.GenericSchema<unknown, Data>, data: Data): string {
  return JSON.stringify({ version: RECORD_VERSION, data: v.parse(schema, data) });
}

/** Returns null when `text` is corrupt, invalid or from a newer version. */
export function parseRecord<Data>(
  schema: v.GenericSchema<unknown, Data>,
  text: string,
): Data | null {
  try {
    return v.parse(schema, v.parse(envelopeSchema, JSON.parse(text)).data);
  } catch {
    return null;
  }
}

/** Whether a later version of the app wrote `text`, as opposed to it being corrupt. */
export function hasNewerVersion(text: string): boolean {
  return v.safeParse(v.pipe(v.string(), v.parseJson(), newerEnvelopeSchema), text).success;
}
