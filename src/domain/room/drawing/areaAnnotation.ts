/** The floor area and the ceiling height, written in the most open part of the room. */
import { isInsideOutline, type FloorPoint } from '@/domain/geometry/floorPoint';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { getDistanceToWallMm, type Wall } from '@/domain/room/walls';
import { formatAreaMm2, formatLengthMm } from '@/domain/units/formatting';
import type { UnitFormat } from '@/domain/units/units';
import type { LabelPlacer } from './labelPlacer';
import { getPlanBounds, type PlanLabel } from './planDrawing';

// Odd, so that one position is the centre of the outline's bounds.
const GRID_SIZE = 7;
// Breaks ties between equally open positions in favour of the centre.
const CENTER_WEIGHT = 0.3;

/** Grid positions inside the outline, the most open first. */
function listInteriorPositions(walls: Wall[]): FloorPoint[] {
  const corners = walls.map(({ start }) => start);
  const { widthMm, heightMm } = getPlanBounds(corners);
  const fractions = Array.from(
    { length: GRID_SIZE },
    (_, index) => (index + 1) / (GRID_SIZE + 1) - 0.5,
  );
  return fractions
    .flatMap((xFraction) =>
      fractions.map((zFraction) => ({ x: xFraction * widthMm, z: zFraction * heightMm })),
    )
    .filter((position) => isInsideOutline(position, corners))
    .map((position) => {
      const clearanceMm = Math.min(...walls.map((wall) => getDistanceToWallMm(wall, position)));
      return { position, score: clearanceMm - CENTER_WEIGHT * Math.hypot(position.x, position.z) };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ position }) => position);
}

/** Stacks `labels` from top to bottom, centred on `position`. */
function stackLabels(labels: PlanLabel[], position: FloorPoint): PlanLabel[] {
  let topMm = position.z - labels.reduce((sum, { box }) => sum + box.heightMm, 0) / 2;
  return labels.map((label) => {
    const center = { x: position.x, z: topMm + label.box.heightMm / 2 };
    topMm += label.box.heightMm;
    return { ...label, box: { ...label.box, center } };
  });
}

/** Falls back to the area alone, then to small text, and then to nothing, in a narrow room. */
export function annotateArea(
  placer: LabelPlacer,
  walls: Wall[],
  plan: RoomPlan,
  format: UnitFormat,
): PlanLabel[] {
  const areaText = formatAreaMm2(plan.floorAreaMm2, format);
  const areaLabel = placer.createLabel('area', areaText);
  const variants = [[areaLabel], [placer.createLabel('caption', areaText)]];
  if (plan.ceilingMm !== null) {
    const ceilingText = `Ceiling ${formatLengthMm(plan.ceilingMm, format)}`;
    variants.unshift([areaLabel, placer.createLabel('caption', ceilingText)]);
  }

  const positions = listInteriorPositions(walls);
  for (const variant of variants) {
    for (const position of positions) {
      const labels = stackLabels(variant, position);
      if (placer.tryReserve(labels.map(({ box }) => box))) return labels;
    }
  }
  return [];
}
