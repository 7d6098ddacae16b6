import type { ValueRow, ValueSummary } from '@/domain/measurement/description';
import type { MeasurementValues } from '@/domain/measurement/measurement';

function createAngleRow(label: string, angleDeg: number): ValueRow {
  return { label, quantity: { kind: 'angle', angleDeg } };
}

export function describeLevel({ angleDeg, tilt }: MeasurementValues): ValueSummary {
  return {
    headline: createAngleRow('Tilt', angleDeg ?? 0),
    rows: tilt
      ? [createAngleRow('Pitch', tilt.pitchDeg), createAngleRow('Roll', tilt.rollDeg)]
      : [],
  };
}
