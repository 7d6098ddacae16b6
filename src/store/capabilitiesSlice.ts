import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceCapabilities } from '@/domain/entitlement/access';

// AR is assumed until the check answers, so a slow check never delays or greys out the tools.
const initialState: DeviceCapabilities = { hasAr: true, depth: 'none', hasTorch: false };

export const capabilitiesSlice = createSlice({
  name: 'capabilities',
  initialState,
  reducers: {
    capabilitiesDetected(state, { payload }: PayloadAction<Partial<DeviceCapabilities>>) {
      Object.assign(state, payload);
    },
  },
});

export const { capabilitiesDetected } = capabilitiesSlice.actions;
