export function ArTorchButton(_props: { isTracking: boolean }): null {
  return null;
}
