/** The labelled values of a measurement. The list, detail, image, CSV and PDF all read these. */
import { createLengthQuantity, type Quantity } from '@/domain/units/quantity';

export type ValueRow = { label: string; quantity: Quantity; uncertainty?: Quantity };

export type ValueSummary = {
  headline: ValueRow;
  rows: ValueRow[];
};

export function createLengthRow(
  label: string,
  lengthMm: number,
  uncertaintyMm: number | null = null,
): ValueRow {
  const row = { label, quantity: createLengthQuantity(lengthMm) };
  return uncertaintyMm === null
    ? row
    : { ...row, uncertainty: createLengthQuantity(uncertaintyMm) };
}

export function createAreaRow(
  label: string,
  areaMm2: number,
  uncertaintyMm2: number | null = null,
): ValueRow {
  const row: ValueRow = { label, quantity: { kind: 'area', areaMm2 } };
  return uncertaintyMm2 === null
    ? row
    : { ...row, uncertainty: { kind: 'area', areaMm2: uncertaintyMm2 } };
}

/** Rows labelled "`noun` 1", "`noun` 2" and so on. */
export function createNumberedRows(noun: string, lengthsMm: number[]): ValueRow[] {
  return lengthsMm.map((lengthMm, index) => createLengthRow(`${noun} ${index + 1}`, lengthMm));
}
