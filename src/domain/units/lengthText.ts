/** Reduces a typed length to ASCII, and reads the numbers in it. */
import { BigNumber } from 'bignumber.js';

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const PLAIN_DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
// The first capture is the group separator; the decimal separator must differ from it.
const GROUPED_DECIMAL = /^[1-9]\d{0,2}([ .,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

export function normalizeLengthText(text: string): string {
  return (
    text
      // NFKC would join "70½" into "701/2", and split a double prime into two primes.
      .replace(VULGAR_FRACTION, (fraction) => ` ${fraction}`)
      .replace(/[′‘’`´ʼʹ]/g, "'")
      .replace(/[″“”ʺ]/g, '"')
      .normalize('NFKC')
      .toLowerCase()
      // Pasted text carries zero-width and direction marks.
      .replace(/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
      // Arabic and Persian keyboards. The low four bits of these code points hold the digit.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066B/g, '.')
      .replace(/[⁄∕]/g, '/')
      .replace(/[‐-―−]/g, '-')
      .replace(/''/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function parseFraction([, whole = '0', numerator, denominator]: string[]):
  BigNumber | 'improper_fraction' {
  const fraction = new BigNumber(numerator).div(denominator);
  return fraction.lt(1) ? fraction.plus(whole) : 'improper_fraction';
}

/** Reads a decimal or a mixed fraction from normalized `text`. A lone point or comma is decimal. */
export function parseAmount(text: string): BigNumber | 'improper_fraction' | 'malformed' {
  const fractionMatch = FRACTION.exec(text);
  if (fractionMatch) return parseFraction(fractionMatch);
  if (PLAIN_DECIMAL.test(text)) return new BigNumber(text.replace(',', '.'));
  const groupSeparator = GROUPED_DECIMAL.exec(text)?.[1];
  if (groupSeparator === undefined) return 'malformed';
  return new BigNumber(text.split(groupSeparator).join('').replace(',', '.'));
}
