import { createAction, createSlice } from '@reduxjs/toolkit';

/** Every slice that holds the member's data resets on it. */
export const sessionEnded = createAction('session/ended');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: null, isDeleting: false },
  reducers: {
    sessionStarted(state, { payload: userId }) {
      state.userId = userId;
    },
    deletionStarted(state) {
      state.isDeleting = true;
    },
    deletionFailed(state) {
      state.isDeleting = false;
    },
  },
});

export const { sessionStarted, deletionStarted, deletionFailed } = sessionSlice.actions;
