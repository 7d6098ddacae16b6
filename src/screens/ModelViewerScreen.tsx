export function ModelViewerScreen(): null {
  return null;
}
