/** The measurement or draft that the 3D viewer shows, and what can be done with it. */
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useRef, type RefObject } from 'react';
import type { MeasurementSource } from '@/config/routes';
import type { MeasurementDraft } from '@/domain/measurement/draft';
import type { Measurement, MeasurementValues } from '@/domain/measurement/measurement';
import { useSaveFlow, type SaveFlow } from '@/hooks/save/useSaveFlow';
import { useAppSelector } from '@/hooks/storeHooks';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectDraft } from '@/store/drafts/draftsSlice';
import type { CapturedScreenshot } from '@/store/drafts/draftThunks';
import { selectMeasurement } from '@/store/library/librarySelectors';
import { useViewExport, type ViewExport } from './useViewExport';

export type ModelStageHandle = { captureScreenshot(): Promise<CapturedScreenshot> };

export type ModelViewerState = {
  measurement: Measurement | undefined;
  /** Undefined once the draft has been saved. */
  draft: MeasurementDraft | undefined;
  values: MeasurementValues | undefined;
  stageRef: RefObject<ModelStageHandle | null>;
  saveFlow: SaveFlow;
  viewExport: ViewExport;
  /** Leaving would lose the draft, unless the plan screen beneath this one shows it too. */
  hasUnsavedWork: boolean;
  openSaveSheet: () => void;
  openPlan: () => void;
};

export function useModelViewer(source: MeasurementSource): ModelViewerState {
  const navigation = useRootNavigation();
  const { key: routeKey } = useRoute();
  const isAbovePlan = useNavigationState(
    ({ routes }) =>
      routes[routes.findIndex(({ key }) => key === routeKey) - 1]?.name === 'RoomPlan',
  );
  // A saved draft keeps its identifier.
  const id = 'draftId' in source ? source.draftId : source.measurementId;
  const measurement = useAppSelector((state) => selectMeasurement(state, id));
  const draft = useAppSelector((state) => (measurement ? undefined : selectDraft(state, id)));
  const values = measurement ?? draft?.values;
  const saveFlow = useSaveFlow({ draftId: id });
  const stageRef = useRef<ModelStageHandle>(null);

  async function captureScreenshot(): Promise<CapturedScreenshot> {
    if (!stageRef.current) throw new Error(`The model of id ${id} is not on screen`);
    return stageRef.current.captureScreenshot();
  }

  function openPlan(): void {
    if (!navigation.isFocused()) return;
    if (isAbovePlan) navigation.goBack();
    else navigation.navigate('RoomPlan', draft ? { draftId: id } : { measurementId: id });
  }

  return {
    measurement,
    draft,
    values,
    stageRef,
    saveFlow,
    viewExport: useViewExport(captureScreenshot),
    hasUnsavedWork: draft !== undefined && !isAbovePlan,
    // A room is listed with its plan, because a picture would be out of date after an edit.
    openSaveSheet: () => void saveFlow.openSheet(values?.roomPlan ? {} : { captureScreenshot }),
    openPlan,
  };
}
