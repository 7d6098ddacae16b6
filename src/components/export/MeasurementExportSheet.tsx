import { useState, type ReactElement } from 'react';
import { createExportItem } from '@/domain/export/exportItem';
import type { Measurement } from '@/domain/measurement/measurement';
import { useAppSelector } from '@/hooks/storeHooks';
import { listMeasurementOptions, type ExportMode } from '@/services/export/measurementOptions';
import type { ScreenshotStatus } from './AnnotatedScreenshot';
import { ExportSheet } from './ExportSheet';
import { MeasurementCard } from './MeasurementCard';

type Props = { measurement: Measurement; mode: ExportMode; onClose: () => void };

export function MeasurementExportSheet({ measurement, mode, onClose }: Props): ReactElement {
  const projectsById = useAppSelector((state) => state.library.projects);
  const [screenshotStatus, setScreenshotStatus] = useState<ScreenshotStatus>('loading');
  const screenshotPath = screenshotStatus === 'missing' ? null : measurement.screenshotPath;
  const item = createExportItem(measurement, projectsById);

  return (
    <ExportSheet
      title={mode === 'share' ? 'Share' : 'Export'}
      name={measurement.name}
      options={listMeasurementOptions(item, mode)}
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
