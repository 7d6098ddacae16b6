/** Saved measurements and projects. Thunks change this only after storage has accepted a write. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';

type LibraryState = {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  measurements: Record<string, Measurement>;
  projects: Record<string, Project>;
  /** Identifiers of stored measurements and projects that this version cannot read. */
  unreadableIds: string[];
  /** Measurements that are hidden but still stored while their Undo is on offer, oldest first. */
  pendingDeletionIds: string[];
};

type LibraryRecords = { measurements?: Measurement[]; projects?: Project[] };

const initialState: LibraryState = {
  status: 'idle',
  measurements: {},
  projects: {},
  unreadableIds: [],
  pendingDeletionIds: [],
};

function storeRecords(
  state: LibraryState,
  { measurements = [], projects = [] }: LibraryRecords,
): void {
  for (const measurement of measurements) state.measurements[measurement.id] = measurement;
  for (const project of projects) state.projects[project.id] = project;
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
    deletionScheduled(state, { payload: measurementId }: PayloadAction<string>) {
      state.pendingDeletionIds.push(measurementId);
    },
    deletionCancelled(state, { payload: measurementId }: PayloadAction<string>) {
      state.pendingDeletionIds = state.pendingDeletionIds.filter((id) => id !== measurementId);
    },
    measurementRemoved(state, { payload: measurementId }: PayloadAction<string>) {
      delete state.measurements[measurementId];
      state.pendingDeletionIds = state.pendingDeletionIds.filter((id) => id !== measurementId);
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
  deletionCancelled,
  measurementRemoved,
  projectRemoved,
} = librarySlice.actions;
