/** Loads the library on first use, so that its size does not affect launch time. */
import { listDraftFilePaths } from '@/domain/measurement/draft';
import { listFilePaths } from '@/domain/measurement/measurement';
import type { AppThunk } from '@/store/storeTypes';
import { libraryLoaded, libraryLoadFailed, libraryLoadStarted } from './librarySlice';

function deleteOrphanFiles(): AppThunk {
  return async (_dispatch, getState, { repository }) => {
    const { library, drafts } = getState();
    const storedDrafts = await repository.drafts.readAll();
    // An unreadable record can refer to any file.
    if (library.unreadableIds.length > 0 || storedDrafts.unreadableIds.length > 0) return;
    const referencedPaths = [
      ...Object.values(library.measurements).flatMap(listFilePaths),
      ...[...storedDrafts.items, ...Object.values(drafts)].flatMap(listDraftFilePaths),
    ];
    await repository.deleteOrphanFiles(new Set(referencedPaths));
  };
}

function readLibrary(): AppThunk {
  return async (dispatch, getState, { repository }) => {
    if (getState().library.status === 'ready') return;
    dispatch(libraryLoadStarted());
    try {
      const measurements = await repository.measurements.readAll();
      const projects = await repository.projects.readAll();
      const unreadableIds = [...measurements.unreadableIds, ...projects.unreadableIds];
      dispatch(
        libraryLoaded({
          measurements: measurements.items,
          projects: projects.items,
          unreadableIds,
        }),
      );
    } catch (error) {
      dispatch(libraryLoadFailed());
      throw error;
    }
    // Cleanup is repeated at the next launch, so its failure does not fail the load.
    await dispatch(deleteOrphanFiles()).catch(() => undefined);
  };
}

/** Runs `task` in the write queue once the library is loaded. Rejects when loading or `task` fails. */
export function runLibraryTask<Result>(task: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { repository }) =>
    repository.enqueueWrite(async () => {
      await dispatch(readLibrary());
      return dispatch(task);
    });
}

/** Never rejects: a failure is reported through `library.status`. */
export function loadLibrary(): AppThunk {
  return (dispatch, _getState, { repository }) =>
    repository.enqueueWrite(() => dispatch(readLibrary())).catch(() => undefined);
}
