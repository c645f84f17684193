import { createSlice } from '@reduxjs/toolkit';

/** The visible `{ message, isError }`, or null. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    toastShown: (state, { payload: message }) => ({ message, isError: false }),
    errorShown: (state, { payload: message }) => ({ message, isError: true }),
    toastDismissed: () => null,
  },
});

export const { toastShown, errorShown, toastDismissed } = toastSlice.actions;
