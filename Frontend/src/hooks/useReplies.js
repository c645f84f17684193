import { PAGE_SIZE } from '@glowworm/domain/limits';
import { useSelector } from 'react-redux';
import { queries } from '../services/queries';
import { selectUserId } from '../store/selectors';
import { useBlockFilter } from './useBlocks';
import { useLiveDocument, useLiveQuery } from './useLiveData';
import { useLiveList } from './useLiveList';

/**
 * The replies to `pulseId`, oldest first. When `focusedReplyId` lies beyond the loaded pages, the
 * list starts at that reply instead of loading everything before it, and `isPartial` is true.
 */
export function useReplies(pulseId, focusedReplyId) {
  const filterItem = useBlockFilter();
  const fullQuery = queries.getReplies({ pulseId });
  const fullList = useLiveList(fullQuery, { filterItem });

  const isBeyondLoadedPages = useSelector((state) => {
    const items = state.cache[fullQuery.key]?.items ?? [];
    const hasFullPage = items.length >= PAGE_SIZE;
    return Boolean(focusedReplyId) && hasFullPage && !items.some(({ id }) => id === focusedReplyId);
  });
  const focusedReply = useLiveDocument(`replies/${focusedReplyId}`, isBeyondLoadedPages);
  const isPartial = isBeyondLoadedPages && Boolean(focusedReply);
  const partialList = useLiveList(
    {
      ...queries.getReplies({ pulseId, since: focusedReply?.createdAt }),
      key: `repliesFrom:${focusedReplyId}`,
    },
    { filterItem, isEnabled: isPartial },
  );

  return { list: isPartial ? partialList : fullList, isPartial };
}

/** The member's own replies to `pulseId` that are hidden until a moderator decides. */
export function useHiddenReplies(pulseId) {
  const replies = useLiveQuery(queries.getHiddenReplies({ userId: useSelector(selectUserId) }));
  return replies?.filter((reply) => reply.pulseId === pulseId) ?? [];
}
