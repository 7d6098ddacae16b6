import type { PlacedPoint } from '@/domain/ar/arTypes';
import { toStoredPoints } from '@/domain/ar/placedPoints';
import { createMeasurementValues, type MeasurementValues } from '@/domain/measurement/measurement';
import { MM_PER_INCH } from '@/domain/units/units';
import { getCenterHeightMm, toMount } from './tvMount';
import type { TvSize } from './tvSize';

/** `uncertaintyMm` is null for a typed length. */
export type InputLength = { lengthMm: number; uncertaintyMm: number | null };

export type TvInputs = { wallWidth: InputLength; viewingDistance: InputLength };

export function createTvValues(
  { diagonalIn, widthMm, heightMm }: TvSize,
  { wallWidth, viewingDistance }: TvInputs,
  mountPoints: PlacedPoint[],
): MeasurementValues {
  const mount = toMount(mountPoints);
  return createMeasurementValues('tv', {
    valuesMm: [
      diagonalIn * MM_PER_INCH,
      widthMm,
      heightMm,
      wallWidth.lengthMm,
      viewingDistance.lengthMm,
    ],
    uncertaintyMm: wallWidth.uncertaintyMm,
    centerHeightMm: mount && getCenterHeightMm(mount),
    points: toStoredPoints(mountPoints),
  });
}
