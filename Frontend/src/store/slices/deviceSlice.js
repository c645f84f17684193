import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isConnected: true,
    isForeground: true,
    isMotionReduced: false,
    stalledListenerCount: 0,
    clockOffsetMs: 0,
  },
  reducers: {
    connectionChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    reducedMotionChanged(state, { payload: isMotionReduced }) {
      state.isMotionReduced = isMotionReduced;
    },
    listenerStallChanged(state, { payload: isStalled }) {
      state.stalledListenerCount += isStalled ? 1 : -1;
    },
    clockSynced(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
});

export const {
  connectionChanged,
  foregroundChanged,
  reducedMotionChanged,
  listenerStallChanged,
  clockSynced,
} = deviceSlice.actions;
