/** The PDF summary and the CSV table, for one measurement or many. */
import type { ExportItem } from '@/domain/export/exportItem';
import { buildMeasurementCsv } from '@/domain/export/measurementCsv';
import { PAGE_SIZES } from '@/domain/export/pageSizes';
import { buildReportHtml, type Report } from '@/domain/export/reportHtml';
import { REPORT_MARGIN_PT } from '@/domain/export/reportStyles';
import type { ExportContext, FileExportOption } from './exportOption';

// The HTML reaches the printer as one string, with every screenshot embedded in it.
const MAX_EMBEDDED_BYTE_COUNT = 24 * 1024 * 1024;

async function readScreenshots(
  items: ExportItem[],
  { fileStore, reportProgress, signal }: ExportContext,
): Promise<Pick<Report, 'imageUris' | 'omittedImageCount'>> {
  const imageUris = new Map<string, string>();
  let omittedImageCount = 0;
  let embeddedByteCount = 0;
  for (const [index, { measurement }] of items.entries()) {
    if (signal.aborted) throw new Error('The export was cancelled');
    if (items.length > 1) reportProgress(index / items.length);
    if (measurement.screenshotPath === null) continue;

    const uri = fileStore.resolveDocumentUri(measurement.screenshotPath);
    const byteCount = await fileStore.getFileSize(uri);
    if (!byteCount) continue;
    if (embeddedByteCount + byteCount > MAX_EMBEDDED_BYTE_COUNT) {
      omittedImageCount++;
      continue;
    }
    embeddedByteCount += byteCount;
    const mimeType = uri.endsWith('.png') ? 'image/png' : 'image/jpeg';
    imageUris.set(measurement.id, `data:${mimeType};base64,${await fileStore.readBase64(uri)}`);
  }
  return { imageUris, omittedImageCount };
}

export function createPdfOption(title: string, items: ExportItem[]): FileExportOption {
  return {
    fileType: 'pdf',
    title: 'PDF summary',
    caption: 'Pictures and tables, ready to print',
    icon: 'document-text-outline',
    async createContent(context) {
      const { pdf, unitFormat } = context;
      const screenshots = await readScreenshots(items, context);
      const report = { title, items, createdAtMs: Date.now(), ...screenshots };
      const temporaryUri = await pdf.renderPdf({
        html: buildReportHtml(report, unitFormat),
        marginPt: REPORT_MARGIN_PT,
        ...PAGE_SIZES[unitFormat.unit],
      });
      return { temporaryUri };
    },
  };
}

export function createCsvOption(items: ExportItem[]): FileExportOption {
  return {
    fileType: 'csv',
    title: 'CSV table',
    caption: 'Every value, for a spreadsheet',
    icon: 'grid-outline',
    createContent: async ({ unitFormat }) => buildMeasurementCsv(items, unitFormat),
  };
}
