/** The measurement or draft that the 3D viewer shows, and what can be done with it. */
import { useRef, type RefObject } from 'react';
import type { MeasurementSource } from '@/config/routes';
import { useSaveFlow, type SaveFlow } from '@/hooks/save/useSaveFlow';
import { useCompanionScreen } from '@/hooks/useCompanionScreen';
import { useMeasurementSource, type ResolvedSource } from '@/hooks/useMeasurementSource';
import type { CapturedScreenshot } from '@/store/drafts/draftThunks';
import { useViewExport, type ViewExport } from './useViewExport';

export type ModelStageHandle = { captureScreenshot(): Promise<CapturedScreenshot> };

export type ModelViewerState = ResolvedSource & {
  stageRef: RefObject<ModelStageHandle | null>;
  saveFlow: SaveFlow;
  viewExport: ViewExport;
  /** Leaving would lose the draft, unless the plan screen beneath this one shows it too. */
  hasUnsavedWork: boolean;
  openSaveSheet: () => void;
  openPlan: () => void;
};

export function useModelViewer(source: MeasurementSource): ModelViewerState {
  const planScreen = useCompanionScreen('RoomPlan', source);
  const resolvedSource = useMeasurementSource(source);
  const { id, draft, values } = resolvedSource;
  const saveFlow = useSaveFlow({ draftId: id });
  const stageRef = useRef<ModelStageHandle>(null);

  async function captureScreenshot(): Promise<CapturedScreenshot> {
    if (!stageRef.current) throw new Error(`The model of id ${id} is not on screen`);
    return stageRef.current.captureScreenshot();
  }

  return {
    ...resolvedSource,
    stageRef,
    saveFlow,
    viewExport: useViewExport(captureScreenshot),
    hasUnsavedWork: draft !== undefined && !planScreen.isBeneath,
    // A room is listed with its plan, because a picture would be out of date after an edit.
    openSaveSheet: () => void saveFlow.openSheet(values?.roomPlan ? {} : { captureScreenshot }),
    openPlan: planScreen.open,
  };
}
