/** The standard scales of a printed plan. */
import type { ScreenSize } from '@/domain/overlay/screenOverlay';
import { alignOutline } from '@/domain/room/alignOutline';
import { drawPlan, getFittingScale } from '@/domain/room/drawing/drawPlan';
import { getPlanBounds, type PlanDrawing } from '@/domain/room/drawing/planDrawing';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { MM_PER_INCH, type UnitFormat, type UnitSystem } from '@/domain/units/units';

const MM_PER_PRINTED_POINT = MM_PER_INCH / 72;

// The scales that are found on scale rules, largest first.
const SCALE_DENOMINATORS: Record<UnitSystem, number[]> = {
  metric: [10, 20, 25, 40, 50, 75, 100, 125, 200, 250, 500, 1000, 2500, 5000, 20_000],
  imperial: [12, 16, 24, 32, 48, 64, 96, 128, 192, 384, 600, 1200, 2400, 6000, 24_000],
};

/** The drawing at a scale of 1:`denominator`. */
export function drawPlanForPrint(
  plan: RoomPlan,
  format: UnitFormat,
  denominator: number,
): PlanDrawing {
  return drawPlan(plan, denominator * MM_PER_PRINTED_POINT, {
    annotation: { format, medium: 'print' },
  });
}

/** The drawing at the largest standard scale that fits `size` points. Throws when none does. */
export function drawPlanToStandardScale(
  plan: RoomPlan,
  format: UnitFormat,
  size: ScreenSize,
): { drawing: PlanDrawing; denominator: number } {
  const outlineScale = getFittingScale(getPlanBounds(alignOutline(plan.corners)), size);
  for (const denominator of SCALE_DENOMINATORS[format.unit]) {
    if (denominator * MM_PER_PRINTED_POINT < outlineScale) continue;
    const drawing = drawPlanForPrint(plan, format, denominator);
    if (getFittingScale(drawing.bounds, size) <= drawing.mmPerPoint)
      return { drawing, denominator };
  }
  throw new RangeError(
    `plan does not fit size ${size.width} × ${size.height} at any standard scale`,
  );
}
