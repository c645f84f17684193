// Writes rows directly, for volumes that the daily limits would refuse.
import { randomUUID } from 'node:crypto';
import { sumCounts } from '@glowworm/domain/feelings';
import { SECOND_MS } from '@glowworm/domain/time';

const BATCH_SIZE = 500;

/** `createRow(index)` may include an `id`. Returns the ids. */
export async function writeDocuments({ db }, collectionName, count, createRow) {
  const ids = [];
  while (ids.length < count) {
    const batch = db.batch();
    const end = Math.min(count, ids.length + BATCH_SIZE);
    while (ids.length < end) {
      const { id = randomUUID(), ...row } = createRow(ids.length);
      batch.set(db.collection(collectionName).doc(id), row);
      ids.push(id);
    }
    await batch.commit();
  }
  return ids;
}

export function createPostRow(author, text, createdAtMs) {
  return {
    authorId: author.id,
    authorHandle: author.handle,
    text,
    status: 'visible',
    createdAt: new Date(createdAtMs),
  };
}

/** "Pulse 0." is the newest. */
export function writePulses(context, author, count) {
  const now = context.clock.now();
  return writeDocuments(context, 'pulses', count, (index) => ({
    ...createPostRow(author, `Pulse ${index}.`, now - (index + 1) * SECOND_MS),
    reactionCounts: sumCounts([{ calm: index % 3 }]),
    replyCount: 0,
  }));
}

/** "Reply 0." is the oldest. */
export async function writeReplies(context, { pulseId, author, reader }, count) {
  const now = context.clock.now();
  await context.collections.pulses.doc(pulseId).update({ replyCount: count });
  return writeDocuments(context, 'replies', count, (index) => ({
    ...createPostRow(reader, `Reply ${index}.`, now - count + index),
    pulseId,
    pulseAuthorId: author.id,
  }));
}
