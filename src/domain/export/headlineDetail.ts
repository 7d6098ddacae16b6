import type { ValueRow } from '@/domain/measurement/description';
import { formatQuantityInOtherUnit, formatUncertainty } from '@/domain/units/quantity';
import type { UnitFormat } from '@/domain/units/units';

/** "± 1.2 cm · 3′ 3 3/8″", without the parts that do not apply. */
export function formatHeadlineDetail(
  { quantity, uncertainty }: ValueRow,
  format: UnitFormat,
): string {
  return [
    uncertainty && formatUncertainty(uncertainty, quantity, format),
    formatQuantityInOtherUnit(quantity, format),
  ]
    .filter(Boolean)
    .join(' · ');
}
