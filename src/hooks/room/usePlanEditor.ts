/** Edits the plan of a draft or of a saved measurement. Every edit is stored at once, and can be undone. */
import { useState } from 'react';
import type { MeasurementSource } from '@/config/routes';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { replaceRoomPlan } from '@/domain/room/createRoom';
import type { PlanEdit } from '@/domain/room/editPlan';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useMeasurementSource, type ResolvedSource } from '@/hooks/useMeasurementSource';
import { updateDraft } from '@/store/drafts/draftThunks';
import { updateMeasurement } from '@/store/library/updateMeasurement';
import { toastShown } from '@/store/toastSlice';

export type PlanEditor = ResolvedSource & {
  /** Null when the measurement no longer exists. */
  plan: RoomPlan | null;
  canUndo: boolean;
  /** Rejects when the write fails. */
  applyPlan: (plan: RoomPlan) => Promise<void>;
  /** For an edit without a form: a refusal or a failed write is shown as a toast. */
  applyEdit: (edit: PlanEdit) => void;
  undo: () => void;
};

export function usePlanEditor(source: MeasurementSource): PlanEditor {
  const dispatch = useAppDispatch();
  const resolvedSource = useMeasurementSource(source);
  const { id, measurement, values } = resolvedSource;
  const plan = values?.roomPlan ?? null;
  const [history, setHistory] = useState<MeasurementValues[]>([]);

  function storeValues(newValues: MeasurementValues): Promise<void> {
    const changes = { values: newValues };
    return dispatch(measurement ? updateMeasurement(id, changes) : updateDraft(id, changes));
  }

  function showError(message = 'Could not save'): void {
    dispatch(toastShown({ message, isError: true }));
  }

  async function applyPlan(newPlan: RoomPlan): Promise<void> {
    if (!values || !plan || newPlan === plan) return;
    await storeValues(replaceRoomPlan(values, newPlan));
    setHistory([...history, replaceRoomPlan(values, plan)]);
  }

  const [applyEdit] = useExclusiveAction(async (edit: PlanEdit) => {
    if ('problem' in edit) showError(edit.problem);
    else await applyPlan(edit.plan).catch(() => showError());
  });

  const [undo] = useExclusiveAction(async () => {
    const previousValues = history.at(-1);
    if (!values || !previousValues) return;
    // Saving moves a scan's file, so the earlier values may hold a path that no longer exists.
    await storeValues({ ...previousValues, scan: values.scan }).then(
      () => setHistory(history.slice(0, -1)),
      () => showError(),
    );
  });

  return {
    ...resolvedSource,
    plan,
    canUndo: history.length > 0,
    applyPlan,
    applyEdit,
    undo,
  };
}
