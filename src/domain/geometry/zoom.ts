/** Zoom and pan of a picture or plan inside a frame of the same size. Gesture worklets call these. */
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import { clampNumber } from './scalar';

/** A scale about the frame's centre, followed by a translation. */
export type ZoomTransform = ScreenPoint & { scale: number };

export const INITIAL_ZOOM: ZoomTransform = { x: 0, y: 0, scale: 1 };

export const MAX_PICTURE_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function clampTranslation(translation: number, frameLength: number, scale: number): number {
  'worklet';
  const limit = ((scale - 1) * frameLength) / 2;
  return clampNumber(translation, -limit, limit);
}

/** Moves the picture by `change`, without exposing an edge. */
export function applyPan(
  zoom: ZoomTransform,
  change: ScreenPoint,
  size: ScreenSize,
): ZoomTransform {
  'worklet';
  return {
    x: clampTranslation(zoom.x + change.x, size.width, zoom.scale),
    y: clampTranslation(zoom.y + change.y, size.height, zoom.scale),
    scale: zoom.scale,
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` in position. */
export function applyPinch(
  zoom: ZoomTransform,
  factor: number,
  focalPoint: ScreenPoint,
  size: ScreenSize,
  maxScale: number,
): ZoomTransform {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, maxScale);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + size.width / 2 - focalPoint.x) * growth,
    y: (zoom.y + size.height / 2 - focalPoint.y) * growth,
  };
  return applyPan({ x: zoom.x, y: zoom.y, scale }, change, size);
}

/** Zooms in on `tapPoint`, or back out when the picture is already zoomed. */
export function applyDoubleTap(
  zoom: ZoomTransform,
  tapPoint: ScreenPoint,
  size: ScreenSize,
): ZoomTransform {
  'worklet';
  return zoom.scale > 1
    ? INITIAL_ZOOM
    : applyPinch(zoom, DOUBLE_TAP_SCALE, tapPoint, size, MAX_PICTURE_SCALE);
}
