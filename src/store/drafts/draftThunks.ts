/** Keeps drafts in storage, so that unsaved work survives termination. */
import { nanoid } from '@reduxjs/toolkit';
import { createDraft, listDraftFilePaths, type MeasurementDraft } from '@/domain/measurement/draft';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { ScreenOverlay } from '@/domain/overlay/screenOverlay';
import { FILE_DIRECTORIES } from '@/services/storage/repository';
import type { AppThunk } from '@/store/storeTypes';
import { draftChanged, draftRemoved, selectDraft } from './draftsSlice';

export type CapturedScreenshot = { uri: string; overlay: ScreenOverlay | null };

/** Each version of a draft's file has its own name, so a stored draft never refers to a partial file. */
function createFileId(draftId: string): string {
  return `${draftId}-${nanoid(8)}`;
}

function removeStoredDraft(draft: MeasurementDraft): AppThunk {
  return async (_dispatch, _getState, { repository }) => {
    await repository.drafts.remove(draft.id);
    await repository.deleteFiles(listDraftFilePaths(draft));
  };
}

/** Drafts that cannot be read now stay in storage for the next launch. */
export function loadDrafts(): AppThunk {
  return (dispatch, getState, { repository }) =>
    repository
      .enqueueWrite(async () => {
        const { items } = await repository.drafts.readAll();
        for (const draft of items) {
          // The app can terminate between storing a measurement and removing its draft.
          const isSaved = (await repository.measurements.readText(draft.id)) !== null;
          if (isSaved) await dispatch(removeStoredDraft(draft)).catch(() => undefined);
          else if (!selectDraft(getState(), draft.id)) dispatch(draftChanged(draft));
        }
      })
      .catch(() => undefined);
}

/** A failed write is ignored: the draft stays in memory, and saving it reports the failure. */
export function updateDraft(draftId: string, changes: Partial<MeasurementDraft>): AppThunk {
  return async (dispatch, getState, { repository }) => {
    const current =
      selectDraft(getState(), draftId) ?? (changes.values && createDraft(draftId, changes.values));
    if (!current) return;
    dispatch(draftChanged({ ...current, ...changes }));
    await repository
      .enqueueWrite(async () => {
        const latest = selectDraft(getState(), draftId);
        if (!latest) return;
        await repository.drafts.write(latest);
        const latestPaths = listDraftFilePaths(latest);
        await repository.deleteFiles(
          listDraftFilePaths(current).filter((path) => !latestPaths.includes(path)),
        );
      })
      .catch(() => undefined);
  };
}

/** Moves a temporary screenshot into the draft. Rejects when the copy fails. */
export function attachScreenshot(draftId: string, { uri, overlay }: CapturedScreenshot): AppThunk {
  return (dispatch, _getState, { repository, fileStore }) =>
    repository.enqueueWrite(async () => {
      const screenshotPath = await repository.importFile(uri, 'drafts', createFileId(draftId));
      void dispatch(updateDraft(draftId, { screenshotPath, overlay }));
      await fileStore.deleteFile(uri).catch(() => undefined);
    });
}

/** Creates or replaces a draft whose `scan` is the GLB in `modelBytes`. Rejects when the write fails. */
export function storeModelDraft(
  draftId: string,
  values: MeasurementValues,
  modelBytes: Uint8Array,
): AppThunk {
  return (dispatch, _getState, { repository, fileStore }) =>
    repository.enqueueWrite(async () => {
      const modelPath = `${FILE_DIRECTORIES.drafts}/${createFileId(draftId)}.glb`;
      await fileStore.writeFile(fileStore.resolveDocumentUri(modelPath), modelBytes);
      const scan = { modelPath, format: 'glb', sizeBytes: modelBytes.byteLength } as const;
      void dispatch(updateDraft(draftId, { values: { ...values, scan } }));
    });
}

export function discardDraft(draftId: string): AppThunk {
  return async (dispatch, getState, { repository }) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft) return;
    dispatch(draftRemoved(draftId));
    // After a failure the draft is offered again at the next launch, with its files intact.
    await repository.enqueueWrite(() => dispatch(removeStoredDraft(draft))).catch(() => undefined);
  };
}
