/** A plan as SVG markup. It holds numbers and fixed words only, never text that the user typed. */
import { BASELINE_OFFSET_RATIO } from '@/domain/export/markup';
import type { ScreenSize } from '@/domain/overlay/screenOverlay';
import { drawPlanToFit } from '@/domain/room/drawing/drawPlan';
import type { PlanDrawing } from '@/domain/room/drawing/planDrawing';
import {
  stylePlanLabels,
  stylePlanPaths,
  type StyledLabel,
  type StyledPath,
} from '@/domain/room/drawing/planStyle';
import { getCanvasOrigin, getPlanViewport } from '@/domain/room/drawing/planViewport';
import type { RoomPlan } from '@/domain/room/roomPlan';
import type { UnitFormat } from '@/domain/units/units';
import { LIGHT_PALETTE } from '@/theme/palettes';

function formatNumber(value: number): string {
  return String(Number(value.toFixed(2)));
}

function serializePath({ d, fill, fillOpacity, stroke, strokeWidth }: StyledPath): string {
  return `<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>`;
}

function serializeLabel(label: StyledLabel): string {
  const { text, center, angleDeg, width, height, fontSize, fontWeight, color, backgroundColor } =
    label;
  const transform = `translate(${formatNumber(center.x)} ${formatNumber(center.y)}) rotate(${formatNumber(angleDeg)})`;
  const pill = backgroundColor
    ? `<rect x="${formatNumber(-width / 2)}" y="${formatNumber(-height / 2)}" width="${formatNumber(width)}" height="${formatNumber(height)}" rx="${formatNumber(height / 2)}" fill="${backgroundColor}"/>`
    : '';
  const font = `font-size="${formatNumber(fontSize)}" font-weight="${fontWeight}"`;
  return `<g transform="${transform}">${pill}<text y="${formatNumber(fontSize * BASELINE_OFFSET_RATIO)}" ${font} fill="${color}">${text}</text></g>`;
}

/** Centres `drawing` on a sheet of `size` points, so that it prints at the drawing's scale. */
export function serializeDrawingAsSvg(drawing: PlanDrawing, size: ScreenSize): string {
  const origin = getCanvasOrigin(getPlanViewport(drawing), size);
  const [width, height] = [size.width, size.height].map(formatNumber);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}">`,
    `<rect width="${width}" height="${height}" fill="${LIGHT_PALETTE.card}"/>`,
    `<g transform="translate(${formatNumber(origin.x)} ${formatNumber(origin.y)})" font-family="Helvetica, Arial, sans-serif" text-anchor="middle">`,
    ...stylePlanPaths(drawing, LIGHT_PALETTE).map(serializePath),
    ...stylePlanLabels(drawing, LIGHT_PALETTE).map(serializeLabel),
    '</g>',
    '</svg>',
  ].join('\n');
}

/** The plan with numbered walls, fitted to `size` points. */
export function createPlanSvg(plan: RoomPlan, format: UnitFormat, size: ScreenSize): string {
  const drawing = drawPlanToFit(plan, size, { annotation: { format, medium: 'print' } });
  return serializeDrawingAsSvg(drawing, size);
}
