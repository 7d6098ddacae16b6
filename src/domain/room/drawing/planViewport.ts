/** Maps a drawing onto a canvas, under pan and zoom. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { clampNumber } from '@/domain/geometry/scalar';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import type { PlanDrawing } from './planDrawing';

/** `center` is the drawing position at the centre of the canvas. */
export type PlanViewport = { center: FloorPoint; mmPerPoint: number };

/** Relative to the fitted drawing, so it stays valid when the plan is edited. `pan` is in points. */
export type PanZoom = { zoom: number; pan: ScreenPoint };

export const NO_PAN_ZOOM: PanZoom = { zoom: 1, pan: { x: 0, y: 0 } };
export const MAX_ZOOM = 16;

const LAYOUT_STEPS_PER_DOUBLING = 3;

/** Centres `drawing` at its own scale, then applies `panZoom`. */
export function getPlanViewport(drawing: PlanDrawing, { zoom, pan } = NO_PAN_ZOOM): PlanViewport {
  const mmPerPoint = drawing.mmPerPoint / zoom;
  const { x, z } = drawing.bounds.center;
  return { center: { x: x - pan.x * mmPerPoint, z: z - pan.y * mmPerPoint }, mmPerPoint };
}

export function toPlanPoint(
  point: ScreenPoint,
  { center, mmPerPoint }: PlanViewport,
  size: ScreenSize,
): FloorPoint {
  return {
    x: center.x + (point.x - size.width / 2) * mmPerPoint,
    z: center.z + (point.y - size.height / 2) * mmPerPoint,
  };
}

/** The canvas position of the drawing's origin. */
export function getCanvasOrigin(
  { center, mmPerPoint }: PlanViewport,
  size: ScreenSize,
): ScreenPoint {
  return { x: size.width / 2 - center.x / mmPerPoint, y: size.height / 2 - center.z / mmPerPoint };
}

/** Pans by `change` points, as far as the magnified drawing still covers the canvas. */
export function applyPan({ zoom, pan }: PanZoom, change: ScreenPoint, size: ScreenSize): PanZoom {
  const maxX = ((zoom - 1) * size.width) / 2;
  const maxY = ((zoom - 1) * size.height) / 2;
  return {
    zoom,
    pan: {
      x: clampNumber(pan.x + change.x, -maxX, maxX),
      y: clampNumber(pan.y + change.y, -maxY, maxY),
    },
  };
}

/** Magnifies by `factor`, keeping what is under the canvas position `focus` in place. */
export function applyZoom(
  { zoom, pan }: PanZoom,
  factor: number,
  focus: ScreenPoint,
  size: ScreenSize,
): PanZoom {
  const newZoom = clampNumber(zoom * factor, 1, MAX_ZOOM);
  const growth = newZoom / zoom - 1;
  const change = {
    x: growth * (pan.x + size.width / 2 - focus.x),
    y: growth * (pan.y + size.height / 2 - focus.y),
  };
  return applyPan({ zoom: newZoom, pan }, change, size);
}

/** The nearest of a few fixed zooms, so that a pinch lays the labels out again only now and then. */
export function getLayoutZoom(zoom: number): number {
  return 2 ** (Math.round(Math.log2(zoom) * LAYOUT_STEPS_PER_DOUBLING) / LAYOUT_STEPS_PER_DOUBLING);
}
