export function RoomPlanScreen(): null {
  return null;
}
