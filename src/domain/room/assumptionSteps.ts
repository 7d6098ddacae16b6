/** The values that a user can step each assumption through. */
import { clampNumber } from '@/domain/geometry/scalar';
import type { UnitSystem } from '@/domain/units/units';
import { IMPERIAL_COVERAGE_FACTOR } from './quantities';
import type { QuantityAssumptions } from './roomPlan';

export type AssumptionName = keyof QuantityAssumptions;

/** The values are the multiples of `step`, from `minCount` steps to `maxCount` steps. */
type StepRange = { step: number; minCount: number; maxCount: number };

const COVERAGE_RANGES: Record<UnitSystem, StepRange> = {
  metric: { step: 1, minCount: 2, maxCount: 20 },
  imperial: { step: 25 / IMPERIAL_COVERAGE_FACTOR, minCount: 4, maxCount: 32 },
};

// Keeps rounding error from making a multiple of the step look like a value between two of them.
const COUNT_TOLERANCE = 1e-6;

/** The next value above or below `value`, or null at the end of the range. */
export function stepAssumption(
  name: AssumptionName,
  value: number,
  direction: 1 | -1,
  unit: UnitSystem,
): number | null {
  const { step, minCount, maxCount } = {
    paintCoatCount: { step: 1, minCount: 1, maxCount: 5 },
    paintCoverageM2PerLitre: COVERAGE_RANGES[unit],
    flooringExtraPercent: { step: 1, minCount: 0, maxCount: 30 },
  }[name];
  const count = value / step;
  const nextCount =
    direction > 0
      ? Math.floor(count + COUNT_TOLERANCE) + 1
      : Math.ceil(count - COUNT_TOLERANCE) - 1;
  const isPastEnd = direction > 0 ? nextCount > maxCount : nextCount < minCount;
  return isPastEnd ? null : clampNumber(nextCount, minCount, maxCount) * step;
}
