export function AreaScreen(): null {
  return null;
}
