// A queue item mirrors the open reports against one post without naming any reporter. Every
// change to those reports also writes the item, so locking the item locks the reports.
import { REPORT_REASONS } from '@glowworm/domain/moderation';

export function getQueueItemRef(context, { targetType, targetId }) {
  return context.collections.moderationQueue.doc(`${targetType}_${targetId}`);
}

export function queryReportsAgainst(context, { targetType, targetId }) {
  return context.collections.reports
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId);
}

export function countOpenReports(reasonCounts) {
  return Object.values(reasonCounts).reduce((total, count) => total + count, 0);
}

/** The queue sorts by ascending priority. */
export function getPriority(reasonCounts) {
  return reasonCounts.self_harm > 0 ? 0 : 1;
}

export function createReasonCounts() {
  return Object.fromEntries(REPORT_REASONS.map((reason) => [reason, 0]));
}

export async function deleteReportsAgainst(context, transaction, target) {
  const queueItem = await transaction.get(getQueueItemRef(context, target));
  const reports = await queryReportsAgainst(context, target).get();
  reports.forEach((report) => transaction.delete(report.ref));
  if (queueItem.exists) transaction.delete(queueItem.ref);
}

/** Takes one reporter's `reports` out of the queue. A hidden post stays queued regardless. */
export async function withdrawReports(context, transaction, reports) {
  const openReports = reports.filter((report) => report.state === 'open');
  const queueItems = await Promise.all(
    openReports.map((report) => transaction.get(getQueueItemRef(context, report))),
  );

  queueItems.forEach((queueItem, index) => {
    if (!queueItem.exists) return;
    const reasonCounts = queueItem.get('reasonCounts');
    reasonCounts[openReports[index].reason] -= 1;
    if (countOpenReports(reasonCounts) > 0 || queueItem.get('isHidden')) {
      transaction.update(queueItem.ref, { reasonCounts, priority: getPriority(reasonCounts) });
    } else {
      transaction.delete(queueItem.ref);
    }
  });
}
