/** Parses a length as people type it: 5'10", 70½, 1,25 m or 1m25. */
import { BigNumber } from 'bignumber.js';
import { normalizeLengthText, parseAmount } from './lengthText';
import { MM_PER_CM, MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE } from './units';

export type LengthUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft';

/** One meaning of an ambiguous input. */
export type LengthReading = { text: string; lengthMm: number };

export type InvalidLengthCause =
  | 'malformed'
  | 'too_long'
  | 'superscript'
  | 'improper_fraction'
  | 'unknown_unit'
  | 'missing_unit'
  | 'unit_order'
  | 'inch_overflow'
  | 'metric_overflow';

export type LengthError =
  | { error: 'empty' }
  | { error: 'out_of_range' }
  | { error: 'invalid'; cause: InvalidLengthCause }
  | { error: 'ambiguous'; readings: LengthReading[] };

export type LengthParseResult = { lengthMm: number } | LengthError;

export const MAX_TYPED_LENGTH_MM = 100_000;
const MAX_TEXT_LENGTH = 100;

const UNITS: Record<LengthUnit, { sizeMm: number; name: RegExp; subunits: LengthUnit[] }> = {
  mm: { sizeMm: 1, name: /^(mms?|millimet(re|er)s?)$/, subunits: [] },
  cm: { sizeMm: MM_PER_CM, name: /^(cms?|centimet(re|er)s?)$/, subunits: ['mm'] },
  m: { sizeMm: MM_PER_METRE, name: /^(m|met(re|er)s?)$/, subunits: ['cm', 'mm'] },
  in: { sizeMm: MM_PER_INCH, name: /^("|ins?|inch(es)?)$/, subunits: [] },
  ft: { sizeMm: MM_PER_FOOT, name: /^('|ft|foot|feet)$/, subunits: ['in'] },
};

const SUPERSCRIPT_OR_SUBSCRIPT = /[²³¹⁰-₟]/;
const EXPONENT = /\de[+-]?\d/;
// A unit, with the abbreviation point and the separator that can follow it: "ft.", "'-", "feet and".
const UNIT_WITH_SEPARATOR = /(['"]|[a-z]+)(?:\.(?!\d))?(?:,? and |, | ?- ?(?=\d)| )?/;

type Term = { amountText: string; amount: BigNumber; unit: LengthUnit };

function findUnit(name: string): LengthUnit | undefined {
  return (Object.keys(UNITS) as LengthUnit[]).find((unit) => UNITS[unit].name.test(name));
}

/** The unit of a final number that has none: inches in 5'10, centimetres in 1m25. */
function inferSubunit(amountText: string, previousUnit: LengthUnit): LengthUnit | undefined {
  if (previousUnit === 'ft') return 'in';
  return previousUnit === 'm' && /^\d\d$/.test(amountText) ? 'cm' : undefined;
}

function getTermMm({ amount, unit }: Term): BigNumber {
  return amount.times(UNITS[unit].sizeMm);
}

function findSequenceProblem(previous: Term, term: Term): InvalidLengthCause | null {
  const { subunits, sizeMm } = UNITS[previous.unit];
  if (!subunits.includes(term.unit)) return 'unit_order';
  if (!previous.amount.isInteger()) return 'malformed';
  if (getTermMm(term).lt(sizeMm)) return null;
  return term.unit === 'in' ? 'inch_overflow' : 'metric_overflow';
}

function parseTerms(text: string, fieldUnit: LengthUnit): Term[] | InvalidLengthCause {
  // Amounts are at even indexes and unit names at odd ones.
  const parts = text.split(UNIT_WITH_SEPARATOR);
  if (parts.length > 1 && parts.at(-1) === '') parts.pop();

  const terms: Term[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const amountText = parts[index].trim();
    const unitName = parts.at(index + 1);
    const previous = terms.at(-1);
    const amount = parseAmount(amountText);
    if (typeof amount === 'string') return amount;
    const impliedUnit = previous ? inferSubunit(amountText, previous.unit) : fieldUnit;
    const unit = unitName === undefined ? impliedUnit : findUnit(unitName);
    if (!unit) return unitName === undefined ? 'missing_unit' : 'unknown_unit';
    const term = { amountText, amount, unit };
    const problem = previous && findSequenceProblem(previous, term);
    if (problem) return problem;
    terms.push(term);
  }
  return terms;
}

function isInRange(lengthMm: number): boolean {
  return lengthMm > 0 && lengthMm <= MAX_TYPED_LENGTH_MM;
}

/** Whether the separator can be a decimal or a thousands mark. Only millimetres group with a point. */
function isAmbiguous({ amountText, unit }: Term): boolean {
  return (unit === 'mm' ? /^[1-9]\d{0,2}[.,]\d{3}$/ : /^[1-9]\d{0,2},\d{3}$/).test(amountText);
}

function listReadings(term: Term): LengthReading[] {
  return [term.amount, term.amount.times(1000)]
    .map((amount) => ({
      text: `${amount.toFixed()} ${term.unit}`,
      lengthMm: getTermMm({ ...term, amount }).toNumber(),
    }))
    .filter(({ lengthMm }) => isInRange(lengthMm));
}

/** A number without a unit is in `fieldUnit`. */
export function parseLengthInput(
  text: string,
  fieldUnit: LengthUnit,
  { allowsZero = false }: { allowsZero?: boolean } = {},
): LengthParseResult {
  if (text.trim().length > MAX_TEXT_LENGTH) return { error: 'invalid', cause: 'too_long' };
  if (SUPERSCRIPT_OR_SUBSCRIPT.test(text)) return { error: 'invalid', cause: 'superscript' };
  const signedText = normalizeLengthText(text);
  if (signedText === '') return { error: 'empty' };
  if (EXPONENT.test(signedText)) return { error: 'invalid', cause: 'malformed' };

  const terms = parseTerms(signedText.replace(/^[+-]/, ''), fieldUnit);
  if (typeof terms === 'string') return { error: 'invalid', cause: terms };
  const lengthMm = BigNumber.sum(...terms.map(getTermMm)).toNumber();
  if (allowsZero && lengthMm === 0) return { lengthMm };
  if (signedText.startsWith('-') || !isInRange(lengthMm)) return { error: 'out_of_range' };
  if (terms.length === 1 && isAmbiguous(terms[0]))
    return { error: 'ambiguous', readings: listReadings(terms[0]) };
  return { lengthMm };
}
