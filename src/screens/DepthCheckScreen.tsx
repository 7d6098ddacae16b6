export function DepthCheckScreen(): null {
  return null;
}
