import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasProAccess } from '@/domain/entitlement/access';
import type { CachedEntitlement } from '@/domain/entitlement/entitlement';
import { preferencesLoaded } from '@/store/preferenceActions';

const initialState: { cached: CachedEntitlement | null } = { cached: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified(state, { payload }: PayloadAction<CachedEntitlement>) {
      state.cached = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(preferencesLoaded, (state, { payload }) => {
      state.cached = payload.entitlement;
    }),
  selectors: { selectIsPro: (state) => hasProAccess(state.cached, Date.now()) },
});

export const { entitlementVerified } = entitlementSlice.actions;
export const { selectIsPro } = entitlementSlice.selectors;
