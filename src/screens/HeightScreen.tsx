export function HeightScreen(): null {
  return null;
}
