const MAX_STEM_BYTE_COUNT = 100;
const FALLBACK_STEM = 'measurement';

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let truncated = '';
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncated += character;
  }
  return truncated;
}

/** Keeps the letters, marks, digits and hyphens of `name`, joined by underscores. */
export function createExportFileName(name: string, extension: string): string {
  // An emoji's variation selector is a mark, and would remain as an invisible character.
  const visibleName = name.normalize('NFC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  const words = visibleName.match(/[\p{L}\p{M}\p{Nd}-]+/gu) ?? [];
  const stem = truncateToByteCount(words.join('_'), MAX_STEM_BYTE_COUNT);
  return `${stem || FALLBACK_STEM}.${extension}`;
}
