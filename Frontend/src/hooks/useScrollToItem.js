import { useEffect, useRef, useState } from 'react';

const RETRY_DELAY_MS = 100;

/** Returns FlatList props that scroll once to the row `itemId`, as soon as `items` holds it. */
export function useScrollToItem(items, itemId) {
  const listRef = useRef(null);
  const scrolledIdRef = useRef(null);
  const [retryCount, setRetryCount] = useState(0);
  const index = items.findIndex((item) => item.id === itemId);

  useEffect(() => {
    if (index === -1 || scrolledIdRef.current === itemId) return undefined;
    const timer = setTimeout(() => {
      scrolledIdRef.current = itemId;
      listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index, itemId, retryCount]);

  // A row that has not been laid out has no offset yet: move towards it and try again.
  function onScrollToIndexFailed({ averageItemLength }) {
    listRef.current.scrollToOffset({ offset: averageItemLength * index, animated: false });
    scrolledIdRef.current = null;
    setRetryCount((count) => count + 1);
  }

  return { ref: listRef, onScrollToIndexFailed };
}
