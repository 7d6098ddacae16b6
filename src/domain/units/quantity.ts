/** A value in storage units, formatted only when it is displayed. */
import * as v from 'valibot';
import { finiteNumberSchema, magnitudeSchema } from '@/domain/schemas';
import {
  formatAngleDeg,
  formatAreaMm2,
  formatDecimal,
  formatLengthMm,
  formatUncertaintyMm,
  formatUncertaintyMm2,
} from './formatting';
import { getOtherUnitFormat, MM_PER_INCH, type UnitFormat } from './units';

export const quantitySchema = v.variant('kind', [
  v.object({ kind: v.literal('length'), lengthMm: magnitudeSchema }),
  // Shown to the millimetre at every precision setting.
  v.object({ kind: v.literal('fineLength'), lengthMm: magnitudeSchema }),
  // A screen diagonal, shown in inches in both unit systems.
  v.object({ kind: v.literal('diagonal'), lengthMm: magnitudeSchema }),
  v.object({ kind: v.literal('area'), areaMm2: magnitudeSchema }),
  v.object({ kind: v.literal('angle'), angleDeg: finiteNumberSchema }),
  // Any other value, already formatted for each unit system.
  v.object({ kind: v.literal('text'), metric: v.string(), imperial: v.string() }),
]);

export type Quantity = v.InferOutput<typeof quantitySchema>;

export function createLengthQuantity(lengthMm: number): Quantity {
  return { kind: 'length', lengthMm };
}

export function createTextQuantity(metric: string, imperial: string = metric): Quantity {
  return { kind: 'text', metric, imperial };
}

export function formatQuantity(quantity: Quantity, format: UnitFormat): string {
  switch (quantity.kind) {
    case 'length':
      return formatLengthMm(quantity.lengthMm, format);
    case 'fineLength':
      return formatLengthMm(quantity.lengthMm, { ...format, precision: 3 });
    case 'diagonal':
      return `${formatDecimal(quantity.lengthMm / MM_PER_INCH, 0)}″`;
    case 'area':
      return formatAreaMm2(quantity.areaMm2, format);
    case 'angle':
      return formatAngleDeg(quantity.angleDeg);
    case 'text':
      return quantity[format.unit];
  }
}

/** Returns null when `quantity` reads the same in both unit systems. */
export function formatQuantityInOtherUnit(quantity: Quantity, format: UnitFormat): string | null {
  const otherText = formatQuantity(quantity, getOtherUnitFormat(format));
  return otherText === formatQuantity(quantity, format) ? null : otherText;
}

/** Formats the `uncertainty` of `quantity` as "± …". */
export function formatUncertainty(
  uncertainty: Quantity,
  quantity: Quantity,
  format: UnitFormat,
): string {
  if (uncertainty.kind === 'length') return formatUncertaintyMm(uncertainty.lengthMm, format);
  if (uncertainty.kind === 'area' && quantity.kind === 'area')
    return formatUncertaintyMm2(uncertainty.areaMm2, quantity.areaMm2, format);
  return `± ${formatQuantity(uncertainty, format)}`;
}
