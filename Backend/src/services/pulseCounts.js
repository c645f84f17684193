import { FieldValue } from 'firebase-admin/firestore';

/** Applies `{ pulseId, field, delta }` changes, skipping pulses that no longer exist. */
async function applyCountChanges(context, transaction, changes) {
  const deltasByPulseId = new Map();
  for (const { pulseId, field, delta } of changes) {
    const deltas = deltasByPulseId.get(pulseId) ?? {};
    deltasByPulseId.set(pulseId, { ...deltas, [field]: (deltas[field] ?? 0) + delta });
  }
  if (deltasByPulseId.size === 0) return;

  const refs = [...deltasByPulseId.keys()].map((id) => context.collections.pulses.doc(id));
  const pulses = await context.db.getAll(...refs, { fieldMask: [] });
  for (const pulse of pulses.filter((snapshot) => snapshot.exists)) {
    const increments = Object.entries(deltasByPulseId.get(pulse.id)).map(([field, delta]) => [
      field,
      FieldValue.increment(delta),
    ]);
    transaction.update(pulse.ref, Object.fromEntries(increments));
  }
}

export function adjustReplyCount(context, transaction, pulseId, delta) {
  return applyCountChanges(context, transaction, [{ pulseId, field: 'replyCount', delta }]);
}

export function subtractReplies(context, transaction, replies) {
  const changes = replies
    .filter((reply) => reply.status === 'visible')
    .map(({ pulseId }) => ({ pulseId, field: 'replyCount', delta: -1 }));
  return applyCountChanges(context, transaction, changes);
}

export function subtractReactions(context, transaction, reactions) {
  const changes = reactions.map(({ pulseId, feeling }) => ({
    pulseId,
    field: `reactionCounts.${feeling}`,
    delta: -1,
  }));
  return applyCountChanges(context, transaction, changes);
}
