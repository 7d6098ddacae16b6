/** The ruler's two markers, in millimetres from its zero. They cannot cross. */
import { clampNumber } from '@/domain/geometry/scalar';
import { MM_PER_INCH, type UnitSystem } from '@/domain/units/units';

export type MarkerId = 'start' | 'end';
export type RulerMarkers = Record<MarkerId, number>;

/** The resolution of the reading, and the distance between ticks. */
export const RULER_STEP_MM: Record<UnitSystem, number> = { metric: 1, imperial: MM_PER_INCH / 16 };

export function getSpanMm({ start, end }: RulerMarkers): number {
  return end - start;
}

export function fitMarkers({ start, end }: RulerMarkers, rangeMm: number): RulerMarkers {
  return { start: Math.min(start, rangeMm), end: Math.min(end, rangeMm) };
}

export function findNearestMarker({ start, end }: RulerMarkers, positionMm: number): MarkerId {
  return positionMm < (start + end) / 2 ? 'start' : 'end';
}

export function moveMarker(
  { start, end }: RulerMarkers,
  markerId: MarkerId,
  positionMm: number,
  rangeMm: number,
): RulerMarkers {
  return markerId === 'start'
    ? { start: clampNumber(positionMm, 0, end), end }
    : { start, end: clampNumber(positionMm, start, rangeMm) };
}

/** The position of `markerId` at which the displayed span is `stepCount` steps longer. */
export function getSteppedPositionMm(
  markers: RulerMarkers,
  markerId: MarkerId,
  stepCount: number,
  unit: UnitSystem,
): number {
  const stepMm = RULER_STEP_MM[unit];
  const spanMm = (Math.round(getSpanMm(markers) / stepMm) + stepCount) * stepMm;
  return markerId === 'start' ? markers.end - spanMm : markers.start + spanMm;
}
