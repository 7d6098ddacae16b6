import { useState, type ReactElement } from 'react';
import { TOOL_CATALOGUE } from '@/config/tools';
import { convertDraftToMeasurement } from '@/domain/measurement/convertDraft';
import { getMeasurementToolId } from '@/domain/measurement/describeMeasurement';
import type { MeasurementDraft } from '@/domain/measurement/draft';
import { MeasurementExportSheet } from './MeasurementExportSheet';

type Props = { draft: MeasurementDraft; onClose: () => void };

/** Exports unsaved work, under its tool's title until the user has typed a name. */
export function DraftExportSheet({ draft, onClose }: Props): ReactElement {
  const [openedAtMs] = useState(Date.now);
  const measurement = convertDraftToMeasurement(draft, openedAtMs);
  const name = measurement.name || TOOL_CATALOGUE[getMeasurementToolId(measurement)].title;
  return (
    <MeasurementExportSheet
      measurement={{ ...measurement, name }}
      mode="export"
      onClose={onClose}
    />
  );
}
