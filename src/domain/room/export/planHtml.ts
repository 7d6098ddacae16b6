/** The HTML that is printed to the scale drawing: the plan, then its walls, openings and quantities. */
import { escapeMarkup } from '@/domain/export/markup';
import { PAGE_SIZES } from '@/domain/export/pageSizes';
import { REPORT_MARGIN_PT, REPORT_STYLES } from '@/domain/export/reportStyles';
import { formatFullDate } from '@/domain/library/formatDate';
import { describeQuantities } from '@/domain/room/describeQuantities';
import { getLeftOffsetMm, getOpeningNames } from '@/domain/room/openings';
import { computeQuantities } from '@/domain/room/quantities';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { getWalls } from '@/domain/room/walls';
import { formatAreaMm2, formatLengthMm } from '@/domain/units/formatting';
import { MM_PER_FOOT, MM_PER_METRE, type UnitFormat, type UnitSystem } from '@/domain/units/units';
import { LIGHT_PALETTE } from '@/theme/palettes';
import { serializeDrawingAsSvg } from './planSvg';
import { drawPlanToStandardScale } from './printScale';

const MAX_DRAWING_HEIGHT_PT = 500;
const DRAWING_PADDING_PT = 6;
const MAX_SCALE_BAR_PT = 150;
const SCALE_BAR_COUNTS = [1000, 100, 50, 20, 10, 5, 2, 1, 0.5];

const SYSTEMS: Record<UnitSystem, { paperName: string; unitMm: number; symbol: string }> = {
  metric: { paperName: 'A4', unitMm: MM_PER_METRE, symbol: 'm' },
  imperial: { paperName: 'US Letter', unitMm: MM_PER_FOOT, symbol: 'ft' },
};

// Widths are fractions of the page, because printers differ in the size that they give a CSS pixel.
const PLAN_STYLES = `
.drawing svg { display: block; width: 100%; height: auto; }
.scale { display: flex; align-items: center; white-space: nowrap; margin-top: 8pt; }
.scale p:first-child { flex: 1; }
.bar { flex: none; height: 5pt; margin-left: 6pt; border: 1pt solid ${LIGHT_PALETTE.text}; border-top: 0; }
.walls { display: flex; flex-wrap: wrap; }
.walls p { width: 25%; padding: 2pt 0; border-bottom: 0.5pt solid ${LIGHT_PALETTE.border}; }
th, td { padding-top: 2pt; padding-bottom: 2pt; }
.footnote { margin-top: 2pt; }
section { margin-top: 12pt; }
h1 { font-size: 22pt; }
h2 { font-size: 12pt; margin-bottom: 2pt; }
`;

function buildDrawing(plan: RoomPlan, format: UnitFormat): string {
  const { paperName, unitMm, symbol } = SYSTEMS[format.unit];
  const width = PAGE_SIZES[format.unit].widthPt - 2 * REPORT_MARGIN_PT;
  const { drawing, denominator } = drawPlanToStandardScale(plan, format, {
    width: width - DRAWING_PADDING_PT,
    height: MAX_DRAWING_HEIGHT_PT,
  });
  const height = drawing.bounds.heightMm / drawing.mmPerPoint + DRAWING_PADDING_PT;
  const unitPt = unitMm / drawing.mmPerPoint;
  const unitCount = SCALE_BAR_COUNTS.find((count) => count * unitPt <= MAX_SCALE_BAR_PT) ?? 1;
  const barPercent = ((100 * unitCount * unitPt) / width).toFixed(3);
  return `<div class="drawing">${serializeDrawingAsSvg(drawing, { width, height })}</div>
<div class="scale"><p><b>Scale 1:${denominator}</b> <span class="muted">on ${paperName}, printed at 100%</span></p>
<p>${unitCount} ${symbol}</p><div class="bar" style="width: ${barPercent}%"></div></div>`;
}

function buildWalls(plan: RoomPlan, format: UnitFormat): string {
  const entries = getWalls(plan.corners).map(
    ({ lengthMm }, index) =>
      `<p><span class="muted">Wall ${index + 1}</span>&ensp;<b>${formatLengthMm(lengthMm, format)}</b></p>`,
  );
  return `<section><h2>Walls</h2><div class="walls">${entries.join('')}</div></section>`;
}

function buildOpenings({ corners, openings }: RoomPlan, format: UnitFormat): string {
  if (openings.length === 0) return '';
  const walls = getWalls(corners);
  const names = getOpeningNames(openings);
  const rows = openings.map((opening, index) => {
    const { wallIndex, widthMm, heightMm, sillMm } = opening;
    const cells = [widthMm, heightMm, getLeftOffsetMm(walls[wallIndex], opening), sillMm].map(
      (lengthMm) => `<td class="number">${formatLengthMm(lengthMm, format)}</td>`,
    );
    return `<tr><td>${names[index]}</td><td>Wall ${wallIndex + 1}</td>${cells.join('')}</tr>`;
  });
  const headings = ['Width', 'Height', 'From left corner', 'Above floor'].map(
    (heading) => `<th class="number">${heading}</th>`,
  );
  return `<section><h2>Doors and windows</h2><table><tr><th></th><th></th>${headings.join('')}</tr>${rows.join('')}</table></section>`;
}

function buildQuantities(plan: RoomPlan, format: UnitFormat): string {
  const rows = describeQuantities(plan, format)
    .filter(({ valueText }) => valueText !== null)
    .map(
      ({ title, caption, valueText }) =>
        `<tr><td>${title}</td><td class="muted">${caption}</td><td class="number"><b>${valueText}</b></td></tr>`,
    );
  return `<section><h2>Quantities</h2><table>${rows.join('')}</table></section>`;
}

export function createPlanHtml(
  plan: RoomPlan,
  name: string,
  format: UnitFormat,
  createdAtMs: number,
): string {
  const facts = [
    `Floor ${formatAreaMm2(plan.floorAreaMm2, format)}`,
    `Perimeter ${formatLengthMm(computeQuantities(plan).perimeterMm, format)}`,
    ...(plan.ceilingMm === null ? [] : [`Ceiling ${formatLengthMm(plan.ceilingMm, format)}`]),
    formatFullDate(createdAtMs),
  ];
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><title>${escapeMarkup(name)}</title><style>${REPORT_STYLES}${PLAN_STYLES}</style></head>
<body><header><p class="brand">Truespan</p><h1><bdi>${escapeMarkup(name)}</bdi></h1><p class="muted">${facts.join(' · ')}</p></header>
${buildDrawing(plan, format)}
<p class="footnote">Inside dimensions, measured with a phone; wall thickness is symbolic. Check on site before ordering or cutting.</p>
${buildWalls(plan, format)}${buildOpenings(plan, format)}${buildQuantities(plan, format)}
</body></html>`;
}
