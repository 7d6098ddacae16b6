export function TvSizeScreen(): null {
  return null;
}
