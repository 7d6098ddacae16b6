import { useMemo, type ReactElement } from 'react';
import { createExportItem } from '@/domain/export/exportItem';
import { formatCount } from '@/domain/export/formatCount';
import type { Measurement } from '@/domain/measurement/measurement';
import { formatQuantity } from '@/domain/units/quantity';
import { useAppSelector, useUnitFormat } from '@/hooks/storeHooks';
import { PREVIEW_IMAGE_OPTION } from '@/services/export/exportOption';
import { createCsvOption, createPdfOption } from '@/services/export/reportOptions';
import { ExportSheet } from './ExportSheet';
import { ValuesCard } from './ValuesCard';

const MAX_IMAGE_ROW_COUNT = 12;

type Props = { title: string; measurements: Measurement[]; onClose: () => void };

export function ProjectExportSheet({ title, measurements, onClose }: Props): ReactElement {
  const format = useUnitFormat();
  const projectsById = useAppSelector((state) => state.library.projects);
  const items = useMemo(
    () => measurements.map((measurement) => createExportItem(measurement, projectsById)),
    [measurements, projectsById],
  );
  const unlistedCount = items.length - MAX_IMAGE_ROW_COUNT;

  return (
    <ExportSheet
      title="Export project"
      name={title}
      options={[PREVIEW_IMAGE_OPTION, createPdfOption(title, items), createCsvOption(items)]}
      preview={
        <ValuesCard
          title={title}
          caption={formatCount(items.length, 'measurement')}
          rows={items.slice(0, MAX_IMAGE_ROW_COUNT).map(({ measurement, headline }) => ({
            label: measurement.name,
            value: formatQuantity(headline.quantity, format),
          }))}
          footnote={unlistedCount > 0 ? `And ${unlistedCount} more` : null}
        />
      }
      onClose={onClose}
    />
  );
}
