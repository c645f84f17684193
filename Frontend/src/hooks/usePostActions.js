import { ErrorCode } from '@glowworm/domain/errorCodes';
import { MAX_BLOCK_COUNT } from '@glowworm/domain/limits';
import { useState } from 'react';
import { useCallable } from './useAction';

export const DELETE_CALLABLES = { pulse: 'deletePulse', reply: 'deleteReply' };

export function usePostActions({ postType, post }) {
  const [hasReportFailed, setHasReportFailed] = useState(false);
  const report = useCallable('report', { successMessage: 'Thank you. A moderator will look.' });
  const block = useCallable('setBlock', {
    successMessage: `${post.authorHandle} is blocked.`,
    errorMessages: {
      [ErrorCode.LIMIT_REACHED]: `You can block up to ${MAX_BLOCK_COUNT} handles. Unblock one from Me first.`,
    },
  });
  const deletion = useCallable(DELETE_CALLABLES[postType], {
    successMessage: `Your ${postType} is deleted.`,
  });

  return {
    hasReportFailed,
    async reportPost(reason) {
      const wasFiled = await report.run({ targetType: postType, targetId: post.id, reason });
      setHasReportFailed(!wasFiled);
    },
    blockAuthor: () => block.run({ handle: post.authorHandle, blocked: true }),
    deletePost: () => deletion.run({ id: post.id }),
  };
}
