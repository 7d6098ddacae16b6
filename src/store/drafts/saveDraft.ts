/** Turns a draft into a saved measurement: files first, then the record, then the store. */
import { getRemainingSaveCount } from '@/domain/entitlement/access';
import { convertDraftToMeasurement } from '@/domain/measurement/convertDraft';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';
import { selectMeasurement, selectSavedCount } from '@/store/library/librarySelectors';
import { recordsWritten } from '@/store/library/librarySlice';
import { runLibraryTask } from '@/store/library/loadLibrary';
import type { AppThunk } from '@/store/storeTypes';
import { selectDraft } from './draftsSlice';
import { discardDraft } from './draftThunks';

export type SaveOutcome = 'saved' | 'limitReached' | 'failed';

function persistMeasurement(
  draftId: string,
  includesScreenshot: boolean,
): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { repository, fileStore }) => {
    const state = getState();
    if (selectMeasurement(state, draftId)) return 'saved';
    const draft = selectDraft(state, draftId);
    if (!draft) throw new RangeError(`draftId ${draftId} has no draft`);
    if (getRemainingSaveCount(selectSavedCount(state), selectIsPro(state)) === 0)
      return 'limitReached';

    const { values } = draft;
    const screenshotPath =
      includesScreenshot && draft.screenshotPath
        ? await repository.importFile(
            fileStore.resolveDocumentUri(draft.screenshotPath),
            'screenshots',
            draftId,
          )
        : null;
    const scan = values.scan && {
      ...values.scan,
      modelPath: await repository.importFile(
        fileStore.resolveDocumentUri(values.scan.modelPath),
        'models',
        draftId,
      ),
    };
    const measurement = convertDraftToMeasurement(
      { ...draft, values: { ...values, scan }, screenshotPath },
      Date.now(),
    );
    await repository.measurements.write(measurement);
    dispatch(recordsWritten({ measurements: [measurement] }));
    return 'saved';
  };
}

/** The draft is kept unless the outcome is `saved`. */
export function saveDraft(
  draftId: string,
  includesScreenshot: boolean,
): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(
      runLibraryTask(persistMeasurement(draftId, includesScreenshot)),
    ).catch(() => 'failed' as const);
    if (outcome === 'saved') void dispatch(discardDraft(draftId));
    return outcome;
  };
}
