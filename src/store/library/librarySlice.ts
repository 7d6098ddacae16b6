/** Saved measurements and projects. Thunks change this only after storage has accepted a write. */
import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';

/** A measurement that is hidden but still stored. */
export type PendingDeletion = {
  measurementId: string;
  /** Distinguishes this deletion from an earlier one of the same measurement that was undone. */
  requestId: string;
  isUndoable: boolean;
};

type LibraryState = {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  measurements: Record<string, Measurement>;
  projects: Record<string, Project>;
  /** Identifiers of stored measurements and projects that this version cannot read. */
  unreadableIds: string[];
  /** Oldest first. */
  pendingDeletions: PendingDeletion[];
};

type LibraryRecords = { measurements?: Measurement[]; projects?: Project[] };

const initialState: LibraryState = {
  status: 'idle',
  measurements: {},
  projects: {},
  unreadableIds: [],
  pendingDeletions: [],
};

function storeRecords(
  state: LibraryState,
  { measurements = [], projects = [] }: LibraryRecords,
): void {
  // A shallow freeze stops Immer from traversing every point of every record.
  for (const measurement of measurements) state.measurements[measurement.id] = freeze(measurement);
  for (const project of projects) state.projects[project.id] = project;
}

function removePendingDeletions(state: LibraryState, measurementIds: string[]): void {
  state.pendingDeletions = state.pendingDeletions.filter(
    ({ measurementId }) => !measurementIds.includes(measurementId),
  );
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoadStarted(state) {
      state.status = 'loading';
    },
    libraryLoadFailed(state) {
      state.status = 'failed';
    },
    libraryLoaded(state, { payload }: PayloadAction<LibraryRecords & { unreadableIds: string[] }>) {
      storeRecords(state, payload);
      state.unreadableIds = payload.unreadableIds;
      state.status = 'ready';
    },
    recordsWritten(state, { payload }: PayloadAction<LibraryRecords>) {
      storeRecords(state, payload);
    },
    deletionScheduled(state, { payload }: PayloadAction<Omit<PendingDeletion, 'isUndoable'>>) {
      state.pendingDeletions.push({ ...payload, isUndoable: true });
    },
    undoWindowExpired(state, { payload: requestId }: PayloadAction<string>) {
      const deletion = state.pendingDeletions.find((pending) => pending.requestId === requestId);
      if (deletion) deletion.isUndoable = false;
    },
    deletionCancelled(state, { payload: measurementId }: PayloadAction<string>) {
      removePendingDeletions(state, [measurementId]);
    },
    measurementsRemoved(state, { payload: measurementIds }: PayloadAction<string[]>) {
      for (const measurementId of measurementIds) delete state.measurements[measurementId];
      removePendingDeletions(state, measurementIds);
    },
    projectRemoved(state, { payload: projectId }: PayloadAction<string>) {
      delete state.projects[projectId];
    },
  },
});

export const {
  libraryLoadStarted,
  libraryLoadFailed,
  libraryLoaded,
  recordsWritten,
  deletionScheduled,
  undoWindowExpired,
  deletionCancelled,
  measurementsRemoved,
  projectRemoved,
} = librarySlice.actions;
