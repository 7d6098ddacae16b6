export function RulerCalibrationScreen(): null {
  return null;
}
