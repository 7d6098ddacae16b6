import { createSelector } from '@reduxjs/toolkit';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import type { RootState } from '@/store/storeTypes';

/** Newest first, without pending deletions. */
export const selectMeasurements = createSelector(
  [
    (state: RootState) => state.library.measurements,
    (state: RootState) => state.library.pendingDeletionIds,
  ],
  (measurements, pendingDeletionIds): Measurement[] =>
    Object.values(measurements)
      .filter(({ id }) => !pendingDeletionIds.includes(id))
      .sort((a, b) => b.createdAt - a.createdAt),
);

/** Newest first. */
export const selectProjects = createSelector(
  [(state: RootState) => state.library.projects],
  (projects): Project[] => Object.values(projects).sort((a, b) => b.createdAt - a.createdAt),
);

export function selectSavedCount({ library }: RootState): number {
  return Object.keys(library.measurements).length - library.pendingDeletionIds.length;
}

export function selectMeasurement(
  state: RootState,
  measurementId: string,
): Measurement | undefined {
  return state.library.measurements[measurementId];
}
