import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasProAccess } from '@/domain/entitlement/access';
import type { CachedEntitlement } from '@/domain/entitlement/entitlement';
import { preferencesLoaded } from '@/store/preferenceActions';

type PurchaseStatus = 'idle' | 'purchasing' | 'pending';

type EntitlementState = {
  cached: CachedEntitlement | null;
  /** The time at which access is evaluated. It is state, so that screens see the cache lapse. */
  nowMs: number;
  /** Store responses are numbered when they are requested, and apply only in that order. */
  requestCount: number;
  answeredRequestNumber: number;
  /** It outlives the Paywall, because a purchase can complete after Close. */
  purchaseStatus: PurchaseStatus;
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: (): EntitlementState => ({
    cached: null,
    nowMs: Date.now(),
    requestCount: 0,
    answeredRequestNumber: 0,
    purchaseStatus: 'idle',
  }),
  reducers: {
    clockRead(state, { payload }: PayloadAction<number>) {
      state.nowMs = payload;
    },
    storeRequested(state) {
      state.requestCount += 1;
    },
    storeAnswered(state, { payload }: PayloadAction<number>) {
      state.answeredRequestNumber = payload;
    },
    entitlementVerified(state, { payload }: PayloadAction<CachedEntitlement>) {
      state.cached = payload;
      state.nowMs = payload.lastVerifiedAt;
      if (payload.isPro) state.purchaseStatus = 'idle';
    },
    purchaseStatusChanged(state, { payload }: PayloadAction<PurchaseStatus>) {
      state.purchaseStatus = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(preferencesLoaded, (state, { payload }) => {
      state.cached = payload.entitlement;
    }),
  selectors: {
    selectCachedEntitlement: (state) => state.cached,
    selectIsPro: (state) => hasProAccess(state.cached, state.nowMs),
    selectPurchaseStatus: (state) => state.purchaseStatus,
  },
});

export const {
  clockRead,
  storeRequested,
  storeAnswered,
  entitlementVerified,
  purchaseStatusChanged,
} = entitlementSlice.actions;
export const { selectCachedEntitlement, selectIsPro, selectPurchaseStatus } =
  entitlementSlice.selectors;
