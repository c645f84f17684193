import { adjustReplyCount } from '../pulseCounts.js';

async function syncReplyDependents(context, transaction, reply, isVisible) {
  await adjustReplyCount(context, transaction, reply.get('pulseId'), isVisible ? 1 : -1);
  const notification = await context.collections.notifications.doc(reply.id).get();
  if (notification.exists) {
    transaction.update(notification.ref, { replyText: isVisible ? reply.get('text') : null });
  }
}

/** Updates a locked post. A reply's count and notification follow its visibility. */
export async function updatePostStatus(context, transaction, post, fields) {
  transaction.update(post.ref, fields);
  if (post.ref.parent.id !== 'replies') return;

  const wasVisible = post.get('status') === 'visible';
  const isVisible = fields.status === 'visible';
  if (wasVisible !== isVisible) await syncReplyDependents(context, transaction, post, isVisible);
  if (fields.status === 'removed') {
    transaction.delete(context.collections.notifications.doc(post.id));
  }
}
