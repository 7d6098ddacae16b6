import { formatAreaMm2, formatLengthMm } from '@/domain/units/formatting';
import type { UnitFormat } from '@/domain/units/units';

const EXAMPLE_LENGTH_MM = 2438;
const EXAMPLE_AREA_MM2 = 12_374_000;

/** A live example of `format`. Imperial lengths ignore the precision, so the text says so. */
export function describePrecision(format: UnitFormat): string {
  const lengthText = formatLengthMm(EXAMPLE_LENGTH_MM, format);
  const areaText = formatAreaMm2(EXAMPLE_AREA_MM2, format);
  return format.unit === 'metric'
    ? `Example: ${lengthText} · ${areaText}`
    : `Example: ${areaText}. Lengths are always shown to 1/16″.`;
}
