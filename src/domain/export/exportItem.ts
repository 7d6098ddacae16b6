/** A measurement with the text that its image, CSV and PDF share. */
import { TOOL_CATALOGUE } from '@/config/tools';
import {
  describeMeasurement,
  getMeasurementToolId,
} from '@/domain/measurement/describeMeasurement';
import type { ValueSummary } from '@/domain/measurement/description';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import { formatExportDate } from './exportDate';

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

/** "Tape · 10 Jan 2027" */
export function formatItemCaption({ toolTitle, measurement }: ExportItem): string {
  return `${toolTitle} · ${formatExportDate(measurement.createdAt)}`;
}
