/** A screenshot with its overlay as SVG markup, for the PDF. */
import type { LabelShape, PathShape } from '@/domain/overlay/overlayShapes';
import type { ScreenOverlay, ScreenRect } from '@/domain/overlay/screenOverlay';
import type { UnitFormat } from '@/domain/units/units';
import { BASELINE_OFFSET_RATIO, escapeMarkup } from './markup';
import { getPreferredHeight, layOutScreenshot } from './screenshotLayout';

const PICTURE_WIDTH = 360;

function formatRect({ x, y, width, height }: ScreenRect): string {
  return `x="${x}" y="${y}" width="${width}" height="${height}"`;
}

function formatPath({ d, fill, stroke, strokeWidth, strokeDasharray = 'none' }: PathShape): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`;
}

function formatLabel(label: LabelShape): string {
  const { x, y, width, height, backgroundColor, color, fontSize, text } = label;
  const baselineY = y + height / 2 + fontSize * BASELINE_OFFSET_RATIO;
  return `<rect ${formatRect(label)} rx="${height / 2}" fill="${backgroundColor}"/>
<text x="${x + width / 2}" y="${baselineY}" fill="${color}" font-size="${fontSize}">${escapeMarkup(text)}</text>`;
}

export function buildScreenshotSvg(
  imageDataUri: string,
  overlay: ScreenOverlay | null,
  format: UnitFormat,
): string {
  const size = { width: PICTURE_WIDTH, height: getPreferredHeight(overlay, PICTURE_WIDTH) };
  const { imageRect, shapes } = layOutScreenshot(overlay, size, format);
  return `<svg viewBox="0 0 ${size.width} ${size.height}" stroke-linecap="round" stroke-linejoin="round" text-anchor="middle" font-weight="700">
<image href="${imageDataUri}" ${formatRect(imageRect)} preserveAspectRatio="xMidYMid slice"/>
${shapes.paths.map(formatPath).join('')}${shapes.labels.map(formatLabel).join('')}</svg>`;
}
