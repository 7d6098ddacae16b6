/** Detects what this phone's hardware can run. */
import { createSelector } from '@reduxjs/toolkit';
import type { DeviceCapabilities } from '@/domain/entitlement/access';
import { capabilitiesDetected } from './capabilitiesSlice';
import type { AppThunk, RootState } from './storeTypes';

export const selectCapabilities = createSelector(
  [
    (state: RootState) => state.capabilities,
    (state: RootState) => state.settings.hasProducedDepthHit,
  ],
  (capabilities, hasProducedDepthHit): DeviceCapabilities =>
    capabilities.depth === 'unknown' && hasProducedDepthHit
      ? { ...capabilities, depth: 'hits' }
      : capabilities,
);

/** A check that fails leaves its previous answer in place. */
export function detectCapabilities(): AppThunk {
  return async (dispatch, _getState, { ar, torch }) => {
    await Promise.allSettled([
      ar.checkSupport().then((support) => dispatch(capabilitiesDetected(support))),
      torch.getCapabilities().then(({ hasTorch }) => dispatch(capabilitiesDetected({ hasTorch }))),
    ]);
  };
}
