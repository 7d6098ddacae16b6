export function FlashlightScreen(): null {
  return null;
}
