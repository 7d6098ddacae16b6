/** Finds the heights of the floor and the ceiling among the horizontal surfaces of a scan. */
import { getTotalArea, type Surfel } from './surfels';

export type RoomLevels = { floorY: number; ceilingY: number };

const BIN_HEIGHT_M = 0.05;
const MIN_LEVEL_AREA_M2 = 0.5;
const MIN_FLOOR_AREA_FRACTION = 0.08;
const MIN_CEILING_HEIGHT_M = 1.8;
const REFINEMENT_RADII_M = [0.1, 0.04, 0.02, 0.02];
// Walls that continue past a level show that it is the top of a table or a wardrobe.
const OVERSHOOT_MARGIN_M = 0.15;
const MAX_OVERSHOOT_AREA_FRACTION = 0.08;

type Level = { y: number; areaM2: number };

/** Heights, lowest first, each with the horizontal area in its own and the two adjacent bins. */
function listLevels(horizontalSurfels: Surfel[]): Level[] {
  const areasByBin = new Map<number, number>();
  for (const { y, areaM2 } of horizontalSurfels) {
    const bin = Math.round(y / BIN_HEIGHT_M);
    areasByBin.set(bin, (areasByBin.get(bin) ?? 0) + areaM2);
  }
  return [...areasByBin]
    .map(([bin, areaM2]) => ({
      y: bin * BIN_HEIGHT_M,
      areaM2: areaM2 + (areasByBin.get(bin - 1) ?? 0) + (areasByBin.get(bin + 1) ?? 0),
    }))
    .filter(({ areaM2 }) => areaM2 >= MIN_LEVEL_AREA_M2)
    .sort((a, b) => a.y - b.y);
}

/** Mean shift from `startValue` to the nearest concentration of surface. */
export function findAreaPeak(
  surfels: Surfel[],
  getValue: (surfel: Surfel) => number,
  startValue: number,
): number {
  const nearbySurfels = surfels.filter(
    (surfel) => Math.abs(getValue(surfel) - startValue) <= 2 * REFINEMENT_RADII_M[0],
  );
  let peak = startValue;
  for (const radiusM of REFINEMENT_RADII_M) {
    let weightedSum = 0;
    let areaM2 = 0;
    for (const surfel of nearbySurfels) {
      const value = getValue(surfel);
      if (Math.abs(value - peak) > radiusM) continue;
      weightedSum += value * surfel.areaM2;
      areaM2 += surfel.areaM2;
    }
    if (areaM2 > 0) peak = weightedSum / areaM2;
  }
  return peak;
}

/** The floor is the lowest large level, and the ceiling the largest one above head height. */
export function findRoomLevels(
  horizontalSurfels: Surfel[],
  verticalSurfels: Surfel[],
): RoomLevels | { error: 'missing_floor' | 'missing_ceiling' } {
  const levels = listLevels(horizontalSurfels);
  const largestAreaM2 = Math.max(...levels.map(({ areaM2 }) => areaM2));
  const maxOvershootM2 = MAX_OVERSHOOT_AREA_FRACTION * getTotalArea(verticalSurfels);
  const hasWallsAt = (isBeyond: (y: number) => boolean): boolean =>
    getTotalArea(verticalSurfels.filter(({ y }) => isBeyond(y))) > maxOvershootM2;

  const floor = levels.find(({ areaM2 }) => areaM2 >= MIN_FLOOR_AREA_FRACTION * largestAreaM2);
  if (!floor || hasWallsAt((y) => y < floor.y - OVERSHOOT_MARGIN_M))
    return { error: 'missing_floor' };

  const ceiling = levels
    .filter(({ y }) => y >= floor.y + MIN_CEILING_HEIGHT_M)
    .sort((a, b) => b.areaM2 - a.areaM2)
    .at(0);
  if (!ceiling || hasWallsAt((y) => y > ceiling.y + OVERSHOOT_MARGIN_M))
    return { error: 'missing_ceiling' };

  return {
    floorY: findAreaPeak(horizontalSurfels, ({ y }) => y, floor.y),
    ceilingY: findAreaPeak(horizontalSurfels, ({ y }) => y, ceiling.y),
  };
}
