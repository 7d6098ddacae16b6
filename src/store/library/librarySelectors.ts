import { createSelector } from '@reduxjs/toolkit';
import { groupByProject } from '@/domain/library/savedList';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import type { RootState } from '@/store/storeTypes';
import type { PendingDeletion } from './librarySlice';

const selectStoredMeasurements = createSelector(
  [(state: RootState) => state.library.measurements],
  (measurements): Measurement[] =>
    Object.values(measurements).sort((a, b) => b.createdAt - a.createdAt),
);

/** Newest first, without pending deletions. */
export const selectMeasurements = createSelector(
  [selectStoredMeasurements, (state: RootState) => state.library.pendingDeletions],
  (measurements, pendingDeletions): Measurement[] => {
    const pendingIds = new Set(pendingDeletions.map(({ measurementId }) => measurementId));
    return measurements.filter(({ id }) => !pendingIds.has(id));
  },
);

/** Newest first. */
export const selectProjects = createSelector(
  [(state: RootState) => state.library.projects],
  (projects): Project[] => Object.values(projects).sort((a, b) => b.createdAt - a.createdAt),
);

export const selectProjectGroups = createSelector(
  [selectMeasurements, selectProjects],
  groupByProject,
);

/** The deleted measurements whose Undo is still on offer, oldest deletion first. */
export const selectUndoableMeasurements = createSelector(
  [
    (state: RootState) => state.library.measurements,
    (state: RootState) => state.library.pendingDeletions,
  ],
  (measurements, pendingDeletions): Measurement[] =>
    pendingDeletions
      .filter(({ isUndoable }) => isUndoable)
      .map(({ measurementId }) => measurements[measurementId]),
);

export function selectSavedCount({ library }: RootState): number {
  return Object.keys(library.measurements).length - library.pendingDeletions.length;
}

export function selectMeasurement(
  state: RootState,
  measurementId: string,
): Measurement | undefined {
  return state.library.measurements[measurementId];
}

export function selectPendingDeletion(
  state: RootState,
  measurementId: string,
): PendingDeletion | undefined {
  return state.library.pendingDeletions.find((pending) => pending.measurementId === measurementId);
}
