/** What a tap on a drawing means. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import type { WallOpening } from '@/domain/room/roomPlan';
import { getDistanceToWallMm, getWallOpenings, projectOntoWall } from '@/domain/room/walls';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { doBoxesOverlap } from './orientedBox';
import type { PlanDrawing } from './planDrawing';

export type PlanTarget = { wallIndex: number } | { opening: WallOpening };

const LABEL_MARGIN_PT = 12;

function findLabelledWall(
  { labels }: PlanDrawing,
  point: FloorPoint,
  marginMm: number,
): PlanTarget | null {
  const pointBox = { center: point, direction: { x: 1, z: 0 }, widthMm: 0, heightMm: 0 };
  const wallIndex =
    labels.find(({ box }) => doBoxesOverlap(box, pointBox, marginMm))?.wallIndex ?? null;
  return wallIndex === null ? null : { wallIndex };
}

function findNearestWall(
  drawing: PlanDrawing,
  openings: WallOpening[],
  point: FloorPoint,
): PlanTarget | null {
  const distancesMm = drawing.walls.map((wall) => getDistanceToWallMm(wall, point));
  const wallIndex = distancesMm.indexOf(Math.min(...distancesMm));
  if (distancesMm[wallIndex] > (MIN_TOUCH_SIZE / 2) * drawing.mmPerPoint) return null;
  const alongMm = projectOntoWall(drawing.walls[wallIndex], point);
  const opening = getWallOpenings(openings, wallIndex).find(
    ({ offsetMm, widthMm }) => alongMm >= offsetMm && alongMm <= offsetMm + widthMm,
  );
  return opening ? { opening } : { wallIndex };
}

/** A wall's label stands for that wall. */
export function findPlanTarget(
  drawing: PlanDrawing,
  openings: WallOpening[],
  point: FloorPoint,
): PlanTarget | null {
  return (
    findLabelledWall(drawing, point, 0) ??
    findNearestWall(drawing, openings, point) ??
    findLabelledWall(drawing, point, LABEL_MARGIN_PT * drawing.mmPerPoint)
  );
}
