/** An unsaved measurement. Its `id` becomes the record's, which makes a retried save idempotent. */
import * as v from 'valibot';
import { screenOverlaySchema } from '@/domain/overlay/screenOverlay';
import { identifierSchema, relativePathSchema } from '@/domain/schemas';
import {
  listFilePaths,
  measurementDetailsSchema,
  measurementValuesSchema,
  type MeasurementValues,
} from './measurement';

export const draftSchema = v.object({
  id: identifierSchema,
  values: measurementValuesSchema,
  details: measurementDetailsSchema,
  screenshotPath: v.nullable(relativePathSchema),
  overlay: v.nullable(screenOverlaySchema),
});

export type MeasurementDraft = v.InferOutput<typeof draftSchema>;

export function createDraft(id: string, values: MeasurementValues): MeasurementDraft {
  return {
    id,
    values,
    details: { name: '', projectId: null, note: '' },
    screenshotPath: null,
    overlay: null,
  };
}

export function listDraftFilePaths({ screenshotPath, values }: MeasurementDraft): string[] {
  return listFilePaths({ screenshotPath, scan: values.scan });
}
