/** Half the height of a digit over the font size. It centres SVG text on its y coordinate. */
export const BASELINE_OFFSET_RATIO = 0.36;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

// XML 1.0 has no representation of these characters, and a parser rejects a file that holds one.
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Makes `text` safe as element content or as a quoted attribute value in HTML and SVG. */
export function escapeMarkup(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
