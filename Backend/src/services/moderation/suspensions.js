import { ErrorCode } from '@glowworm/domain/errorCodes';
import { PERMANENT_SUSPENSION_END_MS, SUSPENSION_DURATION_MS } from '@glowworm/domain/moderation';
import { runAsModerator } from '../../core/callers.js';
import { ApiError } from '../../core/errors.js';
import { getUserByHandle } from '../handles.js';

function getSuspensionEnd(term, nowMs) {
  if (term === 'none') return null;
  return new Date(term === 'week' ? nowMs + SUSPENSION_DURATION_MS : PERMANENT_SUSPENSION_END_MS);
}

export function setSuspension(context, caller, { handle, term }) {
  return runAsModerator(context, caller, async (transaction, moderator) => {
    if (handle === moderator.handle) {
      throw new ApiError(ErrorCode.NOT_ALLOWED, `handle "${handle}" is the caller's own.`);
    }
    const target = await getUserByHandle(context, transaction, handle);
    const until = getSuspensionEnd(term, context.clock.now());
    transaction.update(target.ref, { suspendedUntil: until });

    // Moderators list this copy, because the user document also holds the member's settings.
    const suspensionRef = context.collections.suspensions.doc(target.id);
    if (until) transaction.set(suspensionRef, { userId: target.id, handle, until });
    else transaction.delete(suspensionRef);
  });
}
