/** The HTML that is printed to the PDF summary. Every piece of text in it is escaped. */
import { formatFullDate } from '@/domain/library/formatDate';
import { getRoundingNote } from '@/domain/measurement/describeMeasurement';
import type { ValueRow } from '@/domain/measurement/description';
import { createPlanSvg } from '@/domain/room/export/planSvg';
import {
  formatQuantity,
  formatQuantityInOtherUnit,
  formatUncertainty,
} from '@/domain/units/quantity';
import type { UnitFormat } from '@/domain/units/units';
import { formatItemCaption, type ExportItem } from './exportItem';
import { formatCount } from './formatCount';
import { formatHeadlineDetail } from './headlineDetail';
import { escapeMarkup } from './markup';
import { REPORT_STYLES } from './reportStyles';
import { buildScreenshotSvg } from './screenshotSvg';

const PLAN_SIZE_PT = { width: 515, height: 280 };

export type Report = {
  title: string;
  items: ExportItem[];
  /** Data URIs of screenshots by measurement identifier. */
  imageUris: Map<string, string>;
  /** How many screenshots were left out to limit the size of the file. */
  omittedImageCount: number;
  createdAtMs: number;
};

/** Isolates the user's `text`, so that a right-to-left name does not reorder its neighbours. */
function formatUserText(text: string): string {
  return `<bdi>${escapeMarkup(text)}</bdi>`;
}

function buildValueCells({ quantity, uncertainty }: ValueRow, format: UnitFormat): string {
  const uncertaintyText = uncertainty ? ` ${formatUncertainty(uncertainty, quantity, format)}` : '';
  return `<td class="number"><b>${escapeMarkup(formatQuantity(quantity, format))}</b><span class="muted">${escapeMarkup(uncertaintyText)}</span></td>
<td class="number muted">${escapeMarkup(formatQuantityInOtherUnit(quantity, format) ?? '')}</td>`;
}

function buildOverview(items: ExportItem[], format: UnitFormat): string {
  const rows = items.map(
    ({ measurement, headline }, index) =>
      `<tr><td class="fixed muted">${index + 1}</td><td>${formatUserText(measurement.name)}</td>
<td class="fixed muted">${escapeMarkup(headline.label)}</td>${buildValueCells(headline, format)}</tr>`,
  );
  const otherUnitTitle = format.unit === 'metric' ? 'Imperial' : 'Metric';
  return `<table><thead><tr><th>No.</th><th>Name</th><th>Quantity</th><th class="number">Value</th><th class="number">${otherUnitTitle}</th></tr></thead>
<tbody>${rows.join('')}</tbody></table>`;
}

function buildHeadline({ measurement, headline }: ExportItem, format: UnitFormat): string {
  return `<p class="muted">${escapeMarkup(headline.label)}</p>
<p class="headline">${escapeMarkup(formatQuantity(headline.quantity, format))}</p>
<p class="muted">${escapeMarkup(formatHeadlineDetail(headline, format))}</p>
${measurement.note ? `<p class="note" dir="auto">${escapeMarkup(measurement.note)}</p>` : ''}`;
}

function buildValueTable({ measurement, rows }: ExportItem, format: UnitFormat): string {
  if (rows.length === 0) return '';
  const tableRows = rows.map(
    (row) => `<tr><td>${escapeMarkup(row.label)}</td>${buildValueCells(row, format)}</tr>`,
  );
  const roundingNote = getRoundingNote(measurement, format);
  return `<table>${tableRows.join('')}</table>${roundingNote ? `<p class="footnote">${roundingNote}</p>` : ''}`;
}

function buildSection(
  item: ExportItem,
  heading: string,
  imageUri: string | undefined,
  format: UnitFormat,
): string {
  const { overlay, roomPlan } = item.measurement;
  const plan = roomPlan
    ? `<figure class="plan">${createPlanSvg(roomPlan, format, PLAN_SIZE_PT)}</figure>`
    : '';
  const headline = buildHeadline(item, format);
  const table = buildValueTable(item, format);
  const columns = imageUri
    ? `<figure>${buildScreenshotSvg(imageUri, overlay, format)}</figure><div>${headline}${table}</div>`
    : `<div>${headline}</div><div>${table}</div>`;
  return `<section>${heading}${plan}<div class="columns">${columns}</div></section>`;
}

function buildHeading(item: ExportItem, index: number): string {
  return `<div class="heading"><h2><span class="muted">${index + 1}</span>&ensp;${formatUserText(item.measurement.name)}</h2>
<p class="muted">${formatItemCaption(item)}</p></div>`;
}

function buildSubtitle({ title, items, createdAtMs }: Report): string {
  if (items.length !== 1)
    return `${formatCount(items.length, 'measurement')} · ${formatFullDate(createdAtMs)}`;
  const [item] = items;
  const otherName = title === item.measurement.name ? item.projectName : item.measurement.name;
  return `${otherName === null ? '' : `${formatUserText(otherName)} · `}${formatItemCaption(item)}`;
}

export function buildReportHtml(report: Report, format: UnitFormat): string {
  const { title, items, imageUris, omittedImageCount } = report;
  const hasOverview = items.length > 1;
  const sections = items.map((item, index) =>
    buildSection(
      item,
      hasOverview ? buildHeading(item, index) : '',
      imageUris.get(item.measurement.id),
      format,
    ),
  );
  const omissionNote = `<p class="footnote">Left out to keep this file small enough to send: ${formatCount(omittedImageCount, 'picture')}.</p>`;
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><title>${escapeMarkup(title)}</title><style>${REPORT_STYLES}</style></head>
<body><header><p class="brand">Truespan</p><h1>${formatUserText(title)}</h1><p class="muted">${buildSubtitle(report)}</p></header>
<p class="footnote caution">Measured with a phone. ± is the estimated uncertainty. Check critical dimensions on site before ordering or cutting.</p>
${hasOverview ? buildOverview(items, format) : ''}${omittedImageCount > 0 ? omissionNote : ''}
${sections.join('\n')}
</body></html>`;
}
