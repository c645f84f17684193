import { PUSH_COLLAPSE_MS } from '@glowworm/domain/limits';
import { REPLY_NOTICE } from '@glowworm/domain/notifications';
import { SECOND_MS } from '@glowworm/domain/time';
import { withTimeout } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { runAsMember } from '../core/callers.js';
import { runTransaction } from '../core/transactions.js';

const PUSH_TIMEOUT_MS = 3 * SECOND_MS;

function isPushDue(recipient, nowMs) {
  if (!recipient.get('notifyReplies')) return false;
  const lastPushAt = recipient.get('lastPushAt');
  return !lastPushAt || nowMs - lastPushAt.toMillis() >= PUSH_COLLAPSE_MS;
}

/**
 * Flags the notification as the one push of its window. Returns the endpoint to send to, if
 * any.
 */
async function claimPushWindow(context, reply) {
  const recipientRef = context.collections.users.doc(reply.pulseAuthorId);
  const now = context.clock.now();
  // Most replies to a busy pulse fall inside an open window and need no lock.
  if (!isPushDue(await recipientRef.get(), now)) return null;

  return runTransaction(context, async (transaction) => {
    const notificationRef = context.collections.notifications.doc(reply.id);
    const [recipient, notification] = await transaction.getAll(recipientRef, notificationRef);
    if (!notification.exists || !isPushDue(recipient, now)) return null;

    transaction.update(recipientRef, { lastPushAt: new Date(now) });
    transaction.update(notificationRef, { pushed: true });
    return recipient.get('pushEndpoint');
  });
}

/** A notification has the id of its reply. */
export function createNotification(context, transaction, reply) {
  transaction.set(context.collections.notifications.doc(reply.id), {
    userId: reply.pulseAuthorId,
    pulseId: reply.pulseId,
    replyId: reply.id,
    replyAuthorId: reply.authorId,
    replyAuthorHandle: reply.authorHandle,
    replyText: reply.text,
    read: false,
    pushed: false,
    createdAt: reply.createdAt,
  });
}

/** Never rejects: the reply is already committed. */
export async function pushNotification(context, reply) {
  try {
    const endpoint = await claimPushWindow(context, reply);
    if (!endpoint || !context.pushChannel) return;
    const message = { body: REPLY_NOTICE, pulseId: reply.pulseId, replyId: reply.id };
    await withTimeout(() => context.pushChannel.send(endpoint, message), PUSH_TIMEOUT_MS);
  } catch (error) {
    // The error's message may quote the endpoint.
    logger.error('Push delivery failed.', { name: error.name, code: error.code });
  }
}

export function markNotificationsRead(context, caller, { ids }) {
  const refs = ids.map((id) => context.collections.notifications.doc(id));
  return runAsMember(context, caller, async (transaction, user) => {
    if (refs.length === 0) return;
    const notifications = await transaction.getAll(...refs);
    notifications
      .filter((notification) => notification.get('userId') === user.id && !notification.get('read'))
      .forEach((notification) => transaction.update(notification.ref, { read: true }));
  });
}
