import type { ToolId } from '@/config/routes';
import { describeLevel } from '@/domain/level/describeLevel';
import { describeRoom } from '@/domain/room/describeRoom';
import { describeTv } from '@/domain/tv/describeTv';
import { hasRoundingMismatch } from '@/domain/units/formatting';
import type { UnitFormat } from '@/domain/units/units';
import {
  createAreaRow,
  createLengthRow,
  createNumberedRows,
  type ValueSummary,
} from './description';
import type { MeasurementValues } from './measurement';

/** The catalogue entry whose title and icon represent `values`. */
export function getMeasurementToolId({ type, roomPlan }: MeasurementValues): ToolId {
  if (type === 'room') return 'roomPlan';
  if (type === 'tv') return 'tvSize';
  if (type === 'scan') return roomPlan ? 'room3d' : 'scanner';
  return type;
}

function describeTape({ valuesMm, totalMm, uncertaintyMm }: MeasurementValues): ValueSummary {
  const isChain = valuesMm.length > 1;
  return {
    headline: createLengthRow(isChain ? 'Total' : 'Length', totalMm ?? 0, uncertaintyMm),
    rows: isChain ? createNumberedRows('Segment', valuesMm) : [],
  };
}

function describeArea(values: MeasurementValues): ValueSummary {
  return {
    headline: createAreaRow('Area', values.areaMm2 ?? 0, values.areaUncertaintyMm2),
    rows: [
      createLengthRow('Perimeter', values.totalMm ?? 0, values.uncertaintyMm),
      ...createNumberedRows('Side', values.valuesMm),
    ],
  };
}

function describeMesh({ valuesMm: [widthMm, depthMm, heightMm] }: MeasurementValues): ValueSummary {
  return {
    headline: createLengthRow('Width', widthMm),
    rows: [createLengthRow('Depth', depthMm), createLengthRow('Height', heightMm)],
  };
}

export function describeMeasurement(values: MeasurementValues): ValueSummary {
  switch (values.type) {
    case 'tape':
      return describeTape(values);
    case 'ruler':
      return {
        headline: {
          label: 'Length',
          quantity: { kind: 'fineLength', lengthMm: values.totalMm ?? 0 },
        },
        rows: [],
      };
    case 'height':
      return {
        headline: createLengthRow('Height', values.totalMm ?? 0, values.uncertaintyMm),
        rows: [],
      };
    case 'area':
      return describeArea(values);
    case 'level':
      return describeLevel(values);
    case 'tv':
      return describeTv(values);
    case 'room':
    case 'scan':
      return values.roomPlan ? describeRoom(values.roomPlan, values) : describeMesh(values);
  }
}

/** A note for measurements whose displayed parts do not add up to their displayed total. */
export function getRoundingNote(
  { valuesMm, totalMm }: MeasurementValues,
  format: UnitFormat,
): string | null {
  const hasMismatch =
    totalMm !== null && valuesMm.length > 1 && hasRoundingMismatch(valuesMm, totalMm, format);
  return hasMismatch ? 'Values are rounded' : null;
}
