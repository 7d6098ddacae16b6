import { useState } from 'react';
import type { MeasurementSource } from '@/config/routes';
import type { PlanTarget } from '@/domain/room/drawing/planTarget';
import type { OpeningKind } from '@/domain/room/openings';
import type { WallOpening } from '@/domain/room/roomPlan';
import { useSaveFlow, type SaveFlow } from '@/hooks/save/useSaveFlow';
import { useCompanionScreen } from '@/hooks/useCompanionScreen';
import { usePlanEditor, type PlanEditor } from './usePlanEditor';

export type PlanSheet =
  | { kind: 'wall'; wallIndex: number }
  | { kind: 'opening'; openingKind: OpeningKind; opening: WallOpening | null }
  | { kind: 'ceiling'; leadsToViewer: boolean }
  | { kind: 'assumptions' }
  | { kind: 'export' };

export type RoomPlanState = PlanEditor & {
  saveFlow: SaveFlow;
  /** Leaving would lose the draft, unless the 3D viewer beneath this screen shows it too. */
  hasUnsavedWork: boolean;
  sheet: PlanSheet | null;
  openSheet: (sheet: PlanSheet) => void;
  closeSheet: () => void;
  editTarget: (target: PlanTarget) => void;
  openViewer: () => void;
  /** Opens the 3D viewer, after asking for the ceiling height if the plan has none. */
  requestViewer: () => void;
};

export function useRoomPlan(source: MeasurementSource): RoomPlanState {
  const { isBeneath: isAboveViewer, open: openViewer } = useCompanionScreen('ModelViewer', source);
  const editor = usePlanEditor(source);
  const { id, draft, plan } = editor;
  const [sheet, setSheet] = useState<PlanSheet | null>(null);

  function editTarget(target: PlanTarget): void {
    setSheet(
      'opening' in target
        ? { kind: 'opening', openingKind: target.opening.kind, opening: target.opening }
        : { kind: 'wall', wallIndex: target.wallIndex },
    );
  }

  return {
    ...editor,
    sheet,
    editTarget,
    openViewer,
    saveFlow: useSaveFlow({ draftId: id }),
    hasUnsavedWork: draft !== undefined && !isAboveViewer,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    requestViewer: () =>
      plan?.ceilingMm === null ? setSheet({ kind: 'ceiling', leadsToViewer: true }) : openViewer(),
  };
}
