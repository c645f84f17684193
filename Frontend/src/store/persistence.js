import { PAGE_SIZE } from '@glowworm/domain/limits';
import isDeepEqual from 'fast-deep-equal';
import { BLOCKS_KEY, FEED_KEY } from '../services/queries';
import { loadValues, saveValue } from '../services/storage';
import { selectProfilePath, selectUserId } from './selectors';
import { errorShown } from './slices/toastSlice';

const SAVE_FAILED_MESSAGE = 'We could not save to this phone. Its storage may be full.';

/** Just what Colony needs to draw itself without a connection. */
function selectSavedCache(state) {
  const isSaved = ([key]) =>
    key === selectProfilePath(state) || key === BLOCKS_KEY || key.startsWith('dailyCounts/');
  const savedCache = Object.fromEntries(Object.entries(state.cache).filter(isSaved));

  // Only the first page is always live, so only there is a hidden pulse sure to be taken out.
  const feed = state.cache[FEED_KEY];
  if (feed) {
    savedCache[FEED_KEY] = {
      items: feed.items.slice(0, PAGE_SIZE),
      isComplete: feed.isComplete && feed.items.length <= PAGE_SIZE,
    };
  }
  return savedCache;
}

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
