/** The length and the number of each wall. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { offsetFloorPoint, rotateFloorPoint } from '@/domain/geometry/floorVector';
import { toRadians } from '@/domain/geometry/scalar';
import { getWallPoint, type Wall } from '@/domain/room/walls';
import { formatLengthMm } from '@/domain/units/formatting';
import type { UnitFormat } from '@/domain/units/units';
import type { LabelPlacer } from './labelPlacer';
import { createSegmentBox, getHalfExtentMm, type OrientedBox } from './orientedBox';
import type { PlanLabel, PlanShape } from './planDrawing';

export type Annotation = { label: PlanLabel; lines: PlanShape[] };

const WALL_CLEARANCE_PT = 5;
const TICK_LENGTH_PT = 4;
const LEADER_START_PT = 2;
const LEADER_LENGTHS_PT = [8, 18, 30, 44];
const LEADER_ANGLES_DEG = [0, 30, -30, 55, -55];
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
): OrientedBox | undefined {
  const freeLengthMm = Math.max(0, wall.lengthMm - box.widthMm);
  return SLIDE_FRACTIONS.map((fraction) => ({
    ...box,
    center: getWallPoint(wall, wall.lengthMm / 2 + fraction * freeLengthMm, outwardMm),
  })).find((candidate) => placer.tryReserve([candidate]));
}

function placeOnDimensionLine(
  placer: LabelPlacer,
  wall: Wall,
  label: PlanLabel,
): Annotation | null {
  const outwardMm =
    placer.thicknessMm + WALL_CLEARANCE_PT * placer.mmPerPoint + label.box.heightMm / 2;
  const parallelBox = { ...label.box, direction: getReadingDirection(wall) };
  const box = reserveAlongWall(placer, wall, parallelBox, outwardMm);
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

/** Places a horizontal label away from `wall`, on either side, with a line that points at it. */
function placeOnLeader(placer: LabelPlacer, wall: Wall, label: PlanLabel): Annotation | null {
  const { thicknessMm, mmPerPoint } = placer;
  const sides = [
    { faceMm: thicknessMm, sign: 1 },
    { faceMm: 0, sign: -1 },
  ];
  for (const lengthPt of LEADER_LENGTHS_PT) {
    for (const { faceMm, sign } of sides) {
      const anchor = getWallPoint(wall, wall.lengthMm / 2, faceMm);
      const start = offsetFloorPoint(
        anchor,
        wall.outwardNormal,
        sign * LEADER_START_PT * mmPerPoint,
      );
      for (const angleDeg of LEADER_ANGLES_DEG) {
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

/** Long walls are served first. A wall has no label when there is no free space at this scale. */
export function annotateWallLengths(
  placer: LabelPlacer,
  walls: Wall[],
  format: UnitFormat,
): Annotation[] {
  return walls
    .map((wall, wallIndex) => ({ wall, wallIndex }))
    .sort((a, b) => b.wall.lengthMm - a.wall.lengthMm)
    .flatMap(({ wall, wallIndex }) => {
      const label = placer.createLabel('length', formatLengthMm(wall.lengthMm, format), wallIndex);
      return placeOnDimensionLine(placer, wall, label) ?? placeOnLeader(placer, wall, label) ?? [];
    });
}

/** Numbers sit inside the room, and match the rows of the wall list. */
export function annotateWallNumbers(placer: LabelPlacer, walls: Wall[]): Annotation[] {
  return walls.flatMap((wall, wallIndex) => {
    const label = placer.createLabel('wallNumber', String(wallIndex + 1), wallIndex);
    const inwardMm =
      LEADER_START_PT * placer.mmPerPoint + getHalfExtentMm(label.box, wall.outwardNormal);
    const box = reserveAlongWall(placer, wall, label.box, -inwardMm);
    return box
      ? { label: { ...label, box }, lines: [] }
      : (placeOnLeader(placer, wall, label) ?? []);
  });
}
