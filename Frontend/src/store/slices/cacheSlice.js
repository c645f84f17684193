import { createSlice, original } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import { mergePage } from '../../utils/paging';

/**
 * The last server-confirmed result of each subscription, by key. An entry is
 * `{ data, denialCount }` for a document or a query, and `{ items, isComplete, firstPageIds }` for
 * a paged list.
 */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: {},
  reducers: {
    dataReceived(state, { payload: { key, data } }) {
      const entry = { data, denialCount: 0 };
      if (!isDeepEqual(original(state)[key], entry)) state[key] = entry;
    },
    accessDenied(state, { payload: key }) {
      state[key] ??= { denialCount: 0 };
      state[key].denialCount += 1;
    },
    pageReceived(state, { payload: { query, items } }) {
      const list = original(state)[query.key];
      const firstPageIds = query.startAfter ? list?.firstPageIds : items.map((item) => item.id);
      state[query.key] = { ...mergePage(list, query, items), firstPageIds };
    },
    refreshStarted(state, { payload: key }) {
      if (state[key]) state[key].isRefreshing = true;
    },
    entryEvicted(state, { payload: key }) {
      delete state[key];
    },
  },
});

export const { dataReceived, accessDenied, pageReceived, refreshStarted, entryEvicted } =
  cacheSlice.actions;
