import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getRemainingExportCount } from '@/domain/entitlement/access';
import {
  getMonthExportCount,
  getMonthKey,
  type ExportUsage,
} from '@/domain/entitlement/exportUsage';
import { selectIsPro } from './entitlement/entitlementSlice';
import { preferencesLoaded } from './preferenceActions';
import type { RootState } from './storeTypes';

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

/** Infinity with PRO. */
export function selectRemainingExportCount(state: RootState): number {
  return getRemainingExportCount(
    getMonthExportCount(state.exportUsage, Date.now()),
    selectIsPro(state),
  );
}
