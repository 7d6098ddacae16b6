import type { PlacedPoint } from '@/domain/ar/arTypes';

/** A point in metres with a 10 mm uncertainty, unless `fields` say otherwise. */
export function buildPlacedPoint(
  [x, y, z]: [number, number, number],
  fields: Partial<PlacedPoint> = {},
): PlacedPoint {
  return {
    position: { x, y, z },
    uncertaintyMm: 10,
    normal: null,
    isSnapped: false,
    originId: 0,
    placedAtMs: 0,
    ...fields,
  };
}
