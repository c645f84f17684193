import { createSlice } from '@reduxjs/toolkit';

/**
 * `{ text, attempt }` by draft key. `attempt` is the `{ id, text }` of the last unconfirmed
 * send.
 */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { key, text } }) {
      if (text) state[key] = { ...state[key], text };
      else delete state[key];
    },
    sendAttempted(state, { payload: { key, attempt } }) {
      state[key].attempt = attempt;
    },
    sendConfirmed(state, { payload: { key, text } }) {
      // Anything typed while the send was in flight stays.
      const draftText = state[key]?.text ?? '';
      const unsentText = (
        draftText.startsWith(text) ? draftText.slice(text.length) : draftText
      ).trimStart();
      if (unsentText) state[key] = { text: unsentText };
      else delete state[key];
    },
  },
});

export const { draftChanged, sendAttempted, sendConfirmed } = draftsSlice.actions;
