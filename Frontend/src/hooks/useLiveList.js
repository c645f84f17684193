import { PAGE_SIZE } from '@glowworm/domain/limits';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshStarted } from '../store/slices/cacheSlice';
import { countItemsBefore, createCursor, getPageCursors } from '../utils/paging';
import { useEvictionOnUnmount } from './useLiveData';
import { useSubscriptions } from './useSubscriptions';

const NO_ITEMS = [];
const includeAll = () => true;

function getViewableIndexes(items, shownItems, viewableItems, query) {
  // At the end of the shown rows, the range extends over any filtered rows that follow them.
  const isAtEnd = viewableItems.at(-1)?.id === shownItems.at(-1)?.id;
  const getIndex = (item) => (item ? countItemsBefore(items, item, query) : 0);
  return {
    firstIndex: getIndex(viewableItems[0]),
    lastIndex: isAtEnd ? items.length : getIndex(viewableItems.at(-1)),
  };
}

/**
 * A paged list for `LiveList`. It listens to the first page and to the pages around the viewport.
 * Rows that sort before `pinnedItem` are withheld, and `filterItem` must be memoized.
 */
export function useLiveList(query, options = {}) {
  const { pinnedItem, filterItem = includeAll, isEnabled = true, isRetained = false } = options;
  const dispatch = useDispatch();
  const list = useSelector((state) => state.cache[query.key]);
  const [viewableItems, setViewableItems] = useState(NO_ITEMS);
  const [refreshCount, setRefreshCount] = useState(0);

  const allItems = list?.items ?? NO_ITEMS;
  const withheldCount = pinnedItem ? countItemsBefore(allItems, pinnedItem, query) : 0;
  const items = useMemo(() => allItems.slice(withheldCount), [allItems, withheldCount]);
  const shownItems = useMemo(() => items.filter(filterItem), [items, filterItem]);

  const page = { ...query, isPage: true, limit: PAGE_SIZE };
  const startAt = withheldCount > 0 ? createCursor(pinnedItem, query) : undefined;
  const indexes = getViewableIndexes(items, shownItems, viewableItems, query);
  const laterPages = getPageCursors(items, query, indexes).map((startAfter) => ({
    ...page,
    startAfter,
  }));
  useSubscriptions(isEnabled ? [{ ...page, startAt, refreshCount }, ...laterPages] : []);
  useEvictionOnUnmount(isRetained ? null : query.key);

  return {
    items: shownItems,
    unfilteredTopItem: items[0],
    isComplete: Boolean(list?.isComplete),
    isRefreshing: Boolean(list?.isRefreshing),
    hasWithheldItems: withheldCount > 0,
    onViewableItemsChanged: useCallback(
      (change) => setViewableItems(change.viewableItems.map((token) => token.item)),
      [],
    ),
    refresh() {
      dispatch(refreshStarted(query.key));
      setRefreshCount(refreshCount + 1);
    },
  };
}
