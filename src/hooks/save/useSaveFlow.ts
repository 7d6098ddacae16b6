/** Takes a tool's values through the Save sheet into the library. */
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useStore } from 'react-redux';
import type { MeasurementDraft } from '@/domain/measurement/draft';
import type { MeasurementDetails, MeasurementValues } from '@/domain/measurement/measurement';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePaywall } from '@/hooks/usePaywall';
import { useServices } from '@/hooks/useServices';
import { addToPhotoLibrary } from '@/store/drafts/addToPhotoLibrary';
import { selectDraft } from '@/store/drafts/draftsSlice';
import {
  attachScreenshot,
  discardDraft,
  updateDraft,
  type CapturedScreenshot,
} from '@/store/drafts/draftThunks';
import { saveDraft } from '@/store/drafts/saveDraft';
import type { RootState } from '@/store/storeTypes';
import { toastShown } from '@/store/toastSlice';

type SaveFlowOptions = {
  /** Continues a draft that already exists. */
  draftId?: string;
  /** Memoized values that are kept as a draft while they are not null, to survive termination. */
  unsavedValues?: MeasurementValues | null;
  onSaved?: (measurementId: string) => void;
};

type SaveRequest = {
  /** Defaults to the draft's current values. */
  values?: MeasurementValues;
  captureScreenshot?: () => Promise<CapturedScreenshot>;
};

type SaveOptions = {
  includesScreenshot: boolean;
  /** A view of the screenshot with its values, or null when none has been drawn. */
  annotatedViewRef: RefObject<View | null> | null;
};

export type SaveFlow = {
  /** The draft while the Save sheet is open, otherwise null. */
  openDraft: MeasurementDraft | null;
  isOpening: boolean;
  isSaving: boolean;
  hasCaptureFailed: boolean;
  hasSaveFailed: boolean;
  /** True for a momentary reading, such as a level's, which has no draft outside the sheet. */
  discardsOnClose: boolean;
  openSheet: (request?: SaveRequest) => Promise<void>;
  changeDetails: (details: MeasurementDetails) => void;
  closeSheet: () => void;
  submit: (options: SaveOptions) => Promise<void>;
  discard: () => void;
};

export function useSaveFlow({
  draftId: existingDraftId,
  unsavedValues,
  onSaved,
}: SaveFlowOptions = {}): SaveFlow {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { haptics, imageCapture } = useServices();
  const openPaywall = usePaywall();
  const [ownDraftId, setOwnDraftId] = useState(randomUUID);
  const draftId = existingDraftId ?? ownDraftId;
  const discardsOnClose = unsavedValues === undefined && existingDraftId === undefined;
  const [isOpen, setIsOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const openDraft = useAppSelector((state) => (isOpen && selectDraft(state, draftId)) || null);
  // Values that were just saved must not come back as a draft under the next identifier.
  const [savedValues, setSavedValues] = useState<MeasurementValues | null>(null);

  useEffect(() => {
    if (unsavedValues === null) void dispatch(discardDraft(draftId));
    if (!unsavedValues || unsavedValues === savedValues) return;
    void dispatch(
      updateDraft(draftId, { values: unsavedValues, screenshotPath: null, overlay: null }),
    );
  }, [dispatch, draftId, unsavedValues, savedValues]);

  function getDraftValues(): MeasurementValues | undefined {
    return selectDraft(store.getState(), draftId)?.values;
  }

  function removeScreenshot(): void {
    void dispatch(updateDraft(draftId, { screenshotPath: null, overlay: null }));
  }

  const [openSheet, isOpening] = useExclusiveAction(
    async ({ values, captureScreenshot }: SaveRequest = {}) => {
      if (values) void dispatch(updateDraft(draftId, { values }));
      const requestedValues = getDraftValues();
      setHasCaptureFailed(false);
      setHasSaveFailed(false);
      try {
        if (captureScreenshot) await dispatch(attachScreenshot(draftId, await captureScreenshot()));
      } catch {
        removeScreenshot();
        setHasCaptureFailed(true);
      }
      // The tool stays usable during the capture, and after an Undo the picture shows other values.
      if (getDraftValues() === requestedValues) setIsOpen(true);
      else removeScreenshot();
    },
  );

  async function submitDraft(options: SaveOptions): Promise<void> {
    setIsSaving(true);
    const { includesScreenshot, annotatedViewRef } = options;
    // The view closes with the sheet, so it is captured before the save.
    const annotatedUri =
      includesScreenshot && annotatedViewRef
        ? await imageCapture.captureView(annotatedViewRef).catch(() => null)
        : null;
    const outcome = await dispatch(saveDraft(draftId, includesScreenshot));
    void dispatch(addToPhotoLibrary(draftId, annotatedUri));
    setIsSaving(false);
    setHasSaveFailed(outcome === 'failed');
    if (outcome === 'limitReached')
      openPaywall({ kind: 'saveLimit' }, () => void submitDraft(options));
    if (outcome !== 'saved') return;
    haptics.play('success');
    dispatch(toastShown({ message: 'Measurement saved' }));
    setIsOpen(false);
    setSavedValues(unsavedValues ?? null);
    setOwnDraftId(randomUUID());
    onSaved?.(draftId);
  }

  function discardCurrentDraft(): void {
    void dispatch(discardDraft(draftId));
  }

  function closeSheet(): void {
    setIsOpen(false);
    if (discardsOnClose) discardCurrentDraft();
  }

  return {
    openDraft,
    isOpening,
    isSaving,
    hasCaptureFailed,
    hasSaveFailed,
    discardsOnClose,
    openSheet,
    closeSheet,
    submit: submitDraft,
    discard: discardCurrentDraft,
    changeDetails: (details) => void dispatch(updateDraft(draftId, { details })),
  };
}
