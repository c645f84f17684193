import { ErrorCode } from '@glowworm/domain/errorCodes';
import { useCallable } from './useAction';

const errorMessages = {
  [ErrorCode.NOT_FOUND]: 'Another moderator decided first, or the author deleted it.',
};

export function useQueueDecision({ targetType, targetId, authorHandle }) {
  const target = { targetType, targetId };
  const dismissal = useCallable('resolveReports', {
    successMessage: 'The reports are dismissed.',
    errorMessages,
  });
  const removal = useCallable('resolveReports', {
    successMessage: 'Removed for everyone.',
    errorMessages,
  });
  const suspension = useCallable('setSuspension', {
    successMessage: `${authorHandle} is suspended.`,
    errorMessages: {
      default: `We could not suspend ${authorHandle}. Try again from any report against them.`,
    },
  });
  const removePost = () => removal.run({ ...target, action: 'remove' });

  // The removal goes first, so that nobody is suspended if another moderator has already decided.
  async function suspendAuthor({ term, shouldRemove }) {
    if (shouldRemove && !(await removePost())) return;
    await suspension.run({ handle: authorHandle, term });
  }

  return {
    isPending: dismissal.isPending || removal.isPending || suspension.isPending,
    dismissReports: () => dismissal.run({ ...target, action: 'dismiss' }),
    removePost,
    suspendAuthor,
  };
}
