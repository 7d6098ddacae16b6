import type { UnitSystem } from '@/domain/units/units';
import { RULER_STEP_MM } from './rulerMarkers';

export type RulerTick = {
  positionMm: number;
  /** Relative to the longest tick. */
  lengthFraction: number;
  /** Whole centimetres or inches. */
  label: string | null;
};

// A tick takes the length of the first interval that divides its index.
const TICK_GRADES: Record<UnitSystem, { interval: number; lengthFraction: number }[]> = {
  metric: [
    { interval: 10, lengthFraction: 1 },
    { interval: 5, lengthFraction: 0.7 },
  ],
  imperial: [
    { interval: 16, lengthFraction: 1 },
    { interval: 8, lengthFraction: 0.85 },
    { interval: 4, lengthFraction: 0.7 },
    { interval: 2, lengthFraction: 0.55 },
  ],
};
const SHORTEST_TICK_FRACTION = 0.4;

export function listRulerTicks(lengthMm: number, unit: UnitSystem): RulerTick[] {
  const grades = TICK_GRADES[unit];
  const labelInterval = grades[0].interval;
  return Array.from({ length: Math.floor(lengthMm / RULER_STEP_MM[unit]) + 1 }, (_, index) => ({
    positionMm: index * RULER_STEP_MM[unit],
    lengthFraction:
      grades.find(({ interval }) => index % interval === 0)?.lengthFraction ??
      SHORTEST_TICK_FRACTION,
    label: index % labelInterval === 0 ? String(index / labelInterval) : null,
  }));
}
