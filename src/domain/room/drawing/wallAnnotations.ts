/** The ways to attach a label to a wall. Each returns null when there is no free space. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import {
  getFloorDotProduct,
  offsetFloorPoint,
  rotateFloorPoint,
} from '@/domain/geometry/floorVector';
import { clampNumber, toRadians } from '@/domain/geometry/scalar';
import { getAdjacentWalls, getWallPoint, type Wall } from '@/domain/room/walls';
import type { LabelPlacer } from './labelPlacer';
import { createSegmentBox, getHalfExtentMm, type OrientedBox } from './orientedBox';
import type { PlanLabel, PlanShape } from './planDrawing';

export type Annotation = { label: PlanLabel; lines: PlanShape[] };

/** The leader lines to try, best first. Angles are measured from the wall's normal. */
export type LeaderRules = { lengthsPt: number[]; anglesDeg: number[] };

const WALL_CLEARANCE_PT = 5;
const CORNER_GAP_PT = 2;
const TICK_LENGTH_PT = 4;
const LEADER_START_PT = 2;
// Positions along a wall, as fractions of the length that its label leaves free.
const SLIDE_FRACTIONS = [0, 0.25, -0.25, 0.5, -0.5];
// A wall within about 1° of vertical reads upwards, whichever way it leans.
const VERTICAL_TOLERANCE = 0.02;

function createLine(start: FloorPoint, end: FloorPoint): PlanShape {
  return { role: 'dimension', points: [start, end], isClosed: false };
}

/** Text reads from left to right, or upwards. */
function getReadingDirection({ direction: { x, z } }: Wall): FloorPoint {
  const isReversed = Math.abs(x) < VERTICAL_TOLERANCE ? z > 0 : x < 0;
  return isReversed ? { x: -x, z: -z } : { x, z };
}

/** Reserves the first free position of `box` on the line `outwardMm` from the face of `wall`. */
function reserveAlongWall(
  placer: LabelPlacer,
  wall: Wall,
  box: OrientedBox,
  outwardMm: number,
  preferredAlongMm = wall.lengthMm / 2,
): OrientedBox | undefined {
  const freeLengthMm = Math.max(0, wall.lengthMm - box.widthMm);
  const slidePositionsMm = SLIDE_FRACTIONS.map(
    (fraction) => wall.lengthMm / 2 + fraction * freeLengthMm,
  );
  return [...new Set([preferredAlongMm, ...slidePositionsMm])]
    .map((alongMm) => ({ ...box, center: getWallPoint(wall, alongMm, outwardMm) }))
    .find((candidate) => placer.tryReserve([candidate]));
}

/** Where a label of `widthMm` leaves `depthMm` free for the next wall's label at an inward corner. */
function getClearMiddleMm(
  walls: Wall[],
  wallIndex: number,
  widthMm: number,
  depthMm: number,
): number {
  const { lengthMm, outwardNormal } = walls[wallIndex];
  const { previous, next } = getAdjacentWalls(walls, wallIndex);
  const startGapMm = depthMm * Math.max(0, -getFloorDotProduct(previous.direction, outwardNormal));
  const endGapMm = depthMm * Math.max(0, getFloorDotProduct(next.direction, outwardNormal));
  // A label that is longer than the rest of the wall overhangs the end that has no inward corner.
  const overhangMm = Math.max(0, widthMm + startGapMm + endGapMm - lengthMm);
  const shiftMm = ((startGapMm - endGapMm) * (1 + overhangMm / depthMm)) / 2;
  return clampNumber(lengthMm / 2 + shiftMm, 0, lengthMm);
}

/** Places `label` outside its wall and parallel to it, on a line as long as the wall. */
export function placeOnDimensionLine(
  placer: LabelPlacer,
  walls: Wall[],
  wallIndex: number,
  label: PlanLabel,
): Annotation | null {
  const wall = walls[wallIndex];
  const outwardMm =
    placer.thicknessMm + WALL_CLEARANCE_PT * placer.mmPerPoint + label.box.heightMm / 2;
  const depthMm = outwardMm + label.box.heightMm / 2 + CORNER_GAP_PT * placer.mmPerPoint;
  const middleMm = getClearMiddleMm(walls, wallIndex, label.box.widthMm, depthMm);
  const parallelBox = { ...label.box, direction: getReadingDirection(wall) };
  const box = reserveAlongWall(placer, wall, parallelBox, outwardMm, middleMm);
  if (!box) return null;
  const tickMm = TICK_LENGTH_PT * placer.mmPerPoint;
  const ticks = [0, wall.lengthMm].map((alongMm) =>
    createLine(
      getWallPoint(wall, alongMm, outwardMm - tickMm),
      getWallPoint(wall, alongMm, outwardMm + tickMm),
    ),
  );
  const line = createLine(
    getWallPoint(wall, 0, outwardMm),
    getWallPoint(wall, wall.lengthMm, outwardMm),
  );
  return { label: { ...label, box }, lines: [line, ...ticks] };
}

/** Places `label` against the inner face of `wall`. */
export function placeInsideWall(
  placer: LabelPlacer,
  wall: Wall,
  label: PlanLabel,
): Annotation | null {
  const inwardMm =
    LEADER_START_PT * placer.mmPerPoint + getHalfExtentMm(label.box, wall.outwardNormal);
  const box = reserveAlongWall(placer, wall, label.box, -inwardMm);
  return box ? { label: { ...label, box }, lines: [] } : null;
}

/** Places `label` on either side of `wall`, on the first free line that points at it. */
export function placeOnLeader(
  placer: LabelPlacer,
  wall: Wall,
  label: PlanLabel,
  { lengthsPt, anglesDeg }: LeaderRules,
): Annotation | null {
  const { thicknessMm, mmPerPoint } = placer;
  const sides = [
    { faceMm: thicknessMm, sign: 1 },
    { faceMm: 0, sign: -1 },
  ];
  for (const lengthPt of lengthsPt) {
    for (const { faceMm, sign } of sides) {
      const anchor = getWallPoint(wall, wall.lengthMm / 2, faceMm);
      const start = offsetFloorPoint(
        anchor,
        wall.outwardNormal,
        sign * LEADER_START_PT * mmPerPoint,
      );
      for (const angleDeg of anglesDeg) {
        const direction = rotateFloorPoint(wall.outwardNormal, toRadians(angleDeg));
        const distanceMm = lengthPt * mmPerPoint + getHalfExtentMm(label.box, direction);
        const box = { ...label.box, center: offsetFloorPoint(start, direction, sign * distanceMm) };
        if (placer.tryReserve([box, createSegmentBox(start, box.center)]))
          return { label: { ...label, box }, lines: [createLine(anchor, box.center)] };
      }
    }
  }
  return null;
}
