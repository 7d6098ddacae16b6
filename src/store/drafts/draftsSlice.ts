/** Unsaved measurements by identifier. One that outlives its tool is offered on Tools home. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MeasurementDraft } from '@/domain/measurement/draft';

const initialState: Record<string, MeasurementDraft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(drafts, { payload }: PayloadAction<MeasurementDraft>) {
      drafts[payload.id] = payload;
    },
    draftRemoved(drafts, { payload: draftId }: PayloadAction<string>) {
      delete drafts[draftId];
    },
  },
  selectors: {
    selectDraft: (drafts, draftId: string): MeasurementDraft | undefined => drafts[draftId],
  },
});

export const { draftChanged, draftRemoved } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
