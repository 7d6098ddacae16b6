/** Walls with thickness, and the symbols of the doors and windows in them. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { getFloorDotProduct, offsetFloorPoint } from '@/domain/geometry/floorVector';
import type { WallOpening } from '@/domain/room/roomPlan';
import { getAdjacentWalls, getWallOpenings, getWallPoint, type Wall } from '@/domain/room/walls';
import type { PlanShape } from './planDrawing';

const DOOR_ARC_SEGMENT_COUNT = 16;
// Limits the mitre of a sharp corner to about three wall thicknesses.
const MIN_MITRE_DIVISOR = 0.2;

/** Where the outer faces of two consecutive walls meet. */
function getOuterCorner(previous: Wall, next: Wall, thicknessMm: number): FloorPoint {
  const bisector = offsetFloorPoint(previous.outwardNormal, next.outwardNormal, 1);
  const divisor = 1 + getFloorDotProduct(previous.outwardNormal, next.outwardNormal);
  return offsetFloorPoint(next.start, bisector, thicknessMm / Math.max(divisor, MIN_MITRE_DIVISOR));
}

/** The inner and the outer point of a cut through `wall`. */
function getCrossSection(wall: Wall, alongMm: number, thicknessMm: number): FloorPoint[] {
  return [getWallPoint(wall, alongMm), getWallPoint(wall, alongMm, thicknessMm)];
}

/** The solid parts of wall `wallIndex`, between `openings` that are ordered from its start. */
export function createWallBodies(
  walls: Wall[],
  wallIndex: number,
  openings: WallOpening[],
  thicknessMm: number,
): FloorPoint[][] {
  const wall = walls[wallIndex];
  const { previous, next } = getAdjacentWalls(walls, wallIndex);
  const startSections = [
    [wall.start, getOuterCorner(previous, wall, thicknessMm)],
    ...openings.map(({ offsetMm, widthMm }) =>
      getCrossSection(wall, offsetMm + widthMm, thicknessMm),
    ),
  ];
  const endSections = [
    ...openings.map(({ offsetMm }) => getCrossSection(wall, offsetMm, thicknessMm)),
    [wall.end, getOuterCorner(wall, next, thicknessMm)],
  ];
  return startSections.map(([innerStart, outerStart], index) => {
    const [innerEnd, outerEnd] = endSections[index];
    return [innerStart, innerEnd, outerEnd, outerStart];
  });
}

export function getOpeningOutline(
  wall: Wall,
  { offsetMm, widthMm }: WallOpening,
  thicknessMm: number,
): FloorPoint[] {
  const [innerStart, outerStart] = getCrossSection(wall, offsetMm, thicknessMm);
  const [innerEnd, outerEnd] = getCrossSection(wall, offsetMm + widthMm, thicknessMm);
  return [innerStart, innerEnd, outerEnd, outerStart];
}

/** The leaf and its swing into the room, hinged on the side that is nearer to a corner. */
function createDoorShape(wall: Wall, { offsetMm, widthMm }: WallOpening): PlanShape {
  const isHingedAtStart = offsetMm + widthMm / 2 <= wall.lengthMm / 2;
  const hingeMm = isHingedAtStart ? offsetMm : offsetMm + widthMm;
  const signedWidthMm = isHingedAtStart ? widthMm : -widthMm;
  const arc = Array.from({ length: DOOR_ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = (Math.PI / 2) * (index / DOOR_ARC_SEGMENT_COUNT);
    return getWallPoint(
      wall,
      hingeMm + signedWidthMm * Math.sin(angleRad),
      -widthMm * Math.cos(angleRad),
    );
  });
  return { role: 'door', points: [getWallPoint(wall, hingeMm), ...arc], isClosed: false };
}

export function createWallShapes(
  walls: Wall[],
  openings: WallOpening[],
  thicknessMm: number,
): PlanShape[] {
  const bodies = walls.flatMap((_, wallIndex) =>
    createWallBodies(walls, wallIndex, getWallOpenings(openings, wallIndex), thicknessMm),
  );
  const symbols = openings.map((opening): PlanShape => {
    const wall = walls[opening.wallIndex];
    return opening.kind === 'door'
      ? createDoorShape(wall, opening)
      : { role: 'window', points: getOpeningOutline(wall, opening, thicknessMm), isClosed: true };
  });
  return [
    ...bodies.map((points): PlanShape => ({ role: 'wall', points, isClosed: true })),
    ...symbols,
  ];
}
