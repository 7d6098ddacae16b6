import { createLengthRow, type ValueSummary } from '@/domain/measurement/description';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { getViewingAngleDeg } from './tvSize';

export function describeTv({
  valuesMm,
  uncertaintyMm,
  centerHeightMm,
}: MeasurementValues): ValueSummary {
  const [diagonalMm, widthMm, heightMm, wallWidthMm, viewingDistanceMm] = valuesMm;
  const spareMm = wallWidthMm - widthMm;
  return {
    headline: { label: 'Diagonal', quantity: { kind: 'diagonal', lengthMm: diagonalMm } },
    rows: [
      createLengthRow('Screen width', widthMm),
      createLengthRow('Screen height', heightMm),
      createLengthRow('Wall width', wallWidthMm, uncertaintyMm),
      spareMm < 0
        ? createLengthRow('Wider than the wall by', -spareMm)
        : createLengthRow('Each side when centred', spareMm / 2),
      createLengthRow('Viewing distance', viewingDistanceMm),
      {
        label: 'Viewing angle',
        quantity: { kind: 'angle', angleDeg: getViewingAngleDeg(widthMm, viewingDistanceMm) },
      },
      ...(centerHeightMm === null ? [] : [createLengthRow('Centre above floor', centerHeightMm)]),
    ],
  };
}
