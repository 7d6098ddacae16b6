/** Turns an overlay into paths and label pills, which the screen, images and PDFs draw alike. */
import { getMean } from '@/domain/geometry/scalar';
import { formatQuantity, type Quantity } from '@/domain/units/quantity';
import type { UnitFormat } from '@/domain/units/units';
import { FIXED_COLORS } from '@/theme/palettes';
import { layOutLabels, type LabelRequest } from './labelLayout';
import {
  clipSegment,
  createCirclePath,
  createSegmentPath,
  createPolygonPath,
  isInsideRect,
} from './screenGeometry';
import type { ScreenOverlay, ScreenRect } from './screenOverlay';

export type PathShape = {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
};
export type LabelStyle = { fontSize: number; color: string; backgroundColor: string };
export type LabelShape = ScreenRect & LabelStyle & { text: string };
export type OverlayShapes = { paths: PathShape[]; labels: LabelShape[] };

type LabelOptions = {
  /** Areas that no label may cover. */
  obstacles?: ScreenRect[];
  /** Beyond this, the earliest segments go without a label. */
  maxLabelCount?: number;
};

const { tape, ink, white, overlayHalo, overlayAreaFill, overlayScreenFill, cameraControl } =
  FIXED_COLORS;

const STROKES = {
  guide: { stroke: white, strokeWidth: 1.5, strokeDasharray: '5 6' },
  placed: { stroke: white, strokeWidth: 3.5 },
  live: { stroke: tape, strokeWidth: 3.5, strokeDasharray: '2 8' },
};

const POLYGON_PAINTS = {
  area: { fill: overlayAreaFill, stroke: 'none', strokeWidth: 0 },
  screen: { fill: overlayScreenFill, stroke: tape, strokeWidth: 3 },
};

export const LABEL_STYLES = {
  guide: { fontSize: 13, color: white, backgroundColor: cameraControl },
  placed: { fontSize: 14, color: ink, backgroundColor: white },
  live: { fontSize: 14, color: ink, backgroundColor: tape },
  area: { fontSize: 17, color: ink, backgroundColor: tape },
  screen: { fontSize: 24, color: white, backgroundColor: overlayScreenFill },
} satisfies Record<string, LabelStyle>;

const POINT_RADIUS = 6;
const HALO_WIDTH = 2;
// An upper bound on the advance of a bold tabular digit, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

// Exact decimal formatting is too slow to repeat for 50 labels on every frame.
const labelTexts = new WeakMap<Quantity, { format: UnitFormat; text: string }>();

function getLabelText(quantity: Quantity, format: UnitFormat): string {
  const cached = labelTexts.get(quantity);
  if (cached?.format === format) return cached.text;
  const text = formatQuantity(quantity, format);
  labelTexts.set(quantity, { format, text });
  return text;
}

/** A stroke over a darker, wider copy of itself, which keeps it visible on a white wall. */
export function createHaloedStroke(d: string, paint: Omit<PathShape, 'd' | 'fill'>): PathShape[] {
  if (d === '') return [];
  return [
    { ...paint, d, fill: 'none', stroke: overlayHalo, strokeWidth: paint.strokeWidth + HALO_WIDTH },
    { ...paint, d, fill: 'none' },
  ];
}

function buildPaths({ width, height, points, segments, polygons }: ScreenOverlay): PathShape[] {
  const viewport = { x: 0, y: 0, width, height };
  const lines = { guide: '', placed: '', live: '' };
  for (const { start, end, style } of segments) {
    const visiblePart = clipSegment(start, end, viewport);
    if (visiblePart) lines[style] += createSegmentPath(visiblePart[0], visiblePart[1]);
  }
  const dots = points
    .filter((point) => isInsideRect(point, viewport))
    .map((point) => createCirclePath(point, POINT_RADIUS));
  return [
    ...polygons.map(({ corners, style }) => ({
      d: createPolygonPath(corners),
      ...POLYGON_PAINTS[style],
    })),
    ...createHaloedStroke(lines.guide, STROKES.guide),
    ...createHaloedStroke(lines.placed, STROKES.placed),
    ...createHaloedStroke(lines.live, STROKES.live),
    { d: dots.join(''), fill: white, stroke: overlayHalo, strokeWidth: 1.5 },
  ].filter(({ d }) => d !== '');
}

function buildLabels(
  overlay: ScreenOverlay,
  format: UnitFormat,
  bounds: ScreenRect,
  { obstacles = [], maxLabelCount = Infinity }: LabelOptions,
): LabelShape[] {
  const requests: (LabelRequest & { text: string; style: LabelStyle })[] = [];
  function addRequest(
    quantity: Quantity,
    style: LabelStyle,
    start: LabelRequest['start'],
    end: LabelRequest['end'],
  ): void {
    const text = getLabelText(quantity, format);
    requests.push({
      start,
      end,
      text,
      style,
      width: (text.length * CHARACTER_WIDTH_RATIO + 1.2) * style.fontSize,
      height: style.fontSize + 14,
    });
  }

  for (const { corners, style, label } of overlay.polygons) {
    const center = { x: getMean(corners.map(({ x }) => x)), y: getMean(corners.map(({ y }) => y)) };
    if (label && isInsideRect(center, bounds))
      addRequest(label, LABEL_STYLES[style], center, center);
  }
  for (const { start, end, style, label } of [...overlay.segments].reverse()) {
    if (requests.length === maxLabelCount) break;
    const visiblePart = label && clipSegment(start, end, bounds);
    if (visiblePart) addRequest(label, LABEL_STYLES[style], visiblePart[0], visiblePart[1]);
  }

  const labels: LabelShape[] = [];
  layOutLabels(requests, bounds, obstacles).forEach((rect, index) => {
    if (rect) labels.push({ ...rect, ...requests[index].style, text: requests[index].text });
  });
  return labels;
}

/** Labels stay inside `labelBounds`. */
export function buildOverlayShapes(
  overlay: ScreenOverlay,
  format: UnitFormat,
  labelBounds: ScreenRect,
  labelOptions: LabelOptions = {},
): OverlayShapes {
  return {
    paths: buildPaths(overlay),
    labels: buildLabels(overlay, format, labelBounds, labelOptions),
  };
}
