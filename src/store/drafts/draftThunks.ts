/** Keeps drafts in storage, so that unsaved work survives termination. */
import { createDraft, type MeasurementDraft } from '@/domain/measurement/draft';
import { listFilePaths, type MeasurementValues } from '@/domain/measurement/measurement';
import type { ScreenOverlay } from '@/domain/overlay/screenOverlay';
import { FILE_DIRECTORIES } from '@/services/storage/repository';
import type { AppThunk } from '@/store/storeTypes';
import { draftChanged, draftRemoved, selectDraft } from './draftsSlice';

export type CapturedScreenshot = { uri: string; overlay: ScreenOverlay | null };

/** Drafts that cannot be read now stay in storage for the next launch. */
export function loadDrafts(): AppThunk {
  return (dispatch, getState, { repository }) =>
    repository
      .enqueueWrite(async () => {
        const { items } = await repository.drafts.readAll();
        for (const draft of items) {
          if (!selectDraft(getState(), draft.id)) dispatch(draftChanged(draft));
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
        if (latest) await repository.drafts.write(latest);
      })
      .catch(() => undefined);
  };
}

/** Moves a temporary screenshot into the draft. Rejects when the copy fails. */
export function attachScreenshot(draftId: string, { uri, overlay }: CapturedScreenshot): AppThunk {
  return (dispatch, _getState, { repository, fileStore }) =>
    repository.enqueueWrite(async () => {
      // The time makes the path unique, so an image cache never shows an earlier capture.
      const screenshotPath = await repository.importFile(uri, 'drafts', `${draftId}-${Date.now()}`);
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
      const modelPath = `${FILE_DIRECTORIES.drafts}/${draftId}.glb`;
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
    await repository
      .enqueueWrite(async () => {
        await repository.drafts.remove(draftId);
        await repository.deleteFiles(
          listFilePaths({ screenshotPath: draft.screenshotPath, scan: draft.values.scan }),
        );
      })
      .catch(() => undefined);
  };
}
