/** Where a new door or window starts out. */
import { MM_PER_INCH, type UnitSystem } from '@/domain/units/units';
import type { OpeningKind, OpeningSize } from './openings';
import type { RoomPlan } from './roomPlan';
import { getWallOpenings, getWalls } from './walls';

type WallGap = { offsetMm: number; widthMm: number };

export const DEFAULT_OPENING_SIZES: Record<UnitSystem, Record<OpeningKind, OpeningSize>> = {
  metric: {
    door: { widthMm: 900, heightMm: 2000, sillMm: 0 },
    window: { widthMm: 1200, heightMm: 1000, sillMm: 900 },
  },
  imperial: {
    door: { widthMm: 32 * MM_PER_INCH, heightMm: 80 * MM_PER_INCH, sillMm: 0 },
    window: { widthMm: 48 * MM_PER_INCH, heightMm: 36 * MM_PER_INCH, sillMm: 36 * MM_PER_INCH },
  },
};

/** For each wall, the widest part that no opening takes. */
function listWidestGaps({ corners, openings }: RoomPlan): WallGap[] {
  return getWalls(corners).map((wall, wallIndex) => {
    const wallOpenings = getWallOpenings(openings, wallIndex);
    const startsMm = [0, ...wallOpenings.map(({ offsetMm, widthMm }) => offsetMm + widthMm)];
    const endsMm = [...wallOpenings.map(({ offsetMm }) => offsetMm), wall.lengthMm];
    return startsMm
      .map((offsetMm, index) => ({ offsetMm, widthMm: endsMm[index] - offsetMm }))
      .reduce((widest, gap) => (gap.widthMm > widest.widthMm ? gap : widest));
  });
}

/** The wall that has the most room for another opening. */
export function getDefaultWallIndex(plan: RoomPlan): number {
  const widthsMm = listWidestGaps(plan).map(({ widthMm }) => Math.round(widthMm));
  return widthsMm.indexOf(Math.max(...widthsMm));
}

/** The offset that centres `widthMm` in the widest free part of wall `wallIndex`. */
export function getCenteredOffsetMm(plan: RoomPlan, wallIndex: number, widthMm: number): number {
  const gap = listWidestGaps(plan)[wallIndex];
  return gap.offsetMm + (gap.widthMm - widthMm) / 2;
}
