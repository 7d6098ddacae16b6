/** What a length field says about text that it cannot use. */
import { MAX_TYPED_LENGTH_MM, type InvalidLengthCause, type LengthError } from './parseLengthInput';
import { MM_PER_FOOT, MM_PER_METRE, type UnitSystem } from './units';

export const LENGTH_EXAMPLES: Record<UnitSystem, string> = {
  metric: '250 cm or 2.5 m',
  imperial: `5' 10" or 70 1/2"`,
};

const MAX_LENGTH_TEXTS: Record<UnitSystem, string> = {
  metric: `${MAX_TYPED_LENGTH_MM / MM_PER_METRE} m`,
  imperial: `${Math.floor(MAX_TYPED_LENGTH_MM / MM_PER_FOOT)} ft`,
};

const CAUSE_MESSAGES: Record<Exclude<InvalidLengthCause, 'malformed'>, string> = {
  too_long: 'That is too much text. Type one length',
  superscript: 'Type a length without small raised or lowered digits',
  improper_fraction: 'A fraction must be less than 1. Put a space after the whole number: 10 1/2',
  unknown_unit: 'That unit is not known. Use mm, cm, m, in or ft',
  missing_unit: 'Add a unit after the last number',
  unit_order: 'Use either feet and inches, or metres and centimetres, with the larger unit first',
  inch_overflow: 'Inches after feet must be less than 12',
  metric_overflow: 'The second part must be smaller than the unit before it, as in 1 m 25 cm',
};

export function getLengthErrorMessage(result: LengthError, unit: UnitSystem): string {
  switch (result.error) {
    case 'empty':
      return 'Enter a length';
    case 'out_of_range':
      return `Enter a length above 0, up to ${MAX_LENGTH_TEXTS[unit]}`;
    case 'ambiguous':
      return 'That mark can mean decimals or thousands. Choose what you meant';
    case 'invalid':
      return result.cause === 'malformed'
        ? `That is not a length. Type it like ${LENGTH_EXAMPLES[unit]}`
        : CAUSE_MESSAGES[result.cause];
  }
}
