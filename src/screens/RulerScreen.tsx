export function RulerScreen(): null {
  return null;
}
