import { ErrorCode } from '@glowworm/domain/errorCodes';
import { PERMANENT_SUSPENSION_END_MS, SUSPENSION_DURATION_MS } from '@glowworm/domain/moderation';
import { runAsModerator } from '../../core/callers.js';
import { ApiError } from '../../core/errors.js';
import { getUserByHandle } from '../handles.js';

function getSuspensionEnd(term, nowMs, currentEnd) {
  if (term === 'none') return null;
  const endMs = term === 'week' ? nowMs + SUSPENSION_DURATION_MS : PERMANENT_SUSPENSION_END_MS;
  // A week given for a second post must not cut a permanent suspension short.
  return new Date(Math.max(endMs, currentEnd?.toMillis() ?? 0));
}

export function setSuspension(context, caller, { handle, term }) {
  return runAsModerator(context, caller, async (transaction, moderator) => {
    if (handle === moderator.handle) {
      throw new ApiError(ErrorCode.NOT_ALLOWED, `handle "${handle}" is the caller's own.`);
    }
    const target = await getUserByHandle(context, transaction, handle);
    const until = getSuspensionEnd(term, context.clock.now(), target.get('suspendedUntil'));
    transaction.update(target.ref, { suspendedUntil: until });

    // Moderators list this copy, because the user document also holds the member's settings.
    const suspensionRef = context.collections.suspensions.doc(target.id);
    if (until) transaction.set(suspensionRef, { userId: target.id, handle, until });
    else transaction.delete(suspensionRef);
  });
}
