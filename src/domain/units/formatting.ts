/** Display text for stored values. Rounding is decimal, half away from zero, and happens only here. */
import { BigNumber } from 'bignumber.js';
import {
  INCHES_PER_FOOT,
  MM_PER_CM,
  MM_PER_FOOT,
  MM_PER_INCH,
  MM_PER_METRE,
  type UnitFormat,
} from './units';

const SIXTEENTHS_PER_INCH = 16;
const SIXTEENTHS_PER_FOOT = SIXTEENTHS_PER_INCH * INCHES_PER_FOOT;
const MM_PER_SIXTEENTH = MM_PER_INCH / SIXTEENTHS_PER_INCH;

const AREA_UNITS = {
  metric: {
    small: { symbol: 'cm²', sideMm: MM_PER_CM },
    large: { symbol: 'm²', sideMm: MM_PER_METRE },
  },
  imperial: {
    small: { symbol: 'in²', sideMm: MM_PER_INCH },
    large: { symbol: 'ft²', sideMm: MM_PER_FOOT },
  },
};

// Dividing straight to the displayed decimals is much faster than dividing to 20 and then rounding.
const roundingConstructors: (typeof BigNumber | undefined)[] = [];

function roundQuotient(
  dividend: number,
  divisor: BigNumber.Value,
  decimalCount: number,
): BigNumber {
  const RoundingNumber = (roundingConstructors[decimalCount] ??= BigNumber.clone({
    DECIMAL_PLACES: decimalCount,
    ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
  }));
  return new RoundingNumber(dividend).div(divisor);
}

/** Fixed-point text that never reads "-0.0". */
export function formatDecimal(value: number, decimalCount: number): string {
  return roundQuotient(value, 1, decimalCount).toFixed(decimalCount);
}

type DisplayedLength = { amount: BigNumber; unitMm: number; decimalCount: number };

function roundLength(lengthMm: number, { unit, precision }: UnitFormat): DisplayedLength {
  const roundTo = (unitMm: number, decimalCount: number): DisplayedLength => ({
    amount: roundQuotient(lengthMm, unitMm, decimalCount),
    unitMm,
    decimalCount,
  });
  if (unit === 'imperial') return roundTo(MM_PER_SIXTEENTH, 0);
  const centimetres = roundTo(MM_PER_CM, Math.min(precision, 1));
  return centimetres.amount.lt(MM_PER_METRE / MM_PER_CM)
    ? centimetres
    : roundTo(MM_PER_METRE, precision);
}

function formatInchFraction(sixteenthCount: number): string {
  const divisor = [8, 4, 2].find((candidate) => sixteenthCount % candidate === 0) ?? 1;
  return `${sixteenthCount / divisor}/${SIXTEENTHS_PER_INCH / divisor}`;
}

function formatSixteenths(totalSixteenths: number): string {
  const feet = Math.floor(totalSixteenths / SIXTEENTHS_PER_FOOT);
  const inches = Math.floor((totalSixteenths % SIXTEENTHS_PER_FOOT) / SIXTEENTHS_PER_INCH);
  const sixteenths = totalSixteenths % SIXTEENTHS_PER_INCH;
  const parts: string[] = [];
  if (feet > 0) parts.push(`${feet}′`);
  if (feet > 0 || inches > 0 || sixteenths === 0) parts.push(String(inches));
  if (sixteenths > 0) parts.push(formatInchFraction(sixteenths));
  return `${parts.join(' ')}″`;
}

/** `lengthMm` must not be negative. */
export function formatLengthMm(lengthMm: number, format: UnitFormat): string {
  const { amount, unitMm, decimalCount } = roundLength(lengthMm, format);
  if (format.unit === 'imperial') return formatSixteenths(amount.toNumber());
  return `${amount.toFixed(decimalCount)} ${unitMm === MM_PER_CM ? 'cm' : 'm'}`;
}

/** An area is shown in the small unit while it rounds below one large unit. */
function selectAreaUnit(
  areaMm2: number,
  unit: UnitFormat['unit'],
): { symbol: string; sizeMm2: BigNumber; isLarge: boolean } {
  const { small, large } = AREA_UNITS[unit];
  const smallUnitMm2 = new BigNumber(small.sideMm).pow(2);
  const largeUnitMm2 = new BigNumber(large.sideMm).pow(2);
  return roundQuotient(areaMm2, smallUnitMm2, 0).times(smallUnitMm2).lt(largeUnitMm2)
    ? { symbol: small.symbol, sizeMm2: smallUnitMm2, isLarge: false }
    : { symbol: large.symbol, sizeMm2: largeUnitMm2, isLarge: true };
}

export function formatAreaMm2(areaMm2: number, { unit, precision }: UnitFormat): string {
  const { symbol, sizeMm2, isLarge } = selectAreaUnit(areaMm2, unit);
  const decimalCount = isLarge ? precision : 0;
  return `${roundQuotient(areaMm2, sizeMm2, decimalCount).toFixed(decimalCount)} ${symbol}`;
}

export function formatAngleDeg(angleDeg: number): string {
  return `${formatDecimal(angleDeg, 1)}°`;
}

/** Rounds up, so the displayed interval is never narrower than `uncertaintyMm`. */
export function formatUncertaintyMm(uncertaintyMm: number, { unit }: UnitFormat): string {
  const isCoarse = uncertaintyMm >= 50;
  if (unit === 'imperial') {
    const stepSixteenths = isCoarse ? 4 : 2;
    const stepCount = Math.ceil(uncertaintyMm / (MM_PER_SIXTEENTH * stepSixteenths));
    return `± ${formatSixteenths(stepCount * stepSixteenths)}`;
  }
  const stepMm = isCoarse ? MM_PER_CM : 1;
  return `± ${(Math.ceil(uncertaintyMm / stepMm) * stepMm) / MM_PER_CM} cm`;
}

/** Rounds up, in the unit that `areaMm2` is shown in. */
export function formatUncertaintyMm2(
  uncertaintyMm2: number,
  areaMm2: number,
  { unit }: UnitFormat,
): string {
  const { symbol, sizeMm2, isLarge } = selectAreaUnit(areaMm2, unit);
  const largeUnitDecimalCount = unit === 'metric' ? 2 : 1;
  const amount = new BigNumber(uncertaintyMm2).div(sizeMm2);
  return `± ${amount.toFixed(isLarge ? largeUnitDecimalCount : 0, BigNumber.ROUND_UP)} ${symbol}`;
}

/** Whether the displayed `lengthsMm` add up to something other than their displayed sum. */
export function hasRoundingMismatch(
  lengthsMm: number[],
  totalMm: number,
  format: UnitFormat,
): boolean {
  const getDisplayedMm = (lengthMm: number): BigNumber => {
    const { amount, unitMm } = roundLength(lengthMm, format);
    return amount.times(unitMm);
  };
  return !BigNumber.sum(0, ...lengthsMm.map(getDisplayedMm)).eq(getDisplayedMm(totalMm));
}
