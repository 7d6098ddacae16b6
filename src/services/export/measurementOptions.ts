import type { ExportItem } from '@/domain/export/exportItem';
import { getModelExportOptions } from '@/services/scan/modelExportOptions';
import { PREVIEW_IMAGE_OPTION, type FileExportOption } from './exportOption';
import { createCsvOption, createPdfOption } from './reportOptions';
import { getRoomExportOptions } from './roomExportOptions';

/** `share` offers what a person reads. `export` adds the formats that other programs read. */
export type ExportMode = 'share' | 'export';

export function listMeasurementOptions(item: ExportItem, mode: ExportMode): FileExportOption[] {
  const { measurement } = item;
  const { name, roomPlan } = measurement;
  const readableOptions = [PREVIEW_IMAGE_OPTION, createPdfOption(name, [item])];
  if (mode === 'share') return readableOptions;
  return [
    ...readableOptions,
    ...(roomPlan ? getRoomExportOptions(roomPlan, name) : [createCsvOption([item])]),
    ...getModelExportOptions(measurement),
  ];
}
