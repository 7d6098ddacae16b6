/** The brief confirmation or error that is shown above every screen. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Toast = { message: string; isError?: boolean };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => payload,
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
