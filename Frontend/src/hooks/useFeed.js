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

export function useFeed() {
  const now = useNow();
  const isUnblocked = useBlockFilter();
  const [pinnedItem, setPinnedItem] = useState(null);

  const filterItem = useCallback(
    (pulse) => pulse.createdAt > now - FEED_WINDOW_MS && isUnblocked?.(pulse),
    [isUnblocked, now],
  );
  const query = queries.getFeed({ now: useNow(CUTOFF_INTERVAL_MS) });
  const isEnabled = isUnblocked !== null;
  const list = useLiveList(query, { pinnedItem, filterItem, isEnabled, isRetained: true });

  // Pinning the top row keeps new pulses from moving the list under the reader.
  function onScroll({ nativeEvent }) {
    const isScrolled = nativeEvent.contentOffset.y > SCROLLED_OFFSET;
    setPinnedItem(isScrolled ? (pinnedItem ?? list.items[0]) : null);
  }

  return { ...list, onScroll };
}
