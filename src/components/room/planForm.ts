import type { EditControls } from '@/components/ui/EditSheet';
import type { RoomPlan } from '@/domain/room/roomPlan';

/** What every form that edits a plan receives from its sheet. */
export type PlanFormProps = {
  plan: RoomPlan;
  controls: EditControls;
  /** Rejects when the write fails. */
  onSubmit: (plan: RoomPlan) => Promise<void>;
};

export const FORM_PREVIEW_HEIGHT = 190;
