import { toRadians } from '@/domain/geometry/scalar';
import type { ValueRow, ValueSummary } from '@/domain/measurement/description';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { formatDecimal } from '@/domain/units/formatting';
import { createTextQuantity } from '@/domain/units/quantity';

// The slope is unbounded towards 90°, which a reading can approach after Calibrate on a steep surface.
const MAX_SLOPE_ANGLE_DEG = 84;

/** Rise over run, in percent. */
export function formatSlope(angleDeg: number): string {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg > MAX_SLOPE_ANGLE_DEG) return 'Over 950%';
  return `${formatDecimal(100 * Math.tan(toRadians(magnitudeDeg)), 1)}%`;
}

function createAngleRow(label: string, angleDeg: number): ValueRow {
  return { label, quantity: { kind: 'angle', angleDeg } };
}

export function describeLevel({ angleDeg, tilt }: MeasurementValues): ValueSummary {
  const axisRows = tilt
    ? [createAngleRow('Pitch', tilt.pitchDeg), createAngleRow('Roll', tilt.rollDeg)]
    : [];
  return {
    headline: createAngleRow('Tilt', angleDeg ?? 0),
    rows: [
      ...axisRows,
      { label: 'Slope', quantity: createTextQuantity(formatSlope(angleDeg ?? 0)) },
    ],
  };
}
