import { unparse } from 'papaparse';

/** A number is written as it is, and null as an empty cell. */
export type CsvCell = string | number | null;

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[\t\r\n]|^\s*[=+\-@]/;

/** RFC 4180 text. A text cell that a spreadsheet would evaluate is prefixed with an apostrophe. */
export function formatCsv(rows: CsvCell[][]): string {
  // Quoting all text keeps a cell whole in spreadsheets that also split at semicolons and tabs.
  const csv = unparse(rows, {
    escapeFormulae: FORMULA_START,
    quotes: (cell) => typeof cell === 'string',
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
