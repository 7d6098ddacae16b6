import { getSideLengths, type FloorPoint } from '@/domain/geometry/floorPoint';
import { MM_PER_METRE } from '@/domain/units/units';

/**
 * The largest error of a wall length, whichever corner the outline starts at. It is infinite when
 * the corner counts differ.
 */
export function getWallErrorMm(cornersMm: FloorPoint[], expectedCornersM: FloorPoint[]): number {
  if (cornersMm.length !== expectedCornersM.length) return Infinity;
  const lengthsMm = getSideLengths(cornersMm);
  const expectedLengthsMm = getSideLengths(expectedCornersM).map((length) => length * MM_PER_METRE);
  const getError = (shift: number): number =>
    Math.max(
      ...expectedLengthsMm.map((expectedMm, index) =>
        Math.abs(lengthsMm[(index + shift) % lengthsMm.length] - expectedMm),
      ),
    );
  return Math.min(...lengthsMm.map((_, shift) => getError(shift)));
}
