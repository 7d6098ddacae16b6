import { getNameKey } from '@/domain/measurement/textRules';

// Latin, Greek and Cyrillic accents, Hebrew points, and Arabic vowel marks and tatweel. The marks
// of other scripts, such as Devanagari vowel signs, are part of the spelling and stay.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\u0640]/g;

// Characters that NFD does not decompose, and the quotes that a keyboard substitutes.
const REPLACEMENTS: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences that search ignores: case, accents and spacing. */
export function getSearchKey(text: string): string {
  // Upper case also unifies ß with ss, ı with i, and ς with σ.
  return getNameKey(text)
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .toUpperCase()
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}
