import { useState, type ReactElement } from 'react';
import { createExportItem } from '@/domain/export/exportItem';
import type { Measurement } from '@/domain/measurement/measurement';
import { useAppSelector } from '@/hooks/storeHooks';
import { PREVIEW_IMAGE_OPTION } from '@/services/export/exportOption';
import { createCsvOption, createPdfOption } from '@/services/export/reportOptions';
import type { ScreenshotStatus } from './AnnotatedScreenshot';
import { ExportSheet } from './ExportSheet';
import { MeasurementCard } from './MeasurementCard';

type Props = {
  measurement: Measurement;
  /** `share` offers what a person reads. `export` adds the formats that other programs read. */
  mode: 'share' | 'export';
  onClose: () => void;
};

export function MeasurementExportSheet({ measurement, mode, onClose }: Props): ReactElement {
  const projectsById = useAppSelector((state) => state.library.projects);
  const [screenshotStatus, setScreenshotStatus] = useState<ScreenshotStatus>('loading');
  const screenshotPath = screenshotStatus === 'missing' ? null : measurement.screenshotPath;
  const item = createExportItem(measurement, projectsById);
  const pdfOption = createPdfOption(measurement.name, [item]);
  const options =
    mode === 'share'
      ? [PREVIEW_IMAGE_OPTION, pdfOption]
      : [pdfOption, createCsvOption([item]), PREVIEW_IMAGE_OPTION];

  return (
    <ExportSheet
      title={mode === 'share' ? 'Share' : 'Export'}
      name={measurement.name}
      options={options}
      preview={
        <MeasurementCard
          item={item}
          screenshotPath={screenshotPath}
          onScreenshotSettled={setScreenshotStatus}
        />
      }
      isPreviewLoading={screenshotPath !== null && screenshotStatus === 'loading'}
      onClose={onClose}
    />
  );
}
