import {
  createAreaRow,
  createLengthRow,
  createNumberedRows,
  type ValueSummary,
} from '@/domain/measurement/description';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { RoomPlan } from './roomPlan';

export function describeRoom(plan: RoomPlan, values: MeasurementValues): ValueSummary {
  return {
    headline: createAreaRow('Floor area', plan.floorAreaMm2, values.areaUncertaintyMm2),
    rows: [
      createLengthRow('Perimeter', values.totalMm ?? 0),
      ...createNumberedRows('Wall', values.valuesMm),
    ],
  };
}
