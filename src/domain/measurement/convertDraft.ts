import type { MeasurementDraft } from './draft';
import { assignChildIds, type Measurement } from './measurement';
import { normalizeText } from './textRules';

/** The record that `draft` becomes at `nowMs`. It refers to the same files as `draft`. */
export function convertDraftToMeasurement(draft: MeasurementDraft, nowMs: number): Measurement {
  const { id, values, details, screenshotPath, overlay } = draft;
  return {
    ...assignChildIds(values, id),
    id,
    name: normalizeText(details.name),
    note: normalizeText(details.note),
    projectId: details.projectId,
    screenshotPath,
    overlay: screenshotPath === null ? null : overlay,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}
