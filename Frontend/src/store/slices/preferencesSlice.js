import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { prefersTileList: false },
  reducers: {
    tileListPreferred(state, { payload: prefersTileList }) {
      state.prefersTileList = prefersTileList;
    },
  },
});

export const { tileListPreferred } = preferencesSlice.actions;
