// What pulses and replies have in common. A "post" is either of them.
import { ErrorCode } from '@glowworm/domain/errorCodes';
import { assertNotSuspended, runAsMember } from '../core/callers.js';
import { ApiError } from '../core/errors.js';
import { getDailyQuota } from './dailyCounts.js';
import { deleteReportsAgainst } from './moderation/queue.js';

const POST_COLLECTIONS = { pulse: 'pulses', reply: 'replies' };

export function getPostRef(context, postType, id) {
  return context.collections[POST_COLLECTIONS[postType]].doc(id);
}

export function assertVisible(snapshot) {
  if (snapshot.get('status') !== 'visible') {
    throw new ApiError(ErrorCode.NOT_FOUND, `${snapshot.ref.path} is missing or not visible.`);
  }
}

/** Reads without a lock: see `runTransaction`. */
export async function getVisiblePulse(context, pulseId) {
  const snapshot = await context.collections.pulses.doc(pulseId).get();
  assertVisible(snapshot);
  return snapshot.data();
}

/**
 * Stores a post and spends a daily slot, once per id. `prepare(transaction, post)` makes the
 * type's own checks and writes, and returns its own fields. `post` in the result is null when the
 * id had already been stored.
 */
export function createPost(context, caller, { postType, id, text }, prepare) {
  return runAsMember(context, caller, async (transaction, user) => {
    const [existing, quota] = await Promise.all([
      transaction.get(getPostRef(context, postType, id)),
      getDailyQuota(context, transaction, user, POST_COLLECTIONS[postType]),
    ]);
    if (existing.exists) {
      if (existing.get('authorId') === user.id) return { post: null, remaining: quota.remaining };
      throw new ApiError(ErrorCode.NOT_ALLOWED, `id ${id} belongs to another member.`);
    }

    const now = context.clock.now();
    assertNotSuspended(user, now);
    const commonFields = {
      authorId: user.id,
      authorHandle: user.handle,
      text,
      status: 'visible',
      createdAt: new Date(now),
    };
    const post = { ...commonFields, ...(await prepare(transaction, commonFields)) };
    transaction.create(existing.ref, post);
    return { post, remaining: quota.consumeSlot() };
  });
}

/** Deletes the caller's post and its reports. `cleanUp(transaction, post)` adds further writes. */
export function deletePost(context, caller, { postType, id }, cleanUp) {
  return runAsMember(context, caller, async (transaction, user) => {
    const snapshot = await transaction.get(getPostRef(context, postType, id));
    if (!snapshot.exists) throw new ApiError(ErrorCode.NOT_FOUND, `No ${postType} has id ${id}.`);
    if (snapshot.get('authorId') !== user.id) {
      assertVisible(snapshot);
      throw new ApiError(ErrorCode.NOT_ALLOWED, `${postType} ${id} belongs to another member.`);
    }

    await deleteReportsAgainst(context, transaction, { targetType: postType, targetId: id });
    transaction.delete(snapshot.ref);
    return cleanUp(transaction, snapshot.data());
  });
}
