/** Builds the drawing of a plan, at a given scale or at the largest scale that fits a size. */
import { clampNumber } from '@/domain/geometry/scalar';
import type { ScreenSize } from '@/domain/overlay/screenOverlay';
import { alignOutline } from '@/domain/room/alignOutline';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { getWalls, type Wall } from '@/domain/room/walls';
import { annotatePlan, type AnnotationOptions } from './annotatePlan';
import { getBoxCorners } from './orientedBox';
import { getPlanBounds, type PlanBounds, type PlanDrawing, type PlanShape } from './planDrawing';
import type { PlanTarget } from './planTarget';
import { createWallBodies, createWallShapes, getOpeningOutline } from './wallShapes';

/** Without `annotation`, the drawing has no labels and no dimension lines. */
type DrawingOptions = { annotation?: AnnotationOptions; highlight?: PlanTarget };

// Thickness is not measured. It is a drawing convention, kept legible at every scale.
const WALL_THICKNESS_MM = 100;
const MIN_WALL_THICKNESS_PT = 2.5;
const MAX_WALL_THICKNESS_PT = 9;
const ANNOTATION_MARGIN_PT = 32;
const FIT_STEP_RATIO = 1.07;
const MAX_FIT_STEP_COUNT = 12;

function createHighlightShape(
  walls: Wall[],
  highlight: PlanTarget,
  thicknessMm: number,
): PlanShape {
  const points =
    'opening' in highlight
      ? getOpeningOutline(walls[highlight.opening.wallIndex], highlight.opening, thicknessMm)
      : createWallBodies(walls, highlight.wallIndex, [], thicknessMm)[0];
  return { role: 'highlight', points, isClosed: true };
}

export function drawPlan(plan: RoomPlan, mmPerPoint: number, options: DrawingOptions): PlanDrawing {
  const { annotation, highlight } = options;
  const corners = alignOutline(plan.corners);
  const walls = getWalls(corners);
  const thicknessMm = clampNumber(
    WALL_THICKNESS_MM,
    MIN_WALL_THICKNESS_PT * mmPerPoint,
    MAX_WALL_THICKNESS_PT * mmPerPoint,
  );

  const annotations = annotation
    ? annotatePlan(plan, walls, { thicknessMm, mmPerPoint }, annotation)
    : [];
  const labels = annotations.map(({ label }) => label);
  const shapes: PlanShape[] = [
    { role: 'floor', points: corners, isClosed: true },
    ...annotations.flatMap(({ lines }) => lines),
    ...createWallShapes(walls, plan.openings, thicknessMm),
    ...(highlight ? [createHighlightShape(walls, highlight, thicknessMm)] : []),
  ];
  const bounds = getPlanBounds([
    ...shapes.flatMap(({ points }) => points),
    ...labels.flatMap(({ box }) => getBoxCorners(box)),
  ]);
  return { mmPerPoint, walls, shapes, labels, bounds };
}

/** The millimetres per point at which `bounds` fills `size`, less `marginPt` on every side. */
export function getFittingScale(bounds: PlanBounds, size: ScreenSize, marginPt = 0): number {
  return Math.max(
    bounds.widthMm / Math.max(1, size.width - 2 * marginPt),
    bounds.heightMm / Math.max(1, size.height - 2 * marginPt),
  );
}

/** Labels do not shrink with the scale, so the scale is reduced in steps until they fit too. */
export function drawPlanToFit(
  plan: RoomPlan,
  size: ScreenSize,
  options: DrawingOptions,
): PlanDrawing {
  const marginPt = options.annotation ? ANNOTATION_MARGIN_PT : MIN_WALL_THICKNESS_PT;
  const outlineBounds = getPlanBounds(alignOutline(plan.corners));
  let drawing = drawPlan(plan, getFittingScale(outlineBounds, size, marginPt), options);
  for (let stepIndex = 0; stepIndex < MAX_FIT_STEP_COUNT; stepIndex++) {
    const requiredScale = getFittingScale(drawing.bounds, size);
    if (requiredScale <= drawing.mmPerPoint) break;
    drawing = drawPlan(plan, requiredScale * FIT_STEP_RATIO, options);
  }
  return drawing;
}
