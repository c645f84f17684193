import { FieldValue } from 'firebase-admin/firestore';
import { assertNotBlocked } from './blocks.js';
import { createNotification, pushNotification } from './notifications.js';
import { createPost, deletePost, getVisiblePulse } from './posts.js';
import { subtractReplies } from './pulseCounts.js';

export async function createReply(context, caller, { id, pulseId, text }) {
  async function attachToPulse(transaction, reply) {
    const { authorId: pulseAuthorId } = await getVisiblePulse(context, pulseId);
    if (pulseAuthorId !== caller.userId) {
      await assertNotBlocked(context, transaction, pulseAuthorId, caller.userId);
      createNotification(context, transaction, { ...reply, id, pulseId, pulseAuthorId });
    }
    transaction.update(context.collections.pulses.doc(pulseId), {
      replyCount: FieldValue.increment(1),
    });
    return { pulseId, pulseAuthorId };
  }

  const input = { postType: 'reply', id, text };
  const { post, remaining } = await createPost(context, caller, input, attachToPulse);
  if (post && post.pulseAuthorId !== caller.userId) {
    await pushNotification(context, { ...post, id });
  }
  return { id, remaining };
}

export function deleteReply(context, caller, { id }) {
  return deletePost(context, caller, { postType: 'reply', id }, (transaction, reply) => {
    transaction.delete(context.collections.notifications.doc(id));
    return subtractReplies(context, transaction, [reply]);
  });
}
