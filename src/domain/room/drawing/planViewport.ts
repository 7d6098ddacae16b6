/** Maps a drawing onto a canvas, under pan and zoom. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { clampNumber } from '@/domain/geometry/scalar';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import type { PlanDrawing } from './planDrawing';

/** `center` is the drawing position at the centre of the canvas. */
export type PlanViewport = { center: FloorPoint; mmPerPoint: number };

const MAX_ZOOM = 16;
const LAYOUT_STEPS_PER_DOUBLING = 3;

/** Shows all of a drawing from `drawPlanToFit`. */
export function getFittedViewport({ bounds, mmPerPoint }: PlanDrawing): PlanViewport {
  return { center: bounds.center, mmPerPoint };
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

export function panViewport(
  { center, mmPerPoint }: PlanViewport,
  change: ScreenPoint,
): PlanViewport {
  return {
    center: { x: center.x - change.x * mmPerPoint, z: center.z - change.y * mmPerPoint },
    mmPerPoint,
  };
}

export function getZoomRange({ mmPerPoint }: PlanDrawing): {
  minMmPerPoint: number;
  maxMmPerPoint: number;
} {
  return { minMmPerPoint: mmPerPoint / MAX_ZOOM, maxMmPerPoint: mmPerPoint };
}

/** Magnifies by `factor` within the zoom range of `fittedDrawing`, keeping `focus` where it is. */
export function zoomViewport(
  viewport: PlanViewport,
  factor: number,
  focus: FloorPoint,
  fittedDrawing: PlanDrawing,
): PlanViewport {
  const { minMmPerPoint, maxMmPerPoint } = getZoomRange(fittedDrawing);
  const mmPerPoint = clampNumber(viewport.mmPerPoint / factor, minMmPerPoint, maxMmPerPoint);
  const ratio = mmPerPoint / viewport.mmPerPoint;
  const center = {
    x: focus.x + (viewport.center.x - focus.x) * ratio,
    z: focus.z + (viewport.center.z - focus.z) * ratio,
  };
  return { center, mmPerPoint };
}

/** Keeps the centre over `fittedDrawing`. When it is fully zoomed out, it cannot be panned at all. */
export function constrainViewport(
  { center, mmPerPoint }: PlanViewport,
  fittedDrawing: PlanDrawing,
): PlanViewport {
  const { bounds } = fittedDrawing;
  const freeFraction = (1 - mmPerPoint / fittedDrawing.mmPerPoint) / 2;
  const constrainAxis = (axis: 'x' | 'z', extentMm: number): number =>
    clampNumber(
      center[axis],
      bounds.center[axis] - extentMm * freeFraction,
      bounds.center[axis] + extentMm * freeFraction,
    );
  return {
    center: { x: constrainAxis('x', bounds.widthMm), z: constrainAxis('z', bounds.heightMm) },
    mmPerPoint,
  };
}

/** The nearest of a few fixed scales, so that a pinch lays the labels out again only now and then. */
export function getLayoutScale(viewport: PlanViewport, fittedDrawing: PlanDrawing): number {
  const doublingCount = Math.log2(fittedDrawing.mmPerPoint / viewport.mmPerPoint);
  const stepCount = Math.round(doublingCount * LAYOUT_STEPS_PER_DOUBLING);
  return fittedDrawing.mmPerPoint / 2 ** (stepCount / LAYOUT_STEPS_PER_DOUBLING);
}
