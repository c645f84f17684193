import { ErrorCode } from '@glowworm/domain/errorCodes';
import { MAX_BLOCK_COUNT } from '@glowworm/domain/limits';
import { deleteMatching } from '../core/bulkDelete.js';
import { runAsMember } from '../core/callers.js';
import { ApiError } from '../core/errors.js';
import { getUserByHandle } from './handles.js';

function getBlockRef(context, userId, blockedUserId) {
  return context.collections.blocks.doc(`${userId}_${blockedUserId}`);
}

async function assertBelowBlockLimit(context, userId) {
  const blocks = await context.collections.blocks.where('userId', '==', userId).count().get();
  if (blocks.data().count >= MAX_BLOCK_COUNT) {
    const message = `The limit is ${MAX_BLOCK_COUNT} blocks.`;
    throw new ApiError(ErrorCode.LIMIT_REACHED, message, { remaining: 0 });
  }
}

export async function assertNotBlocked(context, transaction, pulseAuthorId, callerId) {
  const block = await transaction.get(getBlockRef(context, pulseAuthorId, callerId));
  // The message must not reveal that a block exists.
  if (block.exists) throw new ApiError(ErrorCode.NOT_ALLOWED, 'The pulse is not available.');
}

export async function setBlock(context, caller, { handle, blocked }) {
  const targetUserId = await runAsMember(context, caller, async (transaction, user) => {
    if (handle === user.handle) {
      throw new ApiError(ErrorCode.NOT_ALLOWED, `handle "${handle}" is the caller's own.`);
    }
    const target = await getUserByHandle(context, transaction, handle);
    const block = await transaction.get(getBlockRef(context, user.id, target.id));

    if (!blocked) {
      transaction.delete(block.ref);
    } else if (!block.exists) {
      await assertBelowBlockLimit(context, user.id);
      transaction.create(block.ref, {
        userId: user.id,
        blockedUserId: target.id,
        blockedHandle: handle,
        createdAt: new Date(context.clock.now()),
      });
    }
    return target.id;
  });

  if (blocked) {
    const notifications = context.collections.notifications
      .where('userId', '==', caller.userId)
      .where('replyAuthorId', '==', targetUserId);
    await deleteMatching(context, notifications);
  }
}
