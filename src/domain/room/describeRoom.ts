import {
  createAreaRow,
  createLengthRow,
  createNumberedRows,
  type ValueRow,
  type ValueSummary,
} from '@/domain/measurement/description';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { formatLengthMm } from '@/domain/units/formatting';
import { createTextQuantity } from '@/domain/units/quantity';
import type { UnitFormat } from '@/domain/units/units';
import { getOpeningNames, type OpeningSize } from './openings';
import { computeQuantities, createPaintQuantity, createVolumeQuantity } from './quantities';
import type { RoomPlan } from './roomPlan';

export function formatOpeningSize({ widthMm, heightMm }: OpeningSize, format: UnitFormat): string {
  return `${formatLengthMm(widthMm, format)} × ${formatLengthMm(heightMm, format)}`;
}

function createOpeningRows({ openings }: RoomPlan): ValueRow[] {
  const names = getOpeningNames(openings);
  return openings.map((opening, index) => ({
    label: `${names[index]}, on wall ${opening.wallIndex + 1}`,
    quantity: createTextQuantity(
      formatOpeningSize(opening, { unit: 'metric', precision: 2 }),
      formatOpeningSize(opening, { unit: 'imperial', precision: 2 }),
    ),
  }));
}

function createQuantityRows(plan: RoomPlan): ValueRow[] {
  const { walls, flooringMm2, skirtingMm } = computeQuantities(plan);
  const floorRows = [
    createAreaRow('Flooring', flooringMm2),
    createLengthRow('Skirting', skirtingMm),
  ];
  if (!walls) return floorRows;
  return [
    createAreaRow('Net wall area', walls.netAreaMm2),
    { label: 'Paint', quantity: createPaintQuantity(walls.paintLitres) },
    ...floorRows,
    { label: 'Volume', quantity: createVolumeQuantity(walls.volumeMm3) },
  ];
}

export function describeRoom(plan: RoomPlan, values: MeasurementValues): ValueSummary {
  return {
    headline: createAreaRow('Floor area', plan.floorAreaMm2, values.areaUncertaintyMm2),
    rows: [
      createLengthRow('Perimeter', values.totalMm ?? 0),
      ...(plan.ceilingMm === null ? [] : [createLengthRow('Ceiling', plan.ceilingMm)]),
      ...createNumberedRows('Wall', values.valuesMm),
      ...createOpeningRows(plan),
      ...createQuantityRows(plan),
    ],
  };
}
