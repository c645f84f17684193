import { sumCounts } from '@glowworm/domain/feelings';
import { completeDeletion, recordDeletion } from './deletion/pendingDeletions.js';
import { createPost, deletePost } from './posts.js';

export async function createPulse(context, caller, { id, text }) {
  const { remaining } = await createPost(context, caller, { postType: 'pulse', id, text }, () => ({
    reactionCounts: sumCounts([]),
    replyCount: 0,
  }));
  return { id, remaining };
}

export async function deletePulse(context, caller, { id }) {
  const deletion = await deletePost(context, caller, { postType: 'pulse', id }, (transaction) =>
    recordDeletion(context, transaction, { userId: caller.userId, pulseId: id }),
  );
  await completeDeletion(context, deletion);
}
