import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { queries } from '../services/queries';
import { selectUserId } from '../store/selectors';
import { useLiveQuery } from './useLiveData';

export function useBlocks() {
  return useLiveQuery(queries.getBlocks({ userId: useSelector(selectUserId) }));
}

/** Returns a memoized predicate for posts, or null until the block list has loaded. */
export function useBlockFilter() {
  const blocks = useBlocks();
  const isUnblocked = useCallback(
    (post) => !blocks.some((block) => block.blockedUserId === post.authorId),
    [blocks],
  );
  return blocks ? isUnblocked : null;
}
