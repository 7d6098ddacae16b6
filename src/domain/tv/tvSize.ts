/** The size of a 16:9 screen for a wall and a viewing distance. */
import { toDegrees, toRadians } from '@/domain/geometry/scalar';
import { MM_PER_INCH } from '@/domain/units/units';

export type TvLengths = { viewingDistanceMm: number; wallWidthMm: number };
export type TvSize = { diagonalIn: number; widthMm: number; heightMm: number };
export type TvRecommendation = TvSize & { isCapped: boolean };

export const MIN_DIAGONAL_IN = 1;
export const MAX_WALL_PERCENT = 90;
export const RELAXED_VIEWING_ANGLE_DEG = 30;

// A screen of this diagonal fills 40.2° of the view, not the 30° that the ratio is often quoted for.
const DIAGONAL_PER_DISTANCE = 0.84;
const WIDTH_MM_PER_DIAGONAL_IN = 0.8716 * MM_PER_INCH;
const HEIGHT_PER_WIDTH = 9 / 16;
// Keeps a diagonal that is exactly on a rounding boundary from falling below it in floating point.
const ROUNDING_EPSILON = 1e-9;

const RETAIL_DIAGONALS_IN = [24, 32, 43, 50, 55, 65, 75, 85, 98];
const RETAIL_CHOICE_COUNT = 3;

export function getTvSize(diagonalIn: number): TvSize {
  const widthMm = diagonalIn * WIDTH_MM_PER_DIAGONAL_IN;
  return { diagonalIn, widthMm, heightMm: widthMm * HEIGHT_PER_WIDTH };
}

export function getMaxDiagonalIn(wallWidthMm: number): number {
  const maxWidthMm = (wallWidthMm * MAX_WALL_PERCENT) / 100;
  return Math.floor(maxWidthMm / WIDTH_MM_PER_DIAGONAL_IN + ROUNDING_EPSILON);
}

export function recommendTvSize({
  viewingDistanceMm,
  wallWidthMm,
}: TvLengths): TvRecommendation | { error: 'out_of_range' } {
  const idealDiagonalIn = Math.round(
    (DIAGONAL_PER_DISTANCE * viewingDistanceMm) / MM_PER_INCH + ROUNDING_EPSILON,
  );
  const diagonalIn = Math.min(idealDiagonalIn, getMaxDiagonalIn(wallWidthMm));
  if (!Number.isFinite(viewingDistanceMm + wallWidthMm) || diagonalIn < MIN_DIAGONAL_IN)
    return { error: 'out_of_range' };
  return { ...getTvSize(diagonalIn), isCapped: diagonalIn < idealDiagonalIn };
}

/** The horizontal angle that the screen fills. */
export function getViewingAngleDeg(widthMm: number, viewingDistanceMm: number): number {
  return toDegrees(2 * Math.atan2(widthMm / 2, viewingDistanceMm));
}

/** The diagonal that fills `RELAXED_VIEWING_ANGLE_DEG`. */
export function getRelaxedDiagonalIn(viewingDistanceMm: number): number {
  const widthMm = 2 * viewingDistanceMm * Math.tan(toRadians(RELAXED_VIEWING_ANGLE_DEG / 2));
  return Math.max(MIN_DIAGONAL_IN, Math.round(widthMm / WIDTH_MM_PER_DIAGONAL_IN));
}

/** The sizes that shops sell nearest to `diagonalIn`, smallest first. */
export function listRetailDiagonalsIn(diagonalIn: number): number[] {
  return [...RETAIL_DIAGONALS_IN]
    .sort((a, b) => Math.abs(a - diagonalIn) - Math.abs(b - diagonalIn))
    .slice(0, RETAIL_CHOICE_COUNT)
    .sort((a, b) => a - b);
}

export function formatDiagonalIn(diagonalIn: number): string {
  return `${diagonalIn}″`;
}
