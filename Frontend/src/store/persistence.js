import { createSelector } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import { BLOCKS_KEY, FEED_KEY } from '../services/queries';
import { loadValues, saveValue } from '../services/storage';
import { selectProfilePath, selectUserId } from './selectors';
import { errorShown } from './slices/toastSlice';

const SAVE_FAILED_MESSAGE = 'We could not save to this phone. Its storage may be full.';

/** Just what Colony needs to draw itself without a connection. */
function pickSavedEntries(cache, profilePath) {
  const latestCountsKey = Object.keys(cache)
    .filter((key) => key.startsWith('dailyCounts/'))
    .sort()
    .at(-1);
  const savedKeys = [profilePath, BLOCKS_KEY, latestCountsKey].filter((key) => key in cache);
  const savedCache = Object.fromEntries(savedKeys.map((key) => [key, cache[key]]));

  // Only the first page's listener is always open, so only its rows are known not to be hidden.
  const feed = cache[FEED_KEY];
  if (feed) {
    const items = feed.items.filter(({ id }) => feed.firstPageIds?.includes(id) ?? true);
    savedCache[FEED_KEY] = {
      items,
      isComplete: feed.isComplete && items.length === feed.items.length,
    };
  }
  return savedCache;
}

// Memoized, because it is selected after every action, each keystroke of a draft included.
const selectSavedCache = createSelector(
  [(state) => state.cache, selectProfilePath],
  pickSavedEntries,
);

const SAVED_SLICES = {
  session: (state) => ({ ...state.session, isDeleting: false }),
  cache: selectSavedCache,
  drafts: (state) => state.drafts,
  preferences: (state) => state.preferences,
};

export function loadSavedState() {
  return loadValues(Object.keys(SAVED_SLICES));
}

/** Mirrors the saved slices to storage while a member is signed in, and removes them otherwise. */
export function startPersistence(store) {
  const lastValues = {};
  store.subscribe(() => {
    const state = store.getState();
    for (const [name, selectValue] of Object.entries(SAVED_SLICES)) {
      const value = selectUserId(state) ? selectValue(state) : undefined;
      if (name in lastValues && isDeepEqual(value, lastValues[name])) continue;
      lastValues[name] = value;
      saveValue(name, value).catch(() => store.dispatch(errorShown(SAVE_FAILED_MESSAGE)));
    }
  });
}
