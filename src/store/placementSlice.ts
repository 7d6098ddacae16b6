/** The points placed in the open AR tool, with their undo history. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlacedPoint } from '@/domain/ar/arTypes';

export type Placement = { points: PlacedPoint[]; isClosed: boolean };

export const EMPTY_PLACEMENT: Placement = { points: [], isClosed: false };

const initialState = { current: EMPTY_PLACEMENT, history: [] as Placement[] };

export const placementSlice = createSlice({
  name: 'placement',
  initialState,
  reducers: {
    placementChanged(state, { payload }: PayloadAction<Placement>) {
      state.history.push(state.current);
      state.current = payload;
    },
    placementUndone(state) {
      state.current = state.history.pop() ?? state.current;
    },
    placementReset: () => initialState,
  },
});

export const { placementChanged, placementUndone, placementReset } = placementSlice.actions;
