/** One row per value, so that every tool fits the same columns. */
import type { ValueRow } from '@/domain/measurement/description';
import { formatDecimal } from '@/domain/units/formatting';
import { formatQuantity, type Quantity } from '@/domain/units/quantity';
import type { UnitFormat } from '@/domain/units/units';
import { formatCsv, type CsvCell } from './csv';
import { formatIsoDateTime } from './exportDate';
import type { ExportItem } from './exportItem';

const HEADER = [
  'Project',
  'Name',
  'Tool',
  'Date',
  'Quantity',
  'Value',
  'Length (mm)',
  'Length uncertainty (mm)',
  'Area (mm²)',
  'Area uncertainty (mm²)',
  'Angle (°)',
  'Note',
];

function getLengthCell(quantity: Quantity | undefined): CsvCell {
  return quantity && 'lengthMm' in quantity ? Number(formatDecimal(quantity.lengthMm, 1)) : null;
}

function getAreaCell(quantity: Quantity | undefined): CsvCell {
  return quantity?.kind === 'area' ? Number(formatDecimal(quantity.areaMm2, 0)) : null;
}

function getValueCells({ label, quantity, uncertainty }: ValueRow, format: UnitFormat): CsvCell[] {
  return [
    label,
    formatQuantity(quantity, format),
    getLengthCell(quantity),
    getLengthCell(uncertainty),
    getAreaCell(quantity),
    getAreaCell(uncertainty),
    quantity.kind === 'angle' ? Number(formatDecimal(quantity.angleDeg, 2)) : null,
  ];
}

export function buildMeasurementCsv(items: ExportItem[], format: UnitFormat): string {
  const rows = items.flatMap(({ measurement, projectName, toolTitle, headline, rows: details }) =>
    [headline, ...details].map((row) => [
      projectName,
      measurement.name,
      toolTitle,
      formatIsoDateTime(measurement.createdAt),
      ...getValueCells(row, format),
      row === headline ? measurement.note : null,
    ]),
  );
  return formatCsv([HEADER, ...rows]);
}
