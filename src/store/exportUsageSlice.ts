import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  getMonthExportCount,
  getMonthKey,
  type ExportUsage,
} from '@/domain/entitlement/exportUsage';
import { preferencesLoaded } from './preferenceActions';

const initialState: ExportUsage = { month: '', exportCount: 0 };

export const exportUsageSlice = createSlice({
  name: 'exportUsage',
  initialState,
  reducers: {
    exportCounted: (usage, { payload: nowMs }: PayloadAction<number>) => ({
      month: getMonthKey(nowMs),
      exportCount: getMonthExportCount(usage, nowMs) + 1,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(preferencesLoaded, (state, { payload }) => payload.exportUsage ?? state),
});

export const { exportCounted } = exportUsageSlice.actions;
