import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { UnitFormat } from '@/domain/units/units';
import { preferencesLoaded } from './preferenceActions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(preferencesLoaded, (state, { payload }) => payload.settings ?? state),
  selectors: {
    selectSettings: (settings) => settings,
    selectUnitFormat: createSelector(
      [(settings: Settings) => settings.unit, (settings: Settings) => settings.precision],
      (unit, precision): UnitFormat => ({ unit, precision }),
    ),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectUnitFormat } = settingsSlice.selectors;
