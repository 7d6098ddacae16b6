/** Unit systems and exact conversion factors. */

export type UnitSystem = 'metric' | 'imperial';
type Precision = 0 | 1 | 2 | 3;
export type UnitFormat = { unit: UnitSystem; precision: Precision };

export const MM_PER_CM = 10;
export const MM_PER_METRE = 1000;
export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;
export const INCHES_PER_FOOT = 12;

export function getOtherUnitFormat(format: UnitFormat): UnitFormat {
  return { ...format, unit: format.unit === 'metric' ? 'imperial' : 'metric' };
}
