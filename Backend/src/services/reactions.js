import { getReactionId } from '@glowworm/domain/documentIds';
import { ErrorCode } from '@glowworm/domain/errorCodes';
import { toggleFeeling } from '@glowworm/domain/feelings';
import { FieldValue } from 'firebase-admin/firestore';
import { assertNotSuspended, runAsMember } from '../core/callers.js';
import { ApiError } from '../core/errors.js';
import { assertNotBlocked } from './blocks.js';
import { getVisiblePulse } from './posts.js';

function getCountUpdates(previousFeeling, nextFeeling) {
  const updates = {};
  if (previousFeeling) updates[`reactionCounts.${previousFeeling}`] = FieldValue.increment(-1);
  if (nextFeeling) updates[`reactionCounts.${nextFeeling}`] = FieldValue.increment(1);
  return updates;
}

export function toggleReaction(context, caller, { pulseId, feeling }) {
  const { pulses, reactions } = context.collections;
  return runAsMember(context, caller, async (transaction, user) => {
    const now = context.clock.now();
    assertNotSuspended(user, now);
    const pulse = await getVisiblePulse(context, pulseId);
    if (pulse.authorId === user.id) {
      throw new ApiError(ErrorCode.NOT_ALLOWED, `pulseId ${pulseId} is the caller's own pulse.`);
    }
    const [previous] = await Promise.all([
      transaction.get(reactions.doc(getReactionId(pulseId, user.id))),
      assertNotBlocked(context, transaction, pulse.authorId, user.id),
    ]);

    const nextFeeling = toggleFeeling(previous.get('feeling'), feeling);
    if (nextFeeling) {
      transaction.set(previous.ref, {
        pulseId,
        pulseAuthorId: pulse.authorId,
        userId: user.id,
        feeling: nextFeeling,
        createdAt: new Date(now),
      });
    } else {
      transaction.delete(previous.ref);
    }
    transaction.update(pulses.doc(pulseId), getCountUpdates(previous.get('feeling'), nextFeeling));
    return { feeling: nextFeeling };
  });
}
