import { createLengthRow, type ValueSummary } from '@/domain/measurement/description';
import type { MeasurementValues } from '@/domain/measurement/measurement';

export function describeTv({ valuesMm, uncertaintyMm }: MeasurementValues): ValueSummary {
  const [diagonalMm, widthMm, heightMm, wallWidthMm, viewingDistanceMm] = valuesMm;
  return {
    headline: { label: 'Diagonal', quantity: { kind: 'diagonal', lengthMm: diagonalMm } },
    rows: [
      createLengthRow('Screen width', widthMm),
      createLengthRow('Screen height', heightMm),
      createLengthRow('Wall width', wallWidthMm, uncertaintyMm),
      createLengthRow('Viewing distance', viewingDistanceMm),
    ],
  };
}
