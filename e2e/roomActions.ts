import { createRoomPlan } from '@/domain/room/createRoom';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { LIVING_ROOM_PLAN, OUTLINES } from '@dev/testing/sampleRooms';
import type { Preview } from './preview';

export const SAMPLE_PLANS: Record<string, RoomPlan> = {
  Lounge: LIVING_ROOM_PLAN,
  Attic: createRoomPlan(OUTLINES.triangle, null),
  Corridor: createRoomPlan(OUTLINES.corridor, 2600),
  Loft: createRoomPlan(OUTLINES.openPlan, 2900),
};

export async function openRoomCapture(preview: Preview): Promise<void> {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await preview.openArTool('Room plan');
}
