import { ErrorCode } from '@glowworm/domain/errorCodes';
import { AUTO_HIDE_REPORT_COUNT } from '@glowworm/domain/moderation';
import { runAsMember } from '../../core/callers.js';
import { ApiError } from '../../core/errors.js';
import { getDailyQuota } from '../dailyCounts.js';
import { assertVisible, getPostRef, getVisiblePulse } from '../posts.js';
import { updatePostStatus } from './postStatus.js';
import {
  countOpenReports,
  createReasonCounts,
  getPriority,
  getQueueItemRef,
  queryReportsAgainst,
} from './queue.js';

async function getParentPulse(context, targetType, post) {
  if (targetType !== 'reply') return null;
  const id = post.get('pulseId');
  const { authorId, authorHandle, text } = await getVisiblePulse(context, id);
  return { id, authorId, authorHandle, text };
}

async function offerHelpOnce(context, transaction, report) {
  const earlierReports = await queryReportsAgainst(context, report)
    .where('reason', '==', 'self_harm')
    .limit(1)
    .get();
  if (!earlierReports.empty) return;
  const author = await context.collections.users.doc(report.targetAuthorId).get();
  if (author.exists) transaction.update(author.ref, { isHelpOfferPending: true });
}

async function enqueueReport(context, transaction, { report, post, parentPulse, queueItem }) {
  const reasonCounts = queueItem.get('reasonCounts') ?? createReasonCounts();
  reasonCounts[report.reason] += 1;
  const isHidden = countOpenReports(reasonCounts) >= AUTO_HIDE_REPORT_COUNT;
  const { authorId, authorHandle, text } = post.data();

  transaction.set(queueItem.ref, {
    targetType: report.targetType,
    targetId: report.targetId,
    authorId,
    authorHandle,
    text,
    parentPulse,
    reasonCounts,
    isHidden,
    priority: getPriority(reasonCounts),
    createdAt: queueItem.get('createdAt') ?? report.createdAt,
  });
  if (isHidden) await updatePostStatus(context, transaction, post, { status: 'hidden' });
  if (report.reason === 'self_harm') await offerHelpOnce(context, transaction, report);
}

export function fileReport(context, caller, { targetType, targetId, reason }) {
  return runAsMember(context, caller, async (transaction, user) => {
    const [existingReport, post, queueItem] = await transaction.getAll(
      context.collections.reports.doc(`${targetType}_${targetId}_${user.id}`),
      getPostRef(context, targetType, targetId),
      getQueueItemRef(context, { targetType, targetId }),
    );
    if (existingReport.exists) return;
    assertVisible(post);
    if (post.get('authorId') === user.id) {
      throw new ApiError(ErrorCode.NOT_ALLOWED, `targetId ${targetId} is the caller's own.`);
    }
    const parentPulse = await getParentPulse(context, targetType, post);
    if (user.role !== 'moderator') {
      const quota = await getDailyQuota(context, transaction, user, 'reports');
      quota.consumeSlot();
    }

    const report = {
      targetType,
      targetId,
      targetAuthorId: post.get('authorId'),
      parentPulse: parentPulse && { id: parentPulse.id, authorId: parentPulse.authorId },
      reporterId: user.id,
      reason,
      state: 'open',
      createdAt: new Date(context.clock.now()),
    };
    transaction.create(existingReport.ref, report);
    await enqueueReport(context, transaction, { report, post, parentPulse, queueItem });
  });
}
