/** The quantities of a plan as text, each with the assumptions behind it. */
import { formatCount } from '@/domain/export/formatCount';
import { formatAreaMm2, formatDecimal, formatLengthMm } from '@/domain/units/formatting';
import { formatQuantity } from '@/domain/units/quantity';
import type { UnitFormat, UnitSystem } from '@/domain/units/units';
import {
  computeQuantities,
  createPaintQuantity,
  createVolumeQuantity,
  IMPERIAL_COVERAGE_FACTOR,
} from './quantities';
import type { RoomPlan, WallOpening } from './roomPlan';

export type QuantityLine = {
  title: string;
  caption: string;
  /** Null when the quantity needs a ceiling height and the plan has none. */
  valueText: string | null;
  /** Whether the plan's assumptions affect the value. */
  isAdjustable: boolean;
};

export function formatCoverage(coverageM2PerLitre: number, unit: UnitSystem): string {
  return unit === 'metric'
    ? `${Number(formatDecimal(coverageM2PerLitre, 1))} m² per litre`
    : `${formatDecimal(coverageM2PerLitre * IMPERIAL_COVERAGE_FACTOR, 0)} ft² per gallon`;
}

function describeDeductions(openings: WallOpening[]): string | null {
  const countTexts = (['door', 'window'] as const).flatMap((kind) => {
    const count = openings.filter((opening) => opening.kind === kind).length;
    return count > 0 ? [formatCount(count, kind)] : [];
  });
  return countTexts.length > 0 ? `Less ${countTexts.join(' and ')}` : null;
}

export function describeQuantities(plan: RoomPlan, format: UnitFormat): QuantityLine[] {
  const { walls, flooringMm2, skirtingMm } = computeQuantities(plan);
  const { paintCoatCount, paintCoverageM2PerLitre, flooringExtraPercent } = plan.assumptions;
  return [
    {
      title: 'Walls',
      caption: describeDeductions(plan.openings) ?? 'No doors or windows taken off',
      valueText: walls && formatAreaMm2(walls.netAreaMm2, format),
      isAdjustable: false,
    },
    {
      title: 'Paint',
      caption: `${formatCount(paintCoatCount, 'coat')} at ${formatCoverage(paintCoverageM2PerLitre, format.unit)}`,
      valueText: walls && formatQuantity(createPaintQuantity(walls.paintLitres), format),
      isAdjustable: true,
    },
    {
      title: 'Flooring',
      caption: `With ${flooringExtraPercent}% extra`,
      valueText: formatAreaMm2(flooringMm2, format),
      isAdjustable: true,
    },
    {
      title: 'Skirting',
      caption:
        describeDeductions(plan.openings.filter(({ sillMm }) => sillMm === 0)) ??
        'Along every wall',
      valueText: formatLengthMm(skirtingMm, format),
      isAdjustable: false,
    },
    {
      title: 'Volume',
      caption: 'Floor area × ceiling height',
      valueText: walls && formatQuantity(createVolumeQuantity(walls.volumeMm3), format),
      isAdjustable: false,
    },
  ];
}
