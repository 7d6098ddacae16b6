/** A measurement with the text that its image, CSV and PDF share. */
import { TOOL_CATALOGUE } from '@/config/tools';
import { formatFullDate } from '@/domain/library/formatDate';
import {
  describeMeasurement,
  getMeasurementToolId,
} from '@/domain/measurement/describeMeasurement';
import type { ValueSummary } from '@/domain/measurement/description';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';

export type ExportItem = ValueSummary & {
  measurement: Measurement;
  toolTitle: string;
  projectName: string | null;
};

export function createExportItem(
  measurement: Measurement,
  projectsById: Partial<Record<string, Project>>,
): ExportItem {
  return {
    ...describeMeasurement(measurement),
    measurement,
    toolTitle: TOOL_CATALOGUE[getMeasurementToolId(measurement)].title,
    projectName: projectsById[measurement.projectId ?? '']?.name ?? null,
  };
}

/** "Tape · Jan 10, 2027", with the date in the regional format. */
export function formatItemCaption({ toolTitle, measurement }: ExportItem): string {
  return `${toolTitle} · ${formatFullDate(measurement.createdAt)}`;
}
