/** Maps a drawing onto a canvas, under pan and zoom. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { INITIAL_ZOOM } from '@/domain/geometry/zoom';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import type { PlanDrawing } from './planDrawing';

/** `center` is the drawing position at the centre of the canvas. */
export type PlanViewport = { center: FloorPoint; mmPerPoint: number };

export const MAX_ZOOM = 16;

const LAYOUT_STEPS_PER_DOUBLING = 3;

/** Centres `drawing` at its own scale, then applies `zoom`, whose translation is in points. */
export function getPlanViewport(drawing: PlanDrawing, zoom = INITIAL_ZOOM): PlanViewport {
  const mmPerPoint = drawing.mmPerPoint / zoom.scale;
  const { x, z } = drawing.bounds.center;
  return { center: { x: x - zoom.x * mmPerPoint, z: z - zoom.y * mmPerPoint }, mmPerPoint };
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

/** The nearest of a few fixed zooms, so that a pinch lays the labels out again only now and then. */
export function getLayoutZoom(zoom: number): number {
  return 2 ** (Math.round(Math.log2(zoom) * LAYOUT_STEPS_PER_DOUBLING) / LAYOUT_STEPS_PER_DOUBLING);
}
