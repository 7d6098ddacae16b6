export function LevelCalibrationScreen(): null {
  return null;
}
