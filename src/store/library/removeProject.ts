/** Project deletion. The project goes last, so an interrupted deletion can be repeated. */
import type { Measurement } from '@/domain/measurement/measurement';
import type { AppThunk } from '@/store/storeTypes';
import { removeMeasurements } from './measurementDeletion';
import { getNextUpdatedAt } from './getNextUpdatedAt';
import { projectRemoved, recordsWritten } from './librarySlice';
import { runLibraryTask } from './loadLibrary';

export type ProjectDeletionMode = 'moveMeasurements' | 'deleteMeasurements';

function moveToNoProject(measurements: Measurement[]): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    const movedMeasurements: Measurement[] = [];
    try {
      for (const measurement of measurements) {
        const moved = { ...measurement, projectId: null, updatedAt: getNextUpdatedAt(measurement) };
        await repository.measurements.write(moved);
        movedMeasurements.push(moved);
      }
    } finally {
      dispatch(recordsWritten({ measurements: movedMeasurements }));
    }
  };
}

/** Also moves or removes the project's pending deletions. Rejects when a write fails. */
export function removeProject(projectId: string, mode: ProjectDeletionMode): AppThunk {
  return runLibraryTask(async (dispatch, getState, { repository }) => {
    const measurements = Object.values(getState().library.measurements).filter(
      (measurement) => measurement.projectId === projectId,
    );
    await dispatch(
      mode === 'moveMeasurements'
        ? moveToNoProject(measurements)
        : removeMeasurements(measurements),
    );
    await repository.projects.remove(projectId);
    dispatch(projectRemoved(projectId));
  });
}
