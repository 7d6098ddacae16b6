/** Rules for doors and windows: they stay inside their wall and do not overlap. */
import { getFloorCrossProduct } from '@/domain/geometry/floorVector';
import type { RoomPlan, WallOpening } from './roomPlan';
import { getWallOpenings, getWalls, type Wall } from './walls';

export type OpeningKind = WallOpening['kind'];
export type OpeningSize = Pick<WallOpening, 'widthMm' | 'heightMm' | 'sillMm'>;

/** `field` is the value that the user should change. */
export type OpeningProblem = { field: 'widthMm' | 'heightMm' | 'offsetMm'; message: string };

const OPENING_NOUNS: Record<OpeningKind, string> = { door: 'Door', window: 'Window' };

// Half the step of a length shown in sixteenths of an inch, so that a displayed length always fits.
const FIT_TOLERANCE_MM = 0.8;

/** "Door 1", "Window 1", "Window 2" and so on, in the order of `openings`. */
export function getOpeningNames(openings: WallOpening[]): string[] {
  const counts = { door: 0, window: 0 };
  return openings.map(({ kind }) => `${OPENING_NOUNS[kind]} ${++counts[kind]}`);
}

/**
 * Converts an offset from the start of `wall` into one from its left corner, as seen from inside
 * the room, or back again: the conversion is its own inverse.
 */
export function convertLeftOffset(wall: Wall, offsetMm: number, widthMm: number): number {
  const startsOnLeft = getFloorCrossProduct(wall.outwardNormal, wall.direction) > 0;
  return startsOnLeft ? offsetMm : wall.lengthMm - offsetMm - widthMm;
}

export function getLeftOffsetMm(wall: Wall, { offsetMm, widthMm }: WallOpening): number {
  return Math.max(0, convertLeftOffset(wall, offsetMm, widthMm));
}

export function exceedsCeiling(
  { sillMm, heightMm }: OpeningSize,
  ceilingMm: number | null,
): boolean {
  return ceilingMm !== null && sillMm + heightMm > ceilingMm + FIT_TOLERANCE_MM;
}

function doOpeningsOverlap(a: WallOpening, b: WallOpening): boolean {
  const overlapMm =
    Math.min(a.offsetMm + a.widthMm, b.offsetMm + b.widthMm) - Math.max(a.offsetMm, b.offsetMm);
  return overlapMm > FIT_TOLERANCE_MM;
}

/** An opening of `plan` that has the same `id` is the one being edited, and is ignored. */
export function findOpeningProblem(plan: RoomPlan, opening: WallOpening): OpeningProblem | null {
  const { id, kind, wallIndex, offsetMm, widthMm } = opening;
  const maxEndMm = getWalls(plan.corners)[wallIndex].lengthMm + FIT_TOLERANCE_MM;
  if (widthMm > maxEndMm)
    return { field: 'widthMm', message: `The ${kind} is wider than this wall` };
  if (exceedsCeiling(opening, plan.ceilingMm))
    return { field: 'heightMm', message: `The ${kind} would reach above the ceiling` };
  if (offsetMm < -FIT_TOLERANCE_MM || offsetMm + widthMm > maxEndMm)
    return { field: 'offsetMm', message: `The ${kind} would run past the end of the wall` };
  const overlapped = getWallOpenings(plan.openings, wallIndex).find(
    (other) => other.id !== id && doOpeningsOverlap(opening, other),
  );
  return overlapped
    ? { field: 'offsetMm', message: `It would overlap a ${overlapped.kind} on this wall` }
    : null;
}

/**
 * Slides the openings of a shortened wall back inside it. Their sizes were typed, so they are kept.
 * Returns the index of the first wall that is too short for its openings, if there is one.
 */
export function refitOpenings(
  openings: WallOpening[],
  walls: Wall[],
): { openings: WallOpening[] } | { shortWallIndex: number } {
  const offsetsMm = new Map<string, number>();
  for (const [wallIndex, wall] of walls.entries()) {
    let limitMm = wall.lengthMm;
    for (const { id, offsetMm, widthMm } of getWallOpenings(openings, wallIndex).reverse()) {
      limitMm = Math.min(offsetMm, limitMm - widthMm);
      if (limitMm < -FIT_TOLERANCE_MM) return { shortWallIndex: wallIndex };
      offsetsMm.set(id, Math.max(0, limitMm));
    }
  }
  return {
    openings: openings.map((opening) => ({ ...opening, offsetMm: offsetsMm.get(opening.id) ?? 0 })),
  };
}
