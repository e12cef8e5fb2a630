import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LifecycleState } from '../../services/device/Lifecycle';

export interface DeviceStatus {
  isOnline: boolean;
  lifecycle: LifecycleState;
}

const initialState: DeviceStatus = { isOnline: true, lifecycle: 'active' };

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    lifecycleChanged(state, action: PayloadAction<LifecycleState>) {
      state.lifecycle = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectLifecycle: state => state.lifecycle,
  },
});

export const { connectivityChanged, lifecycleChanged } = deviceStatusSlice.actions;
export const { selectIsOnline, selectLifecycle } = deviceStatusSlice.selectors;
