/** Deletion with Undo. Storage is untouched during the Undo window, so termination keeps the record. */
import { nanoid } from '@reduxjs/toolkit';
import { DELETION_UNDO_WINDOW_MS } from '@/config/limits';
import { listFilePaths, type Measurement } from '@/domain/measurement/measurement';
import type { AppThunk } from '@/store/storeTypes';
import { toastShown } from '@/store/toastSlice';
import { selectMeasurement, selectPendingDeletion } from './librarySelectors';
import {
  deletionCancelled,
  deletionScheduled,
  measurementsRemoved,
  undoWindowExpired,
} from './librarySlice';
import { runLibraryTask } from './loadLibrary';

/**
 * Removes each record before its files, so no stored record refers to a deleted file. Must run
 * inside a library task. On a failure the store reflects the removals that succeeded.
 */
export function removeMeasurements(measurements: Measurement[]): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    const removedIds: string[] = [];
    try {
      for (const measurement of measurements) {
        await repository.measurements.remove(measurement.id);
        removedIds.push(measurement.id);
        await repository.deleteFiles(listFilePaths(measurement));
      }
    } finally {
      dispatch(measurementsRemoved(removedIds));
    }
  };
}

function commitDeletion(measurementId: string): AppThunk {
  return runLibraryTask(async (dispatch, getState) => {
    // An earlier task in the queue can have removed it with its project.
    const measurement = selectMeasurement(getState(), measurementId);
    if (measurement && selectPendingDeletion(getState(), measurementId))
      await dispatch(removeMeasurements([measurement]));
  });
}

/**
 * Hides the measurement now, and removes it when its Undo window expires. Resolves after that and
 * never rejects: a failed removal shows the measurement again, with a message.
 */
export function scheduleMeasurementDeletion(measurementId: string): AppThunk {
  return async (dispatch, getState) => {
    const measurement = selectMeasurement(getState(), measurementId);
    if (!measurement || selectPendingDeletion(getState(), measurementId)) return;

    const requestId = nanoid();
    dispatch(deletionScheduled({ measurementId, requestId }));
    await new Promise((resolve) => setTimeout(resolve, DELETION_UNDO_WINDOW_MS));
    if (selectPendingDeletion(getState(), measurementId)?.requestId !== requestId) return;

    dispatch(undoWindowExpired(requestId));
    try {
      await dispatch(commitDeletion(measurementId));
    } catch {
      dispatch(deletionCancelled(measurementId));
      dispatch(toastShown({ message: `Could not delete “${measurement.name}”`, isError: true }));
    }
  };
}

/** Does nothing once the Undo window has expired. Never subject to the free limit. */
export function undoDeletion(measurementId: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectPendingDeletion(getState(), measurementId)?.isUndoable)
      dispatch(deletionCancelled(measurementId));
  };
}
