import { ErrorCode } from '@glowworm/domain/errorCodes';
import { REPORT_REASONS } from '@glowworm/domain/moderation';
import { runAsModerator } from '../../core/callers.js';
import { ApiError } from '../../core/errors.js';
import { deletePulseData, recordDeletion } from '../deletion/pendingDeletions.js';
import { getPostRef } from '../posts.js';
import { updatePostStatus } from './postStatus.js';
import { getQueueItemRef, queryReportsAgainst } from './queue.js';

const REPORT_STATES = { remove: 'actioned', dismiss: 'dismissed' };

function getMostReportedReason(reasonCounts) {
  const highestCount = Math.max(1, ...Object.values(reasonCounts));
  return REPORT_REASONS.find((reason) => reasonCounts[reason] === highestCount) ?? 'other';
}

function getResolvedFields(action, reasonCounts) {
  if (action === 'dismiss') return { status: 'visible' };
  return { status: 'removed', text: '', removalReason: getMostReportedReason(reasonCounts) };
}

export async function resolveReports(context, caller, { action, ...target }) {
  const { targetType, targetId } = target;
  const deletion = await runAsModerator(context, caller, async (transaction, moderator) => {
    const [queueItem, post] = await transaction.getAll(
      getQueueItemRef(context, target),
      getPostRef(context, targetType, targetId),
    );
    if (!queueItem.exists || !post.exists) {
      throw new ApiError(ErrorCode.NOT_FOUND, `targetId ${targetId} is not in the queue.`);
    }
    const authorId = post.get('authorId');
    if (authorId === moderator.id) {
      throw new ApiError(ErrorCode.NOT_ALLOWED, `targetId ${targetId} is the caller's own.`);
    }

    const reports = await queryReportsAgainst(context, target).where('state', '==', 'open').get();
    reports.forEach((report) => transaction.update(report.ref, { state: REPORT_STATES[action] }));
    transaction.delete(queueItem.ref);
    const fields = getResolvedFields(action, queueItem.get('reasonCounts'));
    await updatePostStatus(context, transaction, post, fields);

    if (action !== 'remove' || targetType !== 'pulse') return null;
    return recordDeletion(context, transaction, { userId: authorId, pulseId: targetId });
  });

  // The record stays pending: the job's second pass takes a reply that was in flight just now.
  if (deletion) await deletePulseData(context, targetId);
}
