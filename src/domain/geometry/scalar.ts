/** Scalar helpers and summary statistics. */

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** The signed angle from the nearest multiple of a quarter turn to `angleRad`. */
export function getRightAngleDeviationRad(angleRad: number): number {
  const rightAngleRad = Math.PI / 2;
  return angleRad - Math.round(angleRad / rightAngleRad) * rightAngleRad;
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

export function getRootMeanSquare(values: number[]): number {
  return Math.sqrt(getMean(values.map((value) => value * value)));
}

export function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}
