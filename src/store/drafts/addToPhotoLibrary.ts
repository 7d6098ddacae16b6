import { selectMeasurement } from '@/store/library/librarySelectors';
import type { AppThunk } from '@/store/storeTypes';

/**
 * If the measurement was saved with a screenshot, adds the temporary picture at `annotatedUri`, or
 * without one the clean screenshot. Never rejects: after a refusal the screenshot is still in the app.
 */
export function addToPhotoLibrary(measurementId: string, annotatedUri: string | null): AppThunk {
  return async (_dispatch, getState, { fileStore, photoLibrary }) => {
    const screenshotPath = selectMeasurement(getState(), measurementId)?.screenshotPath;
    if (screenshotPath) {
      const uri = annotatedUri ?? fileStore.resolveDocumentUri(screenshotPath);
      await photoLibrary.addImage(uri).catch(() => undefined);
    }
    if (annotatedUri) await fileStore.deleteFile(annotatedUri).catch(() => undefined);
  };
}
