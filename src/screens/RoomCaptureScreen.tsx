export function RoomCaptureScreen(): null {
  return null;
}
