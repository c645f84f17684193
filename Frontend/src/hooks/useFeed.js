import { FEED_WINDOW_MS } from '@glowworm/domain/limits';
import { MINUTE_MS } from '@glowworm/domain/time';
import { useCallback, useState } from 'react';
import { queries } from '../services/queries';
import { useBlockFilter } from './useBlocks';
import { useLiveList } from './useLiveList';
import { useNow } from './useNow';

// The rules accept a cutoff that is up to an hour old.
const CUTOFF_INTERVAL_MS = 30 * MINUTE_MS;
const SCROLLED_OFFSET = 24;
// Unlimited, a large colony would move too fast to read, at a cost that grows with its size.
const MAX_LIVE_ARRIVAL_COUNT = 20;

/** While the top row is pinned, newer pulses are neither shown nor read. */
export function useFeed() {
  const now = useNow();
  const isUnblocked = useBlockFilter();
  const [pinnedItem, setPinnedItem] = useState(null);
  const [arrivals, setArrivals] = useState({ topId: undefined, count: 0 });

  const filterItem = useCallback(
    (pulse) => pulse.createdAt > now - FEED_WINDOW_MS && isUnblocked?.(pulse),
    [isUnblocked, now],
  );
  const query = queries.getFeed({ now: useNow(CUTOFF_INTERVAL_MS) });
  const isEnabled = isUnblocked !== null;
  const list = useLiveList(query, { pinnedItem, filterItem, isEnabled, isRetained: true });

  const topItem = list.unfilteredTopItem;
  if (topItem?.id !== arrivals.topId) {
    const count = (arrivals.count + 1) % MAX_LIVE_ARRIVAL_COUNT;
    setArrivals({ topId: topItem?.id, count });
    if (count === 0) setPinnedItem(topItem);
  }

  const unpinTopItem = useCallback(() => setPinnedItem(null), []);
  return {
    ...list,
    unpinTopItem,
    onScroll({ nativeEvent }) {
      const isScrolled = nativeEvent.contentOffset.y > SCROLLED_OFFSET;
      setPinnedItem(isScrolled ? (pinnedItem ?? topItem) : null);
    },
    refresh() {
      unpinTopItem();
      list.refresh();
    },
  };
}
