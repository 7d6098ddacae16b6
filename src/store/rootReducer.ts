import { combineSlices } from '@reduxjs/toolkit';
import { capabilitiesSlice } from './capabilitiesSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { exportUsageSlice } from './exportUsageSlice';
import { librarySlice } from './library/librarySlice';
import { placementSlice } from './placementSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';

export const rootReducer = combineSlices(
  capabilitiesSlice,
  draftsSlice,
  entitlementSlice,
  exportUsageSlice,
  librarySlice,
  placementSlice,
  settingsSlice,
  toastSlice,
);
