export function formatMeasurementCount(count: number): string {
  return count === 1 ? '1 measurement' : `${count} measurements`;
}
