/** Crops a screenshot to any size so that the measured geometry stays in view. */
import { clampNumber } from '@/domain/geometry/scalar';
import { buildOverlayShapes, type OverlayShapes } from '@/domain/overlay/overlayShapes';
import { clipSegment } from '@/domain/overlay/screenGeometry';
import type {
  ScreenOverlay,
  ScreenPoint,
  ScreenRect,
  ScreenSize,
} from '@/domain/overlay/screenOverlay';
import type { UnitFormat } from '@/domain/units/units';

const GEOMETRY_MARGIN = 36;
const LABEL_INSET = 6;
const ASPECT_RATIO_RANGE = { min: 0.75, max: 1.25 };

type ScreenshotLayout = { imageRect: ScreenRect; shapes: OverlayShapes };

/** The part of the screenshot that holds the visible geometry, or its centre when there is none. */
function getFocusRect({ width, height, points, segments, polygons }: ScreenOverlay): ScreenRect {
  const viewport = { x: 0, y: 0, width, height };
  const edges = [
    ...segments,
    ...points.map((point) => ({ start: point, end: point })),
    ...polygons.flatMap(({ corners }) =>
      corners.map((start, index) => ({ start, end: corners[(index + 1) % corners.length] })),
    ),
  ];
  const visiblePoints = edges.flatMap(({ start, end }) => clipSegment(start, end, viewport) ?? []);
  if (visiblePoints.length === 0) return { x: width / 2, y: height / 2, width: 0, height: 0 };

  const xValues = visiblePoints.map(({ x }) => x);
  const yValues = visiblePoints.map(({ y }) => y);
  const x = Math.max(0, Math.min(...xValues) - GEOMETRY_MARGIN);
  const y = Math.max(0, Math.min(...yValues) - GEOMETRY_MARGIN);
  return {
    x,
    y,
    width: Math.min(width, Math.max(...xValues) + GEOMETRY_MARGIN) - x,
    height: Math.min(height, Math.max(...yValues) + GEOMETRY_MARGIN) - y,
  };
}

/** Centres `focusCenter` without exposing an edge, or centres an image that is too small. */
function getImageOffset(imageLength: number, focusCenter: number, frameLength: number): number {
  if (imageLength <= frameLength) return (frameLength - imageLength) / 2;
  return clampNumber(frameLength / 2 - focusCenter, frameLength - imageLength, 0);
}

function getImageRect(overlay: ScreenOverlay, size: ScreenSize, mustFill: boolean): ScreenRect {
  const focus = getFocusRect(overlay);
  const fillScale = Math.max(size.width / overlay.width, size.height / overlay.height);
  const scale = mustFill
    ? fillScale
    : Math.min(fillScale, size.width / focus.width, size.height / focus.height);
  const width = overlay.width * scale;
  const height = overlay.height * scale;
  return {
    x: getImageOffset(width, (focus.x + focus.width / 2) * scale, size.width),
    y: getImageOffset(height, (focus.y + focus.height / 2) * scale, size.height),
    width,
    height,
  };
}

function transformOverlay(
  overlay: ScreenOverlay,
  imageRect: ScreenRect,
  size: ScreenSize,
): ScreenOverlay {
  const scale = imageRect.width / overlay.width;
  const transformPoint = ({ x, y }: ScreenPoint): ScreenPoint => ({
    x: imageRect.x + x * scale,
    y: imageRect.y + y * scale,
  });
  return {
    ...size,
    points: overlay.points.map(transformPoint),
    segments: overlay.segments.map((segment) => ({
      ...segment,
      start: transformPoint(segment.start),
      end: transformPoint(segment.end),
    })),
    polygons: overlay.polygons.map((polygon) => ({
      ...polygon,
      corners: polygon.corners.map(transformPoint),
    })),
  };
}

function hasArea(overlay: ScreenOverlay | null): overlay is ScreenOverlay {
  return overlay !== null && overlay.width > 0 && overlay.height > 0;
}

/** The height at which a picture of `width` shows its geometry, within a portrait to landscape range. */
export function getPreferredHeight(overlay: ScreenOverlay | null, width: number): number {
  const ratio = hasArea(overlay) ? getFocusRect(overlay).height / overlay.width : 1;
  return Math.round(width * clampNumber(ratio, ASPECT_RATIO_RANGE.min, ASPECT_RATIO_RANGE.max));
}

/** The image fills `size` unless that would cut off geometry. Labels keep their size. */
export function layOutScreenshot(
  overlay: ScreenOverlay | null,
  size: ScreenSize,
  format: UnitFormat,
): ScreenshotLayout {
  if (!hasArea(overlay))
    return { imageRect: { x: 0, y: 0, ...size }, shapes: { paths: [], labels: [] } };
  const imageRect = getImageRect(overlay, size, false);
  const labelBounds = {
    x: LABEL_INSET,
    y: LABEL_INSET,
    width: size.width - 2 * LABEL_INSET,
    height: size.height - 2 * LABEL_INSET,
  };
  const shapes = buildOverlayShapes(
    transformOverlay(overlay, imageRect, size),
    format,
    labelBounds,
  );
  return { imageRect, shapes };
}

/** The image always fills `size`, and the geometry has thin lines without points or labels. */
export function layOutThumbnail(
  overlay: ScreenOverlay | null,
  size: ScreenSize,
  format: UnitFormat,
): ScreenshotLayout {
  if (!hasArea(overlay)) return layOutScreenshot(null, size, format);
  const imageRect = getImageRect(overlay, size, true);
  const { segments, polygons } = transformOverlay(overlay, imageRect, size);
  const lines = {
    ...size,
    points: [],
    segments: segments.map((segment) => ({ ...segment, label: null })),
    polygons: polygons.map((polygon) => ({ ...polygon, label: null })),
  };
  const { paths } = buildOverlayShapes(lines, format, { x: 0, y: 0, ...size });
  const thinPaths = paths.map((path) => ({ ...path, strokeWidth: path.strokeWidth / 2 }));
  return { imageRect, shapes: { paths: thinPaths, labels: [] } };
}
