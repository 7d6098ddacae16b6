export function MeasurementDetailScreen(): null {
  return null;
}
